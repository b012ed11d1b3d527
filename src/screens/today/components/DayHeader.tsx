import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { pageByWeeks, visitDay } from '@/actions/day.actions';
import { AppText } from '@/components/AppText';
import { PickerRow } from '@/components/picker/PickerRow';
import { IconTap, Tap } from '@/components/Tap';
import { PageTitle } from '@/layouts/Page.layout';
import { EARLIEST_DAY } from '@/lib/time/days';
import {
  bareDateLabel,
  dateLabel,
  monthDayLabel,
  nearDayName,
  weekdayName,
} from '@/lib/time/labels';
import { showDay } from '@/stores/shownDay.store';

import { WeekStrip } from './WeekStrip';
import type { DayView } from '../hooks/useDayView';

function PastBanner({ date }: { date: string }): ReactElement {
  return (
    <View className="mx-3 mb-2 flex-row flex-wrap items-center justify-between rounded-3xl bg-accent-soft">
      <AppText kind="note" className="shrink px-4 text-foreground">{`Adding to ${date}`}</AppText>
      <Tap onPress={() => showDay(null)} className="justify-center px-4">
        <AppText kind="label" className="font-semibold text-accent-soft-foreground">
          Back to today
        </AppText>
      </Tap>
    </View>
  );
}

function WeekArrows({ isFirst, isLast }: { isFirst: boolean; isLast: boolean }): ReactElement {
  return (
    <View className="-ml-2 grow flex-row justify-end">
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
  // A longer date would wrap the line and move the arrows. The banner has the year.
  const text = (isPast ? monthDayLabel : dateLabel)(day, calendar);

  return (
    <>
      <View className="pt-2 pr-1 pl-4">
        <PickerRow
          look="bare"
          before={<PageTitle>{nearDayName(day, calendar) ?? weekdayName(day)}</PageTitle>}
          fields={[{ mode: 'date', label: 'Day shown', value: day, text, onPick: visitDay }]}
          after={
            <WeekArrows isFirst={range.from <= EARLIEST_DAY} isLast={range.to >= calendar.today} />
          }
        />
      </View>
      <WeekStrip view={view} isLoaded={isLoaded} />
      {isPast && <PastBanner date={bareDateLabel(day, calendar)} />}
    </>
  );
}
