import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useCSSVariable } from 'uniwind';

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

export function useTone(tone: Tone): string {
  return String(useCSSVariable(`--color-${tone}`));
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
