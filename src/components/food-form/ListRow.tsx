import { useEffect, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { caloriesLabel, portionFacts } from '@/lib/food';
import { totalLabel } from '@/lib/stats';
import { announce } from '@/services/screenReader.service';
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

const PLUS = (
  <Text
    aria-hidden
    allowFontScaling={false}
    className="size-8 overflow-hidden rounded-full bg-default text-center font-normal text-[22px] leading-[30px] text-accent-soft-foreground"
  >
    +
  </Text>
);

type Words = Record<'name' | 'portion' | 'energy' | 'notes' | 'label', string>;

function wordsOf({ food, as, isTypical, favorite }: Row, isMarked: boolean): Words {
  const portion = portionFacts(food);
  const energy = totalLabel(food.calories);
  const notes = [
    food.calories === null && caloriesLabel(null),
    isMarked && 'will be saved',
    as && `as ${as}`,
    favorite ? 'favorite' : isTypical && 'typical',
  ].filter(Boolean);
  return {
    name: food.name,
    portion: portion.join(' · '),
    energy,
    notes: notes.join(' · '),
    label: [food.name, ...portion, ...(food.calories === null ? [] : [energy]), ...notes].join(
      ', ',
    ),
  };
}

export function ListRow({ row, isMarked, onPress, onAdd }: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const { name, portion, energy, notes, label } = wordsOf(row, isMarked);
  useEffect(() => {
    if (isMarked) announce(label);
  }, [isMarked, label]);
  const tone = isMarked ? 'text-accent-soft-foreground' : '';
  return (
    <View className={isMarked ? 'flex-row items-center bg-accent-soft' : 'flex-row items-center'}>
      {/* Its texts are in the order of its name, so that voice control can match them. */}
      <Tap
        aria-label={label}
        className={`min-h-12 flex-1 flex-row flex-wrap items-baseline gap-x-2 py-1 pl-4 ${onAdd ? '' : 'mr-4'}`}
        onPress={onPress}
      >
        <AppText
          kind="strong"
          numberOfLines={1}
          className={`w-full ${isStacked ? '' : 'pr-22'} ${tone}`}
        >
          {name}
        </AppText>
        <AppText kind="caption" className={`shrink ${tone}`}>
          {portion}
        </AppText>
        <AppText kind="label" className={`${isStacked ? '' : 'absolute top-1.5 right-0'} ${tone}`}>
          {energy}
        </AppText>
        {notes !== '' && (
          <AppText
            kind="caption"
            className={`shrink ${isStacked ? '' : 'grow text-right'} ${tone}`}
          >
            {notes}
          </AppText>
        )}
      </Tap>
      {onAdd && (
        <Tap
          isOnce
          aria-label={`Add: ${name}`}
          className="min-h-12 w-13 items-center justify-center"
          onPress={() => onAdd(row)}
        >
          {PLUS}
        </Tap>
      )}
    </View>
  );
}
