import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { pageByWeeks, visitDay } from '@/actions/day.actions';
import { AppText } from '@/components/AppText';
import { Tap } from '@/components/Tap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTargets } from '@/queries/targets.queries';
import { caloriesLabel } from '@/lib/food';
import { progressOf, totalOf, type Progress } from '@/lib/stats';
import { targetOn } from '@/lib/targets';
import { daysIn } from '@/lib/time/days';
import { dateLabel, weekdayName } from '@/lib/time/labels';
import type { Calendar, DayKey } from '@/types/time.types';

import { SmallRing, type RingMark } from './RingArc';
import type { DayView } from '../hooks/useDayView';

interface StripDayProps {
  day: DayKey;
  calendar: Calendar;
  /** Undefined for a day with no entries. */
  kcal: number | null | undefined;
  isPartial: boolean;
  target: number | null;
  isShown: boolean;
}

function spokenTotal(kcal: StripDayProps['kcal'], target: number | null): string {
  if (kcal === undefined) return 'no entries';
  return kcal === null || target === null ? caloriesLabel(kcal) : `${kcal} of ${target} kcal`;
}

function markOf(
  { kcal, isPartial }: StripDayProps,
  progress: Progress | null,
): RingMark | undefined {
  if (kcal === undefined) return 'empty';
  if (progress?.isOver) return 'over';
  if (kcal === null || isPartial) return 'dash';
  return progress ? undefined : 'dot';
}

function StripDay(props: StripDayProps): ReactElement {
  const { day, calendar, kcal, target, isShown } = props;
  const isLargeText = useIsLargeText();
  const progress = typeof kcal === 'number' && target !== null ? progressOf(kcal, target) : null;
  return (
    <Tap
      aria-label={`Show ${dateLabel(day, calendar)}, ${spokenTotal(kcal, target)}`}
      aria-current={isShown ? 'date' : undefined}
      accessibilityState={{ selected: isShown }}
      onPress={() => visitDay(day)}
      className={`flex-1 items-center gap-0.5 rounded-2xl pt-1.5 pb-0.75 ${isShown ? 'bg-surface-secondary' : ''}`}
    >
      <AppText
        kind="caption"
        maxFontSizeMultiplier={2}
        className={isShown ? 'font-bold text-foreground' : undefined}
      >
        {weekdayName(day).slice(0, isLargeText ? 1 : 3)}
      </AppText>
      <AppText
        kind="caption"
        maxFontSizeMultiplier={isLargeText ? 2 : 1}
        className={`font-medium text-foreground tabular-nums ${isLargeText ? '' : 'absolute bottom-3 leading-[16px]'}`}
      >
        {Number(day.slice(8))}
      </AppText>
      <SmallRing fill={progress?.fill ?? 0} mark={markOf(props, progress)} />
    </Tap>
  );
}

interface WeekStripProps {
  view: DayView;
  isLoaded: boolean;
}

export function WeekStrip({ view, isLoaded }: WeekStripProps): ReactElement {
  const { range, days, calendar } = view;
  const targets = useTargets();
  const fling = (direction: Directions, weeks: number): ReturnType<typeof Gesture.Fling> =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => pageByWeeks(weeks));
  const paging = Gesture.Race(fling(Directions.RIGHT, -1), fling(Directions.LEFT, 1));

  return (
    <GestureDetector gesture={paging}>
      <View collapsable={false} className="min-h-16 flex-row px-1.5 pb-2">
        {isLoaded &&
          daysIn(range).map((day, place) => {
            const total = days[day] && totalOf(days[day]);
            return (
              <StripDay
                key={place}
                day={day}
                calendar={calendar}
                kcal={total?.kcal}
                isPartial={Boolean(total?.withoutCalories)}
                target={targetOn(day, calendar.today, targets)}
                isShown={day === view.day}
              />
            );
          })}
      </View>
    </GestureDetector>
  );
}
