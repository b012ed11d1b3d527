import type { ReactElement } from 'react';

import { useFormPart, type FoodForm } from '@/components/food-form/useFoodForm';
import { LiveText } from '@/components/LiveText';

/** On one line and newest first, so that the fields never move and the last food is in view. */
export function AddedLine({ form }: { form: FoodForm }): ReactElement | null {
  const names = useFormPart(form, ({ state }) => state.added.map(({ name }) => name).reverse());
  if (names.length === 0) return null;
  return (
    <LiveText kind="label" numberOfLines={1} className="flex-1 text-right text-accent">
      {`Added ${names.join(', ')}`}
    </LiveText>
  );
}
