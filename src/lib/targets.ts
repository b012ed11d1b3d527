import type { PastTarget } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

export interface Targets {
  present: number | null;
  /** Oldest first. */
  past: PastTarget[];
}

/** The target that a day is judged by. Today always has the present one, after a flight too. */
export function targetOn(day: DayKey, today: DayKey, { present, past }: Targets): number | null {
  const ended = day < today ? past.find(({ until }) => day <= until) : undefined;
  return ended ? ended.target : present;
}

/**
 * Whether a target that is set today serves all earlier days too: a journal's first does, and so
 * does a correction of it on `firstSetOn`, the day on which it was set.
 */
export function isFirstTarget(
  { present, past }: Targets,
  today: DayKey,
  firstSetOn?: DayKey,
): boolean {
  return past.every(({ target }) => target === null) && (present === null || firstSetOn === today);
}
