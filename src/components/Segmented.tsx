import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { AppText } from './AppText';
import { Tap } from './Tap';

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
      className={twMerge('flex-row flex-wrap rounded-3xl bg-default', className)}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.name ?? option.label}
            onPress={() => onChange(option.value)}
            className={twMerge(
              'grow items-center justify-center rounded-3xl px-1',
              isChosen && 'bg-accent',
            )}
          >
            <AppText kind="label" className={isChosen ? 'text-accent-foreground' : undefined}>
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}
