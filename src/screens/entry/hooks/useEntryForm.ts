import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { saveFromForm } from '@/actions/form.actions';
import { useFoodForm, type FoodForm } from '@/components/food-form/useFoodForm';
import type { FormExit } from '@/hooks/useFormExit';
import {
  canAdd,
  draftsOf,
  isAbandoned,
  isDone,
  placingOf,
  restOf,
  type Placing,
} from '@/lib/form/drafts';
import type { FormView } from '@/lib/form/view';
import { timeRefusal } from '@/lib/form/when';
import { newId } from '@/services/id.service';
import { refreshClock, useClock } from '@/stores/clock.store';
import { onIdle } from '@/stores/idle.store';
import type { FormStart, Row } from '@/types/form.types';

import { createAdditions, type Additions } from '../additions';

export interface EntryForm {
  form: FoodForm;
  exit: FormExit;
  additions: Additions;
  save: () => void;
  saveAndStay: () => void;
  add: (row: Row) => void;
  undoLast: () => void;
  /** Set while Save asks whether a changed time is meant for the foods that were added. */
  move: { to: Placing; confirm: () => void; decline: () => void; cancel: () => void } | null;
}

interface Attention {
  showTime: () => void;
  focusName: () => void;
}

export function useEntryForm(start: FormStart, { showTime, focusName }: Attention): EntryForm {
  const { form, exit } = useFoodForm(start);
  const { run, close, finish } = exit;
  const [additions] = useState(createAdditions);
  const [newPlacing, setNewPlacing] = useState<Placing | null>(null);
  // A write that failed late may have been stored all the same, so its retry has the same ids.
  const ids = useRef<string[]>([]);

  const closeIfAbandoned = useEffectEvent(() => {
    if (isAbandoned(form.store.getState().state)) run('close', close);
  });
  useEffect(() => onIdle(() => closeIfAbandoned()), []);

  const store = async (view: FormView, stays: boolean, row?: Row): Promise<void> => {
    // First, so that the meal is the one on the screen even if the zone has just changed.
    const drafts = draftsOf(view, useClock.getState().zone, row);
    if (timeRefusal(view.state.when, refreshClock(), start.edited)) return showTime();

    ids.current = drafts.map((_, place) => ids.current[place] ?? newId());
    const named = drafts.map((draft, place) => ({ ...draft, id: ids.current[place] }));
    const undo = await saveFromForm(named, stays);
    ids.current = [];
    if (!stays) return close();
    additions.note({ drafts: named, undo });
    form.dispatch({ type: 'savedAndStayed', sent: view.state, rest: restOf(view, row) });
    if (!row) focusName();
  };

  const closeOrAsk = async (): Promise<void> => {
    const { state } = form.store.getState();
    const placing = placingOf(state, useClock.getState().zone);
    if (!additions.isElsewhere(placing)) await close();
    else if (timeRefusal(state.when, refreshClock())) showTime();
    else setNewPlacing(placing);
  };

  const submit = (stays: boolean): void =>
    run('save', async () => {
      if (isDone(form.store.getState().state)) return stays ? focusName() : closeOrAsk();
      const view = await form.validate();
      if (view) await store(view, stays || restOf(view) !== '');
    });

  const add = (row: Row): void => {
    if (!canAdd(row)) {
      // The fields can say what is wrong with it.
      form.dispatch({ type: 'pickedRow', row });
      return void form.validate();
    }
    const view = form.store.getState();
    form.dispatch({ type: 'tappedPlus', rows: view.rows });
    run('save', () => store(view, true, row));
  };

  return {
    form,
    exit,
    additions,
    save: () => submit(false),
    saveAndStay: () => submit(true),

    add,
    undoLast: () => run('undo', additions.undoLast),

    move: newPlacing && {
      to: newPlacing,
      confirm: () => finish('save', () => additions.moveTo(newPlacing)),
      decline: () => run('close', close),
      cancel: () => setNewPlacing(null),
    },
  };
}
