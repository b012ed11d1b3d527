import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountingText } from '@/components/CountingText';
import { PillButton } from '@/components/PillButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTargets } from '@/queries/targets.queries';
import { progressOf, totalOf } from '@/lib/stats';
import { targetOn } from '@/lib/targets';

import { RingArc } from './RingArc';
import type { DayView } from '../hooks/useDayView';

/** Null if there are entries and none has calories. */
type Kcal = number | null;

const unknownNote = (kcal: Kcal): string => (kcal === null ? ', no calories entered' : '');

function Eaten({ kcal, caption }: { kcal: Kcal; caption: string }): ReactElement {
  const size = useIsLargeText() ? 'text-3xl' : 'text-5xl';
  return (
    <>
      <CountingText
        kind="figure"
        value={kcal}
        maxFontSizeMultiplier={2.4}
        className={`${size} leading-tight`}
      />
      <AppText kind="note" className="text-center text-base tabular-nums">
        {caption}
      </AppText>
    </>
  );
}

function Ring({ kcal, target }: { kcal: Kcal; target: number }): ReactElement {
  const isLargeText = useIsLargeText();
  const progress = progressOf(kcal ?? 0, target);
  return (
    <View
      accessible
      role="img"
      aria-label={`${kcal ?? 0} of ${target} kcal eaten, ${progress.balance}${unknownNote(kcal)}`}
      className="w-full items-center"
    >
      <RingArc {...progress} />
      <View
        className={`items-center ${isLargeText ? 'mt-2' : 'absolute inset-0 justify-center pt-8'}`}
      >
        <Eaten kcal={kcal} caption={`/ ${target} kcal`} />
        <AppText
          kind="strong"
          className={`mt-2 text-center font-semibold tabular-nums ${progress.isOver ? 'text-warning' : ''}`}
        >
          {progress.balance}
        </AppText>
      </View>
    </View>
  );
}

function NoTarget({ kcal, isPast }: { kcal: Kcal; isPast: boolean }): ReactElement {
  const navigation = useNavigation();
  const when = isPast ? 'that day' : 'today';
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${kcal ?? 0} kcal eaten ${when}${unknownNote(kcal)}`}
        className="items-center"
      >
        <Eaten kcal={kcal} caption={`kcal ${when}`} />
      </View>
      {!isPast && (
        <PillButton
          label="Set a daily target"
          variant="secondary"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Settings', params: { focusTarget: true } })
          }
        />
      )}
    </>
  );
}

export function RingCard({
  view: { day, days, calendar, isPast },
}: {
  view: DayView;
}): ReactElement {
  const target = targetOn(day, calendar.today, useTargets());
  const entries = days[day];
  const kcal = entries ? totalOf(entries).kcal : 0;
  return (
    // Figures count within a day, never from one day's to another's.
    <View key={day + calendar.zone} className="items-center gap-4 rounded-3xl bg-surface p-4">
      {target === null ? (
        <NoTarget kcal={kcal} isPast={isPast} />
      ) : (
        <Ring kcal={kcal} target={target} />
      )}
    </View>
  );
}
