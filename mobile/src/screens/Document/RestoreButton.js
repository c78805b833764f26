import { canDeleteDocument } from '@lindero/domain/documents';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { Button } from '../../components/ui/Button.js';
import { isInArchivedProperty } from '../../lib/documentSummary.js';
import { useTrashActions } from './useTrashActions.js';

/** Returns why the user cannot restore the deleted `document`, or null when they can. */
export function useRestoreRestriction(document) {
  const portfolio = usePortfolio();
  const user = useCurrentUser();
  if (isInArchivedProperty(document, portfolio)) return 'Su inmueble está archivado';
  if (!canDeleteDocument(user, document))
    return 'Solo puede restaurarlo quien lo subió o un administrador';
  return null;
}

export function RestoreButton({ documentId, ...buttonProps }) {
  const { restoreDocument, isPending } = useTrashActions(documentId);
  return (
    <Button title="Restaurar" isLoading={isPending} onPress={restoreDocument} {...buttonProps} />
  );
}
