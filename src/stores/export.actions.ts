import { createCsvWriter } from '@/lib/export/csv';
import { exportFileName, rangeOf } from '@/lib/export/period';
import { createReportWriter } from '@/lib/export/report';
import { exporter } from '@/services/exporter/exporter.service';
import type { DocumentWriter, ExportFormat, ExportPeriod } from '@/types/export.types';
import type { Entry } from '@/types/journal.types';
import type { DayRange } from '@/types/time.types';

import { refreshClock } from './clock.store';
import { read } from './journal.store';
import { readPages } from './readPages';

async function fill(writer: DocumentWriter, range?: DayRange): Promise<string> {
  await readPages<Entry>(
    ({ entries }, after, limit) => entries.list({ order: 'oldest', range, after, limit }),
    (page) => writer.add(page),
  );
  return writer.finish();
}

export async function exportJournal(period: ExportPeriod, format: ExportFormat): Promise<void> {
  const calendar = refreshClock();
  const filter = rangeOf(period, calendar.today);
  const totals = await read(({ entries }) => entries.totals(filter));
  const range = filter ?? {
    from: totals[0]?.dayKey ?? calendar.today,
    to: totals.at(-1)?.dayKey ?? calendar.today,
  };
  const fileName = exportFileName(range, format);

  if (format === 'csv') {
    await exporter.shareCsv(fileName, await fill(createCsvWriter(calendar.zone), filter));
  } else {
    const report = createReportWriter({
      range,
      totals,
      calendar,
      pageMargin: exporter.cssPageMargin,
    });
    await exporter.sharePdf(fileName, await fill(report, filter));
  }
}
