import pTimeout from 'p-timeout';

/** An update that is slow to take over is left for the next launch. */
const PATIENCE = 3000;

// Absent in some private windows. In development, a cached copy would hide every edit.
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;

export const servingWorker = (): ServiceWorker | null => workers?.controller ?? null;

/** Has the browser keep the app's files, and fetch a newer build if there is one. */
export async function keepOfflineCopy(): Promise<void> {
  const registration = await workers?.getRegistration();
  await (registration ? registration.update() : workers?.register('/sw.js'));
}

/**
 * The page must fetch nothing meanwhile, not even its icon. A request that reaches the old worker
 * while it stops wakes it, and Chromium then puts the takeover off.
 */
function activate(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') resolve();
    });
    worker.postMessage({ type: 'SKIP_WAITING' });
  });
}

/**
 * Moves to a newer build, if one has been fetched. The page then reloads and this never returns,
 * so call it only while no tab has the journal open.
 */
export async function takeUpdate(loadedBy: ServiceWorker | null): Promise<void> {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (waiting) await pTimeout(activate(waiting), { milliseconds: PATIENCE });
  // The worker also differs when another tab took the update.
  if (!waiting && servingWorker() === loadedBy) return;
  location.reload();
  await new Promise<never>(() => {});
}
