import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ReadFailed } from '@/components/EmptyState';
import { COLUMN, PageLayout, TOAST_ROOM } from '@/layouts/Page.layout';

import { DayHeading } from './components/DayHeading';
import { HistoryRow } from './components/HistoryRow';
import { MeasuredCell } from './components/MeasuredCell';
import { NoHistory } from './components/NoHistory';
import { SearchBar } from './components/SearchBar';
import { useHistory, type HistoryItem } from './hooks/useHistory';

const renderItem = ({ item }: { item: HistoryItem }): ReactElement =>
  'entry' in item ? <HistoryRow {...item} /> : <DayHeading total={item} />;

export function HistoryScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const { search, items, headings, refusal, isError, refetch, loadMore } = useHistory(typed);

  return (
    <PageLayout title="History" avoidsKeyboard>
      <SearchBar value={typed} error={refusal} onChange={setTyped} />
      {isError && <ReadFailed onRetry={refetch} />}
      <FlatList
        // Each search starts at the top.
        key={search ?? ''}
        data={items}
        keyExtractor={(item) => ('entry' in item ? item.entry.id : item.dayKey)}
        renderItem={renderItem}
        CellRendererComponent={MeasuredCell}
        stickyHeaderIndices={headings}
        ListEmptyComponent={search === undefined || isError ? null : <NoHistory search={search} />}
        onEndReached={loadMore}
        windowSize={7}
        // With it, Android's pinned headings and animated rows blink.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[COLUMN, { paddingTop: 0, paddingBottom: TOAST_ROOM }]}
      />
    </PageLayout>
  );
}
