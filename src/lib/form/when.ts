// The half of the form that says when it was eaten, and as which meal.
import type { MealChoice } from '@/types/form.types';
import type { Entry, MealType } from '@/types/journal.types';
import type { Clock, DayKey, Instant, TimeOfDay } from '@/types/time.types';

import { chooseWall, isRefusedAsFuture, type TimeChoice } from '../time/choice';
import { isWithin, pickableDays } from '../time/days';
import { dayLimitMessage } from '../time/labels';
import { dayOf, floorToMinute, instantOf, offsetAt, wallAt } from '../time/zone';

export interface WhenState {
  instant: Instant;
  /** Only a time that was `chosen` holds still while the form is empty. */
  setBy: 'clock' | 'now' | 'chosen';
  /** The time that was asked for, if the clocks skipped it. */
  skipped?: TimeOfDay;
  /** The zone whose clocks skipped it. */
  skippedIn?: string;
  /** A date that was typed and is out of range. It blocks Save until another is picked. */
  refusedDay?: DayKey;
  meal: MealChoice | null;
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

function moved(state: WhenState, choice: TimeChoice, zone: string): WhenState {
  const { instant, skipped, mealType } = choice;
  const next: WhenState = {
    instant,
    skipped,
    skippedIn: skipped && zone,
    setBy: 'chosen',
    meal: state.meal,
  };
  if (state.meal?.isOwn) return next;
  if (mealType) return { ...next, meal: { type: mealType, isOwn: false } };
  return wantedTime(next, zone) === wantedTime(state, zone) ? next : { ...next, meal: null };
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
    case 'pickedTime':
      return { ...pick(shown.day, action.time), refusedDay: state.refusedDay };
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
