import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type Tone } from './Icon';

/** The base of the app's own controls: a role, a thumb-sized target and a pressed look. */
export function Tap({ className, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={twMerge(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}

interface IconTapProps extends PressableProps {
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
