// The half of the form that says what was eaten: name, portion and calories.
import { UNITS, type Basis, type Food, type Unit } from '@/types/journal.types';

import { basisOf, isSameMeasure, MEASURES, nameKey, scaleCalories, sizeOf } from '../food';
import type { Suggestion } from '../suggestions';
import { parsePortion } from '../validation';
import { readLine, type Line } from './line';

/** Numbers stay text until Save. */
export interface FoodText {
  name: string;
  portion: string;
  calories: string;
}

/** A suggestion fills only what is empty or came with another suggestion. */
type Origin = 'none' | 'picked' | 'saved' | 'typed';

export interface FoodState {
  text: FoodText;
  unit: Unit;
  /** Whether the Calories field holds a label's figure, not the total. */
  isPer100: boolean;
  /** What the Calories field follows. Null while it is empty or holds typed digits. */
  basis: Basis | null;
  origin: Record<'portion' | 'unit' | 'calories', Origin>;
  /** The suggestion last picked, which counts for as long as the name is its name. */
  picked: Suggestion | null;
  /** It held its calories back, since the unit was of the other measure. */
  isHeldBack?: boolean;
}

/** `lender` is the known food whose calories a one-line entry was showing. */
export type FoodAction =
  | { type: 'typed'; field: keyof FoodText; text: string }
  | { type: 'pickedUnit'; unit: Unit; lender?: Food }
  | { type: 'pickedSuggestion'; suggestion: Suggestion }
  | { type: 'flippedPer100'; lender?: Food }
  | { type: 'keptCalories'; calories: number };

export const NO_FOOD: FoodState = {
  text: { name: '', portion: '', calories: '' },
  unit: 'g',
  isPer100: false,
  basis: null,
  origin: { portion: 'none', unit: 'none', calories: 'none' },
  picked: null,
};

/** An amount within this many times a food's own portion is taken for a portion of it. */
const LIKELY_RATIO = 4;

const isOwn = (origin: Origin): boolean => origin === 'typed' || origin === 'saved';

/** Whether the field holds a figure that the form put there, which typing should replace. */
export function isOffered({ origin }: FoodState, field: keyof FoodText): boolean {
  return field !== 'name' && (origin[field] === 'picked' || origin[field] === 'saved');
}

export function isBlank({ text }: FoodState): boolean {
  return Object.values(text).every((value) => value.trim() === '');
}

/** While Portion is empty, Name may hold the whole entry. */
export function lineOf({ text }: FoodState): Line | null {
  return text.portion.trim() === '' ? readLine(text.name) : null;
}

export function pickedFood({ picked, text }: FoodState): Suggestion | null {
  return picked && nameKey(picked) === nameKey({ name: text.name.trim() }) ? picked : null;
}

/** A switch between weight and volume relabels the same food, so it keeps its calories. */
export function basisIn(basis: Basis, unit: Unit): Basis {
  return isSameMeasure(basis.unit, unit) ? basis : { ...basis, unit: MEASURES[basis.unit].twin };
}

/** Rewrites the Calories field from its basis. */
function follow(state: FoodState): FoodState {
  const { basis, text } = state;
  if (!basis) return state;
  const line = lineOf(state);
  // The line's own figure is the one that is saved, so the field must not show another.
  if (line?.calories) return { ...state, text: { ...text, calories: '' } };
  const unit = line?.unit ?? state.unit;
  const portion = parsePortion(line?.portion ?? text.portion);
  if (!state.isPer100 && !portion.ok) return state;

  const figure =
    portion.ok && !state.isPer100
      ? scaleCalories(basisIn(basis, unit), portion.value, unit)
      : Math.round((basis.calories * sizeOf(1000, 'g')) / sizeOf(basis.amount, basis.unit)) / 10;
  return { ...state, text: { ...text, calories: String(figure) } };
}

export function savedFood(food: Food): FoodState {
  const basis = basisOf(food);
  return follow({
    text: { name: food.name, portion: String(food.portionAmount), calories: '' },
    unit: food.unit,
    isPer100: basis?.isLabel ?? false,
    basis,
    origin: { portion: 'saved', unit: 'saved', calories: basis ? 'saved' : 'none' },
    picked: null,
  });
}

/** The unit on show, in the food's measure, unless the amount is clearly in the other: 0.2 kg. */
function likelyUnit({ text, unit: shown }: FoodState, food: Food): Unit {
  const amount = parsePortion(text.portion);
  const fits = (unit: Unit): boolean => {
    if (!amount.ok || !isSameMeasure(unit, food.unit)) return false;
    const ratio = sizeOf(amount.value, unit) / sizeOf(food.portionAmount, food.unit);
    return ratio <= LIKELY_RATIO && ratio >= 1 / LIKELY_RATIO;
  };
  return UNITS.find(fits) ?? (isSameMeasure(shown, food.unit) ? shown : MEASURES[shown].twin);
}

