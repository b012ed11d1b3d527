import { readAgain } from '@/queries/client';
import type { Repositories } from '@/services/storage/storage.types';
import { refreshClock } from '@/stores/clock.store';
import { openedStorage, useJournal } from '@/stores/journal.store';
import type { Clock } from '@/types/time.types';

/** The one way to write: a transaction on a fresh clock, after which the screens read again. */
export async function commit<T>(
  work: (repositories: Repositories, clock: Clock) => Promise<T>,
): Promise<T> {
  const clock = refreshClock();
  try {
    const result = await openedStorage().write(clock.zone, (repositories) =>
      work(repositories, clock),
    );
    useJournal.setState({ keyedZone: clock.zone });
    return result;
  } finally {
    // After a failure too: one that is reported at the very end may have been stored all the same.
    readAgain();
  }
}
