import { create } from 'zustand';

import type { OpenFailure } from '@/services/storage/storage.types';

interface Startup {
  status: 'closed' | 'opening' | 'ready' | OpenFailure;
  /** Why it failed. */
  cause?: unknown;
}

export const useStartup = create<Startup>(() => ({ status: 'closed' }));

export function useIsOpen(): boolean {
  return useStartup(({ status }) => status === 'ready');
}

export function isFailure(status: Startup['status']): status is OpenFailure {
  return status !== 'closed' && status !== 'opening' && status !== 'ready';
}