function withoutPickedCalories(state: FoodState): FoodState {
  if (state.origin.calories !== 'picked') return state;
  return {
    ...state,
    text: { ...state.text, calories: '' },
    isPer100: false,
    basis: null,
    origin: { ...state.origin, calories: 'none' },
  };
}

function withPickedCalories(state: FoodState, food: Food): FoodState {
  const basis = basisOf(food);
  if (state.origin.calories !== 'none' || !basis) return state;
  if (!isSameMeasure(basis.unit, state.unit)) return { ...state, isHeldBack: true };
  const isPer100 = state.isPer100 || basis.isLabel;
  return { ...state, isPer100, basis, origin: { ...state.origin, calories: 'picked' } };
}

/** Takes away what a suggestion brought. A unit stays with an amount that was typed for it. */
function withoutPicked(before: FoodState): FoodState {
  const state = withoutPickedCalories(before);
  if (isOwn(state.origin.portion)) return state;
  return {
    ...state,
    text: { ...state.text, portion: '' },
    unit: isOwn(state.origin.unit) ? state.unit : NO_FOOD.unit,
    origin: { ...state.origin, portion: 'none' },
  };
}

function withPicked(before: FoodState, food: Food): FoodState {
  const state = withoutPickedCalories(before);
  const { text, origin } = state;
  const filled: FoodState = isOwn(origin.portion)
    ? { ...state, unit: isOwn(origin.unit) ? state.unit : likelyUnit(state, food) }
    : {
        ...state,
        text: { ...text, portion: String(food.portionAmount) },
        unit: food.unit,
        origin: { ...origin, portion: 'picked', unit: 'picked' },
      };
  return withPickedCalories(filled, food);
}

function withTypedCalories(state: FoodState, calories: string): FoodState {
  return {
    ...state,
    text: { ...state.text, calories },
    basis: null,
    isHeldBack: false,
    origin: { ...state.origin, calories: calories.trim() === '' ? 'none' : 'typed' },
  };
}

/** Moves a one-line entry into the fields, as if it had been typed there. */
function unfolded(state: FoodState): FoodState {
  const line = lineOf(state);
  if (!line) return state;
  const spread: FoodState = {
    ...state,
    text: { ...state.text, name: line.name, portion: line.portion },
    unit: line.unit,
    origin: { ...state.origin, portion: 'typed', unit: 'typed' },
  };
  return line.calories === '' || state.origin.calories === 'typed'
    ? spread
    : withTypedCalories({ ...spread, isPer100: false }, line.calories);
}

function typed(state: FoodState, field: keyof FoodText, value: string): FoodState {
  if (field === 'calories') return withTypedCalories(state, value);
  const next = { ...state, text: { ...state.text, [field]: value } };
  if (field === 'portion') {
    return {
      ...next,
      // The amount is typed beside the unit on show, which may be that of a line in Name.
      unit: state.origin.unit === 'none' ? (lineOf(state)?.unit ?? state.unit) : state.unit,
      origin: { ...state.origin, portion: value.trim() === '' ? 'none' : 'typed' },
    };
  }
  const picked = pickedFood(next);
  if (!picked) return withoutPicked(next);
  return pickedFood(state) ? next : withPicked(next, picked);
}

function apply(state: FoodState, action: FoodAction): FoodState {
  switch (action.type) {
    case 'typed':
      return typed(state, action.field, action.text);

    case 'pickedUnit': {
      const spread = unfolded(state);
      const next: FoodState = {
        ...spread,
        unit: action.unit,
        origin: { ...spread.origin, unit: 'typed' },
      };
      const picked = pickedFood(next);
      return picked && next.isHeldBack ? withPickedCalories(next, picked) : next;
    }

    case 'pickedSuggestion': {
      const { suggestion: picked } = action;
      const spread = unfolded(state);
      return withPicked({ ...spread, text: { ...spread.text, name: picked.name }, picked }, picked);
    }

    case 'flippedPer100': {
      const spread = unfolded(state);
      // Digits that follow a basis are rewritten for the new mode, once there is a portion.
      const calories = spread.basis ? '' : spread.text.calories;
      return { ...spread, text: { ...spread.text, calories }, isPer100: !state.isPer100 };
    }

    case 'keptCalories':
      return withTypedCalories({ ...state, isPer100: false }, String(action.calories));
  }
}

export function reduceFood(state: FoodState, action: FoodAction): FoodState {
  const lender = 'lender' in action && action.lender;
  const start = lender ? apply(state, { type: 'pickedSuggestion', suggestion: lender }) : state;
  return follow(apply(start, action));
}
