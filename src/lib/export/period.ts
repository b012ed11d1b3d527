import type { ExportFormat, ExportPeriod } from '@/types/export.types';
import type { DayKey, DayRange } from '@/types/time.types';

import { lastMonth } from '../month';
import { lastDays } from '../time/days';

/** "All data" has no range, so that it also holds entries dated after today. */
export function rangeOf(period: ExportPeriod, today: DayKey): DayRange | undefined {
  if (period === 'all') return undefined;
  return period === 'week' ? lastDays(7, today) : lastMonth(today);
}

export function exportFileName({ from, to }: DayRange, format: ExportFormat): string {
  return `food-journal-${from}-to-${to}.${format}`;
}
