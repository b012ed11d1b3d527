// The measures on offer for the food in the fields, and what taking one does.
import type { FoodState } from '@/types/form.types';
import type { Portion } from '@/types/journal.types';

import { foodFrom, isSameKind } from '../food';
import { convertBasis, isAboutTheSame } from '../foods/knownFood';
import { oneOf, portionBy, ROUGH_MEASURES, type Size } from '../foods/portions';
import { splitMeasure } from '../measureWords';
import { fieldsOf, knownFoodOf, type Fields, type FoodContext } from './fields';
import { inChosenUnit } from './rows';

export interface MeasureOption extends Size {
  name: string;
}

export const LEAST_COUNT = 0.5;

export function measureOptions(
  { filled }: FoodState,
  { portion, basis }: Fields,
  { pantry }: FoodContext,
): MeasureOption[] {
  const food = filled && knownFoodOf(filled, pantry);
  const sizes = new Map<string, Size>();
  food?.measures.forEach((size, name) => sizes.set(name, { size, unit: food.unit }));
  if ([...sizes.keys()].every((name) => ROUGH_MEASURES.has(name)) && !food?.isTypical) {
    ROUGH_MEASURES.forEach((rough, name) => {
      const suits = !basis || isSameKind(basis.unit, rough.unit);
      if (suits && !sizes.has(name)) sizes.set(name, rough);
    });
  }
  const chosen = portion?.measure?.name;
  if (chosen && !sizes.has(chosen)) sizes.set(chosen, oneOf(portion));
  return Array.from(sizes, ([name, size]) => ({ name, ...size }));
}

/** The total is scaled, even one that was typed. One typed before any portion is for this one. */
function withPortion(
  state: FoodState,
  fields: Fields,
  wanted: Portion,
  { pantry }: FoodContext,
): FoodState {
  const density = (state.filled && knownFoodOf(state.filled, pantry)?.density) ?? null;
  const isLabel = state.energy?.field === 'per100';
  const portion = inChosenUnit(wanted, isLabel ? fields.unit : state.unit, density);
  const basis = fields.basis && convertBasis(fields.basis, portion.unit, density ?? 1);
  return {
    ...state,
    portion: null,
    unit: state.unit === portion.unit ? state.unit : null,
    energy: basis && !isLabel ? null : state.energy,
    filled: {
      ...state.filled,
      food: foodFrom(state.name.trim(), portion, basis),
      isTypical: state.filled?.isTypical && !state.energy,
    },
    list: 'closed',
  };
}

/** Two large eggs become two small ones, but ten grapes don't become ten cups. */
export function withMeasure(
  state: FoodState,
  option: MeasureOption,
  context: FoodContext,
): FoodState {
  const fields = fieldsOf(state, context);
  const before = fields.portion?.measure;
  const isAlike = before?.name && splitMeasure(before.name).noun === splitMeasure(option.name).noun;
  return withPortion(
    state,
    fields,
    portionBy(isAlike ? before.count : 1, option.name, option),
    context,
  );
}

/** The count runs ½, 1, 2, 3. */
export function withCountChanged(state: FoodState, by: 1 | -1, context: FoodContext): FoodState {
  const fields = fieldsOf(state, context);
  if (!fields.portion) return state;
  const { count = 1, name = null } = fields.portion.measure ?? {};
  const next = by > 0 && count < 1 ? 1 : Math.max(count + by, Math.min(count, LEAST_COUNT));
  const one = measureOptions(state, fields, context).find((option) => option.name === name);
  const shown = oneOf(fields.portion);
  // The option's size has not been rounded, but the portion may have been given another.
  const size = one?.unit === shown.unit && isAboutTheSame(one.size, shown.size) ? one : shown;
  return withPortion(state, fields, portionBy(next, name, size), context);
}
