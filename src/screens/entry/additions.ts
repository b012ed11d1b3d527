import { createStore, type StoreApi } from 'zustand';

import { saveFromForm } from '@/actions/form.actions';
import type { Placing } from '@/lib/form/drafts';
import type { EntryDraft } from '@/types/journal.types';

interface Addition {
  drafts: EntryDraft[];
  undo: () => Promise<void>;
}

/** What a form has stored while staying open. */
export interface Additions {
  store: StoreApi<Addition[]>;
  note: (addition: Addition) => void;
  undoLast: () => Promise<void>;
  /** Whether the last food has another time or meal than this. */
  isElsewhere: (placing: Placing) => boolean;
  /** Moves the last food, and those that share its time and meal. */
  moveTo: (placing: Placing) => Promise<unknown>;
}

const isAt = (a: Placing, b?: Placing): boolean =>
  a.instant === b?.instant && a.mealType === b.mealType;

export const draftsIn = (additions: Addition[]): EntryDraft[] =>
  additions.flatMap(({ drafts }) => drafts);

export function createAdditions(): Additions {
  const store = createStore<Addition[]>(() => []);
  const lastDraft = (): EntryDraft | undefined => draftsIn(store.getState()).at(-1);
  return {
    store,
    note: (addition) => store.setState((before) => [...before, addition], true),
    async undoLast() {
      const last = store.getState().at(-1);
      await last?.undo();
      store.setState((before) => before.filter((addition) => addition !== last), true);
    },
    isElsewhere: (placing) => lastDraft() !== undefined && !isAt(placing, lastDraft()),
    moveTo: (placing) =>
      saveFromForm(
        draftsIn(store.getState())
          .filter((draft) => isAt(draft, lastDraft()))
          .map(({ id, food }) => ({ id, food, ...placing })),
        true,
      ),
  };
}
