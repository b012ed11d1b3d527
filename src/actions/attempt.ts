import { failureMessage } from '@/lib/failure';
import { reportError } from '@/services/log.service';
import { dropNotice, showNotice } from '@/stores/notice.store';

const topicOf = (what: string, subject = ''): string => `failed to ${what} ${subject}`;

/** Resolves to null, or to the message for the user. `what` completes "Couldn't …". */
export async function tryTo(
  what: string,
  work: () => Promise<unknown>,
  subject?: string,
): Promise<string | null> {
  try {
    await work();
    // An error left standing would invite a duplicate.
    dropNotice(topicOf(what, subject));
    return null;
  } catch (error) {
    reportError(what, error);
    return failureMessage(subject ? `${what} ${subject}` : what, error);
  }
}

/**
 * For actions that have no form to show an error in. Resolves to whether the work was done. With a
 * `subject`, such as a food's name, the error names it, and only its own success takes that away.
 * The subject is never logged.
 */
export async function attempt(
  what: string,
  work: () => Promise<unknown>,
  subject?: string,
): Promise<boolean> {
  const message = await tryTo(what, work, subject);
  if (message) showNotice({ topic: topicOf(what, subject), message, isError: true });
  return message === null;
}
