import { applyTheme } from '@/services/appearance.service';
import { settingsRepository } from '@/services/storage/settings.repository';
import { useSettings } from '@/stores/settings.store';
import type { Settings } from '@/types/settings.types';

import { attempt, tryTo } from './attempt';

export function loadSettings(): void {
  const settings = settingsRepository.read();
  useSettings.setState(settings);
  applyTheme(settings.theme);
}

/** Never rejects: at worst, the settings are those from before the last change. */
export async function recoverSettings(): Promise<void> {
  await tryTo('recover the settings', async () => {
    if (await settingsRepository.recover()) loadSettings();
  });
}

/** The screens change only once the change is stored. Throws if it was not. */
export function storeSettings(change: Partial<Settings>): void {
  settingsRepository.write({ ...useSettings.getState(), ...change });
  useSettings.setState(change);
  if (change.theme) applyTheme(change.theme);
}

/** Resolves to whether it was stored. The target has an action of its own. */
export function changeSettings(change: Partial<Omit<Settings, 'dailyTarget'>>): Promise<boolean> {
  return attempt('save', async () => storeSettings(change));
}
