import { useState } from 'react';

import { saveFromForm } from '@/actions/form.actions';
import type { Placing } from '@/lib/form/drafts';
import type { EntryDraft, Food } from '@/types/journal.types';

interface Addition {
  drafts: EntryDraft[];
  undo: () => Promise<void>;
}

/** What a form has stored while staying open. */
export interface Additions {
  foods: Food[];
  note: (addition: Addition) => void;
  undoLast: () => Promise<void>;
  /** Whether the last food has another time or meal than this. */
  isElsewhere: (placing: Placing) => boolean;
  /** Moves the last food, and those that share its time and meal. */
  moveTo: (placing: Placing) => Promise<unknown>;
}

const isAt = (a: Placing, b?: Placing): boolean =>
  a.instant === b?.instant && a.mealType === b.mealType;

export function useAdditions(): Additions {
  const [additions, setAdditions] = useState<Addition[]>([]);
  const drafts = additions.flatMap((addition) => addition.drafts);
  const last = additions.at(-1);
  return {
    foods: drafts.map(({ food }) => food),
    note: (addition) => setAdditions((before) => [...before, addition]),
    async undoLast() {
      await last?.undo();
      setAdditions((before) => before.filter((addition) => addition !== last));
    },
    isElsewhere: (placing) => drafts.length > 0 && !isAt(placing, drafts.at(-1)),
    moveTo: (placing) =>
      saveFromForm(
        drafts
          .filter((draft) => isAt(draft, drafts.at(-1)))
          .map(({ id, food }) => ({ id, food, ...placing })),
        true,
      ),
  };
}
