import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LiveText } from '@/components/LiveText';
import type { Preview } from '@/types/backup.types';

import { UnreadableRows } from './UnreadableRows';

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

export function PreviewCard({ preview }: { preview: Preview }): ReactElement {
  const { headline, span, names, details, contents } = preview;
  return (
    <>
      <Card className="gap-3">
        <View className="gap-1">
          <LiveText kind="figure" className="text-xl">
            {headline}
          </LiveText>
          {span && <AppText kind="note">{span}</AppText>}
        </View>
        <Names names={names} />
      </Card>
      {contents.unreadable.length > 0 && <UnreadableRows rows={contents.unreadable} />}
      {details.length > 0 && (
        <Card className="gap-4">
          {details.map((detail) => (
            <View key={detail.title} className="gap-1">
              <AppText kind="label">{detail.title}</AppText>
              <Names names={detail.names} />
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
