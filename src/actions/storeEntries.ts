import { foodOf } from '@/lib/food';
import { keepsItsTime } from '@/lib/time/choice';
import { dayOf, toEatenAt } from '@/lib/time/zone';
import { newId } from '@/services/id.service';
import { setChosenTime } from '@/services/storage/chosenTime';
import type { FavoriteRepository } from '@/services/storage/storage.types';
import { markFresh } from '@/stores/arrivals.store';
import type { UndoStep } from '@/stores/undo.store';
import type { EntryDraft, EntryRecord, Favorite } from '@/types/journal.types';
import type { Clock, Instant } from '@/types/time.types';

import { commit } from './commit';
import { dropFavorite, keepFavorite, newFavorite, type Telling } from './favorite.actions';
import { nudgeIfDue } from './nudge.actions';

export interface Stored {
  /** Removes new entries again, with their uses of favorites. */
  takeBack: UndoStep;
}

/** A clock that is further behind the last stamp than this was set back, and is believed. */
const STAMP_SLACK = 1000;
let lastStamp = 0;

/** Never the same twice, since foods that share a minute are ordered by it. */
function stamp(now: Instant): Instant {
  lastStamp = now <= lastStamp && lastStamp - now < STAMP_SLACK ? lastStamp + 1 : now;
  return lastStamp;
}

function toRecord({ id, food, mealType, instant, edited }: EntryDraft, clock: Clock): EntryRecord {
  // An edit is later than what it edits, whatever the clock says: a restore goes by that.
  const notBefore = edited ? Date.parse(edited.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(stamp(clock.now), notBefore)).toISOString();
  return {
    id: edited?.id ?? id ?? newId(),
    ...foodOf(food),
    mealType,
    eatenAt:
      edited && keepsItsTime(instant, edited) ? edited.eatenAt : toEatenAt(instant, clock.zone),
    createdAt: edited?.createdAt ?? updatedAt,
    updatedAt,
  };
}

/** Resolves to the favorite as it was before. */
async function countUse(
  favorites: FavoriteRepository,
  id: string | undefined,
  change: 1 | -1,
  lastUsedAt: string | null,
): Promise<Favorite | undefined> {
  const favorite = id ? await favorites.get(id) : undefined;
  if (!favorite) return undefined;
  await favorites.put([
    { ...favorite, useCount: Math.max(0, favorite.useCount + change), lastUsedAt },
  ]);
  return favorite;
}

async function applyStar(favorites: FavoriteRepository, draft: EntryDraft): Promise<Telling> {
  const { food, star } = draft;
  if (!star) return undefined;
  if (!star.isOn) return dropFavorite(favorites, star.favoriteId);
  const outdated = star.favoriteId ? await favorites.get(star.favoriteId) : undefined;
  return keepFavorite(
    favorites,
    outdated ? { ...outdated, ...foodOf(food) } : newFavorite(food, star.mealType),
  );
}

function caloriesToday(entry: EntryRecord | undefined, { zone, today }: Clock): number {
  return entry && dayOf(entry.eatenAt, zone) === today ? (entry.calories ?? 0) : 0;
}

/** Every way to log comes through here: one transaction, in order, with at most one nudge. */
export async function storeEntries(drafts: EntryDraft[]): Promise<Stored> {
  const { clock, saves } = await commit(async ({ entries, favorites, meta }, clock) => {
    const saves = [];
    for (const draft of drafts) {
      const record = toRecord(draft, clock);
      const used = await countUse(favorites, draft.favoriteId, 1, record.updatedAt);
      saves.push({ record, edited: draft.edited, used, tell: await applyStar(favorites, draft) });
    }
    await entries.put(saves.map(({ record }) => record));
    const timed = drafts.find(({ isTimeChosen }) => isTimeChosen);
    if (timed)
      await setChosenTime(meta, {
        instant: timed.instant,
        mealType: timed.mealType,
        savedAt: clock.now,
      });
    return { clock, saves };
  });

  const ids = saves.map(({ record }) => record.id);
  markFresh(ids);
  saves.forEach(({ tell }) => tell?.());
  if (
    saves.some(({ record, edited }) => caloriesToday(record, clock) > caloriesToday(edited, clock))
  ) {
    void nudgeIfDue(clock.today);
  }

  return {
    async takeBack({ entries, favorites }) {
      const removed = (await entries.remove(ids)).map(({ id }) => id);
      for (const { record, used } of saves) {
        if (used && removed.includes(record.id)) {
          await countUse(favorites, used.id, -1, used.lastUsedAt);
        }
      }
    },
  };
}
