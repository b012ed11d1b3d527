import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { caloriesLabel, portionFacts } from '@/lib/food';
import { totalLabel } from '@/lib/stats';
import type { Food } from '@/types/journal.types';

import { AppText } from './AppText';
import { Tap, type TapProps } from './Tap';

interface FoodRowProps extends TapProps {
  food: Food;
  /** Follows the portion. */
  detail?: string;
  /** Stands under the calories. */
  footnote?: string;
  /** False where the row above has the same. It is still read out. */
  showsFootnote?: boolean;
  showsPortion?: boolean;
  showsCalories?: boolean;
}

export function FoodRow({
  food,
  detail,
  footnote,
  showsFootnote = true,
  showsPortion = true,
  showsCalories = true,
  className,
  ...props
}: FoodRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const facts = [...(showsPortion ? portionFacts(food) : []), detail].filter(Boolean);
  const energy = showsCalories && caloriesLabel(food.calories);
  // What is written comes first and in its order, so that voice control can match it.
  const ending = food.calories === null ? [footnote, energy] : [energy, footnote];
  return (
    <Tap
      aria-label={[food.name, ...facts, ...ending].filter(Boolean).join(', ')}
      className={cn('min-h-14 px-4 py-2', !isStacked && 'flex-row items-center gap-3', className)}
      {...props}
    >
      <View className={isStacked ? undefined : 'flex-1'}>
        <AppText kind="strong">{food.name}</AppText>
        {facts.length > 0 && <AppText kind="note">{facts.join(' · ')}</AppText>}
      </View>
      <View className={isStacked ? undefined : 'items-end'}>
        {showsCalories && (
          <AppText kind="strong" className="tabular-nums">
            {totalLabel(food.calories)}
          </AppText>
        )}
        {showsFootnote && footnote ? <AppText kind="note">{footnote}</AppText> : null}
      </View>
    </Tap>
  );
}
