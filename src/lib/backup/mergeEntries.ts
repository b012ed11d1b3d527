import type { FileContents, RestorePlan } from '@/types/backup.types';
import type { EntryRecord } from '@/types/journal.types';

import { instantOf, offsetAt, offsetOf } from '../time/zone';
import { isFromCsv } from './csvIds';

/** A CSV from 1.0.0 writes the names `=1` and `'=1` alike, so leading apostrophes don't count. */
function contentKey(entry: EntryRecord, offset: number): string {
  const { eatenAt, mealType, portionAmount, unit, calories, name } = entry;
  const wall = instantOf(eatenAt) + offset;
  return `${wall} ${mealType} ${portionAmount} ${unit} ${calories} ${name.replace(/^'+/, '')}`;
}

/** The rows that are left when each stored entry has stood for one row of the same content. */
function withoutTwins(rows: EntryRecord[], stored: EntryRecord[], zone: string): EntryRecord[] {
  // A CSV has the times of the zone in which it was exported: this one, or that of the meal.
  const clocks = [
    ({ eatenAt }: EntryRecord) => offsetAt(instantOf(eatenAt), zone),
    ({ eatenAt }: EntryRecord) => offsetOf(eatenAt),
  ];
  let left = rows;
  let unused = stored;
  for (const offset of clocks) {
    if (left.length === 0 || unused.length === 0) break;
    const twins = new Map<string, EntryRecord[]>();
    for (const entry of unused) {
      const key = contentKey(entry, offset(entry));
      const group = twins.get(key);
      if (group) group.push(entry);
      else twins.set(key, [entry]);
    }
    left = left.filter((row) => !twins.get(contentKey(row, offset(row)))?.pop());
    unused = [...twins.values()].flat();
  }
  return left;
}

type EntryPlan = Pick<RestorePlan, 'newEntries' | 'editedEntries'>;

export function mergeEntries(stored: EntryRecord[], file: FileContents, zone: string): EntryPlan {
  if (file.kind === 'csv') {
    return { newEntries: withoutTwins(file.entries, stored, zone), editedEntries: [] };
  }

  const unmatched = new Map(stored.map((entry) => [entry.id, entry]));
  const unknown: EntryRecord[] = [];
  const editedEntries: EntryRecord[] = [];
  for (const entry of file.entries) {
    const own = unmatched.get(entry.id);
    unmatched.delete(entry.id);
    if (!own) unknown.push(entry);
    else if (entry.updatedAt > own.updatedAt) editedEntries.push(entry);
  }

  // An entry that came through a CSV, on either side, has lost its first id.
  const others = [...unmatched.values()];
  const left = withoutTwins(unknown, others.filter(isFromCsv), zone);
  const isOriginal = (entry: EntryRecord): boolean => !isFromCsv(entry);
  const leftFromCsv = withoutTwins(left.filter(isFromCsv), others.filter(isOriginal), zone);
  return { newEntries: left.filter(isOriginal).concat(leftFromCsv), editedEntries };
}
