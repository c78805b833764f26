import { formatCount } from '@lindero/domain/text';
import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { useRunAction } from '../../components/useRunAction.js';
import { formatCountAndSize } from '../../lib/documentSummary.js';
import { listPendingDocuments, partitionFiles } from '../../lib/downloads/downloadRules.js';
import { useSession } from '../../lib/services.js';
import { useDeletedDocuments } from './useDeletedDocuments.js';
import { useDownloadState } from './useDownloads.js';

const SUCCESS_TEXT = 'Espacio liberado';

export function DownloadSettings() {
  const navigation = useNavigation();
  const { downloadStore } = useSession();
  const portfolio = usePortfolio();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const selection = useDownloadState((state) => state.selection);
  const filesById = useDownloadState((state) => state.filesById);
  const { downloadedFiles, cachedFiles } = partitionFiles({ selection, filesById }, portfolio);
  const pendingCount = listPendingDocuments({ selection, filesById }, portfolio).length;
  const deletedCount = useDeletedDocuments().length;

  async function removeAllDownloads() {
    const isConfirmed = await confirm({
      title: '¿Quitar todas las descargas?',
      message: 'Los documentos siguen en Lindero, pero necesitarás conexión para abrirlos.',
      icon: 'cloud-offline-outline',
      confirmTitle: 'Quitar',
    });
    if (isConfirmed) await runAction(downloadStore.removeAllDownloads, SUCCESS_TEXT);
  }

  return (
    <>
      <SectionHeader title="Almacenamiento" />
      <RowGroup>
        <ListRow
          icon="cloud-done-outline"
          title="Descargas"
          subtitle={formatUsage(downloadedFiles)}
          action={
            downloadedFiles.length + pendingCount > 0 && (
              <Button
                title="Liberar"
                label="Liberar las descargas"
                size="small"
                onPress={removeAllDownloads}
              />
            )
          }
        >
          {pendingCount > 0 && (
            <AppText variant="secondaryStrong" color="warning">
              {formatCount(pendingCount, 'descarga pendiente', 'descargas pendientes')}
            </AppText>
          )}
        </ListRow>
        <ListRow
          icon="time-outline"
          title="Vistos recientemente"
          subtitle={formatUsage(cachedFiles)}
          action={
            cachedFiles.length > 0 && (
              <Button
                title="Liberar"
                label="Liberar los vistos recientemente"
                size="small"
                onPress={() => runAction(downloadStore.clearCache, SUCCESS_TEXT)}
              />
            )
          }
        />
        <ListRow
          icon="trash-outline"
          title="Papelera"
          subtitle={
            deletedCount > 0 ? formatCount(deletedCount, 'documento', 'documentos') : 'Está vacía'
          }
          onPress={() => navigation.navigate('Trash')}
        />
      </RowGroup>
    </>
  );
}

function formatUsage(files) {
  return files.length > 0 ? formatCountAndSize(files) : 'No ocupan espacio';
}
