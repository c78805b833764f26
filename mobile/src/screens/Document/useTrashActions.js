import { useDeleteDocument, useRestoreDocument } from '../../api/documents.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { useRunAction } from '../../components/useRunAction.js';

/** Both actions report their outcome in a toast, and resolve to whether they succeeded. */
export function useTrashActions(documentId) {
  const showToast = useShowToast();
  const runAction = useRunAction();
  const deletion = useDeleteDocument();
  const restoration = useRestoreDocument();

  const restoreDocument = () =>
    runAction(() => restoration.mutateAsync(documentId), 'Documento restaurado');

  async function deleteDocument() {
    const isDeleted = await runAction(() => deletion.mutateAsync(documentId));
    if (isDeleted)
      showToast({
        text: 'Se envió a la papelera',
        action: { title: 'Deshacer', onPress: restoreDocument },
      });
    return isDeleted;
  }

  return {
    deleteDocument,
    restoreDocument,
    isPending: deletion.isPending || restoration.isPending,
  };
}
