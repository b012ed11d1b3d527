import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Tap } from '@/components/Tap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { PageTitle } from '@/layouts/Page.layout';
import { plural } from '@/lib/plural';

/** The way to rows that wait stands beside the title, where it covers and moves nothing. */
export function HistoryHeader({
  waiting,
  onShow,
}: {
  waiting: number;
  onShow: () => void;
}): ReactElement {
  const isBrief = useIsLargeText();
  return (
    <View className="min-h-15 flex-row items-center justify-between px-4 py-2">
      <PageTitle>History</PageTitle>
      {waiting > 0 && (
        <Tap
          aria-label={`Show ${plural(waiting, 'new entry', 'new entries')}`}
          onPress={onShow}
          className="shrink justify-center rounded-3xl bg-default px-4"
        >
          <AppText kind="label" numberOfLines={1} className="text-accent-soft-foreground">
            {`${isBrief ? '' : 'Show '}${waiting} new`}
          </AppText>
        </Tap>
      )}
    </View>
  );
}
