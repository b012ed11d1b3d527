import { useCallback, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';

import { ReadFailed } from '@/components/EmptyState';
import { SHIFT } from '@/components/SlideIn';
import { COLUMN, PageLayout } from '@/layouts/Page.layout';
import { sumCalories } from '@/lib/stats';
import { dateLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';
import { loadDay } from '@/stores/journal.queries';
import { useSettings } from '@/stores/settings.store';
import { useJournalQuery } from '@/stores/useJournalQuery';

import { ADD_BUTTON_ROOM, AddButton } from './components/AddButton';
import { MealGroups } from './components/MealGroups';
import { RingCard } from './components/RingCard';
import { StatsCard } from './components/StatsCard';

export function TodayScreen(): ReactElement {
  const calendar = useCalendar();
  const { today } = calendar;
  const sectionOrder = useSettings((settings) => settings.sectionOrder);
  const {
    data: entries,
    hasFailed,
    retry,
  } = useJournalQuery(useCallback(() => loadDay(today), [today]));
  const sections = entries && {
    ring: <RingCard total={sumCalories(entries)} />,
    stats: <StatsCard today={today} />,
    meals: <MealGroups entries={entries} />,
  };

  return (
    <PageLayout title="Today" subtitle={dateLabel(today, calendar)}>
      <ScrollView contentContainerStyle={[COLUMN, { gap: 16, paddingBottom: ADD_BUTTON_ROOM }]}>
        {hasFailed && <ReadFailed onRetry={retry} />}
        {sections &&
          sectionOrder.map((section) => (
            <Animated.View key={section} layout={SHIFT}>
              {sections[section]}
            </Animated.View>
          ))}
      </ScrollView>
      <AddButton />
    </PageLayout>
  );
}
