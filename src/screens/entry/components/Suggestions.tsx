import Star from 'lucide-react-native/icons/star';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { FoodForm } from '@/components/food-form/useFoodForm';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { caloriesLabel, portionLabel } from '@/lib/food';
import { suggest, type Suggestion } from '@/lib/suggestions';
import { loadSuggestions } from '@/stores/journal.queries';
import { useJournalQuery } from '@/stores/useJournalQuery';
import type { MealType } from '@/types/journal.types';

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
  const { data: index } = useJournalQuery(loadSuggestions);
  const foods = useMemo(() => index && suggest(index, typed, mealType), [index, typed, mealType]);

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
          // Starts at the best match again after each letter.
          key={typed}
          horizontal
          data={foods}
          keyExtractor={(food) => food.favorite?.id ?? food.name}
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
