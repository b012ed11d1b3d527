import { create } from 'zustand';

import type { PastTarget } from '@/types/journal.types';

/** Oldest first. The present target is a setting. */
export const usePastTargets = create<{ past: PastTarget[] }>(() => ({ past: [] }));
