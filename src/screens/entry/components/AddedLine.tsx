import type { ReactElement } from 'react';

import { LiveText } from '@/components/LiveText';
import type { Food } from '@/types/journal.types';

/** On one line and newest first, so that the fields never move and the last food is in view. */
export function AddedLine({ foods }: { foods: Food[] }): ReactElement {
  const names = foods.map(({ name }) => name).reverse();
  return (
    <LiveText kind="label" numberOfLines={1} className="flex-1 text-right text-accent">
      {`Added ${names.join(', ')}`}
    </LiveText>
  );
}
