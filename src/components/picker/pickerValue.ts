import { pickableDays, shiftDay, STEADY_DAY } from '@/lib/time/days';
import { shortDayLabel, timeLabel } from '@/lib/time/labels';
import { instantsAt, wallAt } from '@/lib/time/zone';
import { noteTouch } from '@/stores/idle.store';
import type { Calendar } from '@/types/time.types';

import type { PickerField } from './picker.types';

export interface NativePickerProps {
  mode: PickerField['mode'];
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, picked: Date) => void;
}

export function pickerText({ mode, value, text }: PickerField, calendar: Calendar): string {
  return text ?? (mode === 'date' ? shortDayLabel(value, calendar) : timeLabel(value, calendar));
}

/**
 * The system's pickers deal in instants, and would silently move a time that the clocks skip. So
 * the time picker gets a day with no clock change, and the date picker gets noon.
 */
export function nativePickerProps(field: PickerField, calendar: Calendar): NativePickerProps {
  const { mode, value, onPick } = field;
  const { zone } = calendar;
  const at = (day: string, time: string): Date => new Date(instantsAt({ day, time }, zone)[0]);
  const shared = {
    mode,
    timeZoneName: zone,
    onValueChange(_event: unknown, picked: Date): void {
      // The app sees no touch on the system's own views.
      noteTouch();
      onPick(wallAt(picked.getTime(), zone)[mode === 'date' ? 'day' : 'time']);
    },
  };
  if (mode === 'time') return { ...shared, value: at(STEADY_DAY, value) };
  const { from, to } = pickableDays(calendar.today, value);
  return {
    ...shared,
    value: at(value, '12:00'),
    minimumDate: at(from, '00:00'),
    maximumDate: new Date(at(shiftDay(to, 1), '00:00').getTime() - 1),
  };
}
