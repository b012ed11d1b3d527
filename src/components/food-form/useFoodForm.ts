import { useEffect, useRef, useState } from 'react';
import { useForm, type Control, type FieldErrors } from 'react-hook-form';

import type { FoodText } from '@/lib/form/food';
import { isDirty, openForm, reduceForm, type FormAction, type FormState } from '@/lib/form/form';
import { readFood, type Reading } from '@/lib/form/reading';
import { useKnownFoods, type KnownFoods } from '@/queries/suggestions.queries';
import { refreshClock, useClock } from '@/stores/clock.store';
import type { FormStart } from '@/types/form.types';
import type { Food } from '@/types/journal.types';

const FIELDS: (keyof FoodText)[] = ['name', 'portion', 'calories'];

export type Dispatch = (action: FormAction) => void;

export interface FoodForm {
  state: FormState;
  reading: Reading;
  known: KnownFoods | undefined;
  isDirty: boolean;
  control: Control<FoodText, Reading>;
  dispatch: Dispatch;
  /** Calls `onValid` with the food as shown, or shows the errors and focuses the first. */
  submit: (onValid: (food: Food) => Promise<void>) => void;
}

function errorsOf({ errors }: Reading): FieldErrors<FoodText> {
  return Object.fromEntries(
    Object.entries(errors).map(([field, message]) => [field, { type: 'validate', message }]),
  );
}

/** Joins the form's reducer to the clock, and to react-hook-form, which runs the text fields. */
export function useFoodForm(start: FormStart): FoodForm {
  const [opened] = useState(() => openForm(start, useClock.getState()));
  const [state, setState] = useState(opened);
  // Two actions can come before a render.
  const latest = useRef(opened);
  const known = useKnownFoods(state.food.text.name !== opened.food.text.name);
  const reading = readFood(state.food, known?.index);

  const { control, setValue, reset, trigger, handleSubmit } = useForm<FoodText, Reading>({
    defaultValues: opened.food.text,
    context: reading,
    resolver: (values, shown) =>
      !shown || shown.food ? { values, errors: {} } : { values: {}, errors: errorsOf(shown) },
  });

  const dispatch: Dispatch = (action) => {
    const before = latest.current.food.text;
    // Asking the device is too slow for every letter, and the minute's tick keeps the store right.
    const clock = action.type === 'typed' ? useClock.getState() : refreshClock();
    latest.current = reduceForm(latest.current, action, clock);
    setState(latest.current);
    const { text } = latest.current.food;
    if (action.type === 'savedAndStayed') return reset(text);
    for (const field of FIELDS) if (text[field] !== before[field]) setValue(field, text[field]);
  };

  useEffect(() => {
    const stop = useClock.subscribe((clock) => {
      latest.current = reduceForm(latest.current, { type: 'clockTicked' }, clock);
      setState(latest.current);
    });
    refreshClock();
    return stop;
  }, []);

  // Once Save has been refused, the errors follow every change: one field can mend another's.
  const [refusedAt, setRefusedAt] = useState<number | null>(null);
  const showsErrors = refusedAt === state.added.length;
  useEffect(() => {
    if (showsErrors) void trigger();
  }, [showsErrors, trigger, state.food]);

  return {
    state,
    reading,
    known,
    isDirty: isDirty(state, opened),
    control,
    dispatch,
    submit: (onValid) =>
      void handleSubmit(
        async () => reading.food && onValid(reading.food),
        () => setRefusedAt(state.added.length),
      )(),
  };
}
