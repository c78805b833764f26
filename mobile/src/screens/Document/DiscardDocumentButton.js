import { canDeleteDocument } from '@lindero/domain/documents';
import { useCurrentUser } from '../../api/portfolio.js';
import { Button } from '../../components/ui/Button.js';
import { useTrashActions } from './useTrashActions.js';

export function DiscardDocumentButton({ document, onDiscarded, ...buttonProps }) {
  const user = useCurrentUser();
  const { deleteDocument, isPending } = useTrashActions(document.id);
  if (!canDeleteDocument(user, document)) return null;

  async function discardDocument() {
    if (await deleteDocument()) onDiscarded();
  }

  return (
    <Button
      title="Descartar archivo"
      icon="trash-outline"
      tone="danger"
      isLoading={isPending}
      onPress={discardDocument}
      {...buttonProps}
    />
  );
}
