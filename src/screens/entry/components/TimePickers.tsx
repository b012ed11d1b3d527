import type { ReactElement, ReactNode } from 'react';

import { useFormPart } from '@/components/food-form/formStore';
import type { FoodForm } from '@/components/food-form/useFoodForm';
import { PickerRow } from '@/components/picker/PickerRow';
import { wallAt } from '@/lib/time/zone';
import { useCalendar } from '@/stores/clock.store';

export function TimePickers({
  form,
  children,
}: {
  form: FoodForm;
  children: ReactNode;
}): ReactElement {
  const { dispatch } = form;
  const { today, zone } = useCalendar();
  const { instant, refusedDay } = useFormPart(form, ({ state }) => state.when);
  const wall = wallAt(instant, zone);
  return (
    <PickerRow
      fields={[
        {
          mode: 'date',
          label: 'Date',
          value: refusedDay ?? wall.day,
          text: refusedDay,
          isAccented: wall.day !== today,
          onPick: (day) => dispatch({ type: 'pickedDay', day }),
        },
        {
          mode: 'time',
          label: 'Time',
          value: wall.time,
          onPick: (time) => dispatch({ type: 'pickedTime', time }),
        },
      ]}
      after={children}
    />
  );
}
