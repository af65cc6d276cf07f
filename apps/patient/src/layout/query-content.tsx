import type { ReactNode } from 'react';
import { ScrollContent } from '../ui/screen';
import { isItemGone, QueryFallback, type QueryStatus } from './query-fallback';

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Scrolling content for one query. Saved data wins over an error, unless the item is gone. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { data, error } = query;
  return (
    <ScrollContent>
      {data === undefined || isItemGone(error) ? <QueryFallback query={query} /> : children(data)}
    </ScrollContent>
  );
}
