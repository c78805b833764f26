import { formatDocumentTitle } from '@lindero/domain/documents';
import { usePortfolio } from '../../api/portfolio.js';

/** A slot or a checklist item holds one document, so several would replace each other. */
export function acceptsMultipleDocuments({ typeId, reviewItem }) {
  return !typeId && !reviewItem;
}

/** "Predial · Plaza Los Fresnos", either part alone, or an empty string. */
export function useTargetDescription({ propertyId, typeId, label }) {
  const { propertiesById, documentTypesById } = usePortfolio();
  const documentType = documentTypesById.get(typeId);
  const title = documentType && formatDocumentTitle(documentType, label);
  return [title, propertiesById.get(propertyId)?.name].filter(Boolean).join(' · ');
}
