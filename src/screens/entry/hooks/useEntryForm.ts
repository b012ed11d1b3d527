import { useNavigation } from '@react-navigation/native';

import { saveFromForm } from '@/actions/log.actions';
import { useFoodForm, type FoodForm } from '@/components/food-form/useFoodForm';
import { useFormExit, type FormExit } from '@/hooks/useFormExit';
import { exactFavorite } from '@/lib/favorites';
import { isBlank } from '@/lib/form/food';
import { draftOf, mealOf } from '@/lib/form/form';
import { timeRefusal } from '@/lib/form/when';
import { refreshClock, useClock } from '@/stores/clock.store';
import type { FormStart } from '@/types/form.types';
import type { EntryDraft, Favorite, MealType } from '@/types/journal.types';

export interface EntryForm {
  foodForm: FoodForm;
  exit: FormExit;
  mealType: MealType;
  /** The favorite that the food in the form is. */
  favorite: Favorite | undefined;
  save: () => void;
  saveAndStay: () => void;
}

interface Attention {
  showTime: () => void;
  focusName: () => void;
}

export function useEntryForm(start: FormStart, { showTime, focusName }: Attention): EntryForm {
  const navigation = useNavigation();
  const foodForm = useFoodForm(start);
  const { state, reading, known, dispatch, submit } = foodForm;
  const exit = useFormExit(foodForm.isDirty);
  const zone = useClock((clock) => clock.zone);
  const favorite =
    (reading.food && known && exactFavorite(known.favorites, reading.food)) ?? undefined;
  // After "Save and add another", an empty form has nothing more to say.
  const isDone = state.added.length > 0 && isBlank(state.food);

  const submitDraft = (store: (draft: EntryDraft) => Promise<void>): void =>
    submit(async (food) => {
      if (timeRefusal(state.when, refreshClock(), state.edited)) showTime();
      else await store(draftOf(state, food, zone, favorite));
    });

  return {
    foodForm,
    exit,
    mealType: mealOf(state, zone),
    favorite,
    save() {
      if (isDone) navigation.goBack();
      else submitDraft((draft) => exit.finish('save', () => saveFromForm(draft)));
    },
    saveAndStay() {
      if (isDone) return focusName();
      submitDraft((draft) =>
        exit.run('save', async () => {
          await saveFromForm(draft);
          dispatch({ type: 'savedAndStayed', draft });
          focusName();
        }),
      );
    },
  };
}
