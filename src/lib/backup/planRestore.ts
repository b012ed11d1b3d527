import isEqual from 'fast-deep-equal';

import type { FileContents, Journal, PortableSettings, RestorePlan } from '@/types/backup.types';
import type { EntryRecord } from '@/types/journal.types';
import type { Calendar, DayKey } from '@/types/time.types';

import { MEALS } from '../meals';
import { DEFAULT_SETTINGS } from '../settings';
import { DAY, instantOf, offsetAt } from '../time/zone';
import { mergeEntries } from './mergeEntries';
import { mergeFavorites } from './mergeFavorites';
import { mergeTargets } from './mergeTargets';

/** The days on which these entries lie. It counts in numbers, which is far quicker than in text. */
export function daysOf(entries: EntryRecord[], zone: string): Set<DayKey> {
  const days = new Set<number>();
  for (const { eatenAt } of entries) {
    const instant = instantOf(eatenAt);
    days.add(Math.floor((instant + offsetAt(instant, zone)) / DAY));
  }
  return new Set([...days].map((day) => new Date(day * DAY).toISOString().slice(0, 10)));
}

function settingsToTake(own: PortableSettings, file: PortableSettings): Partial<PortableSettings> {
  const keys = Object.keys(file) as (keyof PortableSettings)[];
  const taken = keys.filter(
    (key) => isEqual(own[key], DEFAULT_SETTINGS[key]) && !isEqual(own[key], file[key]),
  );
  return Object.fromEntries(taken.map((key) => [key, file[key]]));
}

function isChosen({ mealType, enabled, time }: Journal['reminders'][number]): boolean {
  return enabled || time !== MEALS[mealType].usualTime;
}

export function entriesToStore(plan: RestorePlan): EntryRecord[] {
  return plan.newEntries.concat(plan.editedEntries, plan.completedEntries);
}

export function changesAnything(plan: RestorePlan): boolean {
  const { newFavorites, editedFavorites, absorbedFavorites, reminders, settings } = plan;
  const parts = [entriesToStore(plan), newFavorites, editedFavorites, absorbedFavorites, reminders];
  return [...parts, Object.keys(settings)].some((part) => part.length > 0);
}

function sharesAnId(own: Journal, file: Journal): boolean {
  const ids = new Set([...own.entries, ...own.favorites].map(({ id }) => id));
  return [...file.entries, ...file.favorites].some(({ id }) => ids.has(id));
}

export function planRestore(
  own: Journal,
  file: FileContents,
  { zone, today }: Pick<Calendar, 'zone' | 'today'>,
): RestorePlan {
  const plan: RestorePlan = {
    ...mergeEntries(own.entries, file, zone),
    newFavorites: [],
    editedFavorites: [],
    absorbedFavorites: [],
    pastTargets: [],
    reminders: [],
    settings: {},
  };
  if (file.kind === 'csv') return plan;
  Object.assign(plan, mergeFavorites(own.favorites, file.favorites));

  // Settings have no time of edit. Only on a new phone is a default sure not to be a newer choice.
  const isNewPhone = !sharesAnId(own, file);
  if (isNewPhone) {
    const chosen = own.reminders.filter(isChosen).map(({ mealType }) => mealType);
    plan.reminders = file.reminders.filter(
      (one) => isChosen(one) && !chosen.includes(one.mealType),
    );
    plan.settings = settingsToTake(own.settings, file.settings);
  }
  if (changesAnything(plan)) {
    const [logged, inFile] = [daysOf(own.entries, zone), daysOf(file.entries, zone)];
    plan.pastTargets = mergeTargets(own, file, { today, logged, inFile }, isNewPhone);
  }
  return plan;
}
