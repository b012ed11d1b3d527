import { createCsvWriter } from '@/lib/export/csv';
import { exportFileName, rangeOf } from '@/lib/export/period';
import { createReportWriter } from '@/lib/export/report';
import { read, readPages } from '@/queries/read';
import { exporter } from '@/services/exporter/exporter.service';
import { refreshClock } from '@/stores/clock.store';
import type { DocumentWriter, ExportFormat, ExportPeriod } from '@/types/export.types';
import type { DayKey, DayRange } from '@/types/time.types';

/** From the first logged day to the last. */
function wholeRange(today: DayKey): Promise<DayRange> {
  return read(async ({ entries }) => {
    const [first] = await entries.list({ order: 'oldest', limit: 1 });
    const [last] = await entries.list({ order: 'newest', limit: 1 });
    return { from: first?.dayKey ?? today, to: last?.dayKey ?? today };
  });
}

/** Once `signal` is aborted, no file is written or shared. */
export async function exportJournal(
  period: ExportPeriod,
  format: ExportFormat,
  signal: AbortSignal,
): Promise<void> {
  const calendar = refreshClock();
  const filter = rangeOf(period, calendar.today);
  const range = filter ?? (await wholeRange(calendar.today));
  const fileName = exportFileName(range, format);
  const fill = async (writer: DocumentWriter): Promise<string> => {
    await readPages({ order: 'oldest', range: filter }, (page) => writer.add(page), signal);
    // A flight meanwhile has moved entries between days, some of them read and some not.
    if (refreshClock().zone !== calendar.zone) throw new Error('The time zone changed');
    return writer.finish();
  };

  if (format === 'csv') {
    return exporter.shareCsv(fileName, await fill(createCsvWriter(calendar.zone)));
  }
  const totals = await read(({ entries }) => entries.totals(filter));
  const pageMargin = exporter.cssPageMargin;
  const html = await fill(createReportWriter({ range, totals, calendar, pageMargin }));
  await exporter.sharePdf(fileName, html, signal);
}
