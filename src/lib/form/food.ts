// The half of the form's reducer that says what was eaten.
import type { FieldName, FoodState, Row } from '@/types/form.types';
import type { Food, Unit } from '@/types/journal.types';

import { basisOf, foodFrom, isSameKind, nameKey, UNIT_FACTS } from '../food';
import type { FoodContext } from './fields';
import { partsOfName, type Part } from './marking';
import { withCountChanged, withMeasure, type MeasureOption } from './measures';
import { filledBy, inChosenUnit, NOTHING_TYPED, saidIn, typedEnergy } from './rows';

export type FoodAction =
  | { type: 'typed'; field: FieldName; text: string }
  | { type: 'leftName' }
  | { type: 'pickedUnit'; unit: Unit }
  | { type: 'pickedRow'; row: Row }
  | { type: 'pickedMeasure'; option: MeasureOption }
  | { type: 'changedCount'; by: 1 | -1 }
  | { type: 'joinedList' };

export const NO_FOOD: FoodState = { ...NOTHING_TYPED, name: '', filled: null, list: 'open' };

export function savedFood(food: Food): FoodState {
  const list = food.calories === null ? 'open' : 'closed';
  return { ...NO_FOOD, name: food.name, filled: { food }, list };
}

export function isBlank(state: FoodState): boolean {
  return !state.name.trim() && !state.portion?.trim() && !typedEnergy(state);
}

/** While Portion is empty and the list is open, Name is read as a line. Otherwise it has no parts. */
export function lineOf(state: FoodState, context: FoodContext): Part[] {
  const hasPortion = state.portion === null ? state.filled !== null : state.portion.trim() !== '';
  const isLine = !hasPortion && state.list !== 'closed' && state.name.trim() !== '';
  return isLine ? partsOfName(state, context) : [];
}

/** Moves a line of one food into the fields. If its portion is not known, just its calories move. */
function spread(state: FoodState, context: FoodContext): FoodState {
  const [part, ...others] = lineOf(state, context);
  if (!part?.reading || others.length > 0) return state;
  if (part.row) return { ...filledBy(part.row), list: state.list };
  const { energy } = saidIn(part.reading, state).typed;
  const { words, energy: said } = part.reading;
  return said ? { ...state, name: words, energy, unit: state.unit ?? said.unit ?? null } : state;
}

function withName(state: FoodState, name: string, { saved }: FoodContext): FoodState {
  // A stored food keeps its figures when it is renamed. A picked one is now another food.
  const isSame = state.filled !== null && nameKey(state.filled.food) === nameKey({ name });
  const isStillWhole = state.list === 'whole' && name.trim() !== '';
  return {
    ...state,
    name,
    // Digits that were typed beside a picked food's unit keep it.
    unit:
      state.unit ??
      (state.portion?.trim() && !saved && !isSame ? (state.filled?.food.unit ?? null) : null),
    filled: saved || isSame ? state.filled : null,
    list: isStillWhole ? 'whole' : 'open',
  };
}

/** A picked 300 ml becomes 0.3 L. Digits that were typed or stored stay as they are. */
function withUnit(state: FoodState, unit: Unit, { saved }: FoodContext): FoodState {
  const { filled, portion } = state;
  if (!filled || filled.food === saved || portion !== null) return { ...state, unit };
  const { food } = filled;
  const alike = isSameKind(unit, food.unit) ? unit : UNIT_FACTS[unit].twin;
  return {
    ...state,
    unit,
    filled: { ...filled, food: foodFrom(food.name, inChosenUnit(food, alike), basisOf(food)) },
  };
}

export function reduceFood(state: FoodState, action: FoodAction, context: FoodContext): FoodState {
  switch (action.type) {
    case 'typed': {
      const { field, text } = action;
      if (field === 'name') return withName(state, text, context);
      return field === 'portion'
        ? { ...state, portion: text }
        : { ...state, energy: { field, text } };
    }
    case 'leftName':
      return spread(state, context);
    case 'pickedUnit':
      return withUnit(spread(state, context), action.unit, context);
    case 'pickedRow':
      return filledBy(action.row);
    case 'pickedMeasure':
      return withMeasure(spread(state, context), action.option, context);
    case 'changedCount':
      return withCountChanged(state, action.by, context);
    case 'joinedList':
      return { ...state, list: 'whole' };
  }
}

/** What is left once `sent` is stored: `rest` of its list, and whatever was typed meanwhile. */
export function afterSaving(state: FoodState, sent: FoodState, rest: string): FoodState {
  const fresh = <Key extends keyof FoodState>(key: Key): FoodState[Key] =>
    state[key] === sent[key] ? NO_FOOD[key] : state[key];
  const isRepicked = state.filled !== null && state.filled !== sent.filled;
  const isGoingOn = state.name.startsWith(sent.name) && !isRepicked;
  return {
    name: isGoingOn ? rest + state.name.slice(sent.name.length) : state.name,
    portion: fresh('portion'),
    unit: fresh('unit'),
    energy: fresh('energy'),
    filled: fresh('filled'),
    list: isRepicked ? state.list : 'open',
  };
}
