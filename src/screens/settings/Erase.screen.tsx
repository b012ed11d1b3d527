import { useState, type ReactElement } from 'react';

import { eraseEverything } from '@/actions/erase.actions';
import { AppText } from '@/components/AppText';
import { Field } from '@/components/Field';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import { useFormExit } from '@/hooks/useFormExit';
import { ModalLayout } from '@/layouts/Modal.layout';

export function EraseScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const { finish, isBusy, failure } = useFormExit(false);
  const isConfirmed = typed.trim().toUpperCase() === 'DELETE';
  const erase = (): void => {
    if (isConfirmed) void finish('delete everything', eraseEverything);
  };

  return (
    <ModalLayout title="Delete all data" failure={failure}>
      <AppText kind="note" className="px-1 text-base">
        This deletes every entry, favorite, reminder and setting. Only a backup file that you have
        kept can bring them back.
      </AppText>
      <Field
        label="Type DELETE to confirm"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PillButton
        label={isBusy ? 'Deleting…' : 'Delete everything'}
        variant="danger"
        isDisabled={!isConfirmed || isBusy}
        onPress={erase}
      />
      {isBusy && (
        <LiveText kind="note" className="text-center">
          Overwriting your journal. A long one can take a minute.
        </LiveText>
      )}
    </ModalLayout>
  );
}
