import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FoodFields, MEAL_OPTIONS } from '@/components/food-form/FoodFields';
import { Segmented } from '@/components/Segmented';
import { FormLayout } from '@/layouts/Form.layout';
import type { RootRoutes } from '@/navigation/routes.types';

import { DeleteButton } from './components/DeleteButton';
import { FavoriteToggle } from './components/FavoriteToggle';
import { Suggestions } from './components/Suggestions';
import { TimeControl } from './components/TimeControl';
import { useEntryForm } from './hooks/useEntryForm';

export function EntryScreen({ route }: NativeStackScreenProps<RootRoutes, 'Entry'>): ReactElement {
  const edited = route.params?.edited;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { foodForm, time, exit, mealType, setMealType, pickSuggestion, save } = useEntryForm(
    edited,
    () => scrollRef.current?.scrollTo({ y: 0 }),
  );

  return (
    <FormLayout
      title={edited ? 'Edit entry' : 'Add entry'}
      exit={exit}
      onSave={save}
      scrollRef={scrollRef}
    >
      <TimeControl time={time} onMealShortcut={() => setMealType(null)} />
      <FoodFields
        foodForm={foodForm}
        autoFocus={!edited}
        onSubmit={save}
        belowName={<Suggestions foodForm={foodForm} mealType={mealType} onPick={pickSuggestion} />}
        besideCalories={<FavoriteToggle foodForm={foodForm} />}
      />
      <Segmented
        label="Meal"
        className="mt-1"
        options={MEAL_OPTIONS}
        value={mealType}
        onChange={setMealType}
      />
      {edited && <DeleteButton entry={edited} exit={exit} />}
    </FormLayout>
  );
}
