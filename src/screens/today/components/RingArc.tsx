import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { COUNT_DURATION } from '@/components/CountingText';
import { useTone } from '@/components/Icon';
import type { Progress } from '@/lib/stats';

interface Arc {
  size: { width: number; height: number };
  length: number;
  path: PathProps;
}

/** 270°, open at the bottom. */
function arcOf(width: number, stroke: number): Arc {
  const radius = (width - stroke) / 2;
  const reach = radius * Math.SQRT1_2;
  const endY = width / 2 + reach;
  return {
    size: { width, height: Math.ceil(endY + stroke / 2) },
    length: 1.5 * Math.PI * radius,
    path: {
      d: `M ${width / 2 - reach} ${endY} A ${radius} ${radius} 0 1 1 ${width / 2 + reach} ${endY}`,
      fill: 'none',
      strokeWidth: stroke,
      strokeLinecap: 'round',
    },
  };
}

const LARGE = arcOf(216, 14);
const SMALL = arcOf(28, 4);

function filling(
  length: number,
  fill: number,
): Pick<PathProps, 'strokeDashoffset' | 'strokeOpacity'> {
  'worklet';
  // An empty dash would still draw its round cap.
  return { strokeDashoffset: length * (1 - fill), strokeOpacity: fill > 0 ? 1 : 0 };
}

function useGauge({ path, length }: Arc, isOver = false): PathProps {
  const stroke = useTone(isOver ? 'warning' : 'gauge');
  return { ...path, stroke, strokeDasharray: [length, 2 * length] };
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function RingArc({ fill, isOver }: Progress): ReactElement {
  const track = useTone('track');
  const gauge = useGauge(LARGE, isOver);
  const { length } = LARGE;
  const shown = useSharedValue(fill);
  useEffect(() => shown.set(withTiming(fill, { duration: COUNT_DURATION })), [fill, shown]);
  const animatedProps = useAnimatedProps(() => filling(length, shown.get()));

  return (
    <Svg aria-hidden {...LARGE.size}>
      <Path {...LARGE.path} stroke={track} />
      <AnimatedPath {...gauge} animatedProps={animatedProps} />
    </Svg>
  );
}

/** Drawn in the middle, so that no state is told by colour alone. */
const MARKS = { over: 'M10 14h8M14 10v8', dash: 'M10.5 14h7', dot: 'M13 14a1 1 0 1 0 0 -0.01' };

interface SmallRingProps {
  progress: Progress | null;
  /** An empty day has a dotted track. */
  mark?: keyof typeof MARKS | 'empty';
}

export function SmallRing({ progress, mark }: SmallRingProps): ReactElement {
  const [track, muted] = [useTone('track'), useTone('muted')];
  const gauge = useGauge(SMALL, progress?.isOver);
  return (
    <Svg aria-hidden {...SMALL.size}>
      {mark === 'empty' ? (
        <Path {...SMALL.path} stroke={muted} strokeWidth={1.5} strokeDasharray={[0.1, 4.6]} />
      ) : (
        <Path {...SMALL.path} stroke={track} />
      )}
      {progress && <Path {...gauge} {...filling(SMALL.length, progress.fill)} />}
      {mark && mark !== 'empty' && (
        <Path
          {...SMALL.path}
          d={MARKS[mark]}
          stroke={mark === 'dash' ? muted : gauge.stroke}
          strokeWidth={mark === 'dot' ? 4 : 2}
        />
      )}
    </Svg>
  );
}
