import { formatExpiry } from '@lindero/domain/date-formatting';
import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { getSlotExpiry } from '@lindero/domain/report-lists';
import { usePortfolio } from '../../api/portfolio.js';
import { useEditReviewItem, useRemoveReviewItem } from '../../api/reviews.js';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useStartUpload } from '../Upload/useStartUpload.js';
import { ItemFormSheet } from './ItemFormSheet.js';

/** Returns the MenuSheet actions of a checklist `item`. */
export function useItemActions({ reviewId, propertyId, item }) {
  const portfolio = usePortfolio();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const startUpload = useStartUpload();
  const editItem = useEditReviewItem(reviewId);
  const removeItem = useRemoveReviewItem(reviewId);
  const slots = portfolio.propertiesById.get(propertyId)?.slots ?? [];
  const filedSlots = slots.filter((slot) => slot.document !== null);
  // An item whose document was purged has a flag and no `documentId`.
  const isLinked = item.documentId !== null || item.flag !== null;

  const saveLink = (documentId, successText) =>
    runAction(() => editItem.mutateAsync({ itemId: item.id, documentId }), successText);

  async function linkDocument() {
    const option = await openOverlay(OptionSheet, {
      title: 'Documentos del expediente',
      options: filedSlots.map((slot) => buildDocumentOption(portfolio, slot)),
      selectedValue: item.documentId,
    });
    if (option) await saveLink(option.value, 'Documento vinculado');
  }

  function uploadDocument() {
    const reviewItem = { reviewId, itemId: item.id };
    return startUpload({ propertyId, typeId: item.typeId ?? undefined, reviewItem });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: '¿Quitar este punto?',
      message: `«${item.label}» saldrá de la revisión. El expediente no cambia.`,
      tone: 'danger',
      icon: 'trash-outline',
      confirmTitle: 'Quitar',
    });
    if (isConfirmed) await runAction(() => removeItem.mutateAsync(item.id), 'Se quitó el punto');
  }

  return [
    filedSlots.length > 0 && {
      title: isLinked ? 'Vincular otro documento' : 'Vincular documento',
      subtitle: 'Elige uno del expediente',
      icon: 'link-outline',
      onPress: linkDocument,
    },
    {
      title: 'Subir documento',
      subtitle: 'Se guarda en el expediente y queda vinculado',
      icon: 'cloud-upload-outline',
      onPress: uploadDocument,
    },
    isLinked && {
      title: 'Desvincular documento',
      icon: 'unlink-outline',
      onPress: () => saveLink(null, 'Documento desvinculado'),
    },
    {
      title: 'Editar punto',
      icon: 'create-outline',
      onPress: () => openOverlay(ItemFormSheet, { reviewId, item }),
    },
    { title: 'Quitar punto', icon: 'trash-outline', tone: 'danger', onPress: confirmRemoval },
  ];
}

function buildDocumentOption(portfolio, slot) {
  const documentType = portfolio.documentTypesById.get(slot.typeId);
  return {
    value: slot.document.id,
    label: formatDocumentTitle(documentType, slot.document.label),
    description: formatExpiry(getSlotExpiry(portfolio, slot), portfolio.today),
    icon: getDocumentTypeIcon(documentType.key),
  };
}
