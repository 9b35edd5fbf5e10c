import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './ListSkeleton';

interface Props<Data> {
  query: {data?: Data; error?: unknown; refetch?: () => unknown};
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data once there is any, and until then its skeleton or its error. */
export function Loaded<Data>({
  query,
  skeleton = <ListSkeleton rows={3} />,
  children,
}: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
