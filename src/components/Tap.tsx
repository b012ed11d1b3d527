import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTapGuard } from '@/hooks/useTapGuard';

import { Icon, type Tone } from './Icon';

export interface TapProps extends PressableProps {
  /** For a control that logs: a double tap on it counts as one. */
  isOnce?: boolean;
}

/** The base of every control: a role, a thumb-sized target, a pressed look and the tap guard. */
export function Tap({ className, isOnce, onPress, ...props }: TapProps): ReactElement {
  const counts = useTapGuard(isOnce);
  return (
    <Pressable
      role="button"
      className={twMerge(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      onPress={(event) => counts(event) && onPress?.(event)}
      {...props}
    />
  );
}

interface IconTapProps extends TapProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function IconTap({
  icon,
  label,
  tone = 'muted',
  className,
  ...props
}: IconTapProps): ReactElement {
  return (
    <Tap
      aria-label={label}
      className={twMerge('items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon of={icon} tone={tone} />
    </Tap>
  );
}
