import { Button } from 'heroui-native/button';
import type { ReactElement } from 'react';

import { useControl } from './Tap';

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'tertiary' | 'danger' | 'danger-soft';
  isDisabled?: boolean;
  isOnce?: boolean;
  className?: string;
  labelClassName?: string;
}

/** It grows with its text, where heroui's own height is fixed. */
export function PillButton({
  label,
  onPress,
  isOnce,
  className = '',
  labelClassName = '',
  ...props
}: PillButtonProps): ReactElement {
  const control = useControl({
    isOnce,
    className: `h-auto min-h-12 max-w-full px-5 py-1 ${className}`,
    onPress: () => onPress(),
  });
  return (
    <Button
      aria-label={label.replace('\n', ' ')}
      feedbackVariant="none"
      isAnimatedStyleActive={false}
      {...props}
      {...control}
    >
      <Button.Label className={`shrink text-center font-semibold ${labelClassName}`}>
        {label}
      </Button.Label>
    </Button>
  );
}
