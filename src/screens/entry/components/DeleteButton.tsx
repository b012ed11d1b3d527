import { useState, type ReactElement } from 'react';

import { ChoiceDialog } from '@/components/dialog/ChoiceDialog';
import { PillButton } from '@/components/PillButton';
import type { FormExit } from '@/components/useFormExit';
import { DELETE_FAILED, deleteEntry } from '@/stores/delete.actions';
import type { Entry } from '@/types/journal.types';

export function DeleteButton({ entry, exit }: { entry: Entry; exit: FormExit }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const remove = (): void => void exit.finish(() => deleteEntry(entry.id), DELETE_FAILED);
  return (
    <>
      <PillButton
        label="Delete"
        variant="danger-soft"
        className="mt-3"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ChoiceDialog
          title="Delete this entry?"
          note={entry.name}
          choices={[{ label: 'Delete', variant: 'danger', onPress: remove }]}
          closeLabel="Keep"
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
