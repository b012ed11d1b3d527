import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { stockPantry, type Pantry } from '@/lib/foods/pantry';
import { openForm, reduceForm, type FormAction } from '@/lib/form/form';
import { viewOf, type FormView } from '@/lib/form/view';
import { readRegion } from '@/services/region.service';
import { refreshClock, useClock } from '@/stores/clock.store';
import { noteTouch } from '@/stores/idle.store';
import type { FormStart } from '@/types/form.types';
import type { Clock } from '@/types/time.types';

/** The form's reducer, joined to the clock and to the known foods. */
export interface FormStore extends StoreApi<FormView> {
  start: FormStart;
  dispatch: (action: FormAction) => void;
  tick: (clock: Clock) => void;
  stock: (pantry: Pantry | undefined) => void;
  /** Works out a line that is never shown, which indexes the foods ahead of the first letter. */
  warmUp: () => void;
}

const ANY_LINE: FormAction = { type: 'typed', field: 'name', text: '2 c' };

export function createFormStore(start: FormStart, known?: Pantry): FormStore {
  let pantry = known ?? stockPantry({ latest: [], recent: [], favorites: [] }, readRegion());
  const opened = useClock.getState();
  const store = createStore(() => viewOf(openForm(start, opened), pantry, opened.zone));
  const reduce = (action: FormAction, clock: Clock): void =>
    store.setState(({ state }) =>
      viewOf(reduceForm(state, action, clock, pantry), pantry, clock.zone),
    );
  const tick = (clock: Clock): void => reduce({ type: 'clockTicked' }, clock);

  return {
    ...store,
    start,
    tick,
    dispatch(action) {
      noteTouch();
      // Asking the device is too slow for every letter, and the minute's tick keeps the store right.
      reduce(action, action.type === 'typed' ? useClock.getState() : refreshClock());
    },
    stock(fresh = pantry) {
      if (fresh === pantry) return;
      pantry = fresh;
      tick(useClock.getState());
    },
    warmUp() {
      const clock = useClock.getState();
      const typed = reduceForm(openForm({}, clock), ANY_LINE, clock, pantry);
      viewOf(typed, pantry, clock.zone);
    },
  };
}

/** What `select` returns is compared one level deep, so a letter redraws only what it changes. */
export function useFormPart<Part>(
  { store }: { store: FormStore },
  select: (view: FormView) => Part,
): Part {
  return useStore(store, useShallow(select));
}
