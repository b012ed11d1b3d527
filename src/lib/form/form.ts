// The entry form as one pure reducer. Its actions are named for what the user did.
import type { FoodState, FormStart, Row } from '@/types/form.types';
import type { Entry, Favorite, Food, MealType } from '@/types/journal.types';
import type { Clock } from '@/types/time.types';

import type { Pantry } from '../foods/pantry';
import { impliedMeal } from '../time/choice';
import { floorToMinute } from '../time/zone';
import { afterSaving, isBlank, NO_FOOD, reduceFood, savedFood, type FoodAction } from './food';
import {
  followsClock,
  keptFor,
  openWhen,
  reduceWhen,
  type WhenAction,
  type WhenState,
} from './when';

export interface FormState {
  food: FoodState;
  when: WhenState;
  /** What the user did to the star. Untouched, it shows whether the food is a favorite. */
  star: { isOn: true } | { isOn: false; favoriteId: string } | null;
  /** After a row's "+", the rows keep their places until the user types. */
  heldRows: Row[] | null;
  /** It has stored a food, and stayed open for the next. */
  hasStayed?: boolean;
  edited?: Entry;
  /** The edited entry's food, or a favorite's. */
  saved?: Food;
}

export type FormAction =
  | FoodAction
  | WhenAction
  | { type: 'clockTicked' }
  /** `favorite` is the one that the food in the form is. */
  | { type: 'tappedStar'; favorite?: Favorite }
  | { type: 'tappedPlus'; rows: Row[] }
  /** `sent` is the form as it was stored, and `rest` what was left of its list. */
  | { type: 'savedAndStayed'; sent: FormState; rest: string };

export function openForm(start: FormStart, clock: Clock): FormState {
  const { edited, food: saved = edited } = start;
  const food = saved ? savedFood(saved) : NO_FOOD;
  return { food, when: openWhen(start, clock), star: null, heldRows: null, edited, saved };
}

/** The only place where the meal's sources meet. */
export function mealOf({ when, food, edited }: FormState, zone: string): MealType {
  const ofFavorite = when.setBy === 'clock' ? food.filled?.favorite?.mealType : null;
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
  const isHeld = !followsClock(when) || edited || !isBlank(food);
  return isHeld || when.instant === instant ? state : { ...state, when: { ...when, instant } };
}

function apply(state: FormState, action: FormAction, clock: Clock, pantry: Pantry): FormState {
  switch (action.type) {
    case 'clockTicked':
      return state;

    case 'pickedDay':
    case 'pickedTime':
    case 'tappedChip':
    case 'tappedNow':
    case 'pickedMeal':
      return { ...state, when: reduceWhen(state.when, action, clock, state.edited) };

    case 'tappedStar': {
      const { favorite } = action;
      if (!isStarOn(state, favorite)) return { ...state, star: favorite ? null : { isOn: true } };
      return { ...state, star: favorite ? { isOn: false, favoriteId: favorite.id } : null };
    }

    case 'tappedPlus':
      return { ...state, heldRows: action.rows };

    case 'savedAndStayed': {
      // What the user did while it was being stored is meant for the next food.
      const { sent, rest } = action;
      return {
        ...state,
        hasStayed: true,
        food: afterSaving(state.food, sent.food, rest),
        heldRows: rest === '' ? state.heldRows : null,
        when:
          state.when === sent.when
            ? keptFor(mealOf(sent, clock.zone), sent.when, clock)
            : state.when,
        star: state.star === sent.star ? null : state.star,
      };
    }

    default: {
      const food = reduceFood(state.food, action, { pantry, saved: state.saved });
      return food === state.food ? state : { ...state, food, heldRows: null };
    }
  }
}

/** An empty form follows the clock: up to the action, and again if the action leaves it empty. */
export function reduceForm(
  state: FormState,
  action: FormAction,
  clock: Clock,
  pantry: Pantry,
): FormState {
  return followingClock(apply(followingClock(state, clock), action, clock, pantry), clock);
}
