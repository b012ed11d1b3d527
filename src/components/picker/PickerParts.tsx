import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { useCalendar } from '@/stores/clock.store';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import type { PickerField, PickerRowProps } from './picker.types';
import { pickerText } from './pickerValue';

export const pickerBox = tv({
  base: 'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-2xl px-3',
  variants: { isOnCard: { true: 'bg-default', false: 'grow bg-field shadow-field' } },
});

interface PickerLineProps extends PickerRowProps {
  renderField: (field: PickerField) => ReactNode;
}

export function PickerLine({ fields, before, after, renderField }: PickerLineProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {before}
      {fields.map(renderField)}
      {after}
    </View>
  );
}

interface FaceProps {
  field: PickerField;
  isOnCard?: boolean;
  isOpen?: boolean;
}

export function PickerFace({ field, isOnCard, isOpen }: FaceProps): ReactElement {
  const calendar = useCalendar();
  const hasRoom = useWindowDimensions().width >= 375 && !isOnCard;
  return (
    <>
      {hasRoom && (
        <Icon of={field.mode === 'date' ? CalendarDays : Clock} tone="accent" size={16} />
      )}
      <AppText kind="label" className={`shrink tabular-nums ${isOpen ? 'text-accent' : ''}`}>
        {pickerText(field, calendar)}
      </AppText>
    </>
  );
}

function PickerButton({ onPress, ...face }: FaceProps & { onPress: () => void }): ReactElement {
  const calendar = useCalendar();
  return (
    <Tap
      aria-label={face.field.label}
      aria-valuetext={pickerText(face.field, calendar)}
      aria-expanded={face.isOpen}
      className={pickerBox({ isOnCard: face.isOnCard })}
      onPress={onPress}
    >
      <PickerFace {...face} />
    </Tap>
  );
}

interface PickerButtonsProps extends PickerRowProps {
  /** Whether a button's picker is unfolded, where pickers unfold. */
  isOpen?: (field: PickerField) => boolean;
  onPress: (field: PickerField) => void;
}

/** The line as both phones have it. */
export function PickerButtons({ isOpen, onPress, ...row }: PickerButtonsProps): ReactElement {
  return (
    <PickerLine
      {...row}
      renderField={(field) => (
        <PickerButton
          key={field.mode}
          field={field}
          isOnCard={row.isOnCard}
          isOpen={isOpen?.(field)}
          onPress={() => onPress(field)}
        />
      )}
    />
  );
}
