import isEqual from 'fast-deep-equal';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { logNow } from '@/actions/log.actions';
import { AppText } from '@/components/AppText';
import { CountingText } from '@/components/CountingText';
import { IconTap } from '@/components/Tap';
import { useOpenAdd } from '@/hooks/useOpenAdd';
import { SHIFT } from '@/hooks/useSlideIn';
import { MEALS } from '@/lib/meals';
import { totalOf } from '@/lib/stats';
import { eatenTimeLabel } from '@/lib/time/labels';
import type { Entry, MealType } from '@/types/journal.types';
import type { Calendar, DayKey } from '@/types/time.types';

import { RepeatRow } from './RepeatRow';
import { SwipeRow } from './SwipeRow';

interface MealGroupProps {
  mealType: MealType;
  day: DayKey;
  calendar: Calendar;
  entries: Entry[];
  /** The earlier meal that can be repeated as this one. */
  offer: Entry[];
}

/** Compared by value, since its lists are picked anew out of each read. */
export const MealGroup = memo(function MealGroup(props: MealGroupProps): ReactElement {
  const { mealType, day, calendar, entries, offer } = props;
  const openAdd = useOpenAdd();
  const { group } = MEALS[mealType];
  const times = entries.map(({ eatenAt }) => eatenTimeLabel(eatenAt, calendar));
  const hasEntries = entries.length > 0;

  return (
    <Animated.View layout={SHIFT}>
      <View className="flex-row flex-wrap items-center gap-x-2 pl-4">
        <AppText kind="heading" role="heading" aria-level={2} className="text-base">
          {group}
        </AppText>
        {hasEntries && (
          <CountingText
            kind="note"
            className="tabular-nums"
            value={totalOf(entries).kcal}
            suffix=" kcal"
          />
        )}
        <View className="grow flex-row justify-end">
          {hasEntries && day < calendar.today && (
            <IconTap
              icon={CopyPlus}
              label={`Log ${group.toLowerCase()} again now`}
              isOnce
              onPress={() => void logNow(entries)}
            />
          )}
          <IconTap
            icon={Plus}
            label={`Add to ${group.toLowerCase()}`}
            onPress={() => openAdd(mealType)}
          />
        </View>
      </View>
      {offer.length > 0 && (
        <RepeatRow foods={offer} mealType={mealType} day={day} calendar={calendar} />
      )}
      {hasEntries && (
        <View className="overflow-hidden rounded-3xl bg-surface">
          {entries.map((entry, index) => (
            <SwipeRow
              key={entry.id}
              entry={entry}
              time={times[index]}
              showsTime={times[index] !== times[index - 1]}
              isFirst={index === 0}
            />
          ))}
        </View>
      )}
    </Animated.View>
  );
}, isEqual);
