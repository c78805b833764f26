import { EmptyState } from '../../components/EmptyState.js';
import { Spinner } from '../../components/ui/Spinner.js';
import { DiscardDocumentButton } from './DiscardDocumentButton.js';

export const PROCESSING_POLL_INTERVAL_MS = 1000;

export function ProcessingState() {
  return (
    <EmptyState
      icon="sparkles-outline"
      title="Leyendo el documento…"
      message="Ya lo recibimos. Sus datos aparecerán aquí en cuanto terminemos."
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
      <DiscardDocumentButton document={document} onDiscarded={onDiscarded} />
    </EmptyState>
  );
}
