import { useScrollToTop } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';

import { ReadFailed } from '@/components/EmptyState';
import { useRewind } from '@/hooks/useRewind';
import { SHIFT } from '@/hooks/useSlideIn';
import { COLUMN, PageLayout, TOAST_ROOM } from '@/layouts/Page.layout';
import { useSettings } from '@/stores/settings.store';

import { BackupLine } from './components/BackupLine';
import { DayHeader } from './components/DayHeader';
import { MealGroups } from './components/MealGroups';
import { RingCard } from './components/RingCard';
import { StatsCard } from './components/StatsCard';
import { useBackToToday } from './hooks/useBackToToday';
import { useDayView } from './hooks/useDayView';

export function TodayScreen(): ReactElement {
  const { view, isLoaded, isError, refetch } = useDayView();
  const sectionOrder = useSettings((settings) => settings.sectionOrder);
  const scrolling = useRewind(view.day);
  useScrollToTop(scrolling.ref);
  useBackToToday(view.isPast);
  const sections = {
    ring: <RingCard view={view} />,
    stats: <StatsCard />,
    meals: <MealGroups view={view} />,
  };

  return (
    <PageLayout header={<DayHeader view={view} isLoaded={isLoaded} />}>
      <ScrollView
        {...scrolling}
        contentContainerStyle={[COLUMN, { gap: 12, paddingBottom: TOAST_ROOM }]}
      >
        {isError && <ReadFailed onRetry={refetch} />}
        {isLoaded &&
          sectionOrder.map((section, place) =>
            // Only what stands under the meals ever has to move.
            place > sectionOrder.indexOf('meals') ? (
              <Animated.View key={section} layout={SHIFT}>
                {sections[section]}
              </Animated.View>
            ) : (
              <Fragment key={section}>{sections[section]}</Fragment>
            ),
          )}
        {isLoaded && <BackupLine />}
      </ScrollView>
    </PageLayout>
  );
}
