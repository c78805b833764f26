import { formatDocumentTitle } from '@lindero/domain/documents';
import { findDocumentToRenew } from '@lindero/domain/procedures';
import { usePortfolio } from '../../api/portfolio.js';
import { useStartUpload } from '../Upload/useStartUpload.js';

/**
 * Returns `{ documentTitle, startRenewalUpload }` while the renewal `procedure` lacks its new
 * document, or null. `startRenewalUpload` resolves like `startUpload`.
 */
export function useRenewalUpload(procedure) {
  const { documentsById, documentTypesById } = usePortfolio();
  const startUpload = useStartUpload();
  const document = findDocumentToRenew(procedure, documentsById);
  if (document?.state !== 'filed') return null;
  const { propertyId, typeId, label } = document;
  return {
    documentTitle: formatDocumentTitle(documentTypesById.get(typeId), label),
    startRenewalUpload: () => startUpload({ propertyId, typeId, label: label ?? undefined }),
  };
}
