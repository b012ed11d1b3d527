// The browser's twin. Phones get PickerRow.ios and PickerRow.android.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EARLIEST_DAY } from '@/lib/time/days';
import { useCalendar } from '@/stores/clock.store';

import type { PickerField, PickerRowProps } from './picker.types';
import { pickerBox, PickerFace, PickerLine } from './PickerParts';
import { latestDay } from './pickerValue';

function BrowserField({
  field,
  isOnCard,
}: {
  field: PickerField;
  isOnCard?: boolean;
}): ReactElement {
  const calendar = useCalendar();
  // A date that is being typed passes through values, such as the year 0002, that are not picks.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const limits = field.mode === 'date' && { min: EARLIEST_DAY, max: latestDay(field, calendar) };

  return (
    <View className={pickerBox({ isOnCard })}>
      <PickerFace field={field} isOnCard={isOnCard} />
      <input
        type={field.mode}
        aria-label={field.label}
        className={`picker-input ${isTyping ? 'is-typing' : ''}`}
        required
        {...limits}
        value={unfinished ?? field.value}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyDown={() => setIsTyping(true)}
        onChange={({ target }) => {
          setUnfinished(target.validity.valid ? null : target.value);
          if (target.validity.valid) field.onPick(target.value);
        }}
        onBlur={() => {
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
      renderField={(field) => (
        <BrowserField key={field.mode} field={field} isOnCard={props.isOnCard} />
      )}
    />
  );
}
