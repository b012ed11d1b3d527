import { useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useForm, type Control, type ResolverResult } from 'react-hook-form';

import { useFormExit, type FormExit } from '@/hooks/useFormExit';
import { isDirty } from '@/lib/form/drafts';
import type { FormView } from '@/lib/form/view';
import { freshFormFacts, useFormFacts } from '@/queries/form.queries';
import { useClock } from '@/stores/clock.store';
import type { FieldName, FormStart } from '@/types/form.types';

import { createFormStore, useFormPart, type FormStore } from './formStore';

/** react-hook-form holds the errors and moves the focus. The text is in the store alone. */
type Validated = Partial<Record<FieldName, string>>;

/** The form has been drawn by then, and the finger is still on its way to the first letter. */
const WARM_UP_AFTER = 100;
const FIELDS: FieldName[] = ['name', 'portion', 'calories', 'per100'];

export interface FoodForm extends Pick<FormStore, 'dispatch'> {
  store: FormStore;
  control: Control<Validated>;
  /** Resolves to what is on show if it can be stored. Otherwise it shows why not. */
  validate: () => Promise<FormView | null>;
}

function verdictOn({ errors }: FormView): ResolverResult<Validated> {
  const messages = Object.entries(errors).map(([field, message]) => [
    field,
    { type: 'validate', message },
  ]);
  return { values: {}, errors: Object.fromEntries(messages) };
}

/** Another `start` begins the form anew, in the views that it has. */
export function useFoodForm(start: FormStart): { form: FoodForm; exit: FormExit } {
  const cached = useFormFacts(false);
  const begin = (): FormStore => createFormStore(start, cached?.pantry);
  const [store, setStore] = useState(begin);
  if (!isEqual(start, store.start)) setStore(begin());
  const exit = useFormExit(
    useFormPart({ store }, (view) => isDirty(view, store.getInitialState())),
  );
  const isShown = useIsFocused();
  // A save that closes the form has no use for the foods to be read again.
  const facts = useFormFacts(isShown && !exit.isBusy);
  useEffect(() => store.stock(facts?.pantry), [store, facts]);
  useEffect(() => {
    if (!isShown || !facts) return;
    const timer = setTimeout(store.warmUp, WARM_UP_AFTER);
    return () => clearTimeout(timer);
  }, [store, facts, isShown]);
  useEffect(() => useClock.subscribe(store.tick), [store]);

  const { control, trigger, getFieldState } = useForm<Validated>({
    resolver: () => verdictOn(store.getState()),
  });
  // Once shown, the errors follow every change, since one field can mend another's.
  useEffect(
    () =>
      store.subscribe(() => FIELDS.some((field) => getFieldState(field).invalid) && void trigger()),
    [store, getFieldState, trigger],
  );

  const form: FoodForm = {
    store,
    control,
    dispatch: store.dispatch,
    async validate() {
      store.stock((await freshFormFacts())?.pantry);
      const view = store.getState();
      if (view.foods.length > 0) return view;
      await trigger(FIELDS, { shouldFocus: true });
      return null;
    },
  };
  return { form, exit };
}
