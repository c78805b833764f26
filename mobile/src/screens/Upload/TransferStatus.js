import { formatFileSize } from '@lindero/domain/text';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { SPACING } from '../../constants/layout.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { useSentFraction } from '../../lib/uploads/useUploads.js';

/** The progress bar of a queued `upload`, or why it is not being transferred. */
export function TransferStatus({ upload: { id, sizeBytes, failureCount } }) {
  const isOnline = useIsOnline();
  const sentFraction = useSentFraction(id);
  if (sentFraction === null) {
    return (
      <AppText variant="secondary">
        {isOnline && failureCount > 0 ? 'El envío falló; lo reintentaremos' : 'En cola'}
      </AppText>
    );
  }
  return (
    <View style={styles.progress}>
      <ProgressBar label="Avance del envío" percent={sentFraction * 100} />
      <AppText variant="secondary" isTabular>
        {`${formatFileSize(sizeBytes * sentFraction)} de ${formatFileSize(sizeBytes)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.xs, marginTop: SPACING.xs } });
