import { mealAt } from '@/lib/meals';
import { plural } from '@/lib/plural';
import { mealInstant } from '@/lib/time/choice';
import { floorToMinute, wallAt } from '@/lib/time/zone';
import { currentReminders } from '@/queries/reminders.queries';
import { refreshClock } from '@/stores/clock.store';
import type { Entry, EntryDraft, Favorite, Food, MealType } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { attempt } from './attempt';
import { dayToName, placeOf } from './placeOf';
import { storeEntries } from './storeEntries';
import { offerUndo } from './undo.actions';

type Placing = Omit<EntryDraft, 'food'>;

/** Where the place is a day, the meal is what tells one toast from the next. */
function nameOf(foods: Food[], placing: Placing): string | undefined {
  if (dayToName(placing)) return placing.mealType;
  return foods.length === 1 ? foods[0]?.name : plural(foods.length, 'food');
}

function rightNow(): Placing {
  const { now, zone } = refreshClock();
  return { instant: floorToMinute(now), mealType: mealAt(wallAt(now, zone).time) };
}

async function logWithUndo(
  foods: Food[],
  placing: Placing,
  kind: 'log' | 'again' = 'log',
): Promise<void> {
  const name = nameOf(foods, placing);
  const log = async (): Promise<void> => {
    const { takeBack } = await storeEntries(foods.map((food) => ({ food, ...placing })));
    offerUndo(kind, `Logged ${name} to ${placeOf(placing)}`, takeBack);
  };
  await attempt('save', log, name);
}

export function logFavorite(favorite: Favorite): Promise<void> {
  return logWithUndo([favorite], { ...rightNow(), favoriteId: favorite.id });
}

export function logAgain(entry: Entry): Promise<void> {
  return logWithUndo([entry], { ...rightNow(), mealType: entry.mealType }, 'again');
}

/** Logs an earlier meal now, as the same kind of meal. */
export function copyMeal(foods: Food[], mealType: MealType): Promise<void> {
  return logWithUndo(foods, { ...rightNow(), mealType });
}

/** Logs foods as one meal of a day. */
export function repeatMeal(foods: Food[], mealType: MealType, day: DayKey): Promise<void> {
  const instant = mealInstant(currentReminders()[mealType], day, refreshClock());
  return logWithUndo(foods, { instant, mealType });
}
