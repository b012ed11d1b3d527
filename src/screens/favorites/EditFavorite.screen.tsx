import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { saveFavorite } from '@/actions/favorite.actions';
import { Labelled } from '@/components/Field';
import { FoodFields } from '@/components/food-form/FoodFields';
import { MealControl } from '@/components/food-form/MealControl';
import { useFoodForm } from '@/components/food-form/useFoodForm';
import { FormLayout } from '@/layouts/Form.layout';
import type { RootRoutes } from '@/types/routes.types';

export function EditFavoriteScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'Favorite'>): ReactElement {
  const { favorite } = route.params;
  const meal = favorite.mealType && { type: favorite.mealType, isOwn: true };
  const { form, exit } = useFoodForm({ food: favorite, meal });
  const nameRef = useRef<TextInput>(null);
  const save = (): void =>
    exit.run('save', async () => {
      const view = await form.validate();
      if (!view) return;
      await saveFavorite({
        ...favorite,
        ...view.foods[0],
        mealType: view.state.when.meal?.type ?? null,
      });
      await exit.close();
    });

  return (
    <FormLayout title="Edit favorite" exit={exit} onSave={save}>
      <FoodFields form={form} nameRef={nameRef} onSubmit={save} />
      <Labelled label="Meal" hint="when picked as a suggestion">
        <MealControl form={form} isOptional />
      </Labelled>
    </FormLayout>
  );
}
