import { startTransition, useEffect, useState } from 'react';
import { useForm, type ResolverResult, type UseFormReturn } from 'react-hook-form';

import { portionLabel, scaleCalories } from '@/lib/food';
import { parseCalories, parseName, parsePortion } from '@/lib/validation';
import type { Food, MealType, Unit } from '@/types/journal.types';

/** Numbers stay text until Save. */
export interface FoodValues {
  name: string;
  portion: string;
  unit: Unit;
  calories: string;
  /** Null until the user sets one. */
  mealType: MealType | null;
  isFavorite: boolean;
}

export type ValidFood = Pick<FoodValues, 'mealType' | 'isFavorite'> & { food: Food };

export interface FoodForm {
  form: UseFormReturn<FoodValues, unknown, ValidFood>;
  isDirty: boolean;
  /** Whether the numbers came from a stored food, so that typing should replace them. */
  isPrefilled: boolean;
  /** Fills in a food, whose calories then follow the portion until they are typed by hand. */
  fill: (food: Food) => void;
  rescale: () => void;
  stopScaling: () => void;
  scalingNote: string | undefined;
}

function resolver({
  unit,
  mealType,
  isFavorite,
  ...typed
}: FoodValues): ResolverResult<FoodValues, ValidFood> {
  const name = parseName(typed.name);
  const portion = parsePortion(typed.portion);
  const calories = parseCalories(typed.calories);
  if (name.ok && portion.ok && calories.ok) {
    const food = { name: name.value, portionAmount: portion.value, unit, calories: calories.value };
    return { values: { food, mealType, isFavorite }, errors: {} };
  }
  const errors = Object.entries({ name, portion, calories }).flatMap(([field, parsed]) =>
    parsed.ok ? [] : [[field, { type: 'validate', message: parsed.message }] as const],
  );
  return { values: {}, errors: Object.fromEntries(errors) };
}

function asTyped(food?: Food): Pick<FoodValues, 'name' | 'portion' | 'unit' | 'calories'> {
  return {
    name: food?.name ?? '',
    portion: String(food?.portionAmount ?? ''),
    unit: food?.unit ?? 'g',
    calories: String(food?.calories ?? ''),
  };
}

export function useFoodForm(initial?: Food, mealType: MealType | null = null): FoodForm {
  const defaultValues = { ...asTyped(initial), mealType, isFavorite: false };
  const form = useForm<FoodValues, unknown, ValidFood>({ resolver, defaultValues });
  const [basis, setBasis] = useState<Food | null>(null);
  const [isPrefilled, setIsPrefilled] = useState(initial !== undefined);
  const change = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  const [isDirty, setIsDirty] = useState(false);
  useEffect(
    () =>
      form.subscribe({
        formState: { isDirty: true },
        // It redraws the whole form, which the first letter's suggestions need not wait for.
        callback: (state) => startTransition(() => setIsDirty(state.isDirty === true)),
      }),
    [form],
  );

  return {
    form,
    isDirty,
    isPrefilled,
    fill(food) {
      setIsPrefilled(true);
      form.setValues(asTyped(food), change);
      setBasis(food.calories === null ? null : food);
    },
    rescale() {
      const portion = parsePortion(form.getValues('portion'));
      if (!basis || !portion.ok) return;
      const calories = scaleCalories(basis, portion.value, form.getValues('unit'));
      form.setValue('calories', String(calories), change);
    },
    stopScaling: () => setBasis(null),
    scalingNote: basis ? `${basis.calories} kcal per ${portionLabel(basis)}` : undefined,
  };
}
