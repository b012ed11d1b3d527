import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRewind } from '@/hooks/useRewind';
import { useFormFacts } from '@/queries/form.queries';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { useFormPart } from './formStore';
import { ListRow } from './ListRow';
import { MealParts, type MealPartsProps } from './MealParts';
import { MeasureChips } from './Measures';

const LEAST_ROW_HEIGHT = 48;

function useRoomForRows(): number {
  return useIsLargeText() ? 7 : 4;
}

function Example(): ReactElement | null {
  if (!useFormFacts(false)) return null;
  return (
    <View className="grow items-center justify-center gap-1 p-4">
      <AppText kind="note" className="text-center">
        Say what you ate, such as
      </AppText>
      <AppText kind="heading" className="text-center">
        2 eggs, toast and coffee
      </AppText>
      <AppText kind="note" className="text-center">
        The calories fill themselves in.
      </AppText>
    </View>
  );
}

function Suggestions({ form, onAdd }: Omit<MealPartsProps, 'onSelect'>): ReactElement {
  const { rows, marked, problem, isBlank, isUnknown } = useFormPart(form, (view) => ({
    rows: view.rows,
    marked: view.parts[0]?.row,
    problem: view.parts[0]?.problem,
    isBlank: view.state.food.name.trim() === '',
    isUnknown: view.measures.length > 0,
  }));
  const room = useRoomForRows();
  const first = rows[0]?.food.name ?? '';
  const [scrolledFrom, setScrolledFrom] = useState<string | null>(null);
  const scrolling = useRewind(first, () => setScrolledFrom(first));
  // Few lists are ever scrolled. One row out of view leads Tab or a screen reader on to the rest.
  const drawn = rows.slice(0, scrolledFrom === first ? undefined : room + 1);
  return (
    <ScrollView
      {...scrolling}
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      contentContainerStyle={{ flexGrow: 1, minHeight: rows.length * LEAST_ROW_HEIGHT }}
    >
      {drawn.map((row, place) => (
        // By place, so that each letter relabels the rows instead of building new ones.
        <ListRow
          key={place}
          row={row}
          isMarked={place === 0 && marked !== undefined}
          onPress={() => form.dispatch({ type: 'pickedRow', row })}
          onAdd={onAdd}
        />
      ))}
      {isUnknown && (
        <View className="flex-row flex-wrap gap-1.5 px-4 py-3">
          <AppText kind="note" className="w-full">
            About how much was it?
          </AppText>
          <MeasureChips form={form} />
        </View>
      )}
      {rows.length === 0 && isBlank && <Example />}
      {rows.length === 0 && !isBlank && !isUnknown && (
        <AppText kind="note" className="p-4">
          {problem ? `Not ready to save. ${problem}` : 'New to your journal'}
        </AppText>
      )}
    </ScrollView>
  );
}

/** It has one height however many rows there are, so that typing never moves the fields below. */
export function FoodList({ form, onAdd, onSelect }: MealPartsProps): ReactElement {
  const isMeal = useFormPart(form, ({ parts }) => parts.length > 1);
  const height = useRoomForRows() * LEAST_ROW_HEIGHT;
  return (
    <Card
      role="group"
      aria-label="Suggestions"
      className="overflow-hidden p-0"
      style={isMeal ? { minHeight: height } : { height }}
    >
      {isMeal ? (
        <MealParts form={form} onAdd={onAdd} onSelect={onSelect} />
      ) : (
        <Suggestions form={form} onAdd={onAdd} />
      )}
    </Card>
  );
}
