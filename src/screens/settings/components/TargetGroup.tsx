import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { parseTarget } from '@/lib/validation';
import { changeSettings, useSettings } from '@/stores/settings.store';

import { NumberSetting } from './NumberSetting';
import { Group } from './SettingsRows';

export function TargetGroup({ ref }: { ref: Ref<TextInput> }): ReactElement {
  const target = useSettings((settings) => settings.dailyTarget);
  return (
    <Group title="Goal" note="Leave it empty to switch the target off.">
      <NumberSetting
        ref={ref}
        label="Daily target"
        hint="kcal"
        placeholder="No target"
        value={target}
        parse={parseTarget}
        onSave={(dailyTarget) => changeSettings({ dailyTarget })}
      />
    </Group>
  );
}
