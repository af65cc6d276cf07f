import type { Page } from '@portal/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { CardList } from '../ui/card-list';
import { QueryFallback } from './query-fallback';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
}

/** A list with paging, pull to refresh, and loading, offline and error states. */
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
    <CardList
      data={items}
      renderItem={renderItem}
      header={header}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={hasNextPage ? <QueryFallback query={query} /> : null}
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
      }}
      onRefresh={refreshList}
      refreshing={isRefreshing && !query.isPaused}
    />
  );
}
