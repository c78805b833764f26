import { Button } from './ui/Button.js';
import { ListRow } from './ui/ListRow.js';

/** A QueryPlaceholder that is one row high, for the section `title` of a screen with other content. */
export function QueryPlaceholderRow({ query, title }) {
  if (query.isPaused)
    return (
      <ListRow
        icon="cloud-offline-outline"
        tone="neutral"
        title={title}
        subtitle="Requiere conexión"
      />
    );
  if (query.isError)
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        subtitle="No se pudo cargar"
        action={<Button title="Reintentar" size="small" onPress={query.refetch} />}
      />
    );
  return <ListRow icon="hourglass-outline" tone="neutral" title={title} subtitle="Cargando…" />;
}
