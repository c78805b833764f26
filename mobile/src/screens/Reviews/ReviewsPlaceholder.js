import { Skeleton } from '../../components/Skeleton.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';

/** Explains why `query` has no reviews. It is one row high, because the report continues below. */
export function ReviewsPlaceholder({ query }) {
  if (query.isPending && !query.isPaused) return <Skeleton cardCount={1} />;
  return (
    <RowGroup>
      <ListRow {...getRowProps(query)} />
    </RowGroup>
  );
}

function getRowProps(query) {
  if (query.data) {
    return {
      icon: 'checkbox-outline',
      title: 'Aún no hay revisiones',
      subtitle: 'Crea una para una compra, un arrendamiento o un financiamiento.',
    };
  }
  if (query.isPaused) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'neutral',
      title: 'Requiere conexión',
      subtitle: 'Las revisiones se cargarán en cuanto recuperes la señal.',
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'No se pudieron cargar',
    action: <Button title="Reintentar" size="small" onPress={query.refetch} />,
  };
}
