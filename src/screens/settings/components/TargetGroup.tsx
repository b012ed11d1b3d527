import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { changeTarget } from '@/actions/target.actions';
import { parseTarget } from '@/lib/validation';
import { useSettings } from '@/stores/settings.store';

import { NumberSetting } from './NumberSetting';
import { Group } from './SettingsRows';

export function TargetGroup({ ref }: { ref: Ref<TextInput> }): ReactElement {
  const target = useSettings((settings) => settings.dailyTarget);
  return (
    <Group title="Goal" note="Leave it empty to switch it off. Past days keep the target they had.">
      <NumberSetting
        ref={ref}
        label="Daily target"
        hint="kcal"
        placeholder="No target"
        value={target}
        parse={parseTarget}
        onSave={changeTarget}
      />
    </Group>
  );
}
