import { Surface } from 'heroui-native/surface';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LiveText } from '@/components/LiveText';
import { PickerRow } from '@/components/picker/PickerRow';
import { PillButton } from '@/components/PillButton';
import { Toggle } from '@/components/Toggle';
import { MEALS } from '@/lib/meals';
import { parsePercent } from '@/lib/validation';
import { notifier } from '@/services/notifier/notifier.service';
import { changeReminder, switchNudge, useNotificationState } from '@/stores/notifications.store';
import { changeSettings, useSettings } from '@/stores/settings.store';
import { attempt } from '@/stores/toast.store';
import { MEAL_TYPES, type Reminder } from '@/types/journal.types';

import { MEAL_ICONS } from './mealIcons';
import { NumberSetting } from './NumberSetting';
import { Group, RowTitle, ToggleRow } from './SettingsRows';

function ReminderRow({
  reminder,
  isAllowed,
}: {
  reminder: Reminder;
  isAllowed: boolean;
}): ReactElement {
  const { mealType } = reminder;
  const { name } = MEALS[mealType];
  const onPick = (time: string): void => void changeReminder(mealType, { time });
  return (
    <View className="py-1">
      <PickerRow
        isOnCard
        before={<RowTitle icon={MEAL_ICONS[mealType]} title={name} />}
        fields={[{ mode: 'time', label: `${name} time`, value: reminder.time, onPick }]}
        after={
          <Toggle
            label={`${name} reminder`}
            isOn={reminder.enabled && isAllowed}
            isDisabled={!notifier.canSchedule}
            onChange={(enabled) => void changeReminder(mealType, { enabled })}
          />
        }
      />
    </View>
  );
}

function PermissionNotice(): ReactElement {
  const { openSystemSettings } = notifier;
  return (
    <Surface variant="secondary" className="gap-3">
      <LiveText kind="label" className="text-warning">
        Notifications are off in system settings
      </LiveText>
      {openSystemSettings && (
        <PillButton
          label="Open system settings"
          onPress={() => void attempt(openSystemSettings, "Couldn't open system settings")}
        />
      )}
    </Surface>
  );
}

export function NotificationGroups(): ReactElement {
  const { reminders, isAllowed, wasRefused } = useNotificationState();
  const { goalNudgeEnabled, goalNudgePercent, dailyTarget } = useSettings();
  const isWanted =
    wasRefused || goalNudgeEnabled || MEAL_TYPES.some((meal) => reminders[meal].enabled);
  const when = notifier.canSchedule
    ? 'Reminders come around these times.'
    : 'Reminders need the phone app.';

  return (
    <>
      <Group title="Reminders" note={`${when} The meal shortcuts in the form use these times too.`}>
        {MEAL_TYPES.map((meal) => (
          <ReminderRow key={meal} reminder={reminders[meal]} isAllowed={isAllowed} />
        ))}
      </Group>
      {isWanted && !isAllowed && <PermissionNotice />}
      <Group title="Near your target">
        <ToggleRow
          icon={BellRing}
          title="Goal nudge"
          description={dailyTarget === null ? 'Needs a daily target' : 'One notification a day'}
          isOn={goalNudgeEnabled && isAllowed}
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
