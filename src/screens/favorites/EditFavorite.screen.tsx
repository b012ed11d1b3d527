import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Labelled } from '@/components/Field';
import { FoodFields, MEAL_OPTIONS } from '@/components/food-form/FoodFields';
import { useFoodForm, type ValidFood } from '@/components/food-form/useFoodForm';
import { Segmented } from '@/components/Segmented';
import { useFormExit } from '@/components/useFormExit';
import { FormLayout } from '@/layouts/Form.layout';
import type { RootRoutes } from '@/navigation/routes.types';
import { saveFavorite } from '@/stores/favorite.actions';
import { SAVE_FAILED } from '@/stores/toast.store';

const MEAL_OR_ANY = [{ value: null, label: 'Any' }, ...MEAL_OPTIONS];

export function EditFavoriteScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'Favorite'>): ReactElement {
  const { favorite } = route.params;
  const foodForm = useFoodForm(favorite, favorite.mealType);
  const { form } = foodForm;
  const { field: meal } = useController({ control: form.control, name: 'mealType' });
  const exit = useFormExit(foodForm.isDirty);

  const submit = ({ food, mealType }: ValidFood): Promise<void> =>
    exit.finish(() => saveFavorite({ ...favorite, ...food, mealType }), SAVE_FAILED);
  const save = (): void => void form.handleSubmit(submit)();

  return (
    <FormLayout title="Edit favorite" exit={exit} onSave={save}>
      <FoodFields foodForm={foodForm} onSubmit={save} />
      <Labelled label="Meal" hint="when picked as a suggestion">
        <Segmented label="Meal" options={MEAL_OR_ANY} value={meal.value} onChange={meal.onChange} />
      </Labelled>
    </FormLayout>
  );
}
