import { useEffect, useState, type ReactElement } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText, type AppTextProps } from './AppText';

export const COUNT_DURATION = 500;

interface CountingTextProps extends Omit<AppTextProps, 'children'> {
  value: number;
  suffix?: string;
}

/** A whole number that counts from its last value to the new one. */
export function CountingText({ value, suffix = '', ...props }: CountingTextProps): ReactElement {
  const [shown, setShown] = useState(value);
  const moving = useSharedValue(value);

  useEffect(() => moving.set(withTiming(value, { duration: COUNT_DURATION })), [moving, value]);
  useAnimatedReaction(
    () => Math.round(moving.get()),
    (now, before) => {
      if (now !== before) scheduleOnRN(setShown, now);
    },
  );

  return <AppText {...props}>{`${shown}${suffix}`}</AppText>;
}
