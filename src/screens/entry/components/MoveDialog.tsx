import type { ReactElement } from 'react';

import { ChoiceDialog } from '@/components/dialog/ChoiceDialog';
import { MEALS } from '@/lib/meals';
import { momentLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';

import type { EntryForm } from '../hooks/useEntryForm';

export function MoveDialog({
  to,
  confirm,
  decline,
  cancel,
}: NonNullable<EntryForm['move']>): ReactElement {
  return (
    <ChoiceDialog
      title="Move what you added?"
      note={`You have since chosen ${MEALS[to.mealType].name}, ${momentLabel(to.instant, useCalendar())}.`}
      choices={[
        { label: 'Move it there', onPress: confirm },
        { label: 'Leave it', variant: 'secondary', onPress: decline },
      ]}
      closeLabel="Keep editing"
      onClose={cancel}
    />
  );
}
