import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { totalLabel } from '@/lib/stats';

import { AppText, type AppTextProps } from './AppText';

export const COUNT_DURATION = 500;
/** Digits can't be read any faster, and each step is a render. */
const STEPS = 10;

interface CountingTextProps extends Omit<AppTextProps, 'children'> {
  value: number | null;
  suffix?: string;
}

/** A total that counts from its last value to the new one. */
export function CountingText({ value, suffix = '', ...props }: CountingTextProps): ReactElement {
  const isStill = useReducedMotion();
  const [counted, setCounted] = useState(value ?? 0);
  const reached = useRef(counted);

  useEffect(() => {
    const [from, to] = [reached.current, value ?? 0];
    if (isStill || from === to) return;
    let step = 0;
    const timer = setInterval(() => {
      step += 1;
      reached.current = Math.round(to - (to - from) * (1 - step / STEPS) ** 2);
      setCounted(reached.current);
      if (step === STEPS) clearInterval(timer);
    }, COUNT_DURATION / STEPS);
    return () => clearInterval(timer);
  }, [value, isStill]);

  return (
    <AppText {...props}>{totalLabel(isStill || value === null ? value : counted, suffix)}</AppText>
  );
}
