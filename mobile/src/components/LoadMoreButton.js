import { useIsOnline } from '../lib/connectivity.js';
import { Button } from './ui/Button.js';

/** The footer of a list that `usePagedQuery` loads. */
export function LoadMoreButton({ query }) {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      title={query.isFetchNextPageError ? 'No se pudo cargar. Reintentar' : 'Ver más'}
      size="medium"
      isLoading={query.isFetchingNextPage}
      disabled={!isOnline}
      onPress={query.fetchNextPage}
    />
  );
}
