import { EmptyState } from '../../components/EmptyState.js';
import { Spinner } from '../../components/ui/Spinner.js';
import { DiscardButton } from './review/DiscardButton.js';

export const PROCESSING_POLL_INTERVAL_MS = 1000;

export function ProcessingState() {
  return (
    <EmptyState
      icon="sparkles-outline"
      title="Leyendo el documento…"
      message="Ya está a salvo en el servidor. Si sales, lo encontrarás en Cargas."
    >
      <Spinner label="Leyendo" />
    </EmptyState>
  );
}

export function FailedState({ document, onDiscarded }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="No se pudo abrir el archivo"
      message={`${document.reviewReason}. Súbelo de nuevo desde el original.`}
    >
      <DiscardButton document={document} onDiscarded={onDiscarded} />
    </EmptyState>
  );
}
