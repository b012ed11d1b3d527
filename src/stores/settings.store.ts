import { create } from 'zustand';

import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { Settings } from '@/types/settings.types';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
