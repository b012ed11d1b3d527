import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Uniwind } from 'uniwind';

import type { Theme } from '@/types/settings.types';

/** uniwind passes it on to `Appearance`, which themes the native pickers and the keyboard. */
export function applyTheme(theme: Theme): void {
  Uniwind.setTheme(theme);
}

export function holdSplash(): void {
  void preventAutoHideAsync();
}

export function releaseSplash(): void {
  hide();
}
