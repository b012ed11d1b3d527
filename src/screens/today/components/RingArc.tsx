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
const SMALL = arcOf(34, 4);

function useGauge({ path, length }: Arc, isOver = false): PathProps {
  const stroke = useTone(isOver ? 'warning' : 'gauge');
  return { ...path, stroke, strokeDasharray: [length, 2 * length] };
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

function Gauge({ fill, isOver }: Progress): ReactElement {
  const gauge = useGauge(LARGE, isOver);
  const { length } = LARGE;
  const shown = useSharedValue(fill);
  useEffect(() => shown.set(withTiming(fill, { duration: COUNT_DURATION })), [fill, shown]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - shown.get()),
    // An empty dash would still draw its round cap.
    strokeOpacity: shown.get() > 0 ? 1 : 0,
  }));
  return <AnimatedPath {...gauge} animatedProps={animatedProps} />;
}

export function RingArc({
  progress,
  dayId,
}: {
  progress: Progress | null;
  dayId: string;
}): ReactElement {
  return (
    <Svg aria-hidden {...LARGE.size}>
      <Path {...LARGE.path} stroke={useTone('track')} />
      {progress && <Gauge key={dayId} {...progress} />}
    </Svg>
  );
}

/** Drawn in the arc's opening, so that no state is told by colour alone. */
const MARKS = { over: 'M14 29.5h6M17 26.5v6', dash: 'M14 29.5h6', dot: 'M17 29.5h0.01' };

export type RingMark = keyof typeof MARKS | 'empty';

interface SmallRingProps {
  fill: number;
  /** An empty day has a dotted track. */
  mark?: RingMark;
}

export function SmallRing({ fill, mark }: SmallRingProps): ReactElement {
  const [track, muted] = [useTone('track'), useTone('muted')];
  const gauge = useGauge(SMALL, mark === 'over');
  return (
    <Svg aria-hidden width={SMALL.size.width} height={SMALL.size.width}>
      {mark === 'empty' ? (
        <Path {...SMALL.path} stroke={muted} strokeWidth={1.5} strokeDasharray={[0.1, 4.6]} />
      ) : (
        fill < 1 && <Path {...SMALL.path} stroke={track} />
      )}
      {fill > 0 && <Path {...gauge} strokeDashoffset={SMALL.length * (1 - fill)} />}
      {mark && mark !== 'empty' && (
        <Path
          {...SMALL.path}
          d={MARKS[mark]}
          stroke={mark === 'dash' ? muted : gauge.stroke}
          strokeWidth={mark === 'dot' ? 5 : 2}
        />
      )}
    </Svg>
  );
}
