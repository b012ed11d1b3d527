import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import { COLUMN, PageLayout } from '@/layouts/Page.layout';
import { releaseSplash } from '@/services/appearance.service';
import type { OpenFailure } from '@/services/storage/storage.types';

type Reason = OpenFailure | 'render';

const WORDS: Record<Reason, { title: string; note: string }> = {
  unreadable: {
    title: "Couldn't open your journal",
    note: 'It has been left untouched. Check that the device has free space. Uninstalling the app would delete it.',
  },
  'newer-version': {
    title: 'This journal needs a newer version',
    note: 'It was saved by a newer version of the app, and has been left untouched. Update the app to open it.',
  },
  'other-tab': {
    title: 'Open in another tab',
    note: 'The journal works in one tab at a time. Close the other tab, then retry.',
  },
  render: { title: 'Something went wrong', note: 'Everything that you saved is safe.' },
};

export function FailureScreen({
  reason,
  cause,
  onRetry,
}: {
  reason: Reason;
  cause: unknown;
  onRetry: () => void;
}): ReactElement {
  const [showsCause, setShowsCause] = useState(false);
  useEffect(() => releaseSplash(), []);
  return (
    <PageLayout title="Food Journal">
      <ScrollView contentContainerStyle={COLUMN}>
        <EmptyState icon={CircleAlert} {...WORDS[reason]}>
          <PillButton
            label={reason === 'render' ? 'Back to Today' : 'Retry'}
            onPress={() => onRetry()}
          />
          {!showsCause && (
            <PillButton
              label="Show details"
              variant="tertiary"
              onPress={() => setShowsCause(true)}
            />
          )}
        </EmptyState>
        {showsCause && (
          <LiveText kind="note" selectable className="text-center">
            {String(cause)}
          </LiveText>
        )}
      </ScrollView>
    </PageLayout>
  );
}
