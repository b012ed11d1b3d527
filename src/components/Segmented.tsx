import { Chip } from 'heroui-native/chip';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useControl } from './Tap';

export interface Option<Value> {
  value: Value;
  label: string;
  /** For screen readers, where it differs. */
  name?: string;
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

interface SegmentProps extends Omit<Option<unknown>, 'value'> {
  isChosen: boolean;
  onPress: () => void;
}

function Segment({ label, name = label, isChosen, onPress }: SegmentProps): ReactElement {
  const control = useControl({ role: 'radio', className: 'grow rounded-3xl px-1', onPress });
  return (
    <Chip
      variant={isChosen ? 'primary' : 'tertiary'}
      color={isChosen ? 'accent' : 'default'}
      aria-label={name}
      aria-checked={isChosen}
      {...control}
    >
      {label}
    </Chip>
  );
}

/** Chips on a track. heroui's Tabs can't wrap onto a second line, as large text needs. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row flex-wrap rounded-3xl bg-default', className)}
    >
      {options.map(({ value: own, ...words }) => (
        <Segment
          key={words.label}
          {...words}
          isChosen={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}
