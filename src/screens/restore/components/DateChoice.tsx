import type { ReactElement } from 'react';

import { answerDateOrder } from '@/actions/restoreSteps.actions';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import { fullDateLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';
import type { OpenQuestion } from '@/types/backup.types';

const FIRST = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };

export function DateChoice({ question }: { question: OpenQuestion }): ReactElement {
  const calendar = useCalendar();
  return (
    <Card className="gap-3 py-6">
      <LiveText kind="heading" className="text-center">
        {`Which day is ${question.example}?`}
      </LiveText>
      <AppText kind="note" className="text-center">
        The dates in this file can be read in more than one way. Your answer holds for all of them.
      </AppText>
      {question.choices.map(({ order, day }) => (
        <PillButton
          key={order}
          variant="secondary"
          label={`${FIRST[order]}: ${fullDateLabel(day, calendar)}`}
          onPress={() => answerDateOrder(question.bytes, order)}
        />
      ))}
    </Card>
  );
}
