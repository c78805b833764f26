import { getErrorMessage } from '../api/errors.js';
import { EmptyState } from './EmptyState.js';
import { Button } from './ui/Button.js';

/** A null `error` means that the request is waiting for a connection. */
export function ErrorState({ error, onRetry, children }) {
  const description = error
    ? {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: 'No se pudo cargar',
        message: getErrorMessage(error),
      }
    : {
        icon: 'cloud-offline-outline',
        tone: 'neutral',
        title: 'Requiere conexión',
        message: 'Se cargará en cuanto recuperes la señal.',
      };
  return (
    <EmptyState {...description}>
      <Button title="Reintentar" icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
