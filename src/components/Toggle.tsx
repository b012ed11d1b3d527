import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Tap } from './Tap';

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** Drawn like heroui's switch, which is only 24 high and sets an ARIA attribute that is invalid. */
export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="justify-center"
    >
      <View className={`w-12 rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-switch-off'}`}>
        <Animated.View
          style={{
            transform: [{ translateX: isOn ? 16 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 150,
          }}
        >
          <View className="h-5 w-7 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Tap>
  );
}
