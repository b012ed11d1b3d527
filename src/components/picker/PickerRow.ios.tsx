import SystemPicker from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useUniwind } from 'uniwind';

import { useCalendar } from '@/stores/clock.store';

import { useTone } from '../Icon';
import type { PickerField, PickerRowProps } from './picker.types';
import { PickerButtons } from './PickerParts';
import { nativePickerProps } from './pickerValue';

/** Each button unfolds its picker, which reports every change and stays until folded again. */
export function PickerRow(props: PickerRowProps): ReactElement {
  const [openMode, setOpenMode] = useState<PickerField['mode'] | null>(null);
  const calendar = useCalendar();
  const { theme } = useUniwind();
  const accent = useTone('accent');
  const unfolded = props.fields.find(({ mode }) => mode === openMode);

  useEffect(() => {
    const typing = Keyboard.addListener('keyboardWillShow', () => setOpenMode(null));
    return () => typing.remove();
  }, []);

  const toggle = ({ mode }: PickerField): void => {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  };

  const onPick = (value: string): void => {
    // In a header, the calendar would stand where the picked day is about to be shown.
    if (props.look === 'bare') setOpenMode(null);
    unfolded?.onPick(value);
  };

  return (
    <>
      <PickerButtons {...props} isOpen={(field) => field === unfolded} onPress={toggle} />
      {unfolded && (
        <View className="-mx-4 items-center">
          <SystemPicker
            // A view that is reused keeps the limits of the other mode.
            key={unfolded.mode}
            {...nativePickerProps({ ...unfolded, onPick }, calendar)}
            display={unfolded.mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={theme}
            accentColor={accent}
          />
        </View>
      )}
    </>
  );
}
