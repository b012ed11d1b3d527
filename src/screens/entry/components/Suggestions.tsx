import Star from 'lucide-react-native/icons/star';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipRow } from '@/components/Chip';
import type { Dispatch, FoodForm } from '@/components/food-form/useFoodForm';
import { LiveText } from '@/components/LiveText';
import { useIsSettled } from '@/hooks/useIsSettled';
import { caloriesLabel, MEASURES, portionLabel } from '@/lib/food';
import type { Reading } from '@/lib/form/reading';
import { suggest, type Suggestion } from '@/lib/suggestions';
import { dayAt } from '@/lib/time/zone';
import { MAX_NAME_TEXT } from '@/lib/validation';
import { useClock } from '@/stores/clock.store';
import type { MealType } from '@/types/journal.types';

/** About as many as a phone shows. The rest are drawn a moment later. */
const IN_VIEW = 4;

function SuggestionChip({
  food,
  dispatch,
}: {
  food: Suggestion;
  dispatch: Dispatch;
}): ReactElement {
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
      onPress={() => dispatch({ type: 'pickedSuggestion', suggestion: food })}
    />
  );
}

function LineReading({ reading: { line, total } }: { reading: Reading }): ReactElement | null {
  if (!line) return null;
  const calories = total === null && line.calories ? `${line.calories} kcal` : caloriesLabel(total);
  return (
    <View className="justify-center rounded-3xl bg-accent-soft px-4">
      <LiveText kind="label" className="text-accent-soft-foreground">
        {`${line.name} · ${line.portion} ${MEASURES[line.unit].label} · ${calories}`}
      </LiveText>
    </View>
  );
}

interface SuggestionsProps {
  foodForm: FoodForm;
  mealType: MealType;
}

export function Suggestions({ foodForm, mealType }: SuggestionsProps): ReactElement {
  const { state, reading, known, dispatch } = foodForm;
  const typed = (reading.line ?? state.food.text).name.slice(0, MAX_NAME_TEXT);
  const zone = useClock((clock) => clock.zone);
  const day = dayAt(state.when.instant, zone);
  const eaten =
    known?.newest.filter((entry) => entry.dayKey === day && entry.mealType === mealType) ?? [];
  const foods = known && suggest(known.index, typed, mealType, [...eaten, ...state.added]);
  const isSettled = useIsSettled(typed);
  const row = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    if (isScrolled.current) row.current?.scrollTo({ x: 0, animated: false });
  }, [typed, state.added]);

  return (
    <ChipRow
      ref={row}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.x > 0)}
      scrollEventThrottle={100}
    >
      {/* Holds the height of a chip at any text size, so the fields below never move. */}
      <View aria-hidden className="-mr-1.5 min-h-11 w-0 py-0.5">
        <AppText kind="label">{'\u200b\n\u200b'}</AppText>
      </View>
      <LineReading reading={reading} />
      {foods?.slice(0, isSettled ? undefined : IN_VIEW).map((food, place) => (
        // By place, so that each letter relabels the chips instead of building new ones.
        <SuggestionChip key={place} food={food} dispatch={dispatch} />
      ))}
      {foods?.length === 0 && !reading.line && (
        <AppText kind="caption" className="self-center px-2">
          {typed ? 'New to your journal' : 'One line works too: oats 60 g 230'}
        </AppText>
      )}
    </ChipRow>
  );
}
