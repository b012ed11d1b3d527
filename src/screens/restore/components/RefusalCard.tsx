import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LiveText } from '@/components/LiveText';

export function RefusalCard({ message }: { message: string }): ReactElement {
  return (
    <Card className="items-center gap-3 py-6">
      <Icon of={FileX} tone="muted" size={40} strokeWidth={1.5} />
      <LiveText kind="strong" className="max-w-full text-center">
        {message}
      </LiveText>
      <AppText kind="note">Nothing was changed.</AppText>
    </Card>
  );
}
