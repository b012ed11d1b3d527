import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { saveFavorite } from '@/actions/favorite.actions';
import { Labelled } from '@/components/Field';
import { FoodFields } from '@/components/food-form/FoodFields';
import { MealControl } from '@/components/food-form/MealControl';
import { useFoodForm, useIsDirty } from '@/components/food-form/useFoodForm';
import { useFormExit } from '@/hooks/useFormExit';
import { FormLayout } from '@/layouts/Form.layout';
import type { RootRoutes } from '@/types/routes.types';

export function EditFavoriteScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'Favorite'>): ReactElement {
  const { favorite } = route.params;
  const meal = favorite.mealType && { type: favorite.mealType, isOwn: true };
  const form = useFoodForm({ food: favorite, meal });
  const exit = useFormExit(useIsDirty(form));
  const save = (): void =>
    form.submit((food, { state }) =>
      exit.finish('save', () =>
        saveFavorite({ ...favorite, ...food, mealType: state.when.meal?.type ?? null }),
      ),
    );

  return (
    <FormLayout title="Edit favorite" exit={exit} onSave={save}>
      <FoodFields form={form} saved={favorite} onSubmit={save} />
      <Labelled label="Meal" hint="when picked as a suggestion">
        <MealControl form={form} isOptional />
      </Labelled>
    </FormLayout>
  );
}
