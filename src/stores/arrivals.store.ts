import { create } from 'zustand';

interface Arrivals {
  /** Entries just added or restored, which slide in when they are first drawn. */
  freshIds: string[];
  /** Those logged again since History's rows last moved. They wait for their toasts to go. */
  waitingIds: string[];
}

export const useArrivals = create<Arrivals>(() => ({ freshIds: [], waitingIds: [] }));

export function markFresh(ids: string[]): void {
  useArrivals.setState(({ freshIds }) => ({ freshIds: [...freshIds, ...ids] }));
}

export function markSeen(id: string): void {
  useArrivals.setState(({ freshIds }) => ({ freshIds: freshIds.filter((other) => other !== id) }));
}
