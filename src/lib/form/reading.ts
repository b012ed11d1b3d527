// What the form's food fields amount to. The screen shows this reading, and Save stores it.
import type { Basis, Food, Unit } from '@/types/journal.types';

import { basisOf, foodFrom, MEASURES } from '../food';
import { knownFood, type SuggestionIndex } from '../suggestions';
import {
  accept,
  CALORIE_LIMITS,
  parseCalories,
  parseLabelCalories,
  parseName,
  parsePortion,
  refuse,
  type Parsed,
} from '../validation';
import { basisIn, lineOf, type FoodState, type FoodText } from './food';
import type { Line } from './line';

export interface Reading {
  /** Null if there is any error. */
  food: Food | null;
  errors: Partial<Record<keyof FoodText, string>>;
  /** Set if Name holds the whole entry. */
  line: Line | null;
  /** The known food from which that line takes its calories. */
  lender?: Food;
  unit: Unit;
  /** The calories in the portion, which are known before there is a name. */
  total: number | null;
}

function typedBasis(
  read: Parsed<number | null>,
  per: Omit<Basis, 'calories'>,
): Parsed<Basis | null> {
  if (!read.ok) return read;
  return accept(read.value === null ? null : { calories: read.value, ...per });
}

function fieldBasis(state: FoodState, amount: number, unit: Unit): Parsed<Basis | null> {
  const { text, basis, isPer100 } = state;
  // The field only shows a rounded result of the basis, per 100 too.
  if (basis) return accept(basisIn(basis, unit));
  if (isPer100) {
    const per = { amount: 100, unit: MEASURES[unit].base, isLabel: true };
    return typedBasis(parseLabelCalories(text.calories), per);
  }
  return typedBasis(parseCalories(text.calories), { amount, unit, isLabel: false });
}

function lineBasis(
  state: FoodState,
  { unit, calories }: Line,
  amount: number,
  lender?: Food,
): Parsed<Basis | null> {
  if (calories !== '') {
    return state.origin.calories === 'typed'
      ? refuse('Calories are in the name too: remove one of the two')
      : typedBasis(parseCalories(calories), { amount, unit, isLabel: false });
  }
  return lender ? accept(basisOf(lender)) : fieldBasis(state, amount, unit);
}

/** `index` has the known foods, from which a one-line entry without calories takes them. */
export function readFood(state: FoodState, index?: SuggestionIndex): Reading {
  const line = lineOf(state);
  const { unit } = line ?? state;
  const name = parseName((line ?? state.text).name);
  const portion = parsePortion((line ?? state.text).portion);
  const amount = portion.ok ? portion.value : 1;
  const borrows = line?.calories === '' && state.origin.calories === 'none';
  const lender = borrows && index ? knownFood(index, line.name) : undefined;
  const basis = line ? lineBasis(state, line, amount, lender) : fieldBasis(state, amount, unit);
  const food =
    portion.ok && basis.ok ? foodFrom(name.ok ? name.value : '', amount, unit, basis.value) : null;
  const total = food?.calories ?? null;

  const errors: Reading['errors'] = {};
  if (!name.ok) errors.name = name.message;
  if (!portion.ok) errors.portion = portion.message;
  if (!basis.ok) errors.calories = basis.message;
  else if (total !== null && total > CALORIE_LIMITS.max) {
    errors.calories = `That makes ${total} kcal, and an entry can be at most ${CALORIE_LIMITS.max}`;
  }
  return {
    food: Object.keys(errors).length === 0 ? food : null,
    errors,
    line,
    lender,
    unit,
    total,
  };
}
