import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { copyMeal } from '@/actions/log.actions';
import { AppText } from '@/components/AppText';
import { CountingText } from '@/components/CountingText';
import { IconTap } from '@/components/Tap';
import { useOpenAdd } from '@/hooks/useOpenAdd';
import { MEALS } from '@/lib/meals';
import { totalOf } from '@/lib/stats';
import type { Entry, MealType } from '@/types/journal.types';

interface MealHeadingProps {
  mealType: MealType;
  entries: Entry[];
  dayId: string;
  isPast: boolean;
}

export function MealHeading({ mealType, entries, dayId, isPast }: MealHeadingProps): ReactElement {
  const openAdd = useOpenAdd();
  const { group } = MEALS[mealType];
  const hasEntries = entries.length > 0;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pl-4">
      <AppText kind="heading" role="heading" aria-level={2} className="text-base">
        {group}
      </AppText>
      {hasEntries && (
        <CountingText
          key={dayId}
          kind="note"
          className="tabular-nums"
          value={totalOf(entries).kcal}
          suffix=" kcal"
        />
      )}
      <View className="grow flex-row justify-end">
        {hasEntries && isPast && (
          <IconTap
            icon={CopyPlus}
            label={`Log ${group.toLowerCase()} again now`}
            isOnce
            onPress={() => void copyMeal(entries, mealType)}
          />
        )}
        <IconTap
          icon={Plus}
          label={`Add to ${group.toLowerCase()}`}
          onPress={() => openAdd(mealType)}
        />
      </View>
    </View>
  );
}
