import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CountingText } from '@/components/CountingText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { lacksCalories, missingNote, progressOf, totalOf } from '@/lib/stats';
import { targetOn } from '@/lib/targets';
import { useTargets } from '@/queries/targets.queries';
import type { Entry } from '@/types/journal.types';

import { RingArc } from './RingArc';
import type { DayView } from '../hooks/useDayView';

interface RingProps extends Pick<DayView, 'dayId' | 'isPast'> {
  /** Null if there are entries and none has calories. */
  kcal: number | null;
  target: number | null;
}

function Ring({ kcal, target, dayId, isPast }: RingProps): ReactElement {
  const isLargeText = useIsLargeText();
  const eaten = kcal ?? 0;
  const when = isPast ? 'that day' : 'today';
  const progress = target === null ? null : progressOf(eaten, target);
  const spoken = progress
    ? `${eaten} of ${target} kcal eaten, ${progress.balance}`
    : `${eaten} kcal eaten ${when}`;
  const inArc = `absolute inset-0 justify-end ${progress ? 'pb-5' : 'pb-13'}`;
  return (
    <View
      accessible
      role="img"
      aria-label={kcal === null ? `${spoken}, no calories entered` : spoken}
      className="w-full items-center"
    >
      <RingArc progress={progress} dayId={dayId} />
      <View className={`items-center ${isLargeText ? 'mt-2' : inArc}`}>
        <CountingText
          key={dayId}
          kind="figure"
          value={kcal}
          maxFontSizeMultiplier={2.4}
          className={`${isLargeText ? 'text-3xl' : 'text-5xl'} leading-tight`}
        />
        <AppText kind="note" className="text-center text-base tabular-nums">
          {progress ? `/ ${target} kcal` : `kcal ${when}`}
        </AppText>
        {progress && (
          <AppText
            kind="strong"
            className={`mt-2 text-center font-semibold tabular-nums ${progress.isOver ? 'text-warning' : ''}`}
          >
            {progress.balance}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** It stands in the empty arc, where what remains of a target will. */
function TargetPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <Tap
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Settings', params: { focusTarget: true } })
      }
      className={`max-w-full justify-center rounded-3xl px-2 ${useIsLargeText() ? '' : '-mt-14 mb-3'}`}
    >
      <AppText kind="label" className="text-center font-semibold text-accent">
        Set a daily target
      </AppText>
    </Tap>
  );
}

function MissingLine({ entries }: { entries: Entry[] }): ReactElement | null {
  const navigation = useNavigation();
  const edited = entries.find(lacksCalories);
  if (!edited) return null;
  return (
    <Tap
      accessibilityHint={`Edits ${edited.name}`}
      onPress={() => navigation.navigate('Entry', { edited })}
      className="mt-2 max-w-full flex-row items-center gap-1 rounded-3xl bg-default py-1 pr-3 pl-4"
    >
      <AppText kind="label" className="shrink">
        {missingNote(totalOf(entries))}
      </AppText>
      <Icon of={ChevronRight} tone="accent" size={16} />
    </Tap>
  );
}

export function RingCard({ view }: { view: DayView }): ReactElement {
  const { day, dayId, days, calendar, isPast } = view;
  const target = targetOn(day, calendar.today, useTargets());
  const entries = days[day];
  return (
    <Card className="items-center">
      <Ring
        kcal={entries ? totalOf(entries).kcal : 0}
        target={target}
        dayId={dayId}
        isPast={isPast}
      />
      {target === null && !isPast && <TargetPrompt />}
      {entries && <MissingLine entries={entries} />}
    </Card>
  );
}
