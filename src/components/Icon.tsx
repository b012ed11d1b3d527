import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Uniwind, useUniwind } from 'uniwind';

export type Tone =
  | 'foreground'
  | 'background'
  | 'muted'
  | 'accent'
  | 'accent-foreground'
  | 'danger'
  | 'warning'
  | 'gauge'
  | 'track';

const colors = new Map<string, string>();

/** Remembered for each theme: a look-up is slow in a browser, and every row has an icon. */
function colorOf(tone: Tone, theme: string): string {
  const key = `${theme} ${tone}`;
  const color = colors.get(key) ?? String(Uniwind.getCSSVariable(`--color-${tone}`));
  colors.set(key, color);
  return color;
}

export function useTone(tone: Tone): string {
  return colorOf(tone, useUniwind().theme);
}

interface IconProps {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  of: Glyph,
  tone = 'foreground',
  size = 20,
  strokeWidth = 2,
  isFilled,
}: IconProps): ReactElement {
  const color = useTone(tone);
  return (
    <Glyph
      aria-hidden
      color={color}
      fill={isFilled ? color : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
