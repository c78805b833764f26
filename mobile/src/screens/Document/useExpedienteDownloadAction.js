import { useConfirm } from '../../components/ConfirmDialog.js';
import { useRunAction } from '../../components/useRunAction.js';
import { formatCountAndSize } from '../../lib/documentSummary.js';
import { listCurrentDocuments } from '../../lib/downloads/downloadRules.js';
import { useSession } from '../../lib/services.js';
import { useDownloadState } from './useDownloads.js';
import { useRunDownload } from './useRunDownload.js';

/** Returns the MenuSheet action that downloads or frees the expediente, or null when it is empty. */
export function useExpedienteDownloadAction(property) {
  const { downloadStore } = useSession();
  const runDownload = useRunDownload();
  const removeExpediente = useRemoveExpediente();
  const isSelected = useDownloadState(({ selection }) =>
    selection.propertyIds.includes(property.id),
  );
  const documents = listCurrentDocuments(property);

  if (isSelected)
    return {
      title: 'Quitar la descarga',
      subtitle: 'El expediente dejará de abrirse sin conexión',
      icon: 'cloud-offline-outline',
      onPress: () => removeExpediente(property),
    };
  if (documents.length === 0) return null;
  return {
    title: 'Descargar expediente',
    subtitle: `Para abrirlo sin conexión · ${formatCountAndSize(documents)}`,
    icon: 'cloud-download-outline',
    onPress: () =>
      runDownload(
        () => downloadStore.addExpediente(property.id),
        documents,
        'Expediente disponible sin conexión',
      ),
  };
}

/** Returns a function that asks first, then frees the downloaded expediente of a property. */
export function useRemoveExpediente() {
  const { downloadStore } = useSession();
  const confirm = useConfirm();
  const runAction = useRunAction();
  return async function removeExpediente(property) {
    const isConfirmed = await confirm({
      title: '¿Quitar la descarga del expediente?',
      message: `Necesitarás conexión para abrir los documentos de ${property.name}.`,
      icon: 'cloud-offline-outline',
      confirmTitle: 'Quitar',
    });
    if (isConfirmed)
      await runAction(() => downloadStore.removeExpediente(property.id), 'Se quitó la descarga');
  };
}
