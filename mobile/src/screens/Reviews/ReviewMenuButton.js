import { canDeleteReview } from '@lindero/domain/reviews';
import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../api/portfolio.js';
import { useDeleteReview } from '../../api/reviews.js';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useRunAction } from '../../components/useRunAction.js';
import { EditReviewSheet } from './EditReviewSheet.js';

export function ReviewMenuButton({ review, isReadOnly }) {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const deleteReview = useDeleteReview(review.id);
  const canDelete = canDeleteReview(useCurrentUser(), review) && !isReadOnly;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: '¿Eliminar esta revisión?',
      message:
        'Se borran sus puntos y su avance, y no se puede deshacer. Los documentos siguen en el expediente.',
      tone: 'danger',
      icon: 'trash-outline',
      confirmTitle: 'Eliminar',
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(deleteReview.mutateAsync, 'Revisión eliminada');
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  const actions = [
    {
      title: 'Ver el inmueble',
      icon: 'business-outline',
      onPress: () => navigation.navigate('Property', { propertyId: review.propertyId }),
    },
    !isReadOnly && {
      title: 'Editar revisión',
      subtitle: 'Nombre y fecha límite',
      icon: 'create-outline',
      onPress: () => openOverlay(EditReviewSheet, { review }),
    },
    canDelete && {
      title: 'Eliminar revisión',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: confirmDeletion,
    },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Opciones de la revisión"
      onPress={() =>
        openOverlay(MenuSheet, { title: review.name, subtitle: review.propertyName, actions })
      }
    />
  );
}
