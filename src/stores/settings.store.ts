import { create } from 'zustand';

import { DEFAULT_SETTINGS } from '@/lib/settings';
import { applyTheme } from '@/services/appearance.service';
import { settingsRepository } from '@/services/storage/settings.repository';
import type { Settings } from '@/types/settings.types';

import { SAVE_FAILED, showToast } from './toast.store';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export function loadSettings(): void {
  const settings = settingsRepository.read();
  useSettings.setState(settings);
  applyTheme(settings.theme);
}

/** The screens change only once the change is stored. Returns whether it was. */
export function changeSettings(change: Partial<Settings>): boolean {
  try {
    settingsRepository.write({ ...useSettings.getState(), ...change });
  } catch {
    showToast({ kind: 'error', message: SAVE_FAILED });
    return false;
  }
  useSettings.setState(change);
  if (change.theme) applyTheme(change.theme);
  return true;
}

export function eraseSettings(): void {
  settingsRepository.clear();
  loadSettings();
}
