// The entry form as one pure reducer. Its actions are named for what the user did.
import type { FormStart } from '@/types/form.types';
import type { Entry, EntryDraft, Favorite, Food, MealType } from '@/types/journal.types';
import type { Clock } from '@/types/time.types';

import {
  isBlank,
  NO_FOOD,
  pickedFood,
  reduceFood,
  savedFood,
  type FoodAction,
  type FoodState,
} from './food';
import { reduceWhen, type WhenAction, type WhenState } from './when';
import { impliedMeal } from '../time/choice';
import { floorToMinute, instantOf } from '../time/zone';

export interface FormState {
  food: FoodState;
  when: WhenState;
  /** What the user did to the star. Untouched, it shows whether the food is a favorite. */
  star: { isOn: true } | { isOn: false; favoriteId: string } | null;
  edited?: Entry;
  /** What "Save and add another" has stored. */
  added: Food[];
}

export type FormAction =
  | FoodAction
  | WhenAction
  | { type: 'clockTicked' }
  /** `favorite` is the one that the food in the form is. */
  | { type: 'tappedStar'; favorite?: Favorite }
  | { type: 'savedAndStayed'; draft: EntryDraft };

export function openForm(start: FormStart, { now }: Clock): FormState {
  const { edited, food = edited, meal = null } = start;
  const instant = edited ? instantOf(edited.eatenAt) : start.instant;
  return {
    food: food ? savedFood(food) : NO_FOOD,
    when: {
      instant: instant ?? floorToMinute(now),
      setBy: instant === undefined ? 'clock' : 'chosen',
      meal,
    },
    star: null,
    edited,
    added: [],
  };
}

/** The only place where the meal's sources meet. */
export function mealOf({ when, food, edited }: FormState, zone: string): MealType {
  const ofFavorite = when.setBy === 'clock' ? pickedFood(food)?.favorite?.mealType : null;
  return when.meal?.type ?? ofFavorite ?? impliedMeal(when.instant, zone, edited);
}

export function isStarOn({ star }: FormState, favorite?: Favorite): boolean {
  if (!favorite) return star?.isOn === true;
  return star?.isOn !== false || star.favoriteId !== favorite.id;
}

function followingClock(state: FormState, { now, zone }: Clock): FormState {
  const { when, edited, food } = state;
  if (when.skipped && when.skippedIn !== zone) {
    return { ...state, when: { ...when, skipped: undefined, skippedIn: undefined } };
  }
  const instant = floorToMinute(now);
  const isHeld = when.setBy === 'chosen' || edited || !isBlank(food);
  return isHeld || when.instant === instant ? state : { ...state, when: { ...when, instant } };
}

function apply(state: FormState, action: FormAction, clock: Clock): FormState {
  switch (action.type) {
    case 'clockTicked':
      return state;

    case 'typed':
    case 'pickedUnit':
    case 'pickedSuggestion':
    case 'flippedPer100':
    case 'keptCalories':
      return { ...state, food: reduceFood(state.food, action) };

    case 'tappedStar': {
      const { favorite } = action;
      if (!isStarOn(state, favorite)) return { ...state, star: favorite ? null : { isOn: true } };
      return { ...state, star: favorite ? { isOn: false, favoriteId: favorite.id } : null };
    }

    case 'savedAndStayed': {
      const { food, instant, mealType } = action.draft;
      // What the user picked while it was being stored is meant for the next food.
      const meal = state.when.meal?.isOwn ? state.when.meal : { type: mealType, isOwn: false };
      const when: WhenState =
        state.when.instant === instant ? { instant, setBy: 'chosen', meal } : state.when;
      return { food: NO_FOOD, when, star: null, added: [...state.added, food] };
    }

    default:
      return { ...state, when: reduceWhen(state.when, action, clock, state.edited) };
  }
}

/** An empty form follows the clock: up to the action, and again if the action leaves it empty. */
export function reduceForm(state: FormState, action: FormAction, clock: Clock): FormState {
  return followingClock(apply(followingClock(state, clock), action, clock), clock);
}

/** Whether closing the form would lose anything that the user entered since `start`. */
export function isDirty(state: FormState, start: FormState): boolean {
  const { food, when, star, added } = state;
  if (added.length > 0) return !isBlank(food);
  const fingerprint = ({ text, unit, isPer100 }: FoodState): string =>
    JSON.stringify([text, unit, isPer100]);
  return (
    fingerprint(food) !== fingerprint(start.food) ||
    star !== null ||
    (when.meal?.isOwn === true &&
      when.meal.type !== (start.when.meal?.type ?? start.edited?.mealType)) ||
    (start.when.meal?.isOwn === true && when.meal === null) ||
    (when.instant !== start.when.instant && (when.setBy === 'chosen' || state.edited !== undefined))
  );
}

/** `food` is the form's reading, and `favorite` the one that it is. */
export function draftOf(
  state: FormState,
  food: Food,
  zone: string,
  favorite?: Favorite,
): EntryDraft {
  const { when, star, edited } = state;
  const ownMeal = when.meal?.isOwn ? when.meal.type : null;
  return {
    food,
    mealType: mealOf(state, zone),
    instant: when.instant,
    edited,
    favoriteId: pickedFood(state.food)?.favorite?.id,
    star: star?.isOn
      ? { isOn: true, mealType: ownMeal }
      : favorite && !isStarOn(state, favorite)
        ? { isOn: false, favoriteId: favorite.id }
        : undefined,
  };
}
