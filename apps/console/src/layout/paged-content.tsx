import { Button, Stack } from '@mantine/core';
import type { Page } from '@portal/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../ui/content-states';
import { QueryContent } from './query-content';

interface PagedContentProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  empty: EmptyStateProps;
  children: (items: Item[]) => ReactNode;
}

export function PagedContent<Item>({ query, empty, children }: PagedContentProps<Item>) {
  return (
    <Stack>
      <QueryContent query={query}>
        {({ pages }) => {
          const items = pages.flatMap((page) => page.items);
          return items.length > 0 ? children(items) : <EmptyState {...empty} />;
        }}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </Stack>
  );
}
