import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { saveFromForm } from '@/actions/form.actions';
import { useFoodForm, type FoodForm } from '@/components/food-form/useFoodForm';
import type { FormExit } from '@/hooks/useFormExit';
import { canAdd, draftsOf, isAbandoned, isDone, restOf } from '@/lib/form/drafts';
import type { FormView } from '@/lib/form/view';
import { timeRefusal } from '@/lib/form/when';
import { newId } from '@/services/id.service';
import { refreshClock, useClock } from '@/stores/clock.store';
import { onIdle } from '@/stores/idle.store';
import type { FormStart, Row } from '@/types/form.types';
import type { Food } from '@/types/journal.types';

export interface EntryForm {
  form: FoodForm;
  exit: FormExit;
  /** What the form has stored while staying open. */
  added: Food[];
  save: () => void;
  saveAndStay: () => void;
  add: (row: Row) => void;
  undoLast: () => void;
}

interface Attention {
  showTime: () => void;
  focusName: () => void;
}

interface Addition {
  foods: Food[];
  undo: () => Promise<void>;
}

export function useEntryForm(start: FormStart, { showTime, focusName }: Attention): EntryForm {
  const { form, exit } = useFoodForm(start);
  const [additions, setAdditions] = useState<Addition[]>([]);
  // A write that failed late may have been stored all the same, so its retry has the same ids.
  const ids = useRef<string[]>([]);

  const closeIfAbandoned = useEffectEvent(() => {
    if (isAbandoned(form.store.getState().state)) exit.run('close', exit.close);
  });
  useEffect(() => onIdle(() => closeIfAbandoned()), []);

  const store = async (view: FormView, stays: boolean, row?: Row): Promise<void> => {
    // First, so that the meal is the one on the screen even if the zone has just changed.
    const drafts = draftsOf(view, useClock.getState().zone, row);
    if (timeRefusal(view.state.when, refreshClock(), start.edited)) return showTime();

    ids.current = drafts.map((_, place) => ids.current[place] ?? newId());
    const undo = await saveFromForm(
      drafts.map((draft, place) => ({ ...draft, id: ids.current[place] })),
      stays,
    );
    ids.current = [];
    if (!stays) return exit.close();
    setAdditions((before) => [...before, { foods: drafts.map(({ food }) => food), undo }]);
    form.dispatch({ type: 'savedAndStayed', sent: view.state, rest: restOf(view, row) });
    if (!row) focusName();
  };

  const submit = (stays: boolean): void =>
    exit.run('save', async () => {
      if (isDone(form.store.getState().state)) return stays ? focusName() : exit.close();
      const view = await form.validate();
      if (view) await store(view, stays || restOf(view) !== '');
    });

  return {
    form,
    exit,
    added: additions.flatMap(({ foods }) => foods),
    save: () => submit(false),
    saveAndStay: () => submit(true),

    add(row) {
      if (!canAdd(row)) {
        // The fields can say what is wrong with it.
        form.dispatch({ type: 'pickedRow', row });
        return void form.validate();
      }
      const view = form.store.getState();
      form.dispatch({ type: 'tappedPlus', rows: view.rows });
      exit.run('save', () => store(view, true, row));
    },

    undoLast() {
      const last = additions.at(-1);
      exit.run('undo', async () => {
        await last?.undo();
        setAdditions((before) => before.filter((addition) => addition !== last));
      });
    },
  };
}
