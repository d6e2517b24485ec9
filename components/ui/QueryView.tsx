import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Skeleton } from './Skeleton';
import { ErrorState } from './StateView';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's loading and failed states, and otherwise its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending) return <Skeleton />;
  return children(query.data);
}
