import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { prepareDay } from '@/actions/day.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useTargets } from '@/queries/targets.queries';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { metTarget, totalLabel } from '@/lib/stats';
import { targetOn } from '@/lib/targets';
import { dayLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';
import type { DayTotal } from '@/types/journal.types';

/**
 * Android measures a pinned heading where it would have scrolled to, far above the finger, and so
 * would drop its tap at the least movement.
 */
const PINNED_REACH = { top: 20, left: 20, right: 20, bottom: 100_000 };

export function DayHeading({ total }: { total: DayTotal }): ReactElement {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { dayKey } = total;
  const isWithin = metTarget(total, targetOn(dayKey, calendar.today, useTargets()));
  const open = async (): Promise<void> => {
    await prepareDay(dayKey, calendar);
    navigation.navigate('Tabs', { screen: 'Today' });
  };

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 bg-background px-4 pt-1">
      <Tap
        accessibilityHint="Opens the day"
        pressRetentionOffset={PINNED_REACH}
        onPress={() => void open()}
        className={`flex-row items-center gap-0.5 ${useIsLargeText() ? 'w-full' : 'shrink grow'}`}
      >
        <AppText kind="heading" role="heading" aria-level={2} className="shrink text-base">
          {dayLabel(dayKey, calendar)}
        </AppText>
        <Icon of={ChevronRight} tone="muted" size={16} />
      </Tap>
      {isWithin && (
        <View accessible role="img" aria-label="Within your target">
          <Icon of={CircleCheck} tone="accent" size={14} />
        </View>
      )}
      <AppText kind="note" className="tabular-nums">
        {totalLabel(total.kcal)}
      </AppText>
    </View>
  );
}
