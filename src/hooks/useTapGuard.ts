import { useId } from 'react';

import { lastTap } from '@/stores/lastTap.store';

/** The longest that a system takes two taps for one double tap. */
const DOUBLE_TAP_TIME = 500;
/** A slow double tap must not log twice either. */
const ONCE_TIME = 800;
const SAME_SPOT = 20;

export interface Press {
  nativeEvent: { pageX?: number; pageY?: number };
}

/**
 * Every control asks this whether a press counts. The second half of a double tap does not when the
 * first was meant for another control, which has since gone, moved or been covered. Nor does it on
 * the same control, if that `isOnce`.
 */
export function useTapGuard(isOnce = false): (press?: Press) => boolean {
  const control = useId();
  return (press) => {
    const last = lastTap.getState();
    const { pageX, pageY } = press?.nativeEvent ?? {};
    const tap = { control, x: pageX || NaN, y: pageY || NaN, at: performance.now() };
    const since = tap.at - last.at;
    const isSecondHalf =
      control === last.control
        ? isOnce && since < ONCE_TIME
        : Math.hypot(tap.x - last.x, tap.y - last.y) < SAME_SPOT && since < DOUBLE_TAP_TIME;
    if (!isSecondHalf) lastTap.setState(tap);
    return !isSecondHalf;
  };
}
