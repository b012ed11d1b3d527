import { create } from 'zustand';

/** Entries just added or restored, which slide in when they are first drawn. */
export const useArrivals = create<{ freshIds: string[] }>(() => ({ freshIds: [] }));

export function markFresh(ids: string[]): void {
  useArrivals.setState(({ freshIds }) => ({ freshIds: [...freshIds, ...ids] }));
}

export function markSeen(id: string): void {
  useArrivals.setState(({ freshIds }) => ({ freshIds: freshIds.filter((other) => other !== id) }));
}
