import type { ReactElement } from 'react';

import { mealOf } from '@/lib/form/form';
import { MEALS } from '@/lib/meals';
import { useClock } from '@/stores/clock.store';
import { MEAL_TYPES } from '@/types/journal.types';

import { Segmented } from '../Segmented';
import { useFormPart } from './formStore';
import type { FoodForm } from './useFoodForm';

const OPTIONS = MEAL_TYPES.map((meal) => ({ value: meal, label: MEALS[meal].name }));
const WITH_ANY = [{ value: null, label: 'Any' }, ...OPTIONS];

interface MealControlProps {
  form: FoodForm;
  /** For a favorite, which has no time from which a meal could follow. */
  isOptional?: boolean;
}

export function MealControl({ form, isOptional }: MealControlProps): ReactElement {
  const zone = useClock((clock) => clock.zone);
  const shown = useFormPart(form, ({ state }) =>
    isOptional ? (state.when.meal?.type ?? null) : mealOf(state, zone),
  );
  return (
    <Segmented
      label="Meal"
      options={isOptional ? WITH_ANY : OPTIONS}
      value={shown}
      onChange={(mealType) => form.dispatch({ type: 'pickedMeal', mealType })}
    />
  );
}
