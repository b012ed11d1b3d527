import { OpenError } from './storage.types';

/** Long enough for a page that is being reloaded to let go. */
const PATIENCE = 1500;

let isHeld = false;

/** The browser lends the database file to one tab. Asking first lets a second tab retry later. */
export async function claimJournal(): Promise<void> {
  if (isHeld) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('journal', { signal: AbortSignal.timeout(PATIENCE) }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new OpenError('other-tab')));
  });
  isHeld = true;
}
