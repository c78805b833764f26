import { canDeleteDocument, TRASH_RETENTION_DAYS } from '@lindero/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { getDocumentHeading, isInArchivedProperty } from '../../lib/documentSummary.js';
import { useRenewal } from '../Procedures/useRenewal.js';
import { ReviewSheet } from './ReviewSheet.js';
import { useTrashActions } from './useTrashActions.js';

export function DocumentMenuButton({ document }) {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const portfolio = usePortfolio();
  const user = useCurrentUser();
  const { openProcedure, startRenewal } = useRenewal(document);
  const { deleteDocument, isPending } = useTrashActions(document.id);
  const isWritable = !isInArchivedProperty(document, portfolio);
  const canRenew = isWritable && document.state === 'filed' && document.expiresOn && !openProcedure;
  const canDelete = isWritable && canDeleteDocument(user, document);

  async function deleteAndGoBack() {
    if ((await deleteDocument()) && navigation.isFocused()) navigation.goBack();
  }

  const actions = [
    isWritable && {
      title: 'Editar datos',
      icon: 'create-outline',
      onPress: () => openOverlay(ReviewSheet, { documentId: document.id, isEditing: true }),
    },
    canRenew && { title: 'Renovar', icon: 'refresh', onPress: startRenewal },
    document.version !== null && {
      title: 'Ver el inmueble',
      icon: 'business-outline',
      onPress: () =>
        navigation.navigate('Property', { propertyId: document.propertyId }, { pop: true }),
    },
    canDelete && {
      title: 'Eliminar',
      subtitle: `Podrás restaurarlo durante ${TRASH_RETENTION_DAYS} días`,
      icon: 'trash-outline',
      tone: 'danger',
      onPress: deleteAndGoBack,
    },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Opciones del documento"
      disabled={isPending}
      onPress={() =>
        openOverlay(MenuSheet, { ...getDocumentHeading(document, portfolio), actions })
      }
    />
  );
}
