import type { BackupContents, Journal } from '@/types/backup.types';
import type { PastTarget } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { targetOn } from '../targets';
import { shiftDay } from '../time/days';

interface Days {
  today: DayKey;
  /** The days that have entries here, and those that have some in the file. */
  logged: Set<DayKey>;
  inFile: Set<DayKey>;
}

/**
 * The past targets to store, so that each day keeps the target of the journal in which it was
 * logged. They reach to yesterday, and so hold whatever becomes of the present target.
 */
export function mergeTargets(
  own: Journal,
  file: BackupContents,
  days: Days,
  isNewPhone: boolean,
): PastTarget[] {
  const { today, logged, inFile } = days;
  const [firstLogged = today] = [...logged].sort();
  const targetIn = ({ pastTargets, settings }: Journal, day: DayKey): number | null =>
    targetOn(day, today, { past: pastTargets, present: settings.dailyTarget });

  const targetOf = (day: DayKey): number | null => {
    const here = targetIn(own, day);
    const there = targetIn(file, day);
    if (!isNewPhone) return inFile.has(day) && !logged.has(day) ? there : here;
    if (logged.has(day)) return inFile.has(day) ? (here ?? there) : here;
    return inFile.has(day) || (day < firstLogged && day <= file.madeOn) ? there : (here ?? there);
  };

  const stored = new Map(own.pastTargets.map(({ until, target }) => [until, target]));
  const ends = new Set([
    ...stored.keys(),
    ...file.pastTargets.map(({ until }) => until),
    ...[...logged, ...inFile, today].flatMap((day) => [shiftDay(day, -1), day]),
    file.madeOn,
  ]);
  return [...ends]
    .filter((until) => until < today)
    .sort()
    .map((until) => ({ until, target: targetOf(until) }))
    .filter(({ until, target }, index, all) =>
      stored.has(until) ? stored.get(until) !== target : all[index + 1]?.target !== target,
    );
}
