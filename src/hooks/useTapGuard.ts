import { useId } from 'react';

import { noteTouch } from '@/stores/idle.store';
import { lastTap } from '@/stores/lastTap.store';

/** The longest that a system takes two taps for one double tap. */
const DOUBLE_TAP_TIME = 500;
/** A slow double tap must not log twice either. */
const ONCE_TIME = 800;
const SAME_SPOT = 20;

export interface Press {
  nativeEvent: { pageX?: number; pageY?: number; screenX?: number; screenY?: number };
}

/**
 * Tells a control whether a press counts. When the first tap of a double tap closes or moves
 * something, the second lands on another control, and must not count. On the same control both
 * count, unless it `isOnce`.
 */
export function useTapGuard(isOnce = false): (press?: Press) => boolean {
  const control = useId();
  return (press) => {
    noteTouch();
    const last = lastTap.getState();
    const { pageX, pageY, screenX, screenY } = press?.nativeEvent ?? {};
    const tap = {
      control,
      y: pageY || NaN,
      // Android gives no place on the screen, but there every window fills it.
      screenX: screenX || pageX || NaN,
      screenY: screenY || pageY || NaN,
      at: performance.now(),
    };
    const since = tap.at - last.at;
    const distance = Math.hypot(tap.screenX - last.screenX, tap.screenY - last.screenY);
    const isSecondHalf =
      control === last.control
        ? isOnce && since < ONCE_TIME
        : distance < SAME_SPOT && since < DOUBLE_TAP_TIME;
    if (!isSecondHalf) lastTap.setState(tap);
    return !isSecondHalf;
  };
}
