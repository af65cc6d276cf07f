import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LoadingState } from '../ui/content-states';
import { ErrorAlert } from './error-alert';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A failed refetch leaves the content mounted below the error, so that no input is lost. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { data, error, refetch } = query;
  if (data === undefined && !error) return <LoadingState />;
  return (
    <>
      {error && <ErrorAlert error={error} onRetry={refetch} />}
      {data !== undefined && children(data)}
    </>
  );
}
