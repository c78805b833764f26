import { QueryPlaceholderRow } from '../../components/QueryPlaceholderRow.js';
import { Skeleton } from '../../components/Skeleton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';

/** Explains why `query` has no reviews. It is one row high, because the report continues below. */
export function ReviewsPlaceholder({ query }) {
  if (query.isPending && !query.isPaused) return <Skeleton cardCount={1} />;
  return (
    <RowGroup>
      {query.data ? (
        <ListRow
          icon="checkbox-outline"
          title="Aún no hay revisiones"
          subtitle="Crea una para una compra, un arrendamiento o un financiamiento."
        />
      ) : (
        <QueryPlaceholderRow query={query} title="Lista de revisiones" />
      )}
    </RowGroup>
  );
}
