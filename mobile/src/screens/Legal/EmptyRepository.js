import { EmptyState } from '../../components/EmptyState.js';

export function EmptyRepository() {
  return (
    <EmptyState
      icon="library-outline"
      title="Aún no hay leyes cargadas"
      message="Pide a tu proveedor de Lindero que cargue las leyes federales y las de tus estados."
    />
  );
}
