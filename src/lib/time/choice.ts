// The rules for choosing when a meal was eaten: pickers, chips and the future limit.
import type { Entry, MealType, Reminder } from '@/types/journal.types';
import type { Clock, DayKey, Instant, TimeOfDay, WallTime } from '@/types/time.types';

import { mealAt, mealsDueBy } from '../meals';
import { shiftDay } from './days';
import { floorToMinute, instantOf, instantsAt, MINUTE, offsetAt, wallAt } from './zone';

const FUTURE_LIMIT = 5 * MINUTE;
const SAME_AS_LAST_LIFE = 10 * MINUTE;

export interface TimeChoice {
  instant: Instant;
  /** The time that was asked for, if the clocks skipped it. */
  skipped?: TimeOfDay;
  /** The meal that a chip set along with the time. */
  mealType?: MealType;
}

/** A repeated time keeps `ownOffset` if that fits, else takes the latest that is not to come. */
export function chooseWall(wall: WallTime, { zone, now }: Clock, ownOffset?: number): TimeChoice {
  const candidates = instantsAt(wall, zone);
  const instant =
    candidates.find((candidate) => offsetAt(candidate, zone) === ownOffset) ??
    candidates.filter((candidate) => candidate <= now).at(-1) ??
    candidates[0];
  return wallAt(instant, zone).time === wall.time ? { instant } : { instant, skipped: wall.time };
}

export function chooseMinutesAgo(minutes: number, { now }: Clock): TimeChoice {
  return { instant: floorToMinute(now) - minutes * MINUTE };
}

/** Where clocks change at midnight, a time late yesterday can resolve to one that is to come. */
function notAfterNow(choice: TimeChoice, clock: Clock): TimeChoice {
  return choice.instant > clock.now ? chooseMinutesAgo(0, clock) : choice;
}

export function chooseYesterday(time: TimeOfDay, clock: Clock): TimeChoice {
  return notAfterNow(chooseWall({ day: shiftDay(clock.today, -1), time }, clock), clock);
}

/** The meal's reminder time on the shown day, or the day before if that is still to come. */
export function chooseMeal({ mealType, time }: Reminder, shown: Instant, clock: Clock): TimeChoice {
  const { day } = wallAt(Math.min(shown, clock.now), clock.zone);
  const sameDay = chooseWall({ day, time }, clock);
  const choice =
    sameDay.instant > clock.now ? chooseWall({ day: shiftDay(day, -1), time }, clock) : sameDay;
  return { ...notAfterNow(choice, clock), mealType };
}

/** When a meal of `day` is taken to have been eaten: now, unless its part of the day is over. */
export function mealInstant({ mealType, time }: Reminder, day: DayKey, clock: Clock): Instant {
  const present = mealAt(wallAt(clock.now, clock.zone).time);
  const isOver =
    day < clock.today || (mealType !== present && mealsDueBy(present).includes(mealType));
  const choice = isOver ? chooseWall({ day, time }, clock) : chooseMinutesAgo(0, clock);
  return notAfterNow(choice, clock).instant;
}

/** A time that the user chose for an entry, and when they saved it. */
export interface ChosenTime {
  instant: Instant;
  mealType: MealType;
  savedAt: Instant;
}

export function chooseSameAsLast(last: ChosenTime | null, { now }: Clock): TimeChoice | null {
  const isFresh = last && Math.abs(now - last.savedAt) < SAME_AS_LAST_LIFE;
  return isFresh ? { instant: last.instant, mealType: last.mealType } : null;
}

/** The time that an entry already has is never refused, whatever the clock says. */
export function isRefusedAsFuture(instant: Instant, now: Instant, edited?: Entry): boolean {
  return instant - now > FUTURE_LIMIT && !keepsItsTime(instant, edited);
}

export function keepsItsTime(instant: Instant, edited?: Entry): boolean {
  return edited !== undefined && instantOf(edited.eatenAt) === instant;
}

/** The meal for a time. An entry keeps a meal that was not the usual one for its time as shown. */
export function impliedMeal(instant: Instant, zone: string, edited?: Entry): MealType {
  const usualAt = (at: Instant): MealType => mealAt(wallAt(at, zone).time);
  const isUnusual = edited && edited.mealType !== usualAt(instantOf(edited.eatenAt));
  return isUnusual ? edited.mealType : usualAt(instant);
}
