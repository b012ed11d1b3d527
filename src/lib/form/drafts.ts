// What leaves the form: the drafts that Save stores, or the changes that closing would lose.
import isEqual from 'fast-deep-equal';

import type { Row } from '@/types/form.types';
import type { EntryDraft } from '@/types/journal.types';

import { parseCalories, parseName, parsePortion } from '../validation';
import { typedBasis } from './fields';
import { isBlank } from './food';
import { isStarOn, mealOf, type FormState } from './form';
import type { FormView } from './view';
import { followsClock, isChosen } from './when';

function starOf({ state, favorite, outdated }: FormView): EntryDraft['star'] {
  const { star, when } = state;
  const mealType = when.meal?.isOwn ? when.meal.type : null;
  if (star?.isOn) return { isOn: true, mealType, favoriteId: outdated?.id };
  return favorite && !isStarOn(state, favorite)
    ? { isOn: false, favoriteId: favorite.id }
    : undefined;
}

export type Placing = Pick<EntryDraft, 'instant' | 'mealType' | 'isTimeChosen'>;

export function placingOf(state: FormState, zone: string): Placing {
  const { when } = state;
  return { instant: when.instant, mealType: mealOf(state, zone), isTimeChosen: isChosen(when) };
}

/** One for each food on show, or just one for a `row` whose "+" was tapped. */
export function draftsOf(view: FormView, zone: string, row?: Row): EntryDraft[] {
  const {
    edited,
    food: { filled },
  } = view.state;
  const used = row ?? (view.fields.food && filled);
  return (row ? [row.food] : view.foods).map((food) => ({
    food,
    ...placingOf(view.state, zone),
    edited,
    favoriteId: edited ? undefined : used?.favorite?.id,
    star: starOf(view),
  }));
}

/** The parts of a list that stay in Name once the marked ones, or just `row`, are stored. */
export function restOf({ parts, state }: FormView, row?: Row): string {
  const left =
    parts.length > 1 ? parts.filter((part) => (row ? part.guess !== row : !part.row)) : [];
  return left.map(({ start, end }) => state.food.name.slice(start, end)).join(', ');
}

/** A row may hold typed figures that are no figures, or come to more than an entry can be. */
export function canAdd({ food, typed: { energy } }: Row): boolean {
  const checks = [
    parseName(food.name),
    parsePortion(String(food.portionAmount)),
    parseCalories(String(food.calories ?? '')),
  ];
  return checks.every(({ ok }) => ok) && (!energy || typedBasis(energy, food).ok);
}

/** After "Save and add another", an empty form has nothing more to say. */
export function isDone({ hasStayed, food }: FormState): boolean {
  return hasStayed === true && isBlank(food);
}

/** Left alone, it would give the next meal a time or a meal that the user has forgotten. */
export function isAbandoned({ food, when, saved }: FormState): boolean {
  return !saved && isBlank(food) && (!followsClock(when) || when.meal !== null);
}

/** Whether closing the form would lose anything that the user entered since `start`. */
export function isDirty(view: FormView, start: FormView): boolean {
  if (isDone(view.state)) return false;
  const shownIn = ({ fields: { text, unit, portion } }: FormView): unknown => [text, unit, portion];
  const { when, star, edited } = view.state;
  const opened = start.state.when;
  return (
    !isEqual(shownIn(view), shownIn(start)) ||
    star !== null ||
    (when.meal?.isOwn === true && when.meal.type !== (opened.meal?.type ?? edited?.mealType)) ||
    (opened.meal?.isOwn === true && when.meal === null) ||
    (when.instant !== opened.instant && (isChosen(when) || edited !== undefined))
  );
}
