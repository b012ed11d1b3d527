import { cn } from 'heroui-native/utils';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useCalendar } from '@/stores/clock.store';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import type { PickerField, PickerLook, PickerRowProps } from './picker.types';
import { pickerText } from './pickerValue';

const BOXES: Record<PickerLook, string> = {
  field: 'bg-field px-3 shadow-field',
  card: 'bg-default px-3',
  bare: 'px-1',
};

export function pickerBox({ isAccented }: PickerField, look: PickerLook = 'field'): string {
  return cn(
    'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl',
    BOXES[look],
    isAccented && 'bg-accent',
  );
}

interface PickerLineProps extends PickerRowProps {
  renderField: (field: PickerField) => ReactNode;
}

export function PickerLine(props: PickerLineProps): ReactElement {
  const { fields, look = 'field', before, after, renderField } = props;
  const isAfterBelow = useIsLargeText() && look === 'field';
  return (
    <View className={`flex-row flex-wrap items-center ${look === 'field' ? 'gap-1.5' : 'gap-2'}`}>
      {before}
      {fields.map(renderField)}
      {isAfterBelow ? <View className="w-full flex-row items-center gap-1.5">{after}</View> : after}
    </View>
  );
}

interface FaceProps {
  field: PickerField;
  look?: PickerLook;
  isOpen?: boolean;
}

export function PickerFace({ field, look, isOpen }: FaceProps): ReactElement {
  const calendar = useCalendar();
  const hasIcon = useWindowDimensions().width >= 375 && look === 'bare';
  return (
    <>
      {hasIcon && <Icon of={Calendar} tone="accent" size={16} />}
      <AppText
        kind="label"
        className={cn(
          'shrink tabular-nums',
          isOpen && 'text-accent',
          field.isAccented && 'text-accent-foreground',
        )}
      >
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
      className={pickerBox(face.field, face.look)}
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
          look={row.look}
          isOpen={isOpen?.(field)}
          onPress={() => onPress(field)}
        />
      )}
    />
  );
}
