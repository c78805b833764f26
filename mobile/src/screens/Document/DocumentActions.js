import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { ActionBar } from '../../components/ActionBar.js';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';
import { Columns } from '../../components/ui/Columns.js';
import { useRunAction } from '../../components/useRunAction.js';
import { SPACING } from '../../constants/layout.js';
import { useSession } from '../../lib/services.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { useStartUpload } from '../Upload/useStartUpload.js';
import { ReviewSheet } from './ReviewSheet.js';
import { useDownloadStatus } from './useDownloads.js';
import { useRemoveExpediente } from './useExpedienteDownloadAction.js';
import { useRunDownload } from './useRunDownload.js';
import { useShareDocument } from './useShareDocument.js';

// At a font scale of 1, the width in which three titles fit beside their icons.
const MIN_WIDTH_WITH_ICONS = 390;

const DOWNLOAD_BUTTONS = {
  none: { title: 'Descargar', icon: 'download-outline' },
  downloading: { title: 'Descargar', label: 'Descargando', isLoading: true },
  pending: { title: 'Pendiente', icon: 'cloud-download-outline', tone: 'warning' },
  downloaded: { title: 'Descargado', icon: 'cloud-done-outline', tone: 'success' },
};

/** `onReplaced` receives the id of the document that the user filed to replace this one. */
export function DocumentActions({ document, onReplaced }) {
  const openOverlay = useOpenOverlay();
  const startUpload = useStartUpload();
  const hasLargeText = useHasLargeText();
  const property = usePortfolio().propertiesById.get(document.propertyId);

  async function replaceDocument() {
    const { propertyId, typeId, label } = document;
    const filedDocument = await startUpload({ propertyId, typeId, label: label ?? undefined });
    if (filedDocument) onReplaced(filedDocument.id);
  }

  if (document.version === null)
    return (
      <ActionBar>
        <Columns>
          <ShareButton document={document} />
          <Button
            title="Revisar"
            variant="filled"
            size="medium"
            onPress={() => openOverlay(ReviewSheet, { documentId: document.id })}
          />
        </Columns>
      </ActionBar>
    );
  return (
    <ActionBar>
      <View style={[styles.buttons, !hasLargeText && styles.row]}>
        <ShareButton document={document} />
        <DownloadButton document={document} property={property} />
        {document.state === 'filed' && !property.archived && (
          <BarButton title="Reemplazar" icon="swap-horizontal" onPress={replaceDocument} />
        )}
      </View>
    </ActionBar>
  );
}

function ShareButton({ document }) {
  const runAction = useRunAction();
  const sharing = useShareDocument(document);
  return (
    <BarButton
      title="Compartir"
      icon="share-outline"
      isLoading={sharing.isPending}
      onPress={() => runAction(sharing.mutateAsync)}
    />
  );
}

function DownloadButton({ document, property }) {
  const { downloadStore } = useSession();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const runDownload = useRunDownload();
  const removeExpediente = useRemoveExpediente();
  const { status, isInExpediente } = useDownloadStatus(document);

  async function removeDocument() {
    const isConfirmed = await confirm({
      title: '¿Quitar la descarga?',
      message: 'Dejaremos de conservarlo y actualizarlo en este teléfono.',
      icon: 'cloud-offline-outline',
      confirmTitle: 'Quitar',
    });
    if (isConfirmed)
      await runAction(() => downloadStore.removeDocument(document.id), 'Se quitó la descarga');
  }

  function toggleDownload() {
    if (isInExpediente) return removeExpediente(property);
    if (status !== 'none') return removeDocument();
    const addToSelection = () => downloadStore.addDocument(document);
    return runDownload(addToSelection, [document], 'Documento disponible sin conexión');
  }

  return <BarButton {...DOWNLOAD_BUTTONS[status]} onPress={toggleDownload} />;
}

function BarButton({ icon, ...buttonProps }) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  return <Button icon={hasIcon && icon} size="medium" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
