import isEqual from 'fast-deep-equal';

import type { EntryPlan, FileContents } from '@/types/backup.types';
import type { EntryRecord } from '@/types/journal.types';

import { foodOf } from '../food';
import { isFromCsv } from './csvIds';
import { atExportedTime } from './exportZone';
import { matchEntries } from './matchEntries';
import { contentOf } from './pairUp';

/** A CSV leaves out the label's figures and the measure, so lacking them is no choice. */
const isBareRow = (entry: EntryRecord): boolean =>
  isFromCsv(entry) && entry.basis === null && entry.measure === null;

/** Entries with different ids were matched by their time, perhaps on different clocks. */
function saysTheSame(entry: EntryRecord, own: EntryRecord): boolean {
  if (entry.id === own.id && entry.eatenAt !== own.eatenAt) return false;
  return entry.mealType === own.mealType && isEqual(foodOf(entry), foodOf(own));
}

/** What came from a CSV may have been edited at any time up to its restore, its `createdAt`. */
const isLaterEdit = ({ updatedAt }: EntryRecord, own: EntryRecord): boolean =>
  updatedAt > own.updatedAt && (!isFromCsv(own) || updatedAt > own.createdAt);

export function mergeEntries(stored: EntryRecord[], file: FileContents, zone: string): EntryPlan {
  const { twins, exportZone } = matchEntries(file.entries, stored, zone);
  const rowZone = file.kind === 'csv' ? exportZone : undefined;
  const plan: EntryPlan = {
    newEntries: [],
    editedEntries: [],
    completedEntries: [],
    keptEntries: [],
    alreadyThere: 0,
    isFromOtherZone: rowZone !== undefined,
  };

  for (const entry of file.entries) {
    const own = twins.get(entry);
    if (!own) {
      plan.newEntries.push(rowZone ? atExportedTime(entry, rowZone, zone) : entry);
      continue;
    }
    const isCopy = entry.id !== own.id && contentOf(entry) === contentOf(own);
    const { basis, measure } = entry;
    if (isCopy && isBareRow(own) && (basis || measure)) {
      plan.completedEntries.push({ ...own, basis, measure });
    } else if ((isCopy && isBareRow(entry)) || saysTheSame(entry, own)) {
      plan.alreadyThere++;
    } else if (file.kind === 'backup' && isLaterEdit(entry, own)) {
      plan.editedEntries.push({ ...entry, id: own.id });
    } else {
      plan.keptEntries.push(own);
    }
  }
  return plan;
}
