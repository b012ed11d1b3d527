import { useState, type ReactElement } from 'react';

import { deleteEntry } from '@/actions/delete.actions';
import { ChoiceDialog } from '@/components/dialog/ChoiceDialog';
import { PillButton } from '@/components/PillButton';
import type { FormExit } from '@/hooks/useFormExit';
import type { Entry } from '@/types/journal.types';

interface DeleteButtonProps extends Pick<FormExit, 'finish'> {
  entry: Entry;
}

export function DeleteButton({ entry, finish }: DeleteButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const remove = (): void => void finish('delete', () => deleteEntry(entry.id));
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
