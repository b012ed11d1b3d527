import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useFoodForm, type FoodForm, type ValidFood } from '@/components/food-form/useFoodForm';
import { useFormExit, type FormExit } from '@/components/useFormExit';
import { nameKey } from '@/lib/food';
import type { Suggestion } from '@/lib/suggestions';
import { impliedMeal, isRefusedAsFuture } from '@/lib/time/choice';
import { refreshClock } from '@/stores/clock.store';
import { saveFromForm } from '@/stores/log.actions';
import { SAVE_FAILED } from '@/stores/toast.store';
import type { Entry, Favorite, MealType } from '@/types/journal.types';

import { useEatenTime, type EatenTime } from './useEatenTime';

export interface EntryForm {
  foodForm: FoodForm;
  time: EatenTime;
  exit: FormExit;
  mealType: MealType;
  setMealType: (mealType: MealType | null) => void;
  pickSuggestion: (suggestion: Suggestion) => void;
  save: () => void;
}

export function useEntryForm(edited: Entry | undefined, onFutureTime: () => void): EntryForm {
  const foodForm = useFoodForm(edited);
  const { form, isDirty } = foodForm;
  const time = useEatenTime(edited, form);
  const exit = useFormExit(isDirty || time.isChanged);
  const [picked, setPicked] = useState<Favorite>();

  const setByUser = useWatch({ control: form.control, name: 'mealType' });
  const mealType =
    setByUser ??
    time.mealType ??
    picked?.mealType ??
    impliedMeal(time.instant, time.clock.zone, edited);

  const submit = async ({ food, isFavorite }: ValidFood): Promise<void> => {
    const { instant } = time;
    if (isRefusedAsFuture(instant, refreshClock().now, edited)) return onFutureTime();
    const draft = {
      food,
      mealType,
      instant,
      edited,
      asFavorite: isFavorite ? { mealType: setByUser } : undefined,
      favoriteId: picked && nameKey(picked) === nameKey(food) ? picked.id : undefined,
    };
    await exit.finish(() => saveFromForm(draft, time.isChanged), SAVE_FAILED);
  };

  return {
    foodForm,
    time,
    exit,
    mealType,
    setMealType: (meal) => form.setValue('mealType', meal, { shouldDirty: true }),
    pickSuggestion(suggestion) {
      foodForm.fill(suggestion);
      setPicked(suggestion.favorite);
    },
    save: () => void form.handleSubmit(submit)(),
  };
}
