// What Save would store for a line. Rows may guess, but a marked reading may not.
import type { FoodState, Row, Typed } from '@/types/form.types';
import type { Reading, Span, Unread } from '@/types/line.types';

import type { KnownFood } from '../foods/knownFood';
import type { Pantry } from '../foods/pantry';
import { plainPortion, servingOf, type Serving } from '../foods/portions';
import { saysForm } from '../foods/table';
import { readLine } from '../line/readLine';
import { fieldsOf, type FoodContext } from './fields';
import { filledBy, NOTHING_TYPED, rowOf, saidIn, typedEnergy, type Said } from './rows';

/** One food of a line. It is marked if it has a row. */
export interface Part extends Span {
  reading?: Reading;
  row?: Row;
  /** Why it can't be saved, if that is more than a missing portion. */
  problem?: string;
}

/** Also under a name that the table lacks. */
const HOT_DRINK = /\b(tea|coff?ee?)$/i;

function isWeighed({ amount }: Said): boolean {
  return amount?.kind === 'metric' || (amount?.kind === 'measure' && /^(oz|lb)$/.test(amount.name));
}

/** 80 g of rice may be dry or cooked, and 500 ml of water is logged with no figure. */
function needsPick({ hasTwoForms, isOwn, basis }: KnownFood, said: Said): boolean {
  return (
    isWeighed(said) && ((hasTwoForms && !saysForm(said.name)) || (!isOwn && basis?.calories === 0))
  );
}

function markedRow(
  said: Said,
  foods: readonly KnownFood[],
  { region }: Pantry,
  isInHotDrink: boolean,
): Row | null {
  const { name, amount, energy } = said;
  const rows = foods.flatMap((food) => {
    const serving: Serving =
      (!amount && isInHotDrink && food.inHotDrink) || servingOf(food, amount, region);
    if (serving.isGuess || needsPick(food, said)) return [];
    return rowOf({ ...food, favorite: undefined }, serving, said) ?? [];
  });
  const needsNothing = energy && amount?.kind === 'metric';
  const figured = needsNothing ? undefined : rows.find(({ food }) => food.calories !== null);
  const plain = amount && plainPortion(amount, region);
  return figured ?? (plain ? rowOf({ name }, plain, said) : (rows[0] ?? null));
}

function markParts(readings: (Reading | Unread)[], typed: Typed, context: FoodContext): Part[] {
  let isInHotDrink = false;
  return readings.map((reading): Part => {
    const { start, end } = reading;
    if (reading.kind === 'unread') return { start, end, problem: reading.message };
    if (reading.energy && typedEnergy(typed)) {
      return { start, end, problem: 'Calories are in the name too: remove one of the two' };
    }
    const hasPortion = reading.amount ? reading.amount.kind !== 'bare' : readings.length > 1;
    if (!hasPortion) return { start, end, reading };

    const foods = context.pantry.foodsNamed(reading.name);
    const row = markedRow(saidIn(reading, typed), foods, context.pantry, isInHotDrink);
    isInHotDrink =
      HOT_DRINK.test(reading.name) ||
      foods.some((food) => food.isHotDrink || (isInHotDrink && food.inHotDrink));
    if (!row || reading.name === '') return { start, end, reading };
    const { food, errors } = fieldsOf(filledBy(row), context);
    return food
      ? { start, end, reading, row: { ...row, food } }
      : { start, end, problem: Object.values(errors)[0] };
  });
}

/** The foods in Name: one, or those of a list. */
export function partsOfName(state: FoodState, context: FoodContext): Part[] {
  // Typed calories are for one food.
  const isOneFood =
    state.list === 'whole' || context.saved !== undefined || typedEnergy(state) !== null;
  const line = readLine(state.name, context.pantry.isKnown, isOneFood);
  if (line.kind !== 'list') return markParts([line], state, context);
  return markParts(line.parts, NOTHING_TYPED, context);
}
