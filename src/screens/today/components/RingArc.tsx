import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { COUNT_DURATION } from '@/components/CountingText';
import { useTone } from '@/components/Icon';
import type { Progress } from '@/lib/stats';

const WIDTH = 240;
const STROKE = 15;
const RADIUS = (WIDTH - STROKE) / 2;
const LENGTH = 1.5 * Math.PI * RADIUS;
/** From the centre to either end of the 270° arc, across and down. */
const REACH = RADIUS * Math.SQRT1_2;
const END_Y = WIDTH / 2 + REACH;
const ARC = {
  d: `M ${WIDTH / 2 - REACH} ${END_Y} A ${RADIUS} ${RADIUS} 0 1 1 ${WIDTH / 2 + REACH} ${END_Y}`,
  fill: 'none',
  strokeWidth: STROKE,
  strokeLinecap: 'round',
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function RingArc({ fill, isOver }: Progress): ReactElement {
  const track = useTone('track');
  const color = useTone(isOver ? 'warning' : 'gauge');
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(fill, { duration: COUNT_DURATION })), [fill, shown]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - shown.get()),
    // An empty dash would still draw its round cap.
    strokeOpacity: shown.get() > 0 ? 1 : 0,
  }));

  return (
    <Svg aria-hidden width={WIDTH} height={Math.ceil(END_Y + STROKE / 2)}>
      <Path {...ARC} stroke={track} />
      <AnimatedPath
        {...ARC}
        stroke={color}
        strokeDasharray={[LENGTH, 2 * LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
