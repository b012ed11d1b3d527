import Star from 'lucide-react-native/icons/star';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipRow } from '@/components/Chip';
import { useFormPart, type FoodForm } from '@/components/food-form/useFoodForm';
import { LiveText } from '@/components/LiveText';
import { useRewind } from '@/hooks/useRewind';
import { caloriesLabel, MEASURES, portionLabel } from '@/lib/food';
import { mealOf } from '@/lib/form/form';
import type { Reading } from '@/lib/form/reading';
import { suggest, type Suggestion } from '@/lib/suggestions';
import { dayAt } from '@/lib/time/zone';
import { MAX_NAME_TEXT } from '@/lib/validation';
import { useClock } from '@/stores/clock.store';

function SuggestionChip({ food, form }: { food: Suggestion; form: FoodForm }): ReactElement {
  const portion = portionLabel(food);
  return (
    <Chip
      look="filled"
      title={food.name}
      caption={food.calories === null ? portion : `${portion} · ${food.calories} kcal`}
      icon={food.favorite && Star}
      isIconFilled
      aria-label={`${food.name}, ${portion}, ${caloriesLabel(food.calories)}${food.favorite ? ', favorite' : ''}`}
      // Picking can reorder the chips, so a second tap might land on another food.
      isOnce
      onPress={() => form.dispatch({ type: 'pickedSuggestion', suggestion: food })}
    />
  );
}

/** How a one-line entry is read. */
function lineLabel({ line, total }: Reading): string | null {
  if (!line) return null;
  const calories = total === null && line.calories ? `${line.calories} kcal` : caloriesLabel(total);
  return `${line.name} · ${line.portion} ${MEASURES[line.unit].label} · ${calories}`;
}

export function Suggestions({ form }: { form: FoodForm }): ReactElement {
  const zone = useClock((clock) => clock.zone);
  const { typed, line, day, mealType, added, known } = useFormPart(
    form,
    ({ state, reading, known }) => ({
      typed: (reading.line ?? state.food.text).name.slice(0, MAX_NAME_TEXT),
      line: lineLabel(reading),
      day: dayAt(state.when.instant, zone),
      mealType: mealOf(state, zone),
      added: state.added,
      known,
    }),
  );
  const eaten =
    known?.newest.filter((entry) => entry.dayKey === day && entry.mealType === mealType) ?? [];
  const foods = known && suggest(known.index, typed, mealType, [...eaten, ...added]);
  const scrolling = useRewind(`${added.length} ${typed}`);

  return (
    <ChipRow {...scrolling}>
      {line && (
        <View className="justify-center rounded-3xl bg-accent-soft px-4">
          <LiveText kind="label" className="text-accent-soft-foreground">
            {line}
          </LiveText>
        </View>
      )}
      {foods?.map((food, place) => (
        // By place, so that each letter relabels the chips instead of building new ones.
        <SuggestionChip key={place} food={food} form={form} />
      ))}
      {foods?.length === 0 && !line && (
        <AppText kind="caption" className="self-center px-2">
          {typed ? 'New to your journal' : 'One line works too: oats 60 g 230'}
        </AppText>
      )}
    </ChipRow>
  );
}
