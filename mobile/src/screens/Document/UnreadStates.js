import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { DiscardButton } from './review/DiscardButton.js';

export const PROCESSING_POLL_INTERVAL_MS = 1000;

export function ProcessingState() {
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="sparkles-outline"
      title="Leyendo el documento…"
      message="Ya está a salvo en el servidor. Si sales, lo encontrarás en Cargas."
    >
      <ActivityIndicator aria-label="Leyendo" color={colors.accent} />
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
