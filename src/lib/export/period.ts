import type { ExportFormat, ExportPeriod } from '@/types/export.types';
import type { DayKey, DayRange } from '@/types/time.types';

import { lastDays } from '../time/days';

/** "All data" has no range, so that it also holds entries dated after today. */
export function rangeOf(period: ExportPeriod, today: DayKey): DayRange | undefined {
  return period === 'all' ? undefined : lastDays(period === 'week' ? 7 : 30, today);
}

export function exportFileName({ from, to }: DayRange, format: ExportFormat): string {
  return `food-journal-${from}-to-${to}.${format}`;
}
