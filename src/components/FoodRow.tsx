import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { caloriesLabel, portionLabel } from '@/lib/food';
import type { Food } from '@/types/journal.types';

import { AppText } from './AppText';
import { Tap } from './Tap';
import { useIsLargeText } from './useIsLargeText';

interface FoodRowProps extends PressableProps {
  food: Food;
  time?: string;
  /** Follows the portion. */
  detail?: string;
  showsPortion?: boolean;
  showsCalories?: boolean;
}

export function FoodRow({
  food,
  time,
  detail,
  showsPortion = true,
  showsCalories = true,
  className,
  ...props
}: FoodRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const details = [showsPortion && portionLabel(food), detail].filter(Boolean);
  const energy = showsCalories && caloriesLabel(food.calories);
  // What is written comes first and in its order, so that voice control can match it.
  const spoken = [
    food.name,
    ...details,
    ...(food.calories === null ? [time, energy] : [energy, time]),
  ];
  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(', ')}
      // Reversed, so that the time stands on the left and is still read last.
      className={twMerge(
        'min-h-14 px-4 py-2.5',
        !isStacked && 'flex-row-reverse items-center gap-3',
        className,
      )}
      {...props}
    >
      <View className={isStacked ? undefined : 'flex-1 flex-row items-center gap-3'}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <AppText kind="strong">{food.name}</AppText>
          {details.length > 0 && <AppText kind="note">{details.join(' · ')}</AppText>}
        </View>
        {showsCalories && (
          <View className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}>
            <AppText kind="figure">{food.calories ?? '—'}</AppText>
            {food.calories !== null && <AppText kind="caption">kcal</AppText>}
          </View>
        )}
      </View>
      {time ? (
        <AppText kind="caption" className={`tabular-nums ${time.length > 5 ? 'min-w-14' : ''}`}>
          {time}
        </AppText>
      ) : null}
    </Tap>
  );
}
