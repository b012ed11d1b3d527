// The half of the form that says when it was eaten, and as which meal.
import type { FormStart, MealChoice } from '@/types/form.types';
import type { Entry, MealType } from '@/types/journal.types';
import type { Clock, DayKey, Instant, TimeOfDay } from '@/types/time.types';

import { chooseWall, isRefusedAsFuture, type TimeChoice } from '../time/choice';
import { isWithin, pickableDays } from '../time/days';
import { dayLimitMessage } from '../time/labels';
import { dayOf, floorToMinute, instantOf, offsetAt, wallAt } from '../time/zone';

export interface WhenState {
  instant: Instant;
  /** "Stored" is an entry's own time, or that of the food before. "Time" was picked with no day. */
  setBy: 'clock' | 'now' | 'stored' | 'time' | 'day';
  /** The time that was asked for, if the clocks skipped it. */
  skipped?: TimeOfDay;
  /** The zone whose clocks skipped it. */
  skippedIn?: string;
  /** A date that was typed and is out of range. It blocks Save until another is picked. */
  refusedDay?: DayKey;
  /** `cameAt` is the time of day that it came with, if it is not the user's own. */
  meal: (MealChoice & { cameAt?: TimeOfDay }) | null;
}

export type WhenAction =
  | { type: 'pickedDay'; day: DayKey }
  | { type: 'pickedTime'; time: TimeOfDay }
  | { type: 'tappedChip'; choice: TimeChoice }
  | { type: 'tappedNow' }
  | { type: 'pickedMeal'; mealType: MealType | null };

/** The time of day that the user means, even on a day whose clocks skip it. */
export function wantedTime({ skipped, instant }: WhenState, zone: string): TimeOfDay {
  return skipped ?? wallAt(instant, zone).time;
}

/** Whether the time moves with the clock while the form is empty. */
export function followsClock({ setBy }: WhenState): boolean {
  return setBy === 'clock' || setBy === 'now';
}

export function isChosen({ setBy }: WhenState): boolean {
  return setBy === 'time' || setBy === 'day';
}

/** A meal that came with a time lasts until the time of day is further than this from it. */
const MEAL_REACH = 3 * 60;

/** In minutes, the short way round the clock. */
function distance(a: TimeOfDay, b: TimeOfDay): number {
  const minutes = (time: TimeOfDay): number =>
    60 * Number(time.slice(0, 2)) + Number(time.slice(3));
  const apart = Math.abs(minutes(a) - minutes(b));
  return Math.min(apart, 24 * 60 - apart);
}

function withMeal(state: WhenState, type: MealType, zone: string): WhenState {
  return { ...state, meal: { type, isOwn: false, cameAt: wantedTime(state, zone) } };
}

export function openWhen(
  { edited, instant, meal = null }: FormStart,
  { now, zone }: Clock,
): WhenState {
  if (edited) return { instant: instantOf(edited.eatenAt), setBy: 'stored', meal };
  const state: WhenState = {
    instant: instant ?? floorToMinute(now),
    setBy: instant ? 'day' : 'clock',
    meal,
  };
  return meal && !meal.isOwn ? withMeal(state, meal.type, zone) : state;
}

/** The time and meal of a food that was stored, held for the next. */
export function keptFor(mealType: MealType, state: WhenState, { zone }: Clock): WhenState {
  return withMeal(followsClock(state) ? { ...state, setBy: 'stored' } : state, mealType, zone);
}

function moved({ meal }: WhenState, choice: TimeChoice, zone: string): WhenState {
  const { instant, skipped, mealType } = choice;
  const next: WhenState = { instant, skipped, skippedIn: skipped && zone, setBy: 'day', meal };
  if (mealType) return withMeal(next, mealType, zone);
  const isLeft = meal?.cameAt && distance(meal.cameAt, wantedTime(next, zone)) > MEAL_REACH;
  return isLeft ? { ...next, meal: null } : next;
}

export function reduceWhen(
  state: WhenState,
  action: WhenAction,
  clock: Clock,
  edited?: Entry,
): WhenState {
  const { zone } = clock;
  const shown = wallAt(state.instant, zone);
  const pick = (day: DayKey, time: TimeOfDay): WhenState => {
    // Confirming the shown time must not switch to its twin in a repeated hour.
    if (day === shown.day && time === shown.time)
      return moved(state, { instant: state.instant }, zone);
    const ownOffset = edited && offsetAt(instantOf(edited.eatenAt), zone);
    return moved(state, chooseWall({ day, time }, clock, ownOffset), zone);
  };

  switch (action.type) {
    case 'pickedDay':
      return isWithin(action.day, pickableDays(clock.today, edited && dayOf(edited.eatenAt, zone)))
        ? pick(action.day, wantedTime(state, zone))
        : { ...state, refusedDay: action.day };
    case 'pickedTime': {
      // Midnight may have passed under a form whose day nobody chose.
      const isDayOpen = !edited && state.setBy !== 'day';
      const today = pick(clock.today, action.time);
      const next = isDayOpen && today.instant <= clock.now ? today : pick(shown.day, action.time);
      return { ...next, setBy: isDayOpen ? 'time' : 'day', refusedDay: state.refusedDay };
    }
    case 'tappedChip':
      return moved(state, action.choice, zone);
    case 'tappedNow':
      return {
        instant: floorToMinute(clock.now),
        setBy: 'now',
        meal: state.meal?.isOwn ? state.meal : null,
      };
    case 'pickedMeal':
      return { ...state, meal: action.mealType && { type: action.mealType, isOwn: true } };
  }
}

/** Why this time can't be saved, or null. */
export function timeRefusal(state: WhenState, clock: Clock, edited?: Entry): string | null {
  if (state.refusedDay) return dayLimitMessage(state.refusedDay, clock);
  return isRefusedAsFuture(state.instant, clock.now, edited) ? 'That time is in the future' : null;
}
