import { useEffect, useRef, useState } from 'react';
import { useForm, type Control, type FieldErrors } from 'react-hook-form';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { exactFavorite } from '@/lib/favorites';
import type { FoodText } from '@/lib/form/food';
import { isDirty, openForm, reduceForm, type FormAction, type FormState } from '@/lib/form/form';
import { readFood, type Reading } from '@/lib/form/reading';
import { useKnownFoods, type KnownFoods } from '@/queries/suggestions.queries';
import { refreshClock, useClock } from '@/stores/clock.store';
import type { FormStart } from '@/types/form.types';
import type { Favorite, Food } from '@/types/journal.types';
import type { Clock } from '@/types/time.types';

const FIELDS: (keyof FoodText)[] = ['name', 'portion', 'calories'];

/** All that a form shows, and so all that it saves. */
export interface FormView {
  state: FormState;
  reading: Reading;
  known: KnownFoods | undefined;
  /** The favorite that the food in the form is. */
  favorite: Favorite | undefined;
}

/** It stays the same object, so a letter redraws only the parts whose `useFormPart` changed. */
export interface FoodForm {
  store: StoreApi<FormView>;
  control: Control<FoodText>;
  dispatch: (action: FormAction) => void;
  /** Calls `onValid` with the food as shown, or shows the errors and focuses the first. */
  submit: (onValid: (food: Food, view: FormView) => Promise<void>) => void;
}

/** What `select` returns is compared one level deep. */
export function useFormPart<Part>({ store }: FoodForm, select: (view: FormView) => Part): Part {
  return useStore(store, useShallow(select));
}

export function useIsDirty(form: FoodForm): boolean {
  return useFormPart(form, ({ state }) => isDirty(state, form.store.getInitialState().state));
}

function viewOf(state: FormState, known: KnownFoods | undefined): FormView {
  const reading = readFood(state.food, known?.index);
  const favorite = reading.food && known ? exactFavorite(known.favorites, reading.food) : undefined;
  return { state, reading, known, favorite };
}

function reduce(store: StoreApi<FormView>, action: FormAction, clock: Clock): void {
  store.setState(({ state, known }) => viewOf(reduceForm(state, action, clock), known));
}

function errorsOf({ errors }: Reading): FieldErrors<FoodText> {
  return Object.fromEntries(
    Object.entries(errors).map(([field, message]) => [field, { type: 'validate', message }]),
  );
}

/** Joins the form's reducer to the clock, and to react-hook-form, which runs the text fields. */
export function useFoodForm(start: FormStart): FoodForm {
  const [isNamed, setIsNamed] = useState(false);
  const known = useKnownFoods(isNamed);
  const [store] = useState(() =>
    createStore(() => viewOf(openForm(start, useClock.getState()), known)),
  );
  useEffect(
    () => store.setState((view) => (view.known === known ? view : viewOf(view.state, known))),
    [store, known],
  );
  useEffect(
    () => useClock.subscribe((clock) => reduce(store, { type: 'clockTicked' }, clock)),
    [store],
  );

  const { control, setValue, reset, trigger } = useForm<FoodText>({
    defaultValues: store.getInitialState().state.food.text,
    resolver(values) {
      const { reading } = store.getState();
      return reading.food ? { values, errors: {} } : { values: {}, errors: errorsOf(reading) };
    },
  });
  const wasRefused = useRef(false);

  return {
    store,
    control,

    dispatch(action) {
      const before = store.getState().state.food.text;
      // Asking the device is too slow for every letter, and the minute's tick keeps the store right.
      reduce(store, action, action.type === 'typed' ? useClock.getState() : refreshClock());
      const { text } = store.getState().state.food;
      if (action.type === 'savedAndStayed') {
        wasRefused.current = false;
        return reset(text);
      }
      if (text.name !== before.name) setIsNamed(true);
      for (const field of FIELDS) if (text[field] !== before[field]) setValue(field, text[field]);
      // From then on the errors follow every change, since one field can mend another's.
      if (wasRefused.current) void trigger();
    },

    submit(onValid) {
      const view = store.getState();
      if (view.reading.food) return void onValid(view.reading.food, view);
      wasRefused.current = true;
      void trigger(FIELDS, { shouldFocus: true });
    },
  };
}
