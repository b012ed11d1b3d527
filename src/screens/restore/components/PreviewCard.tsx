import { Surface } from 'heroui-native/surface';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import type { Preview } from '@/types/backup.types';

import { UnreadableRows } from './UnreadableRows';

interface PreviewCardProps {
  preview: Preview;
  onConfirm: () => void;
}

export function PreviewCard({ preview, onConfirm }: PreviewCardProps): ReactElement {
  const { headline, span, details, canRestore, contents } = preview;
  return (
    <>
      <Surface className="gap-3 py-6">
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
        {details.length > 0 && (
          <View className="gap-1 border-t border-separator pt-3">
            {details.map((detail) => (
              <AppText key={detail} kind="label" className="text-center">
                {detail}
              </AppText>
            ))}
          </View>
        )}
      </Surface>
      {contents.unreadable.length > 0 && <UnreadableRows rows={contents.unreadable} />}
      {canRestore && <PillButton label="Restore" onPress={onConfirm} />}
    </>
  );
}
