import { Switch } from 'heroui-native/switch';
import type { ReactElement, ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { Tap } from './Tap';

export interface ToggleProps {
  label: string;
  /** What a screen reader says after the label. */
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Stands before the switch, and takes a tap for it. */
  children?: ReactNode;
}

/** heroui's switch only draws here: it is 24 high, and has an ARIA attribute that its role forbids. */
export function Toggle({
  label,
  hint,
  isOn,
  onChange,
  isDisabled,
  children,
}: ToggleProps): ReactElement {
  return (
    <Tap
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-2"
    >
      {children}
      <Switch
        isSelected={isOn}
        isAnimatedStyleActive={false}
        className={isOn ? 'bg-accent' : 'bg-switch-off'}
        aria-hidden
        role="none"
        tabIndex={-1}
        pointerEvents="none"
      >
        {/* Switch.Thumb is slow to mount, and never moves in a browser. */}
        <Animated.View
          className="h-5 w-7 rounded-full bg-white"
          style={{
            transform: [{ translateX: isOn ? 18 : 2 }],
            transitionProperty: 'transform',
            transitionDuration: 150,
          }}
        />
      </Switch>
    </Tap>
  );
}
