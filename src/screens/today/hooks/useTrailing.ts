import { useEffect, useState } from 'react';

import { afterFrame } from '@/services/frame.service';

import type { DayView } from './useDayView';

/**
 * The same day, but a write reaches it a frame later. A new row starts out unseen as it slides in,
 * so the ring and a closing form need not wait for it.
 */
export function useTrailing(view: DayView, isLoaded: boolean): DayView {
  const [before, setBefore] = useState<DayView | null>(null);
  const isBehind = isLoaded && (before?.day !== view.day || before.days !== view.days);
  useEffect(() => (isBehind ? afterFrame(() => setBefore(view)) : undefined), [isBehind, view]);
  return before?.day === view.day && before.calendar === view.calendar ? before : view;
}
