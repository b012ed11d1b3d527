// Which earlier meals are offered for logging again in one tap.
import type { Entry, MealType, Reminder } from '@/types/journal.types';
import type { DayKey, TimeOfDay } from '@/types/time.types';

import { nameKey } from './food';
import { shiftDay } from './time/days';
import { instantOf, wallAt } from './time/zone';

/** A meal is offered again for this many days. */
export const REPEAT_DAYS = 14;
const MOST_REPEATS = 3;
const STRAY_MINUTES = 3 * 60;

const LEFTOVERS: Partial<Record<MealType, { of: MealType; daysBack: number }>> = {
  lunch: { of: 'dinner', daysBack: 1 },
  dinner: { of: 'lunch', daysBack: 0 },
};

/** Each day's entries, oldest first. */
export type EntriesByDay = Record<DayKey, Entry[]>;

/** A meal and its usual time. */
export type MealTime = Pick<Reminder, 'mealType' | 'time'>;

export interface Offer {
  /** When the foods were eaten. For leftovers, that was another kind of meal. */
  day: DayKey;
  mealType: MealType;
  foods: Entry[];
}

export function mealOn(days: EntriesByDay, day: DayKey, mealType: MealType): Entry[] {
  return days[day]?.filter((entry) => entry.mealType === mealType) ?? [];
}

const minutesOf = (time: TimeOfDay): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** One food far from the meal's time, such as crisps at 00:20, is hardly that meal. */
function isStray([food, ...others]: Entry[], usual: TimeOfDay, zone: string): boolean {
  if (!food || others.length > 0) return false;
  const { time } = wallAt(instantOf(food.eatenAt), zone);
  return Math.abs(minutesOf(time) - minutesOf(usual)) > STRAY_MINUTES;
}

/** The same for the same foods, whatever their order and portions. */
const menuOf = (foods: Entry[]): string => [...new Set(foods.map(nameKey))].sort().join('\n');

/** Up to three different meals, newest first, and then the leftovers. None once it is logged. */
export function offersFor(
  days: EntriesByDay,
  day: DayKey,
  { mealType, time }: MealTime,
  zone: string,
): Offer[] {
  const logged = mealOn(days, day, mealType);
  if (logged.length > 0 && !isStray(logged, time, zone)) return [];

  const menus = new Set([menuOf(logged)]);
  const ifNew = (daysBack: number, eatenAs: MealType): Offer[] => {
    const from = shiftDay(day, -daysBack);
    const foods = mealOn(days, from, eatenAs);
    const menu = menuOf(foods);
    if (foods.length === 0 || menus.has(menu)) return [];
    menus.add(menu);
    return [{ day: from, mealType: eatenAs, foods }];
  };

  const meals: Offer[] = [];
  const strays: Offer[] = [];
  for (let back = 1; back <= REPEAT_DAYS && meals.length < MOST_REPEATS; back++) {
    for (const offer of ifNew(back, mealType))
      (isStray(offer.foods, time, zone) ? strays : meals).push(offer);
  }
  // A stray takes only a place that no real meal wants.
  const repeats = [...meals, ...strays]
    .slice(0, MOST_REPEATS)
    .sort((a, b) => (a.day < b.day ? 1 : -1));
  const leftovers = LEFTOVERS[mealType];
  return leftovers ? [...repeats, ...ifNew(leftovers.daysBack, leftovers.of)] : repeats;
}

/** An offer's foods, led by those that tell it from the others, since few names fit. */
export function tellingNames({ foods }: Offer, offers: Offer[]): string[] {
  const sharing = (food: Entry): number =>
    offers.filter((offer) => offer.foods.some((other) => nameKey(other) === nameKey(food))).length;
  return [...foods].sort((a, b) => sharing(a) - sharing(b)).map(({ name }) => name);
}
