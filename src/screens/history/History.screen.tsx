import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ReadFailed } from '@/components/EmptyState';
import { COLUMN, PageLayout, TOAST_ROOM } from '@/layouts/Page.layout';

import { DayHeading } from './components/DayHeading';
import { HistoryHeader } from './components/HistoryHeader';
import { HistoryRow } from './components/HistoryRow';
import { MeasuredCell } from './components/MeasuredCell';
import { MonthCard } from './components/MonthCard';
import { NoHistory } from './components/NoHistory';
import { SearchBar } from './components/SearchBar';
import { useHistory, type HistoryItem } from './hooks/useHistory';

function itemView(item: HistoryItem, beforeLog: () => void): ReactElement {
  if ('row' in item) return <HistoryRow {...item.row} beforeLog={beforeLog} />;
  return 'total' in item ? <DayHeading total={item.total} /> : <MonthCard totals={item.month} />;
}

export function HistoryScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const { search, items, headings, refusal, isError, refetch, loadMore, waiting, hold, release } =
    useHistory(typed);
  const list = useRef<FlatList<HistoryItem>>(null);
  useScrollToTop(list);
  const showNew = (): void => {
    release();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <PageLayout header={<HistoryHeader waiting={waiting} onShow={showNew} />} avoidsKeyboard>
      <SearchBar value={typed} error={refusal} onChange={setTyped} />
      {isError && <ReadFailed onRetry={refetch} />}
      <FlatList
        // Each search starts at the top.
        key={search ?? ''}
        data={items}
        ref={list}
        renderItem={({ item }) => itemView(item, hold)}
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
