import type { EntryRecord } from '@/types/journal.types';

export type KeyOf = (entry: EntryRecord) => string | number;

/** A CSV from 1.0.0 writes the names `=1` and `'=1` alike, so leading apostrophes don't count. */
export const nameOf: KeyOf = ({ name }) => name.replace(/^'+/, '').toLowerCase();

/** All that a CSV row says, but for its time. */
export const contentOf: KeyOf = (entry) =>
  `${entry.mealType} ${entry.portionAmount} ${entry.unit} ${entry.calories} ${nameOf(entry)}`;

/** The date and time that stand in `eatenAt`, as a number. For a CSV's row they are the file's. */
export const writtenTime = ({ eatenAt }: EntryRecord): number =>
  Date.parse(`${eatenAt.slice(0, 19)}Z`);

export const both =
  (first: KeyOf, second: KeyOf): KeyOf =>
  (entry) =>
    `${first(entry)} ${second(entry)}`;

export function groupBy<Row, Key>(rows: Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** Entries with the same key, first with first. Each stands for one other at most. */
export function pairUp(
  left: EntryRecord[],
  leftKey: KeyOf,
  right: EntryRecord[],
  rightKey: KeyOf,
): [EntryRecord, EntryRecord][] {
  if (left.length === 0 || right.length === 0) return [];
  const waiting = groupBy([...right].reverse(), rightKey);
  const pairs: [EntryRecord, EntryRecord][] = [];
  for (const entry of left) {
    const twin = waiting.get(leftKey(entry))?.pop();
    if (twin) pairs.push([entry, twin]);
  }
  return pairs;
}
