import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FoodRow } from '@/components/FoodRow';
import { GroupHeading } from '@/components/GroupHeading';
import { Icon } from '@/components/Icon';
import { ListCell } from '@/components/ListCell';
import { memoRow } from '@/components/memoRow';
import { SlideIn } from '@/components/SlideIn';
import { IconTap } from '@/components/Tap';
import type { SingleTap } from '@/components/useSingleTap';
import { withTarget } from '@/lib/stats';
import { dayLabel, eatenTimeLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';
import { logAgain } from '@/stores/log.actions';
import { useSettings } from '@/stores/settings.store';
import type { DayTotal } from '@/types/journal.types';

import type { HistoryItem } from '../hooks/useHistory';

function DayHeading({ day }: { day: DayTotal }): ReactElement {
  const calendar = useCalendar();
  const { metTarget, totalKcal, hasCalories } = withTarget(
    day,
    useSettings((settings) => settings.dailyTarget),
  );
  return (
    <View className="pt-4">
      <GroupHeading title={dayLabel(day.dayKey, calendar)}>
        <View className="flex-row items-center gap-1.5">
          {metTarget && hasCalories && (
            <View accessible role="img" aria-label="Within your target">
              <Icon of={CircleCheck} tone="accent" size={14} />
            </View>
          )}
          <AppText kind="note" className="tabular-nums">{`${totalKcal} kcal`}</AppText>
        </View>
      </GroupHeading>
    </View>
  );
}

export const HistoryRow = memoRow(function HistoryRow({
  entry,
  heading,
  isLast,
  singleTap,
}: HistoryItem & { singleTap: SingleTap }): ReactElement {
  const navigation = useNavigation();
  const calendar = useCalendar();
  return (
    <>
      {heading && <DayHeading day={heading} />}
      <SlideIn entryId={entry.id}>
        <ListCell isFirst={heading !== undefined} isLast={isLast}>
          <FoodRow
            food={entry}
            detail={eatenTimeLabel(entry.eatenAt, calendar)}
            className="flex-1 pr-1"
            accessibilityHint="Edits the entry"
            onPress={() => navigation.navigate('Entry', { edited: entry })}
          />
          <IconTap
            icon={CopyPlus}
            tone="accent"
            label={`Log again: ${entry.name}`}
            onPress={(event) => singleTap(entry.id, event, () => void logAgain(entry))}
          />
        </ListCell>
      </SlideIn>
    </>
  );
});
