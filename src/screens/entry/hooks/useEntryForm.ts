import { useNavigation } from '@react-navigation/native';

import { saveFromForm } from '@/actions/log.actions';
import { useFoodForm, useIsDirty, type FoodForm } from '@/components/food-form/useFoodForm';
import { useFormExit, type FormExit } from '@/hooks/useFormExit';
import { isBlank } from '@/lib/form/food';
import { draftOf } from '@/lib/form/form';
import { timeRefusal } from '@/lib/form/when';
import { refreshClock, useClock } from '@/stores/clock.store';
import type { FormStart } from '@/types/form.types';
import type { EntryDraft } from '@/types/journal.types';

export interface EntryForm {
  form: FoodForm;
  exit: FormExit;
  save: () => void;
  saveAndStay: () => void;
}

interface Attention {
  showTime: () => void;
  focusName: () => void;
}

export function useEntryForm(start: FormStart, { showTime, focusName }: Attention): EntryForm {
  const navigation = useNavigation();
  const form = useFoodForm(start);
  const exit = useFormExit(useIsDirty(form));
  const { run, finish } = exit;

  /** After "Save and add another", an empty form has nothing more to say. */
  const isDone = (): boolean => {
    const { added, food } = form.store.getState().state;
    return added.length > 0 && isBlank(food);
  };

  const submitDraft = (store: (draft: EntryDraft) => Promise<void>): void =>
    form.submit(async (food, { state, favorite }) => {
      // First, so that its meal is the one on the screen even if the zone has just changed.
      const draft = draftOf(state, food, useClock.getState().zone, favorite);
      if (timeRefusal(state.when, refreshClock(), state.edited)) showTime();
      else await store(draft);
    });

  const save = (): void => {
    if (isDone()) navigation.goBack();
    else submitDraft((draft) => finish('save', () => saveFromForm(draft)));
  };

  const saveAndStay = (): void => {
    if (isDone()) return focusName();
    submitDraft((draft) =>
      run('save', async () => {
        await saveFromForm(draft);
        form.dispatch({ type: 'savedAndStayed', draft });
        focusName();
      }),
    );
  };

  return { form, exit, save, saveAndStay };
}
