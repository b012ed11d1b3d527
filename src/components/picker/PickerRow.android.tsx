import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { reportError } from '@/services/log.service';
import { refreshClock } from '@/stores/clock.store';

import { ErrorText } from '../LiveText';
import type { PickerField, PickerRowProps } from './picker.types';
import { PickerButtons } from './PickerParts';
import { nativePickerProps } from './pickerValue';

/** Opens the dialogs from the tap. The library's component would reopen them on each render. */
export function PickerRow(props: PickerRowProps): ReactElement {
  const openMode = useRef<PickerField['mode']>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(
    () => () => {
      if (!openMode.current) return;
      DateTimePickerAndroid.dismiss(openMode.current).catch((cause: unknown) =>
        reportError('close the picker', cause),
      );
    },
    [],
  );

  const open = (field: PickerField): void => {
    if (openMode.current) return;
    openMode.current = field.mode;
    setFailure(null);
    const picker = nativePickerProps(field, refreshClock());
    const close = (): void => void (openMode.current = null);
    DateTimePickerAndroid.open({
      ...picker,
      onValueChange(event, picked) {
        close();
        picker.onValueChange(event, picked);
      },
      onDismiss: close,
      onError(cause) {
        reportError('open the picker', cause);
        close();
        setFailure("Couldn't open the picker, try again");
      },
    });
  };

  return (
    <>
      <PickerButtons {...props} onPress={open} />
      <ErrorText>{failure}</ErrorText>
    </>
  );
}
