import { hasRole } from '@lindero/domain/roles';
import { useCurrentUser } from '../../api/portfolio.js';
import { useEditProperty } from '../../api/properties.js';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useExpedienteDownloadAction } from '../Document/useExpedienteDownloadAction.js';
import { usePropertyReportActions } from '../Reports/usePropertyReportActions.js';
import { useStartUpload } from '../Upload/useStartUpload.js';
import { PropertyFormSheet } from './PropertyFormSheet.js';
import { RequirementsSheet } from './RequirementsSheet.js';

export function PropertyMenuButton({ property }) {
  const openOverlay = useOpenOverlay();
  const startUpload = useStartUpload();
  const isAdmin = hasRole(useCurrentUser(), 'admin');
  const downloadAction = useExpedienteDownloadAction(property);
  const reportActions = usePropertyReportActions(property);
  const adminActions = useAdminActions(property);

  const actions = [
    !property.archived && {
      title: 'Subir documento',
      icon: 'cloud-upload-outline',
      onPress: () => startUpload({ propertyId: property.id }),
    },
    downloadAction,
    ...reportActions,
    ...(isAdmin ? adminActions : []),
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Opciones del inmueble"
      onPress={() => openOverlay(MenuSheet, { title: property.name, actions })}
    />
  );
}

function useAdminActions(property) {
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const editProperty = useEditProperty(property.id);

  async function archiveProperty() {
    const isConfirmed = await confirm({
      title: '¿Archivar este inmueble?',
      message:
        'Dejará de contar en los totales y de generar alertas. Conserva sus documentos y puedes restaurarlo cuando quieras.',
      tone: 'danger',
      icon: 'archive-outline',
      confirmTitle: 'Archivar',
    });
    if (isConfirmed)
      await runAction(() => editProperty.mutateAsync({ archived: true }), 'Inmueble archivado');
  }

  function restoreProperty() {
    return runAction(() => editProperty.mutateAsync({ archived: false }), 'Inmueble restaurado');
  }

  if (property.archived)
    return [{ title: 'Restaurar inmueble', icon: 'arrow-undo-outline', onPress: restoreProperty }];
  return [
    {
      title: 'Editar inmueble',
      icon: 'create-outline',
      onPress: () => openOverlay(PropertyFormSheet, { property }),
    },
    {
      title: 'Documentos requeridos',
      icon: 'list-outline',
      onPress: () => openOverlay(RequirementsSheet, { propertyId: property.id }),
    },
    {
      title: 'Archivar inmueble',
      icon: 'archive-outline',
      tone: 'danger',
      onPress: archiveProperty,
    },
  ];
}
