import { useCallback, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIME = 800;
const SAME_SPOT = 20;

export type SingleTap = (id: string, event: GestureResponderEvent, run: () => void) => void;

/**
 * Drops the second tap of a double tap. It goes by the spot as well as the row, since the first
 * tap may have moved another row under the finger.
 */
export function useSingleTap(): SingleTap {
  const last = useRef({ id: '', y: NaN, at: -Infinity });
  return useCallback((id, event, run) => {
    // A keyboard or a screen reader presses no spot.
    const tap = { id, y: event.nativeEvent.pageY || NaN, at: performance.now() };
    const isSame = id === last.current.id || Math.abs(tap.y - last.current.y) < SAME_SPOT;
    if (isSame && tap.at - last.current.at < DOUBLE_TAP_TIME) return;
    last.current = tap;
    run();
  }, []);
}
