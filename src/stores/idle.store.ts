import { createStore } from 'zustand';

import { MINUTE } from '@/lib/time/zone';

/** After this long, the user no longer expects the day or the empty form that they left open. */
const IDLE_TIME = 10 * MINUTE;

export const idleness = createStore(() => ({ touchedAt: Date.now(), timesFoundIdle: 0 }));

export function noteTouch(): void {
  idleness.setState({ touchedAt: Date.now() });
}

/** For each new minute and each return to the app. A clock that was set back counts too. */
export function checkIdle(): void {
  const { touchedAt, timesFoundIdle } = idleness.getState();
  if (Math.abs(Date.now() - touchedAt) >= IDLE_TIME) {
    idleness.setState({ timesFoundIdle: timesFoundIdle + 1 });
  }
}

/** Calls `listener` whenever the user is found idle, until the returned function is called. */
export function onIdle(listener: () => void): () => void {
  return idleness.subscribe((now, before) => {
    if (now.timesFoundIdle > before.timesFoundIdle) listener();
  });
}
