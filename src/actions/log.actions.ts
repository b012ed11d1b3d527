import { mealAt, MEALS } from '@/lib/meals';
import { plural } from '@/lib/plural';
import { mealInstant } from '@/lib/time/choice';
import { dayNameInSentence } from '@/lib/time/labels';
import { dayAt, floorToMinute, wallAt } from '@/lib/time/zone';
import { useArrivals } from '@/stores/arrivals.store';
import { refreshClock, useClock } from '@/stores/clock.store';
import { showNotice } from '@/stores/notice.store';
import { currentReminders } from '@/queries/reminders.queries';
import { useSettings } from '@/stores/settings.store';
import { findUndo } from '@/stores/undo.store';
import type { Entry, EntryDraft, Favorite, Food, MealType } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { attempt } from './attempt';
import { storeEntries } from './storeEntries';
import { offerUndo } from './undo.actions';

type Placing = Omit<EntryDraft, 'food'>;

/** Where an entry can be found. */
function placeOf({ instant, mealType }: Placing): string {
  const clock = useClock.getState();
  const day = dayAt(instant, clock.zone);
  if (day !== clock.today) return dayNameInSentence(day, clock);
  const { column, group } = MEALS[mealType];
  const isShown = useSettings.getState().visibleColumns.includes(column);
  return isShown ? group : `${group}, which is hidden on Today`;
}

/** On a past day the place is the day, so the meal is what tells one toast from the next. */
function nameOf(foods: Food[], { instant, mealType }: Placing): string | undefined {
  const { zone, today } = useClock.getState();
  if (dayAt(instant, zone) !== today) return mealType;
  return foods.length === 1 ? foods[0]?.name : plural(foods.length, 'food');
}

/** Rejects if nothing was stored, so that the form can stay open. */
export async function saveFromForm(draft: EntryDraft): Promise<void> {
  await storeEntries([draft]);
  showNotice({ topic: 'saved', message: `Saved to ${placeOf(draft)}` });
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
  await attempt('save', async () => {
    const { ids, takeBack } = await storeEntries(foods.map((food) => ({ food, ...placing })));
    if (kind === 'again') {
      const waiting = findUndo((undo) => undo.kind === kind) && useArrivals.getState().waitingIds;
      useArrivals.setState({ waitingIds: [...(waiting ?? []), ...ids] });
    }
    offerUndo(kind, `Logged ${nameOf(foods, placing)} to ${placeOf(placing)}`, takeBack);
  });
}

export function logFavorite(favorite: Favorite): Promise<void> {
  return logWithUndo([favorite], { ...rightNow(), favoriteId: favorite.id });
}

export function logAgain(entry: Entry): Promise<void> {
  return logWithUndo([entry], { ...rightNow(), mealType: entry.mealType }, 'again');
}

/** Logs foods now, under the present meal. */
export function logNow(foods: Food[]): Promise<void> {
  return logWithUndo(foods, rightNow());
}

/** Logs foods as one meal of a day. */
export function repeatMeal(foods: Food[], mealType: MealType, day: DayKey): Promise<void> {
  const instant = mealInstant(currentReminders()[mealType], day, refreshClock());
  return logWithUndo(foods, { instant, mealType });
}
