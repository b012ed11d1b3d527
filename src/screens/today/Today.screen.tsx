import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';

import { ReadFailed } from '@/components/EmptyState';
import { useIsSettled } from '@/hooks/useIsSettled';
import { SHIFT } from '@/hooks/useSlideIn';
import { COLUMN, PageLayout, TOAST_ROOM } from '@/layouts/Page.layout';
import { useUsualFoodsKept } from '@/queries/suggestions.queries';
import { useSettings } from '@/stores/settings.store';

import { BackupLine } from './components/BackupLine';
import { DayHeader } from './components/DayHeader';
import { MealGroups } from './components/MealGroups';
import { RingCard } from './components/RingCard';
import { StatsCard } from './components/StatsCard';
import { useDayView } from './hooks/useDayView';

export function TodayScreen(): ReactElement {
  const { view, isLoaded, isError, refetch } = useDayView();
  const sectionOrder = useSettings((settings) => settings.sectionOrder);
  const isSettled = useIsSettled(isLoaded);
  useUsualFoodsKept(isLoaded && isSettled);
  const sections = {
    ring: <RingCard view={view} />,
    stats: <StatsCard />,
    meals: <MealGroups view={view} />,
  };

  return (
    <PageLayout header={<DayHeader view={view} isLoaded={isLoaded} />}>
      <ScrollView contentContainerStyle={[COLUMN, { gap: 12, paddingBottom: TOAST_ROOM }]}>
        {isError && <ReadFailed onRetry={refetch} />}
        {isLoaded &&
          sectionOrder.map((section) => (
            <Animated.View key={section} layout={SHIFT}>
              {sections[section]}
            </Animated.View>
          ))}
        {isLoaded && isSettled && <BackupLine />}
      </ScrollView>
    </PageLayout>
  );
}
