import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { pageByWeeks, visitDay } from '@/actions/day.actions';
import { AppText } from '@/components/AppText';
import { PickerRow } from '@/components/picker/PickerRow';
import { IconTap, Tap } from '@/components/Tap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { EARLIEST_DAY } from '@/lib/time/days';
import {
  bareDateLabel,
  dateLabel,
  fullDateLabel,
  monthDayLabel,
  nearDayName,
  weekdayName,
} from '@/lib/time/labels';
import { showDay } from '@/stores/shownDay.store';

import { WeekStrip } from './WeekStrip';
import type { DayView } from '../hooks/useDayView';

function PastBanner({ date }: { date: string }): ReactElement {
  const layout = useIsLargeText() ? 'items-start pt-2' : 'flex-row items-center justify-between';
  return (
    <View className={`mx-3 mb-2 rounded-3xl bg-accent-soft ${layout}`}>
      <AppText kind="label" className="shrink pl-4">
        {date}
      </AppText>
      <Tap onPress={() => showDay(null)} className="justify-center px-4">
        <AppText kind="label" className="font-semibold text-accent-soft-foreground">
          Back to today
        </AppText>
      </Tap>
    </View>
  );
}

/** Its length has no say in where the line wraps, so the arrows and the strip never move. */
function DayTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      kind="title"
      role="heading"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.6}
      className={useIsLargeText() ? '-mb-2 w-full' : 'flex-1'}
    >
      {children}
    </AppText>
  );
}

function WeekArrows({ isFirst, isLast }: { isFirst: boolean; isLast: boolean }): ReactElement {
  return (
    <View className="ml-auto flex-row">
      <IconTap
        icon={ChevronLeft}
        label="Previous week"
        disabled={isFirst}
        onPress={() => pageByWeeks(-1)}
      />
      <IconTap
        icon={ChevronRight}
        label="Next week"
        disabled={isLast}
        onPress={() => pageByWeeks(1)}
      />
    </View>
  );
}

export function DayHeader({ view, isLoaded }: { view: DayView; isLoaded: boolean }): ReactElement {
  const { day, range, calendar, isPast } = view;
  const isLargeText = useIsLargeText();
  const text = (isPast || isLargeText ? monthDayLabel : dateLabel)(day, calendar);

  return (
    <>
      <View className="pt-2 pr-1 pl-4">
        <PickerRow
          look="bare"
          before={<DayTitle>{nearDayName(day, calendar) ?? weekdayName(day)}</DayTitle>}
          fields={[{ mode: 'date', label: 'Day shown', value: day, text, onPick: visitDay }]}
          after={
            <WeekArrows isFirst={range.from <= EARLIEST_DAY} isLast={range.to >= calendar.today} />
          }
        />
      </View>
      <WeekStrip view={view} isLoaded={isLoaded} />
      {isPast && <PastBanner date={(isLargeText ? bareDateLabel : fullDateLabel)(day, calendar)} />}
    </>
  );
}
