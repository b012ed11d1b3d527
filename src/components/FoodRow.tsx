import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { caloriesLabel, portionLabel } from '@/lib/food';
import type { Food } from '@/types/journal.types';

import { AppText } from './AppText';
import { Tap, type TapProps } from './Tap';

interface FoodRowProps extends TapProps {
  food: Food;
  /** Follow the portion. */
  details?: (string | false | undefined)[];
  /** Read out last. */
  time?: string;
  /** False where the row above has the same. */
  showsTime?: boolean;
  showsPortion?: boolean;
  showsCalories?: boolean;
}

export function FoodRow({
  food,
  details = [],
  time,
  showsTime = true,
  showsPortion = true,
  showsCalories = true,
  className,
  ...props
}: FoodRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const facts = [showsPortion && portionLabel(food), ...details];
  const written = [...facts, showsTime && time]
    // A line breaks between facts, never before "PM" or a unit.
    .flatMap((fact) => (fact ? fact.replace(/(?<=\d) /g, '\u00a0') : []))
    .join(' · ');
  const spoken = [food.name, ...facts, showsCalories && caloriesLabel(food.calories), time];
  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(', ')}
      className={twMerge(
        'min-h-14 px-4 py-2',
        !isStacked && 'flex-row items-center gap-3',
        className,
      )}
      {...props}
    >
      <View className={isStacked ? undefined : 'flex-1'}>
        <AppText kind="strong">{food.name}</AppText>
        {written ? <AppText kind="note">{written}</AppText> : null}
      </View>
      {showsCalories && (
        <AppText kind="figure">
          {food.calories ?? '—'}
          {food.calories !== null && <AppText kind="caption"> kcal</AppText>}
        </AppText>
      )}
    </Tap>
  );
}
