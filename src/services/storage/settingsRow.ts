import { createMMKV } from 'react-native-mmkv';

import type { SettingsRow } from './storage.types';

const KEY = 'settings';
const mmkv = createMMKV({ id: 'mmkv.default', recoveryStrategy: 'recover-on-error' });

export const settingsRow: SettingsRow = {
  get: () => mmkv.getString(KEY),
  set: (json) => mmkv.set(KEY, json),
  clear: () => mmkv.clearAll(),
  // The file is mapped into memory, so a write outlives the app at once.
  recover: async () => false,
};
