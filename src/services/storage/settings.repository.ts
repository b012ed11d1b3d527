import { createMMKV } from 'react-native-mmkv';

import { parseSettings } from '@/lib/settings';

import type { SettingsRepository } from './storage.types';

const KEY = 'settings';
const mmkv = createMMKV({ id: 'mmkv.default', recoveryStrategy: 'recover-on-error' });

export const settingsRepository: SettingsRepository = {
  read: () => parseSettings(mmkv.getString(KEY)),
  write: (settings) => mmkv.set(KEY, JSON.stringify(settings)),
  clear: () => mmkv.clearAll(),
};
