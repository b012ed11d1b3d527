import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { changeSettings } from '@/actions/settings.actions';
import { MEAL_ICONS } from '@/components/mealIcons';
import { MEALS } from '@/lib/meals';
import { useSettings } from '@/stores/settings.store';
import { MEAL_TYPES } from '@/types/journal.types';
import { COLUMNS, type Column } from '@/types/settings.types';

import { Group, ToggleRow } from './SettingsRows';

function ColumnRow({
  column,
  ...row
}: {
  column: Column;
  icon: LucideIcon;
  title: string;
}): ReactElement {
  const visible = useSettings((settings) => settings.visibleColumns);
  const show = (isOn: boolean): void => {
    const visibleColumns = COLUMNS.filter((other) =>
      other === column ? isOn : visible.includes(other),
    );
    void changeSettings({ visibleColumns });
  };
  return <ToggleRow {...row} isOn={visible.includes(column)} onChange={show} />;
}

export function MealGroupToggles(): ReactElement {
  return (
    <Group title="Meal groups on Today" note="Hidden groups still count in the ring.">
      {MEAL_TYPES.map((meal) => (
        <ColumnRow
          key={meal}
          column={MEALS[meal].column}
          icon={MEAL_ICONS[meal]}
          title={MEALS[meal].group}
        />
      ))}
    </Group>
  );
}

export function ColumnToggles(): ReactElement {
  return (
    <Group title="Columns on Today">
      <ColumnRow column="calories" icon={Flame} title="Calories" />
      <ColumnRow column="portion" icon={Scale} title="Portion" />
      <ColumnRow column="time" icon={Clock} title="Time" />
    </Group>
  );
}
