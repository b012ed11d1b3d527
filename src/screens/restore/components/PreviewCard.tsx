import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import type { Preview } from '@/types/backup.types';

import { UnreadableRows } from './UnreadableRows';

interface PreviewCardProps {
  preview: Preview;
  onConfirm: () => void;
}

function Names({ names }: { names: string[] }): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <View className="gap-1">
      {names.map((name, index) => (
        <AppText key={index} kind="note">
          {name}
        </AppText>
      ))}
    </View>
  );
}

export function PreviewCard({ preview, onConfirm }: PreviewCardProps): ReactElement {
  const { headline, span, names, details, canRestore, contents } = preview;
  return (
    <>
      <Card className="gap-3 py-6">
        <View className="gap-1">
          <LiveText kind="figure" className="text-center text-xl">
            {headline}
          </LiveText>
          {span && (
            <AppText kind="note" className="text-center">
              {span}
            </AppText>
          )}
        </View>
        <Names names={names} />
        {details.map((detail) => (
          <View key={detail.title} className="gap-1 border-t border-separator pt-3">
            <AppText kind="label">{detail.title}</AppText>
            <Names names={detail.names} />
          </View>
        ))}
      </Card>
      {contents.unreadable.length > 0 && <UnreadableRows rows={contents.unreadable} />}
      {canRestore && <PillButton label="Restore" onPress={onConfirm} />}
    </>
  );
}
