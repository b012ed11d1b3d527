import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText, LiveText } from '@/components/LiveText';
import { PickerRow } from '@/components/picker/PickerRow';
import { MEALS } from '@/lib/meals';
import {
  chooseMeal,
  chooseMinutesAgo,
  chooseSameAsLast,
  chooseYesterday,
  keepsItsTime,
  type TimeChoice,
} from '@/lib/time/choice';
import { asLoggedLabel, momentLabel, timeLabel } from '@/lib/time/labels';
import { refreshClock } from '@/stores/clock.store';
import { useJournal } from '@/stores/journal.store';
import { useNotificationState } from '@/stores/notifications.store';

import type { EatenTime } from '../hooks/useEatenTime';
import { Shortcut } from './Shortcut';

interface TimeControlProps {
  time: EatenTime;
  /** A shortcut has set the meal, which overrules one that was set earlier. */
  onMealShortcut: () => void;
}

export function TimeControl({ time, onMealShortcut }: TimeControlProps): ReactElement {
  const { clock, wall, instant, edited, skipped } = time;
  const reminders = useNotificationState((state) => state.reminders);
  const sameAsLast = chooseSameAsLast(
    useJournal((journal) => journal.backDated),
    clock,
  );
  const [spoken, setSpoken] = useState<string | null>(null);
  const asLogged = edited && keepsItsTime(instant, edited) && asLoggedLabel(edited.eatenAt, clock);

  const apply = (choice: TimeChoice, set = time.choose): void => {
    set(choice);
    if (choice.mealType) onMealShortcut();
    setSpoken(`Set to ${momentLabel(choice.instant, clock)}`);
  };
  const goBack = (minutes: number): void => apply(chooseMinutesAgo(minutes, refreshClock()));
  const goToYesterday = (): void => apply(chooseYesterday(instant, refreshClock()), time.move);

  const lastSlot =
    time.isChanged || time.isFuture || edited ? (
      <Shortcut
        isAccent
        title="Now"
        onPress={() => apply(chooseMinutesAgo(0, refreshClock()), time.restart)}
      />
    ) : (
      sameAsLast && (
        <Shortcut
          isAccent
          title="Same as last"
          hint={momentLabel(sameAsLast.instant, clock)}
          onPress={() => apply(sameAsLast)}
        />
      )
    );

  return (
    <View className="gap-1.5">
      <PickerRow
        fields={[
          { mode: 'date', label: 'Date', value: wall.day, onPick: (day) => time.pick({ day }) },
          {
            mode: 'time',
            label: 'Time',
            value: wall.time,
            onPick: (value) => time.pick({ time: value }),
          },
        ]}
        after={lastSlot}
      />
      <View className="-mx-3 flex-row flex-wrap">
        <Shortcut title="30 min ago" onPress={() => goBack(30)} />
        <Shortcut title="1 h ago" onPress={() => goBack(60)} />
        <Shortcut title="Yesterday" onPress={goToYesterday} />
        {[reminders.breakfast, reminders.lunch, reminders.dinner].map((reminder) => {
          const choice = chooseMeal(reminder, instant, clock);
          return (
            <Shortcut
              key={reminder.mealType}
              title={MEALS[reminder.mealType].name}
              caption={momentLabel(choice.instant, clock)}
              onPress={() => apply(choice)}
            />
          );
        })}
      </View>
      {time.isFuture && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className="min-w-32 flex-1">
            <ErrorText>That time is in the future</ErrorText>
          </View>
          {wall.day === clock.today && (
            <Shortcut isAccent title="Use yesterday" onPress={goToYesterday} />
          )}
        </View>
      )}
      {skipped && (
        <LiveText kind="note" className="px-1">
          {`The clocks skipped ${timeLabel(skipped, clock)} that day, so this is ${timeLabel(wall.time, clock)}.`}
        </LiveText>
      )}
      {asLogged ? <AppText kind="note" className="px-1">{`Logged as ${asLogged}`}</AppText> : null}
      {spoken && (
        <LiveText kind="caption" className="absolute size-px overflow-hidden opacity-0">
          {spoken}
        </LiveText>
      )}
    </View>
  );
}
