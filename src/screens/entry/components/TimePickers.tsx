import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { useFormPart, type FoodForm } from '@/components/food-form/useFoodForm';
import { PickerRow } from '@/components/picker/PickerRow';
import { wallAt } from '@/lib/time/zone';
import { useClock } from '@/stores/clock.store';

/** Keeps its place either way, so that the pickers beside it never change size. */
function NowChip({ isNow, onPress }: { isNow: boolean; onPress: () => void }): ReactElement {
  if (!isNow) return <Chip title="Now" className="min-w-14 px-2" onPress={onPress} />;
  return (
    <AppText aria-hidden kind="note" className="min-w-14 px-2 text-center">
      now
    </AppText>
  );
}

export function TimePickers({ form, onNow }: { form: FoodForm; onNow: () => void }): ReactElement {
  const { dispatch } = form;
  const { now, zone } = useClock();
  const { instant, refusedDay } = useFormPart(form, ({ state: { when } }) => ({
    instant: when.instant,
    refusedDay: when.refusedDay,
  }));
  const wall = wallAt(instant, zone);
  return (
    <PickerRow
      fields={[
        {
          mode: 'date',
          label: 'Date',
          value: refusedDay ?? wall.day,
          text: refusedDay,
          onPick: (day) => dispatch({ type: 'pickedDay', day }),
        },
        {
          mode: 'time',
          label: 'Time',
          value: wall.time,
          onPick: (time) => dispatch({ type: 'pickedTime', time }),
        },
      ]}
      after={<NowChip isNow={instant === now && !refusedDay} onPress={onNow} />}
    />
  );
}
