import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Tap } from '@/components/Tap';
import { useIsLargeText } from '@/components/useIsLargeText';

interface ShortcutProps {
  title: string;
  caption?: string;
  /** For screen readers only. */
  hint?: string;
  /** A single offer that stands out, not one of the quiet grid. */
  isAccent?: boolean;
  onPress: () => void;
}

export function Shortcut({ title, caption, hint, isAccent, onPress }: ShortcutProps): ReactElement {
  const cell = useIsLargeText() ? 'max-w-full grow px-3' : 'w-1/3';
  return (
    <Tap
      aria-label={caption ? `${title}, ${caption}` : title}
      accessibilityHint={hint}
      onPress={onPress}
      className={`items-center justify-center rounded-2xl ${isAccent ? 'self-stretch bg-accent-soft px-3' : cell}`}
    >
      <AppText kind="label" className="text-center text-accent-soft-foreground">
        {title}
      </AppText>
      {caption ? (
        <AppText kind="caption" className="text-center text-2xs tracking-tight">
          {caption}
        </AppText>
      ) : null}
    </Tap>
  );
}
