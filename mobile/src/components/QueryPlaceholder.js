import { ErrorState } from './ErrorState.js';
import { Skeleton } from './Skeleton.js';

/** What to show while `query` has no data: a skeleton, its error, or that it needs a connection. */
export function QueryPlaceholder({ query, cardCount, children }) {
  if (!query.isPaused && !query.isError) return <Skeleton cardCount={cardCount} />;
  return (
    <ErrorState error={query.isPaused ? null : query.error} onRetry={query.refetch}>
      {children}
    </ErrorState>
  );
}
