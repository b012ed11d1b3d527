import { create } from 'zustand';

import type { OpenFailure } from '@/services/storage/storage.types';

interface Startup {
  status: 'opening' | 'ready' | OpenFailure;
  /** Why it failed. */
  cause?: unknown;
  /** What `startUp` gives to every caller. */
  opening?: Promise<void>;
}

export const useStartup = create<Startup>(() => ({ status: 'opening' }));

export function useIsOpen(): boolean {
  return useStartup(({ status }) => status === 'ready');
}

export function isFailure(status: Startup['status']): status is OpenFailure {
  return status !== 'opening' && status !== 'ready';
}
