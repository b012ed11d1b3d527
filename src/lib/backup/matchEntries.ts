import type { EntryRecord } from '@/types/journal.types';

import { instantOf } from '../time/zone';
import { isFromCsv } from './csvIds';
import { findExportZone, offsetsOf, timeIn, type Offsets } from './exportZone';
import { both, contentOf, nameOf, pairUp, writtenTime, type KeyOf } from './pairUp';

interface Matches {
  /** For each entry of the file that is in the journal, the stored one. */
  twins: Map<EntryRecord, EntryRecord>;
  /** Set if the file's rows have the times of another zone. */
  exportZone: Offsets | undefined;
}

const idOf: KeyOf = ({ id }) => id;
const instant: KeyOf = ({ eatenAt }) => instantOf(eatenAt);

/** Two entries are one if they have the same id or, failing that, the same time and name. */
export function matchEntries(inFile: EntryRecord[], stored: EntryRecord[], zone: string): Matches {
  const twins: Matches['twins'] = new Map();
  let [theirs, ours] = [inFile, stored];
  const take = (pairs: [EntryRecord, EntryRecord][]): void => {
    if (pairs.length === 0) return;
    const taken = new Set(pairs.map(([, own]) => own));
    for (const [entry, own] of pairs) twins.set(entry, own);
    theirs = theirs.filter((entry) => !twins.has(entry));
    ours = ours.filter((own) => !taken.has(own));
  };
  take(pairUp(theirs, idOf, ours, idOf));

  // What came through a CSV, on either side, has only a time on the clock: that of the zone of the
  // export, which is often this one, or the one in which the meal was eaten.
  const clocks = (exportZone: Offsets | undefined): KeyOf[] => [
    ...(exportZone ? [timeIn(exportZone)] : []),
    timeIn(offsetsOf(zone)),
    writtenTime,
  ];
  const originals = theirs.filter((entry) => !isFromCsv(entry));
  const theirZone = findExportZone(theirs.filter(isFromCsv), ours, zone);
  const ourZone = findExportZone(ours.filter(isFromCsv), originals, zone);

  // Those that agree in everything go first, so that a second helping isn't taken for an edit.
  for (const what of [contentOf, nameOf]) {
    const asRow = both(writtenTime, what);
    for (const clock of clocks(theirZone)) {
      take(pairUp(theirs.filter(isFromCsv), asRow, ours, both(clock, what)));
    }
    for (const clock of clocks(ourZone)) {
      take(pairUp(theirs, both(clock, what), ours.filter(isFromCsv), asRow));
    }
    take(pairUp(theirs, both(instant, what), ours, both(instant, what)));
  }
  return { twins, exportZone: theirZone };
}
