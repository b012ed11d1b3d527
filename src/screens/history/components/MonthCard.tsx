import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MONTH_DAYS, monthOf } from '@/lib/month';
import { totalLabel } from '@/lib/stats';
import { useTargets } from '@/queries/targets.queries';
import { useClock } from '@/stores/clock.store';
import type { DayTotal } from '@/types/journal.types';

import { MonthBars } from './MonthBars';

function Key({ swatch, children }: { swatch: string; children: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={swatch} />
      <AppText kind="caption" className="shrink">
        {children}
      </AppText>
    </View>
  );
}

export function MonthCard({ totals }: { totals: DayTotal[] }): ReactElement {
  const targets = useTargets();
  const today = useClock((clock) => clock.today);
  const { days, average, sentence } = monthOf(totals, today, targets);
  return (
    <Card accessible role="img" aria-label={sentence} className="mt-2 gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View className="max-w-full">
          <AppText kind="heading">{`Last ${MONTH_DAYS} days`}</AppText>
          <AppText kind="note">
            {targets.present === null ? 'Calories' : `Target ${targets.present} kcal`}
          </AppText>
        </View>
        <View className="max-w-full">
          <AppText kind="figure" className="text-lg">
            {totalLabel(average?.kcal ?? null)}
          </AppText>
          <AppText kind="note">{average?.isSoFar ? 'Today so far' : 'Daily average'}</AppText>
        </View>
      </View>
      <MonthBars days={days} />
      <View className="flex-row flex-wrap gap-x-4">
        <Key swatch="h-2.5 w-1.5 rounded-t-full border border-gauge">Calories missing</Key>
        <Key swatch="size-0.75 rounded-full bg-muted">No entries</Key>
      </View>
    </Card>
  );
}
