import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { switchNudge } from '@/actions/nudge.actions';
import { NOTIFICATIONS_OFF, OPEN_SETTINGS } from '@/actions/permission.actions';
import { changeReminder } from '@/actions/reminder.actions';
import { changeSettings } from '@/actions/settings.actions';
import { Card } from '@/components/Card';
import { LiveText } from '@/components/LiveText';
import { MEAL_ICONS } from '@/components/mealIcons';
import { PickerRow } from '@/components/picker/PickerRow';
import { PillButton } from '@/components/PillButton';
import { Toggle } from '@/components/Toggle';
import { MEALS } from '@/lib/meals';
import { parsePercent } from '@/lib/validation';
import { notifier } from '@/services/notifier/notifier.service';
import { usePermission } from '@/stores/permission.store';
import { useReminders } from '@/queries/reminders.queries';
import { useSettings } from '@/stores/settings.store';
import { MEAL_TYPES, type Reminder } from '@/types/journal.types';

import { NumberSetting } from './NumberSetting';
import { Group, RowTitle, ToggleRow } from './SettingsRows';

function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { mealType } = reminder;
  const { name } = MEALS[mealType];
  const onPick = (time: string): void => void changeReminder(mealType, { time });
  return (
    <View className="py-1">
      <PickerRow
        look="card"
        before={<RowTitle icon={MEAL_ICONS[mealType]} title={name} />}
        fields={[{ mode: 'time', label: `${name} time`, value: reminder.time, onPick }]}
        after={
          <Toggle
            label={`${name} reminder`}
            isOn={reminder.enabled}
            isDisabled={!notifier.canSchedule}
            onChange={(enabled) => void changeReminder(mealType, { enabled })}
          />
        }
      />
    </View>
  );
}

function PermissionNotice(): ReactElement {
  return (
    <Card variant="secondary" className="gap-3">
      <LiveText kind="label" className="text-warning">
        {NOTIFICATIONS_OFF}
      </LiveText>
      {OPEN_SETTINGS && <PillButton label={OPEN_SETTINGS.label} onPress={OPEN_SETTINGS.run} />}
    </Card>
  );
}

export function NotificationGroups(): ReactElement {
  const reminders = useReminders();
  const { isAllowed } = usePermission();
  const { goalNudgeEnabled, goalNudgePercent, dailyTarget } = useSettings();
  const isWanted = goalNudgeEnabled || MEAL_TYPES.some((meal) => reminders[meal].enabled);
  const aboutReminders = notifier.canSchedule
    ? 'Switch one on for a reminder around then.'
    : 'Reminders need the phone app.';

  return (
    <>
      {isWanted && !isAllowed && <PermissionNotice />}
      <Group
        title="Meal times"
        note={`The form's time chips and Repeat use these times. ${aboutReminders}`}
      >
        {MEAL_TYPES.map((meal) => (
          <ReminderRow key={meal} reminder={reminders[meal]} />
        ))}
      </Group>
      <Group title="Near your target">
        <ToggleRow
          icon={BellRing}
          title="Goal nudge"
          description={dailyTarget === null ? 'Needs a daily target' : 'One notification a day'}
          isOn={goalNudgeEnabled}
          onChange={(isOn) => void switchNudge(isOn)}
        />
        <NumberSetting
          label="Threshold"
          hint="% of the target"
          value={goalNudgePercent}
          parse={parsePercent}
          onSave={(percent) => changeSettings({ goalNudgePercent: percent })}
        />
      </Group>
    </>
  );
}
