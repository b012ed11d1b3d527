// The rows under Name.
import type { FoodState, Row } from '@/types/form.types';
import type { MealType, Portion } from '@/types/journal.types';
import type { Reading } from '@/types/line.types';
import type { DayKey } from '@/types/time.types';

import { isSameKind, nameKey, portionLabel, UNIT_FACTS } from '../food';
import { findFoods } from '../foods/findFoods';
import type { KnownFood } from '../foods/knownFood';
import { ownFoods } from '../foods/ownFoods';
import { completed, type Pantry } from '../foods/pantry';
import { servingOf } from '../foods/portions';
import { usualFoods } from '../foods/usualFoods';
import { MAX_NAME_LENGTH } from '../validation';
import type { Fields, FoodContext } from './fields';
import { partsOfName, type Part } from './marking';
import { NOTHING_TYPED, rowOf, saidIn, typedAmount, typedEnergy, type Said } from './rows';

const MOST_ROWS = 12;
const LONGEST_SEARCH = 2 * MAX_NAME_LENGTH;

/** The meal that a food is for. */
export interface Occasion {
  day: DayKey;
  mealType: MealType;
}

function saidInFields(state: FoodState, { portion }: Fields): Said {
  const energy = typedEnergy(state);
  const isTyped = portion && state.portion !== null;
  return {
    name: state.name.trim(),
    amount: isTyped ? typedAmount(portion.portionAmount, state.unit) : null,
    energy,
    typed: { portion: isTyped ? state.portion : null, unit: state.unit, energy },
  };
}

/** A stored food that is renamed "3 eggs" keeps its figures, but its rows are for three eggs. */
function newAmountIn(state: FoodState, context: FoodContext): Reading | undefined {
  const isRenamed =
    state.filled && state.portion === null && nameKey(state) !== nameKey(state.filled.food);
  const reading = isRenamed ? partsOfName(state, context)[0]?.reading : undefined;
  return reading?.amount && reading.amount.kind !== 'bare' ? reading : undefined;
}

/** The portion in the fields for another food, or null if it doesn't suit that food. */
function carriedTo(
  food: KnownFood,
  shown: Portion,
  state: FoodState,
  { pantry, saved }: FoodContext,
): Portion | null {
  const { measure, unit } = shown;
  if (measure?.name && (food.measures.has(measure.name) || !saved)) {
    return servingOf(
      food,
      { kind: 'measure', count: measure.count, name: measure.name },
      pantry.region,
    );
  }
  const isConvertible = saved?.calories === null && food.density !== null;
  if (state.unit || isSameKind(unit, food.unit) || isConvertible)
    return { ...shown, measure: null };
  return state.portion === null ? null : { ...shown, unit: UNIT_FACTS[unit].twin };
}

function foodsFor(
  { name, amount }: Said,
  pantry: Pantry,
  { day, mealType }: Occasion,
): KnownFood[] {
  if (name !== '') return findFoods(pantry, name.slice(0, LONGEST_SEARCH), MOST_ROWS);
  // As they were last logged, they need nothing from the table.
  return usualFoods(pantry, day, mealType)
    .slice(0, MOST_ROWS)
    .flatMap((own) => (amount ? completed(pantry, own) : ownFoods(own)).slice(0, 1));
}

/** The likeliest food for a part of a list that is not marked. A letter or two could be anything. */
export function guessFor({ reading, row }: Part, pantry: Pantry): Row | undefined {
  if (row || !reading || reading.name.length < 3) return undefined;
  const [food] = findFoods(pantry, reading.name.slice(0, LONGEST_SEARCH), 1);
  const guess =
    food &&
    rowOf(food, servingOf(food, reading.amount, pantry.region), saidIn(reading, NOTHING_TYPED));
  return guess ?? undefined;
}

/** `part` is how Name reads, if it is a line. Its marked reading comes first. */
export function suggestionsFor(
  state: FoodState,
  fields: Fields,
  part: Part | undefined,
  context: FoodContext & Occasion,
): Row[] {
  const { pantry } = context;
  const reading = part?.reading ?? newAmountIn(state, context);
  const said = reading ? saidIn(reading, state) : saidInFields(state, fields);
  const shown = state.filled && !reading && !fields.isDoubtful ? fields.portion : null;

  const rows = new Map<string, Row>();
  const add = (row: Row | null | undefined): void => {
    const key = row && `${nameKey(row.food)} ${portionLabel(row.food)} ${row.food.calories}`;
    if (key && !rows.has(key)) rows.set(key, row);
  };
  add(part?.row);
  for (const food of foodsFor(said, pantry, context)) {
    const portion =
      (shown && carriedTo(food, shown, state, context)) ??
      servingOf(food, said.amount, pantry.region);
    // A number that was taken as a count is no longer the portion's digits.
    const isCounted =
      !shown && said.amount?.kind === 'bare' && portion.portionAmount !== said.amount.value;
    add(
      rowOf(
        food,
        portion,
        isCounted || portion.measure ? { ...said, typed: { ...said.typed, portion: null } } : said,
      ),
    );
  }
  return [...rows.values()].slice(0, MOST_ROWS);
}
