import { Surface } from 'heroui-native/surface';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ReadFailed } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { useIsLargeText } from '@/components/useIsLargeText';
import { plural } from '@/lib/plural';
import { loadStats, type Stats } from '@/stores/journal.queries';
import { useJournalQuery, type Loader } from '@/stores/useJournalQuery';
import type { DayKey } from '@/types/time.types';

interface StatProps {
  icon: LucideIcon;
  figure: number | undefined;
  caption: string;
  spoken: string | undefined;
}

function Stat({ icon, figure, caption, spoken }: StatProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View
      accessible
      role="img"
      aria-label={spoken ?? caption}
      className={`items-center ${isStacked ? '' : 'flex-1 px-1'}`}
    >
      <View className="mb-1.5 rounded-full bg-accent-soft p-2">
        <Icon of={icon} tone="accent" size={18} />
      </View>
      <AppText kind="figure" className="text-xl">
        {figure ?? '—'}
      </AppText>
      <AppText kind="caption" className="text-center">
        {caption}
      </AppText>
    </View>
  );
}

export const StatsCard = memo(function StatsCard({ today }: { today: DayKey }): ReactElement {
  const load: Loader<Stats> = useCallback(({ signal }) => loadStats(today, signal), [today]);
  const { data: stats, hasFailed, retry } = useJournalQuery(load);
  const isStacked = useIsLargeText();
  if (hasFailed) return <ReadFailed onRetry={retry} />;

  const average = stats?.average;
  const divider = <View className="my-2 w-px bg-separator" />;
  return (
    <Surface variant="secondary" className={isStacked ? undefined : 'flex-row px-1'}>
      <Stat
        icon={Flame}
        figure={stats?.current}
        caption="Day streak"
        spoken={stats && `Current streak: ${plural(stats.current, 'day')}`}
      />
      {divider}
      <Stat
        icon={Trophy}
        figure={stats?.best}
        caption="Best streak"
        spoken={stats && `Best streak: ${plural(stats.best, 'day')}`}
      />
      {divider}
      <Stat
        icon={Gauge}
        figure={average?.kcal}
        caption={average ? `Avg kcal,\n${average.days} of 7 days` : 'Avg kcal,\nlast 7 days'}
        spoken={
          average
            ? `Average: ${average.kcal} kcal, over ${average.days} of the last 7 days`
            : 'Average: no calories in the last 7 days'
        }
      />
    </Surface>
  );
});
