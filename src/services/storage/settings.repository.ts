import { parseSettings } from '@/lib/settings';

import { settingsRow } from './settingsRow';
import type { SettingsRepository } from './storage.types';

export const settingsRepository: SettingsRepository = {
  read: () => parseSettings(settingsRow.get()),
  write: (settings) => settingsRow.set(JSON.stringify(settings)),
  clear: settingsRow.clear,
  recover: settingsRow.recover,
};
