import type { ReactElement } from 'react';
import { View } from 'react-native';

import { plural } from '@/lib/plural';
import { partialNote, totalLabel, totalOf } from '@/lib/stats';
import type { Row } from '@/types/form.types';
import type { Span } from '@/types/line.types';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Tap } from '../Tap';
import { useFormPart } from './formStore';
import { ListRow } from './ListRow';
import type { FoodForm } from './useFoodForm';

export interface MealPartsProps {
  form: FoodForm;
  onAdd?: (row: Row) => void;
  /** Selects a part's words in Name. */
  onSelect: (span: Span) => void;
}

/** The foods of a line that lists a whole meal, above their total. */
export function MealParts({ form, onAdd, onSelect }: MealPartsProps): ReactElement {
  const { parts, foods, name } = useFormPart(form, ({ parts, foods, state }) => ({
    parts,
    foods,
    name: state.food.name,
  }));
  const total = totalOf(foods);
  const left = parts.length - foods.length;
  const missing = left > 0 ? `${plural(left, 'food')} left to choose` : partialNote([total]);
  return (
    <>
      {parts.map((part, place) => {
        const row = part.row ?? part.guess;
        const select = (): void => onSelect(part);
        return row ? (
          <ListRow
            key={place}
            row={row}
            isMarked={!part.guess}
            onPress={select}
            onAdd={part.guess && onAdd}
          />
        ) : (
          <Tap key={place} className="min-h-12 justify-center px-4" onPress={select}>
            <AppText kind="strong" numberOfLines={1}>
              {name.slice(part.start, part.end)}
            </AppText>
            <AppText kind="caption">{part.problem ?? 'Not known yet'}</AppText>
          </Tap>
        );
      })}
      <View className="mt-auto flex-row flex-wrap items-center gap-x-2 py-2 pr-4 pl-2">
        <Chip title="As one food" onPress={() => form.dispatch({ type: 'joinedList' })} />
        <View className="grow items-end pl-2">
          <AppText kind="figure">{`Total ${totalLabel(total.kcal)}`}</AppText>
          {missing && <AppText kind="caption">{missing}</AppText>}
        </View>
      </View>
    </>
  );
}
