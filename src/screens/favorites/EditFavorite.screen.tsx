import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { saveFavorite } from '@/actions/favorite.actions';
import { Labelled } from '@/components/Field';
import { FoodFields, MEAL_OPTIONS } from '@/components/food-form/FoodFields';
import { useFoodForm } from '@/components/food-form/useFoodForm';
import { Segmented } from '@/components/Segmented';
import { useFormExit } from '@/hooks/useFormExit';
import { FormLayout } from '@/layouts/Form.layout';
import type { RootRoutes } from '@/types/routes.types';

const MEAL_OR_ANY = [{ value: null, label: 'Any' }, ...MEAL_OPTIONS];

export function EditFavoriteScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'Favorite'>): ReactElement {
  const { favorite } = route.params;
  const meal = favorite.mealType && { type: favorite.mealType, isOwn: true };
  const foodForm = useFoodForm({ food: favorite, meal });
  const exit = useFormExit(foodForm.isDirty);
  const mealType = foodForm.state.when.meal?.type ?? null;
  const save = (): void =>
    foodForm.submit((food) =>
      exit.finish('save', () => saveFavorite({ ...favorite, ...food, mealType })),
    );

  return (
    <FormLayout title="Edit favorite" exit={exit} onSave={save}>
      <FoodFields foodForm={foodForm} saved={favorite} onSubmit={save} />
      <Labelled label="Meal" hint="when picked as a suggestion">
        <Segmented
          label="Meal"
          options={MEAL_OR_ANY}
          value={mealType}
          onChange={(picked) => foodForm.dispatch({ type: 'pickedMeal', mealType: picked })}
        />
      </Labelled>
    </FormLayout>
  );
}
