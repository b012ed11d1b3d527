import { Button } from 'heroui-native/button';
import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'tertiary' | 'danger' | 'danger-soft';
  isDisabled?: boolean;
  className?: string;
}

export function PillButton({ label, className, ...props }: PillButtonProps): ReactElement {
  return (
    <Button className={twMerge('h-auto min-h-12 px-5 py-2', className)} {...props}>
      <Button.Label className="shrink text-center font-semibold">{label}</Button.Label>
    </Button>
  );
}
