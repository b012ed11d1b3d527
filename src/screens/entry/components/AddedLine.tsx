import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { LiveText } from '@/components/LiveText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { totalOf } from '@/lib/stats';

import { draftsIn, type Additions } from '../additions';

/** On one line and newest first, so that it never grows and the last food is in view. */
export function AddedLine({
  additions,
  onUndo,
}: {
  additions: Additions;
  onUndo: () => void;
}): ReactElement | null {
  const foods = draftsIn(useStore(additions.store)).map(({ food }) => food);
  const isStacked = useIsLargeText();
  if (foods.length === 0) return null;
  const names = foods.map(({ name }) => name).reverse();
  const { kcal } = totalOf(foods);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-2">
      <LiveText
        kind="label"
        numberOfLines={1}
        className={`text-accent ${isStacked ? 'w-full' : 'flex-1'}`}
      >
        {`Added ${names.join(', ')}`}
      </LiveText>
      {kcal !== null && <AppText kind="label">{`${kcal} kcal`}</AppText>}
      <Chip isOnce title="Undo" onPress={onUndo} />
    </View>
  );
}
