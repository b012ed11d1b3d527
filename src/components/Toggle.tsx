import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** heroui's switch is 24 high, so its track is drawn inside a target of 48. */
export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  return (
    <Switch
      aria-label={label}
      aria-valuetext=""
      isSelected={isOn}
      onSelectedChange={onChange}
      isDisabled={isDisabled}
      isAnimatedStyleActive={false}
      className="h-12 rounded-none"
      background={<View className={`h-6 rounded-full ${isOn ? 'bg-accent' : 'bg-switch-off'}`} />}
    >
      <Switch.Thumb animation={{ backgroundColor: { value: ['white', 'white'] } }} />
    </Switch>
  );
}
