import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ReadFailed } from '@/components/EmptyState';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { plural } from '@/lib/plural';
import type { Average } from '@/lib/stats';
import { AVERAGE_DAYS, useStats } from '@/queries/stats.queries';
import { useClock } from '@/stores/clock.store';

interface StatProps {
  figure: number | undefined;
  caption: string;
  spoken: string | undefined;
  isFirst?: boolean;
}

function Stat({ figure, caption, spoken, isFirst }: StatProps): ReactElement {
  const inRow = `flex-1 px-1 ${isFirst ? '' : 'border-l border-separator'}`;
  return (
    <View
      accessible
      role="img"
      aria-label={spoken ?? caption}
      className={`items-center ${useIsLargeText() ? 'py-1' : inRow}`}
    >
      <AppText kind="figure" className="text-lg leading-snug">
        {figure ?? '—'}
      </AppText>
      <AppText kind="caption" className="text-center">
        {caption}
      </AppText>
    </View>
  );
}

function averageWords(average: Average | null | undefined): Omit<StatProps, 'figure'> {
  if (!average) {
    const spoken = `Average: no calories in the last ${AVERAGE_DAYS} days`;
    return { caption: `${AVERAGE_DAYS}-day avg`, spoken };
  }
  const { kcal, days, isSoFar } = average;
  if (isSoFar) return { caption: 'Avg so far', spoken: `Average: ${kcal} kcal, today so far` };
  return {
    caption: `${days.length}-day avg`,
    spoken: `Average: ${kcal} kcal, over ${days.length} of the last ${AVERAGE_DAYS} days`,
  };
}

/** Always about now, whichever day is shown. */
export function StatsCard(): ReactElement {
  const { data: stats, isError, refetch } = useStats(useClock((clock) => clock.today));
  const isStacked = useIsLargeText();
  if (isError) return <ReadFailed onRetry={refetch} />;

  return (
    <Card className={`px-0 py-3 ${isStacked ? '' : 'flex-row'}`}>
      <Stat
        isFirst
        figure={stats?.current}
        caption="Day streak"
        spoken={stats && `Current streak: ${plural(stats.current, 'day')}`}
      />
      <Stat
        figure={stats?.best}
        caption="Best streak"
        spoken={stats && `Best streak: ${plural(stats.best, 'day')}`}
      />
      <Stat figure={stats?.average?.kcal} {...averageWords(stats?.average)} />
    </Card>
  );
}
