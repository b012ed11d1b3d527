import type { ReactElement } from 'react';

import { changeSettings } from '@/actions/settings.actions';
import { Segmented, type Option } from '@/components/Segmented';
import { useSettings } from '@/stores/settings.store';
import type { Theme } from '@/types/settings.types';

import { Group } from './SettingsRows';

const THEME_OPTIONS: Option<Theme>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function ThemeGroup(): ReactElement {
  const current = useSettings((settings) => settings.theme);
  return (
    <Group title="Theme">
      <Segmented
        label="Theme"
        className="my-3"
        options={THEME_OPTIONS}
        value={current}
        onChange={(theme) => void changeSettings({ theme })}
      />
    </Group>
  );
}
