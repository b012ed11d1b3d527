import { failureMessage } from '@/lib/failure';
import { reportError } from '@/services/log.service';
import { dropNotice, showNotice } from '@/stores/notice.store';

const topicOf = (what: string): string => `failed to ${what}`;

/** Resolves to null, or to the message for the user. `what` completes "Couldn't …". */
export async function tryTo(what: string, work: () => Promise<unknown>): Promise<string | null> {
  try {
    await work();
    // An error left standing would invite a duplicate.
    dropNotice(topicOf(what));
    return null;
  } catch (error) {
    reportError(what, error);
    return failureMessage(what, error);
  }
}

/** For actions that have no form to show an error in. Resolves to whether the work was done. */
export async function attempt(what: string, work: () => Promise<unknown>): Promise<boolean> {
  const message = await tryTo(what, work);
  if (message) showNotice({ topic: topicOf(what), message, isError: true });
  return message === null;
}
