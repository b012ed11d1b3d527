import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { AppText } from './AppText';
import { Tap } from './Tap';

/** heroui's button variants, on the app's own control so that the tap guard covers them. */
const VARIANTS = {
  primary: { box: 'bg-accent', text: 'text-accent-foreground' },
  secondary: { box: 'bg-default', text: 'text-accent-soft-foreground' },
  tertiary: { box: 'bg-default', text: 'text-foreground' },
  danger: { box: 'bg-danger', text: 'text-danger-foreground' },
  'danger-soft': { box: 'bg-danger-soft', text: 'text-danger-soft-foreground' },
};

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
  labelClassName?: string;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  isDisabled,
  className,
  labelClassName,
}: PillButtonProps): ReactElement {
  const { box, text } = VARIANTS[variant];
  return (
    <Tap
      aria-label={label.replace('\n', ' ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={twMerge(
        'min-h-12 max-w-full justify-center rounded-3xl px-5 py-1',
        box,
        className,
      )}
    >
      <AppText kind="strong" className={twMerge('text-center font-semibold', text, labelClassName)}>
        {label}
      </AppText>
    </Tap>
  );
}
