import { reportError } from '../log.service';
import { keepOfflineCopy, servingWorker, takeUpdate } from './offlineCopy.web';
import { OpenError } from './storage.types';

/** Long enough for a page that is being reloaded to let go. */
const PATIENCE = 1500;
/** From the first screen's paint until its figures are there too. */
const LAUNCH_TAIL = 1000;

const loadedBy = servingWorker();
let isHeld = false;

function holdLock(): Promise<void> {
  const waiting = new AbortController();
  setTimeout(async () => {
    // Time alone proves nothing: a busy page may have the lock, and not have heard of it yet.
    if ((await navigator.locks.query()).pending?.length) waiting.abort();
  }, PATIENCE);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('journal', { signal: waiting.signal }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch((cause) => reject(new OpenError('other-tab', { cause })));
  });
}

function afterLaunch(task: () => void): void {
  new PerformanceObserver((paints) => {
    if (paints.getEntriesByName('first-contentful-paint').length > 0) setTimeout(task, LAUNCH_TAIL);
  }).observe({ type: 'paint', buffered: true });
}

/** The browser lends the database file to one tab. Asking first lets a second tab retry later. */
export async function claimJournal(): Promise<void> {
  if (!isHeld) {
    await holdLock();
    isHeld = true;
    afterLaunch(() => {
      // Otherwise the browser may clear the journal when the disk runs low.
      navigator.storage.persist().catch((cause) => reportError('ask for lasting storage', cause));
      keepOfflineCopy().catch((cause) => reportError('refresh the offline copy', cause));
    });
  }
  // On a retry too, since a newer build may be what the journal needs.
  await takeUpdate(loadedBy).catch((cause) => reportError('take an update', cause));
}
