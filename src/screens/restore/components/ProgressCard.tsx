import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LiveText } from '@/components/LiveText';
import type { Working } from '@/stores/restore.store';

export function ProgressCard({ label, percent }: Working): ReactElement {
  return (
    <Card className="gap-3 py-6">
      <LiveText kind="heading" className="text-center">
        {label}
      </LiveText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-track"
      >
        <View className="h-2 rounded-full bg-gauge" style={{ width: `${percent}%` }} />
      </View>
      <AppText kind="note" className="text-center">
        If you cancel, nothing changes.
      </AppText>
    </Card>
  );
}
