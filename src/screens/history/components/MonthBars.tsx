import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTone } from '@/components/Icon';
import type { MonthDay } from '@/lib/month';

const [WIDTH, HEIGHT] = [300, 84];
/** Room for the strokes at the top and the bottom. */
const [TOP, FLOOR] = [2, HEIGHT - 1];
const BAR = 6;
/** A day of no calories still has a bar, unlike a day of no entries. */
const LEAST_HEIGHT = 6;

type Paths = Record<MonthDay['kind'] | 'target', string>;

function barAt(middle: number, top: number, width: number): string {
  const radius = width / 2;
  const shoulder = Math.min(top, FLOOR - LEAST_HEIGHT) + radius;
  return `M${middle - radius} ${FLOOR}V${shoulder}a${radius} ${radius} 0 0 1 ${width} 0V${FLOOR}z`;
}

/** One path for each look, however many days have it. */
function pathsOf(days: MonthDay[]): Paths {
  const most = Math.max(1, ...days.flatMap(({ kcal, target }) => [kcal, target ?? 0]));
  const yOf = (kcal: number): number => FLOOR - ((FLOOR - TOP) * kcal) / most;
  const step = WIDTH / days.length;
  const paths = { empty: '', partial: '', whole: '', target: '' };
  days.forEach(({ kcal, target, kind }, place) => {
    const middle = (place + 0.5) * step;
    if (kind === 'empty') paths.empty += `M${middle} ${FLOOR - 1}h0.01`;
    else if (kind === 'partial') paths.partial += barAt(middle, yOf(kcal), BAR - 1);
    else paths.whole += barAt(middle, yOf(kcal), BAR);

    if (target === null) return;
    if (target !== days[place - 1]?.target) paths.target += `M${place * step} ${yOf(target)}`;
    paths.target += `h${step}`;
  });
  return paths;
}

export function MonthBars({ days }: { days: MonthDay[] }): ReactElement {
  const { empty, partial, whole, target } = pathsOf(days);
  const [gauge, muted] = [useTone('gauge'), useTone('muted')];
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
        <Path d={whole} fill={gauge} />
        <Path d={partial} fill="none" stroke={gauge} strokeWidth={1.25} />
        <Path d={empty} stroke={muted} strokeWidth={2} strokeLinecap="round" />
        <Path d={target} fill="none" stroke={useTone('foreground')} strokeDasharray={[2, 3]} />
      </Svg>
    </View>
  );
}
