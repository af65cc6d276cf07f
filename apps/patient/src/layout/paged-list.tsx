import type { Page } from '@portal/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, spacing } from '../ui/theme';
import { QueryFallback } from './query-fallback';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
}

/** A virtualized list with paging, pull to refresh, and loading, offline and error states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, emptyState, header } = props;
  const { data, hasNextPage, isFetchingNextPage } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  return (
    // FlashList would recycle rows out of order for screen readers and the Tab key.
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={hasNextPage ? <QueryFallback query={query} /> : null}
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
      }}
      onRefresh={refreshList}
      refreshing={isRefreshing && !query.isPaused}
      // A search field's keyboard would otherwise cover the last rows.
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
