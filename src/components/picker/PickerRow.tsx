// The browser's twin. Phones get PickerRow.ios and PickerRow.android.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTapGuard } from '@/hooks/useTapGuard';
import { pickableDays } from '@/lib/time/days';
import { useCalendar } from '@/stores/clock.store';
import { noteTouch } from '@/stores/idle.store';

import type { PickerField, PickerLook, PickerRowProps } from './picker.types';
import { pickerBox, PickerFace, PickerLine } from './PickerParts';

function BrowserField({ field, look }: { field: PickerField; look?: PickerLook }): ReactElement {
  const { today } = useCalendar();
  const counts = useTapGuard();
  // A date that is being typed passes through values, such as the year 0002, that are not picks.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const days = field.mode === 'date' ? pickableDays(today, field.value) : null;

  return (
    <View className={pickerBox(field, look)}>
      <PickerFace field={field} look={look} />
      <input
        type={field.mode}
        aria-label={field.label}
        className={`picker-input ${isTyping ? 'is-typing' : ''}`}
        required
        min={days?.from}
        max={days?.to}
        value={unfinished ?? field.value}
        onClick={(event) => counts(event) && event.currentTarget.showPicker()}
        onKeyDown={() => setIsTyping(true)}
        onChange={({ target }) => {
          noteTouch();
          setUnfinished(target.validity.valid ? null : target.value);
          if (target.validity.valid) field.onPick(target.value);
        }}
        onBlur={() => {
          // A whole date that is left out of range is refused by its owner, never dropped.
          if (unfinished) field.onPick(unfinished);
          setUnfinished(null);
          setIsTyping(false);
        }}
      />
    </View>
  );
}

export function PickerRow(props: PickerRowProps): ReactElement {
  return (
    <PickerLine
      {...props}
      renderField={(field) => <BrowserField key={field.mode} field={field} look={props.look} />}
    />
  );
}
