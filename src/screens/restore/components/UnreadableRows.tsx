import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LiveText } from '@/components/LiveText';
import { PillButton } from '@/components/PillButton';
import { plural } from '@/lib/plural';
import type { Unreadable } from '@/types/backup.types';

const AT_FIRST = 3;
const AT_A_TAP = 50;

export function UnreadableRows({ rows }: { rows: Unreadable[] }): ReactElement {
  const [count, setCount] = useState(AT_FIRST);
  const more = Math.min(rows.length - count, AT_A_TAP);
  return (
    <Card className="gap-3">
      <LiveText kind="strong" className="text-warning">
        {`${plural(rows.length, 'row')} can't be read, and will be left out`}
      </LiveText>
      {rows.slice(0, count).map(({ place, cause }) => (
        <View key={place}>
          <AppText kind="label">{place}</AppText>
          <AppText kind="note">{cause}</AppText>
        </View>
      ))}
      {more > 0 && (
        <PillButton
          label={`Show ${more} more`}
          variant="tertiary"
          onPress={() => setCount(count + more)}
        />
      )}
    </Card>
  );
}
