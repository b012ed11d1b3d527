import { useState, type ReactElement } from 'react';

import { exportJournal } from '@/actions/export.actions';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ReadFailed } from '@/components/EmptyState';
import { Labelled } from '@/components/Field';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import { Segmented, type Option } from '@/components/Segmented';
import { useAbortSignal } from '@/hooks/useAbortSignal';
import { useTask } from '@/hooks/useTask';
import { ModalLayout } from '@/layouts/Modal.layout';
import { rangeOf } from '@/lib/export/period';
import { plural } from '@/lib/plural';
import { dateLabel } from '@/lib/time/labels';
import { useEntryCount } from '@/queries/count.queries';
import { useCalendar } from '@/stores/clock.store';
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
  const range = rangeOf(period, calendar.today);
  const { data: count, isError, refetch } = useEntryCount(range);
  const { run, isBusy, failure } = useTask();
  const untilClosed = useAbortSignal();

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
      {isError && <ReadFailed onRetry={refetch} />}
      <Card className="my-1 items-center gap-1 py-6">
        {count === undefined ? (
          <AppText kind="figure" className="text-xl text-muted">
            …
          </AppText>
        ) : (
          <LiveText kind="figure" className="text-center text-xl">
            {count === 0 ? 'Nothing to export' : plural(count, 'entry', 'entries')}
          </LiveText>
        )}
        <AppText kind="note" className="text-center">
          {range
            ? `${dateLabel(range.from, calendar)} – ${dateLabel(range.to, calendar)}`
            : 'Your whole journal'}
        </AppText>
      </Card>
      <PillButton
        label={isBusy ? 'Generating…' : 'Generate'}
        isOnce
        isDisabled={isBusy || !count}
        onPress={() => void run('export', () => exportJournal(period, format, untilClosed()))}
      />
    </ModalLayout>
  );
}
