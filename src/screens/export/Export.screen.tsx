import { Surface } from 'heroui-native/surface';
import { useCallback, useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ReadFailed } from '@/components/EmptyState';
import { Labelled } from '@/components/Field';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import { Segmented, type Option } from '@/components/Segmented';
import { useTask } from '@/components/useTask';
import { ModalLayout } from '@/layouts/Modal.layout';
import { rangeOf } from '@/lib/export/period';
import { plural } from '@/lib/plural';
import { dateLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';
import { exportJournal } from '@/stores/export.actions';
import { countEntries } from '@/stores/journal.queries';
import { useJournalQuery } from '@/stores/useJournalQuery';
import type { ExportFormat, ExportPeriod } from '@/types/export.types';

const PERIODS: Option<ExportPeriod>[] = [
  { value: 'week', label: 'Last week' },
  { value: 'month', label: 'Last month' },
  { value: 'all', label: 'All data' },
];
const FORMATS: Option<ExportFormat>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'CSV' },
];

export function ExportScreen(): ReactElement {
  const [period, setPeriod] = useState<ExportPeriod>('week');
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const calendar = useCalendar();
  const { today } = calendar;
  const range = rangeOf(period, today);
  const {
    data: count,
    hasFailed,
    retry,
  } = useJournalQuery(useCallback(() => countEntries(rangeOf(period, today)), [period, today]));
  const { run, isBusy, failure } = useTask();

  return (
    <ModalLayout title="Export" closeLabel="Close" failure={failure}>
      <Labelled label="Range">
        <Segmented label="Range" options={PERIODS} value={period} onChange={setPeriod} />
      </Labelled>
      <Labelled
        label="Format"
        hint={format === 'pdf' ? 'a report to read' : 'rows for a spreadsheet'}
      >
        <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />
      </Labelled>
      {hasFailed && <ReadFailed onRetry={retry} />}
      {count !== undefined && (
        <Surface className="my-1 items-center gap-1 py-6">
          <LiveText kind="figure" className="text-center text-xl">
            {count === 0 ? 'Nothing to export' : plural(count, 'entry', 'entries')}
          </LiveText>
          <AppText kind="note" className="text-center">
            {range
              ? `${dateLabel(range.from, calendar)} – ${dateLabel(range.to, calendar)}`
              : 'Your whole journal'}
          </AppText>
        </Surface>
      )}
      <PillButton
        label={isBusy ? 'Generating…' : 'Generate'}
        isDisabled={isBusy || !count}
        onPress={() => void run(() => exportJournal(period, format), "Couldn't export, try again")}
      />
    </ModalLayout>
  );
}
