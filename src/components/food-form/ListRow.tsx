import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { caloriesLabel, portionFacts } from '@/lib/food';
import { totalLabel } from '@/lib/stats';
import type { Row } from '@/types/form.types';

import { AppText } from '../AppText';
import { Tap } from '../Tap';

interface ListRowProps {
  row: Row;
  /** Save stores it. */
  isMarked: boolean;
  onPress: () => void;
  onAdd?: (row: Row) => void;
}

export function ListRow({ row, isMarked, onPress, onAdd }: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const { food, as, isTypical, favorite } = row;
  const portion = portionFacts(food);
  const notes = [as && `as ${as}`, favorite ? 'favorite' : isTypical && 'typical'];
  const spoken = [
    food.name,
    ...portion,
    caloriesLabel(food.calories),
    isMarked && 'will be saved',
    ...notes,
  ];
  const tone = isMarked ? 'text-accent-soft-foreground' : undefined;
  return (
    <View className={isMarked ? 'flex-row items-center bg-accent-soft' : 'flex-row items-center'}>
      <Tap
        aria-label={spoken.filter(Boolean).join(', ')}
        className={`min-h-12 flex-1 pl-4 ${isStacked ? 'py-1' : 'flex-row items-center gap-2'} ${onAdd ? '' : 'pr-4'}`}
        onPress={onPress}
      >
        <View className={isStacked ? undefined : 'flex-1'}>
          <AppText kind="strong" numberOfLines={1} className={tone}>
            {food.name}
          </AppText>
          <AppText kind="caption" numberOfLines={isStacked ? undefined : 1} className={tone}>
            {[...portion, ...notes].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <AppText kind="label" className={tone}>
          {totalLabel(food.calories)}
        </AppText>
      </Tap>
      {onAdd && (
        <Tap
          isOnce
          aria-label={`Add: ${food.name}`}
          className="min-h-12 w-13 items-center justify-center"
          onPress={() => onAdd(row)}
        >
          <Text
            aria-hidden
            allowFontScaling={false}
            className="size-8 overflow-hidden rounded-full bg-default text-center font-normal text-[22px] leading-[30px] text-accent-soft-foreground"
          >
            +
          </Text>
        </Tap>
      )}
    </View>
  );
}
