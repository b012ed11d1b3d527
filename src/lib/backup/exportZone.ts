// A CSV doesn't name the zone of its times, but the entries that it was made from give it away.
import type { EntryRecord } from '@/types/journal.types';
import type { Instant } from '@/types/time.types';

import { DAY, HOUR, instantOf, MINUTE, offsetAt, toEatenAt } from '../time/zone';
import { both, contentOf, groupBy, pairUp, writtenTime, type KeyOf } from './pairUp';

/** A zone, as how far its clocks are ahead of UTC at each instant. */
export type Offsets = (instant: Instant) => number;

/** One zone for each rule of summer time, since a phone can't list them. The rest keep one offset. */
const SUMMER_TIME_ZONES = Object.entries({
  Europe: 'London Berlin Athens',
  America: 'New_York Chicago Denver Los_Angeles Anchorage Adak Halifax St_Johns Nuuk Santiago',
  Australia: 'Sydney Adelaide Lord_Howe',
  Pacific: 'Auckland Chatham Norfolk Easter',
  Africa: 'Cairo Casablanca',
  Asia: 'Jerusalem Beirut',
  Atlantic: 'Azores',
}).flatMap(([area, cities]) => cities.split(' ').map((city) => `${area}/${city}`));

const OFFSET_STEP = 15 * MINUTE;
const LARGEST_OFFSET = 14 * HOUR;
/** Fewer matches than this may be chance, unless they are most of the file. */
const BEYOND_CHANCE = 5;

export const offsetsOf =
  (zone: string): Offsets =>
  (instant) =>
    offsetAt(instant, zone);

/** The time that an export in that zone writes for an entry. */
export const timeIn =
  (offsets: Offsets): KeyOf =>
  ({ eatenAt }) => {
    const instant = instantOf(eatenAt);
    return instant + offsets(instant);
  };

/** The commonest gap between a row and an entry of the same content, and when it was seen. */
function commonestOffset(
  rows: EntryRecord[],
  entries: EntryRecord[],
): { offset: number; instant: Instant } | undefined {
  if (rows.length === 0 || entries.length === 0) return undefined;
  const slot = (entry: EntryRecord, time: number): string =>
    `${Math.floor(time / DAY)} ${time % OFFSET_STEP} ${contentOf(entry)}`;
  const eaten = new Map<string, Set<Instant>>();
  for (const entry of entries) {
    const instant = instantOf(entry.eatenAt);
    const key = slot(entry, instant);
    eaten.set(key, (eaten.get(key) ?? new Set<Instant>()).add(instant));
  }
  const gaps = rows.flatMap((row) => {
    const time = writtenTime(row);
    return [time - DAY, time, time + DAY]
      .flatMap((near) => [...(eaten.get(slot(row, near)) ?? [])])
      .map((instant) => ({ offset: time - instant, instant }))
      .filter(({ offset }) => Math.abs(offset) <= LARGEST_OFFSET);
  });
  const groups = [...groupBy(gaps, ({ offset }) => offset).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0];
}

/** The one zone in which clearly more of `rows` are among `entries` than in `zone`, if any. */
export function findExportZone(
  rows: EntryRecord[],
  entries: EntryRecord[],
  zone: string,
): Offsets | undefined {
  const pairsIn = (offsets: Offsets): EntryRecord[][] =>
    pairUp(rows, both(writtenTime, contentOf), entries, both(timeIn(offsets), contentOf));
  const paired = new Set(pairsIn(offsetsOf(zone)).flat());
  const here = paired.size / 2;
  const leftOf = (all: EntryRecord[]): EntryRecord[] => all.filter((one) => !paired.has(one));
  // Asking what is left over first spares nearly every file the search.
  const gap = commonestOffset(leftOf(rows), leftOf(entries)) && commonestOffset(rows, entries);
  if (!gap) return undefined;

  const seasons = [gap.instant, gap.instant + 182 * DAY];
  const { offsets, matches } = SUMMER_TIME_ZONES.map(offsetsOf)
    .filter((candidate) => seasons.map(candidate).includes(gap.offset))
    .concat(() => gap.offset)
    .map((candidate) => ({ offsets: candidate, matches: pairsIn(candidate).length }))
    .reduce((best, next) => (next.matches > best.matches ? next : best));
  const isClear = matches > rows.length / 2 ? matches > here : matches >= here + BEYOND_CHANCE;
  return isClear ? offsets : undefined;
}

/** A row that was read as a time in `zone`, at the instant that it meant where it was exported. */
export function atExportedTime(row: EntryRecord, offsets: Offsets, zone: string): EntryRecord {
  const time = writtenTime(row);
  return { ...row, eatenAt: toEatenAt(time - offsets(time - offsets(time)), zone) };
}
