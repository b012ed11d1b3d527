import { foodOf } from '@/lib/food';
import { MEALS } from '@/lib/meals';
import { impliedMeal, keepsItsTime } from '@/lib/time/choice';
import { dayNameInSentence } from '@/lib/time/labels';
import { dayAt, dayOf, floorToMinute, toEatenAt } from '@/lib/time/zone';
import { newId } from '@/services/id.service';
import type { Entry, Favorite, Food, MealType } from '@/types/journal.types';
import type { Clock, Instant } from '@/types/time.types';

import { refreshClock } from './clock.store';
import { keepFavorite, newFavorite } from './favorite.actions';
import { commit, useJournal } from './journal.store';
import { nudgeIfDue } from './notifications.store';
import { useSettings } from './settings.store';
import { attempt, SAVE_FAILED, showToast, undoWith } from './toast.store';

export interface EntryDraft {
  food: Food;
  mealType: MealType;
  instant: Instant;
  edited?: Entry;
  /** Also keep the food as a favorite, with this meal type. */
  asFavorite?: { mealType: MealType | null };
  /** The favorite that this is a use of. */
  favoriteId?: string;
}

interface Saved {
  entry: Entry;
  clock: Clock;
  /** As it was before this use. */
  favorite: Favorite | undefined;
}

function toEntry({ food, mealType, instant, edited }: EntryDraft, { now, zone }: Clock): Entry {
  const updatedAt = new Date(now).toISOString();
  return {
    id: edited?.id ?? newId(),
    ...foodOf(food),
    mealType,
    eatenAt: edited && keepsItsTime(instant, edited) ? edited.eatenAt : toEatenAt(instant, zone),
    dayKey: dayAt(instant, zone),
    createdAt: edited?.createdAt ?? updatedAt,
    updatedAt,
  };
}

function caloriesToday(entry: Entry | undefined, { zone, today }: Clock): number {
  return entry && dayOf(entry.eatenAt, zone) === today ? (entry.calories ?? 0) : 0;
}

/** Every way to log comes through here, so that none can miss the nudge or the animation. */
async function storeEntry(draft: EntryDraft): Promise<Saved> {
  const saved = await commit(async ({ entries, favorites }, clock) => {
    const entry = toEntry(draft, clock);
    await (draft.edited ? entries.update(entry) : entries.insert(entry));

    const favorite = draft.favoriteId ? await favorites.get(draft.favoriteId) : undefined;
    if (favorite) await favorites.countUse(favorite.id, 1, entry.updatedAt);
    if (draft.asFavorite) {
      await keepFavorite(favorites, newFavorite(entry, draft.asFavorite.mealType));
    }
    return { entry, clock, favorite };
  });
  const { entry, clock } = saved;
  useJournal.setState({ freshIds: [entry.id] });
  if (caloriesToday(entry, clock) > caloriesToday(draft.edited, clock))
    void nudgeIfDue(clock.today);
  return saved;
}

/** Where the entry went, if no row for it appears on Today. */
function unseenPlace({ entry, clock }: Saved): string | null {
  if (entry.dayKey !== clock.today) return dayNameInSentence(entry.dayKey, clock);
  const { visibleColumns } = useSettings.getState();
  const { column, group } = MEALS[entry.mealType];
  return visibleColumns.includes(column) ? null : `${group}, which is hidden on Today`;
}

/** Rejects if nothing was stored, so that the form can stay open. */
export async function saveFromForm(draft: EntryDraft, isTimeChosen: boolean): Promise<void> {
  const saved = await storeEntry(draft);
  const { entry, clock } = saved;
  const { instant } = draft;
  if (isTimeChosen && instant < floorToMinute(clock.now)) {
    useJournal.setState({ backDated: { instant, mealType: entry.mealType, savedAt: clock.now } });
  }
  const place = unseenPlace(saved);
  if (place) showToast({ kind: 'notice', message: `Saved to ${place}` });
}

function takeBack({ entry, favorite }: Saved): Promise<void> {
  return commit(async ({ entries, favorites }) => {
    if (!(await entries.get(entry.id))) return;
    await entries.remove(entry.id);
    if (favorite) await favorites.countUse(favorite.id, -1, favorite.lastUsedAt);
  });
}

async function logNow(
  food: Food,
  origin: Pick<Partial<EntryDraft>, 'mealType' | 'favoriteId'>,
): Promise<void> {
  await attempt(async () => {
    const { now, zone } = refreshClock();
    const mealType = impliedMeal(now, zone);
    const saved = await storeEntry({ food, mealType, instant: floorToMinute(now), ...origin });
    const place = unseenPlace(saved) ?? MEALS[saved.entry.mealType].group;
    const action = undoWith(() => takeBack(saved));
    showToast({ kind: 'notice', message: `Logged ${food.name} to ${place}`, action });
  }, SAVE_FAILED);
}

export function logFavorite(favorite: Favorite): Promise<void> {
  return logNow(favorite, { favoriteId: favorite.id });
}

export function logAgain(entry: Entry): Promise<void> {
  return logNow(entry, { mealType: entry.mealType });
}
