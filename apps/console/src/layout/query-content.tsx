import { isTransientError } from '@portal/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';
import { IsConnectedContext } from '../session/connection-context';
import { EmptyState, LoadingState } from '../ui/content-states';
import { ErrorAlert } from './error-alert';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A failed refetch leaves the content mounted below the error, so that no input is lost. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { data, error, isFetching, refetch } = query;
  // ConnectionBanner reports an outage once for all queries, and reconnecting refetches them.
  const isOutage = !use(IsConnectedContext) && isTransientError(error);
  if (data === undefined && !error) return <LoadingState />;
  if (data === undefined && isOutage) {
    return <EmptyState title="Not loaded" hint="This will load when the connection returns." />;
  }
  return (
    <>
      {error && !isOutage && !isFetching && <ErrorAlert error={error} onRetry={refetch} />}
      {data !== undefined && children(data)}
    </>
  );
}
