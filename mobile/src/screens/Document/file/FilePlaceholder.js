import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.js';
import { ErrorState } from '../../../components/ErrorState.js';
import { AppText } from '../../../components/ui/AppText.js';
import { Button } from '../../../components/ui/Button.js';
import { Spinner } from '../../../components/ui/Spinner.js';
import { SPACING } from '../../../constants/layout.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';
import { useDownloadState } from '../useDownloads.js';

/** For the viewer's dark background. */
export function FileProgress({ documentId }) {
  const percent = useDownloadState(({ percentsById }) => percentsById[documentId]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Abriendo el archivo"
      style={[layoutStyles.center, styles.progress]}
    >
      <Spinner color="onDark" />
      <AppText variant="label" color="onDarkSecondary" isTabular>
        {percent > 0 ? `Abriendo el archivo… ${percent}%` : 'Abriendo el archivo…'}
      </AppText>
    </View>
  );
}

/** `query` is the failed query of `useDocumentFile`. `children` are more buttons. */
export function FileError({ query, children }) {
  if (query.error.code !== 'offline')
    return (
      <ErrorState error={query.error} onRetry={query.refetch}>
        {children}
      </ErrorState>
    );
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="Sin conexión; no descargado"
      message="Descarga el expediente antes de salir para abrirlo sin señal."
    >
      <Button title="Reintentar" icon="refresh" onPress={query.refetch} />
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, gap: SPACING.md } });
