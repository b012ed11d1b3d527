import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FoodFields, MEAL_OPTIONS } from '@/components/food-form/FoodFields';
import { Segmented } from '@/components/Segmented';
import { FormLayout } from '@/layouts/Form.layout';
import type { RootRoutes } from '@/types/routes.types';

import { AddedLine } from './components/AddedLine';
import { DeleteButton } from './components/DeleteButton';
import { StarToggle } from './components/StarToggle';
import { Suggestions } from './components/Suggestions';
import { TimeControl } from './components/TimeControl';
import { useEntryForm } from './hooks/useEntryForm';

export function EntryScreen({ route }: NativeStackScreenProps<RootRoutes, 'Entry'>): ReactElement {
  const { edited } = route.params;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const nameRef = useRef<TextInput>(null);
  const { foodForm, exit, mealType, favorite, save, saveAndStay } = useEntryForm(route.params, {
    showTime: () => scrollRef.current?.scrollTo({ y: 0 }),
    focusName: () => nameRef.current?.focus(),
  });
  const { state, known, dispatch } = foodForm;

  return (
    <FormLayout
      title={edited ? 'Edit entry' : 'Add entry'}
      exit={exit}
      onSave={save}
      onSaveAndStay={edited ? undefined : saveAndStay}
      scrollRef={scrollRef}
    >
      <TimeControl
        when={state.when}
        edited={edited}
        lastChanged={known?.lastChanged}
        dispatch={dispatch}
      />
      <Segmented
        label="Meal"
        options={MEAL_OPTIONS}
        value={mealType}
        onChange={(picked) => dispatch({ type: 'pickedMeal', mealType: picked })}
      />
      <FoodFields
        foodForm={foodForm}
        saved={edited}
        nameRef={nameRef}
        onSubmit={save}
        aboveName={state.added.length > 0 ? <AddedLine foods={state.added} /> : undefined}
        besideName={<StarToggle star={state.star} favorite={favorite} dispatch={dispatch} />}
        belowName={<Suggestions foodForm={foodForm} mealType={mealType} />}
      />
      {edited && <DeleteButton entry={edited} exit={exit} />}
    </FormLayout>
  );
}
