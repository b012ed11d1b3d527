import Star from 'lucide-react-native/icons/star';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { FoodForm } from '@/components/food-form/useFoodForm';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { caloriesLabel, portionLabel } from '@/lib/food';
import {
  suggest,
  SUGGESTION_WINDOW,
  USUAL_WINDOW,
  type Suggestion,
  type SuggestionIndex,
} from '@/lib/suggestions';
import { loadSuggestions } from '@/stores/journal.queries';
import { useJournalQuery } from '@/stores/useJournalQuery';
import type { MealType } from '@/types/journal.types';

// Two reads, so that the usual foods appear as soon in a long journal as in a short one.
const loadUsual = (): Promise<SuggestionIndex> => loadSuggestions(USUAL_WINDOW);
const loadAll = (): Promise<SuggestionIndex> => loadSuggestions(SUGGESTION_WINDOW);

function SuggestionChip({
  food,
  onPress,
}: {
  food: Suggestion;
  onPress: () => void;
}): ReactElement {
  const portion = portionLabel(food);
  return (
    <Tap
      aria-label={`${food.name}, ${portion}, ${caloriesLabel(food.calories)}${food.favorite ? ', favorite' : ''}`}
      onPress={onPress}
      className="max-w-68 flex-row items-center gap-2 rounded-2xl bg-default px-3"
    >
      {food.favorite && <Icon of={Star} tone="accent" size={14} isFilled />}
      <View className="shrink">
        <AppText kind="label" numberOfLines={1}>
          {food.name}
        </AppText>
        <AppText kind="caption" numberOfLines={1}>
          {food.calories === null ? portion : `${portion} · ${food.calories} kcal`}
        </AppText>
      </View>
    </Tap>
  );
}

interface SuggestionsProps {
  foodForm: FoodForm;
  mealType: MealType;
  onPick: (suggestion: Suggestion) => void;
}

export function Suggestions({ foodForm, mealType, onPick }: SuggestionsProps): ReactElement {
  const typed = useWatch({ control: foodForm.form.control, name: 'name' });
  const { data: usual } = useJournalQuery(loadUsual, { isLive: false });
  const { data: all } = useJournalQuery(loadAll, { isLive: false });
  const index = typed ? (all ?? usual) : usual;
  const foods = useMemo(() => index && suggest(index, typed, mealType), [index, typed, mealType]);
  const list = useRef<FlatList<Suggestion>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  return (
    <View className="-mx-4 flex-row items-center">
      {/* Holds the height of a chip at any text size, so the fields below never move. */}
      <View aria-hidden className="w-0 py-1.5">
        <AppText kind="label">{'\u200b'}</AppText>
        <AppText kind="caption">{'\u200b'}</AppText>
      </View>
      {foods?.length === 0 ? (
        <AppText kind="caption" numberOfLines={2} className="flex-1 px-5">
          {typed ? 'New to your journal' : 'Usual foods will appear here'}
        </AppText>
      ) : (
        <FlatList
          ref={list}
          initialNumToRender={4}
          maxToRenderPerBatch={4}
          horizontal
          data={foods}
          // By place, so that each letter relabels the chips instead of building new ones.
          keyExtractor={(_food, place) => String(place)}
          renderItem={({ item }) => <SuggestionChip food={item} onPress={() => onPick(item)} />}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          className="flex-1 self-stretch"
          contentContainerClassName="gap-2 px-4"
        />
      )}
    </View>
  );
}
