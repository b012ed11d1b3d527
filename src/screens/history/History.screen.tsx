import { useState, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { ReadFailed } from '@/components/EmptyState';
import { SHIFT } from '@/components/SlideIn';
import { useSingleTap } from '@/components/useSingleTap';
import { COLUMN, PageLayout, TOAST_ROOM } from '@/layouts/Page.layout';

import { HistoryRow } from './components/HistoryRow';
import { NoHistory } from './components/NoHistory';
import { SearchBar } from './components/SearchBar';
import { useHistory } from './hooks/useHistory';

export function HistoryScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const { data, items, hasFailed, retry, loadMore } = useHistory(typed);
  const singleTap = useSingleTap();

  return (
    <PageLayout title="History">
      <SearchBar value={typed} onChange={setTyped} />
      <Animated.FlatList
        // Each search starts at the top.
        key={data?.search ?? ''}
        data={items}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <HistoryRow {...item} singleTap={singleTap} />}
        ListEmptyComponent={
          hasFailed ? <ReadFailed onRetry={retry} /> : data && <NoHistory search={data.search} />
        }
        onEndReached={loadMore}
        windowSize={7}
        itemLayoutAnimation={SHIFT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[COLUMN, { paddingTop: 0, paddingBottom: TOAST_ROOM }]}
      />
    </PageLayout>
  );
}
