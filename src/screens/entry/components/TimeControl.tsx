import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { useFormPart } from '@/components/food-form/formStore';
import type { FoodForm } from '@/components/food-form/useFoodForm';
import { ErrorText, LiveText } from '@/components/LiveText';
import { timeRefusal, wantedTime } from '@/lib/form/when';
import { chooseYesterday, keepsItsTime, type TimeChoice } from '@/lib/time/choice';
import { asLoggedLabel, momentLabel, timeLabel } from '@/lib/time/labels';
import { wallAt } from '@/lib/time/zone';
import { refreshClock, useClock } from '@/stores/clock.store';

import { TimeChips } from './TimeChips';
import { TimePickers } from './TimePickers';

export function TimeControl({ form }: { form: FoodForm }): ReactElement {
  const { dispatch } = form;
  const clock = useClock();
  const { when, edited } = useFormPart(form, ({ state: { when, edited } }) => ({ when, edited }));
  const { instant, skipped, refusedDay } = when;
  const wall = wallAt(instant, clock.zone);
  const isNow = instant === clock.now && !refusedDay;
  const refusal = timeRefusal(when, clock, edited);
  const asLogged = edited && keepsItsTime(instant, edited) && asLoggedLabel(edited.eatenAt, clock);
  const [spoken, setSpoken] = useState<string | null>(null);

  const choose = (choice: TimeChoice): void => {
    dispatch({ type: 'tappedChip', choice });
    setSpoken(`Set to ${momentLabel(choice.instant, clock)}`);
  };
  const chooseNow = (): void => {
    dispatch({ type: 'tappedNow' });
    setSpoken(`Set to ${momentLabel(refreshClock().now, clock)}`);
  };
  const now = !isNow && <Chip title="Now" look="filled" className="px-2.5" onPress={chooseNow} />;
  // On a narrow screen it would leave the other chips no room.
  const isNowPinned = useWindowDimensions().width >= 375 && !isNow;

  return (
    <View className="gap-2">
      <TimePickers form={form}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          className={isNowPinned ? 'flex-1' : '-mr-4 flex-1'}
          contentContainerClassName="gap-1.5 pr-4"
        >
          {!isNowPinned && now}
          <TimeChips form={form} onChoose={choose} />
        </ScrollView>
        {isNowPinned && now}
      </TimePickers>
      {refusal && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-2">
          <ErrorText>{refusal}</ErrorText>
          {wall.day === clock.today && !refusedDay && (
            <Chip
              title="Use yesterday"
              onPress={() => choose(chooseYesterday(wantedTime(when, clock.zone), refreshClock()))}
            />
          )}
        </View>
      )}
      {skipped && (
        <LiveText kind="note" className="px-2">
          {`The clocks skipped ${timeLabel(skipped, clock)} that day, so this is ${timeLabel(wall.time, clock)}.`}
        </LiveText>
      )}
      {asLogged ? <AppText kind="note" className="px-2">{`Logged as ${asLogged}`}</AppText> : null}
      {spoken && (
        <LiveText kind="caption" className="absolute size-px overflow-hidden opacity-0">
          {spoken}
        </LiveText>
      )}
    </View>
  );
}
