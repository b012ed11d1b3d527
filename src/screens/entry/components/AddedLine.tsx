import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { LiveText } from '@/components/LiveText';
import { totalOf } from '@/lib/stats';
import type { Food } from '@/types/journal.types';

/** On one line and newest first, so that it never grows and the last food is in view. */
export function AddedLine({
  foods,
  onUndo,
}: {
  foods: Food[];
  onUndo: () => void;
}): ReactElement | null {
  if (foods.length === 0) return null;
  const names = foods.map(({ name }) => name).reverse();
  const { kcal } = totalOf(foods);
  return (
    <View className="flex-row items-center gap-2 pl-2">
      <LiveText kind="label" numberOfLines={1} className="flex-1 text-accent">
        {`Added ${names.join(', ')}`}
      </LiveText>
      {kcal !== null && <AppText kind="label">{`${kcal} kcal`}</AppText>}
      <Chip isOnce title="Undo" onPress={onUndo} />
    </View>
  );
}
