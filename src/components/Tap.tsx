import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { useTapGuard } from '@/hooks/useTapGuard';

import { Icon, type Tone } from './Icon';

export interface TapProps extends PressableProps {
  /** For a control that logs: a double tap on it counts as one. */
  isOnce?: boolean;
}

/** What every control has: a role, a thumb-sized target, a pressed look and the tap guard. */
export function useControl<Props extends TapProps>({
  isOnce,
  ...props
}: Props): Omit<Props, 'isOnce'> {
  const counts = useTapGuard(isOnce);
  return {
    role: 'button',
    ...props,
    className: cn(
      'min-h-11 min-w-11 active:opacity-60',
      props.disabled && 'opacity-40',
      props.className,
    ),
    onPress: (event: GestureResponderEvent) => counts(event) && props.onPress?.(event),
  };
}

/** A control with no look of its own, for rows, icons and bare text. */
export function Tap(props: TapProps): ReactElement {
  return <Pressable {...useControl(props)} />;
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
      className={cn('items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon of={icon} tone={tone} />
    </Tap>
  );
}
