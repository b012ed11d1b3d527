import type { ReactElement } from 'react';

import { ChoiceDialog } from '@/components/dialog/ChoiceDialog';
import { PillButton } from '@/components/PillButton';
import type { FormExit } from '@/hooks/useFormExit';

import { ModalLayout, type ModalLayoutProps } from './Modal.layout';

interface FormLayoutProps extends Pick<
  ModalLayoutProps,
  'title' | 'scrollRef' | 'onScrollLayout' | 'children'
> {
  exit: FormExit;
  onSave: () => void;
  onSaveAndStay?: () => void;
}

export function FormLayout({
  exit,
  onSave,
  onSaveAndStay,
  ...modal
}: FormLayoutProps): ReactElement {
  const save = (
    <>
      {onSaveAndStay && (
        <PillButton
          label={'Save and\nadd another'}
          variant="secondary"
          className="min-h-11 px-3"
          labelClassName="text-xs leading-tight"
          onPress={onSaveAndStay}
        />
      )}
      <PillButton label="Save" className="min-h-11 px-4" onPress={onSave} />
    </>
  );
  return (
    <>
      <ModalLayout {...modal} isTight action={save} failure={exit.failure} />
      {exit.isAsking && (
        <ChoiceDialog
          title="Discard changes?"
          note="What you entered has not been saved."
          choices={[{ label: 'Discard', variant: 'danger', onPress: exit.discard }]}
          closeLabel="Keep editing"
          onClose={exit.stay}
        />
      )}
    </>
  );
}
