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

function isUntouched({ mealType, enabled, time }: Journal['reminders'][number]): boolean {
  return !enabled && time === MEALS[mealType].usualTime;
}

export function changesAnything(plan: RestorePlan): boolean {
  const { newEntries, editedEntries, newFavorites, mergedFavorites, reminders, settings } = plan;
  const parts = [newEntries, editedEntries, newFavorites, mergedFavorites, reminders];
  return [...parts, Object.keys(settings)].some((part) => part.length > 0);
}

export function planRestore(
  own: Journal,
  file: FileContents,
  { zone, today }: Pick<Calendar, 'zone' | 'today'>,
): RestorePlan {
  const { newEntries, editedEntries } = mergeEntries(own.entries, file, zone);
  const plan: RestorePlan = {
    newEntries,
    editedEntries,
    alreadyThere: file.entries.length - newEntries.length - editedEntries.length,
    newFavorites: [],
    mergedFavorites: [],
    pastTargets: [],
    reminders: [],
    settings: {},
  };
  if (file.kind === 'csv') return plan;

  const touched = own.reminders.filter((one) => !isUntouched(one)).map(({ mealType }) => mealType);
  const merged = {
    ...plan,
    ...mergeFavorites(own.favorites, file.favorites),
    reminders: file.reminders.filter((one) => !isUntouched(one) && !touched.includes(one.mealType)),
    settings: settingsToTake(own.settings, file.settings),
  };
  if (!changesAnything(merged)) return merged;

  const logged = daysOf(own.entries, zone);
  const inFile = daysOf(file.entries, zone);
  return { ...merged, pastTargets: mergeTargets(own, file, { today, logged, inFile }) };
}
