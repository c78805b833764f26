import { canDeleteDocument } from '@lindero/domain/documents';
import { formatCount, formatInteger } from '@lindero/domain/text';
import { useMemo } from 'react';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { useUploads } from '../../lib/uploads/useUploads.js';

/**
 * Returns what is not in an expediente yet: this phone's `activeUploads` and `refusedUploads`, the
 * organization's `reviewDocuments`, and the `failedDocuments` that the user can delete. With
 * `propertyId`, only those of that property.
 */
export function usePendingUploads(propertyId) {
  const { documents } = usePortfolio();
  const user = useCurrentUser();
  const allUploads = useUploads();
  const unfiledDocuments = useMemo(() => sortNewestFirst(documents.filter(isUnfiled)), [documents]);

  const matchesProperty = (row) => !propertyId || row.propertyId === propertyId;
  const uploads = allUploads.filter(({ target }) => matchesProperty(target));
  const activeUploads = uploads.filter(({ status }) => ['queued', 'processing'].includes(status));
  // The snapshot can have a document's outcome before the queue does.
  const activeDocumentIds = new Set(activeUploads.map(({ documentId }) => documentId));
  const listDocuments = (state) =>
    unfiledDocuments.filter(
      (document) =>
        document.state === state &&
        matchesProperty(document) &&
        !activeDocumentIds.has(document.id),
    );
  return {
    activeUploads,
    refusedUploads: uploads.filter(({ status }) => status === 'refused'),
    reviewDocuments: listDocuments('needs_review'),
    failedDocuments: listDocuments('failed').filter((document) =>
      canDeleteDocument(user, document),
    ),
  };
}

/** "3 documentos por revisar", "1 carga con error · 3 por revisar", or an empty string. */
export function describePendingUploads(pendingUploads) {
  const { activeUploads, reviewDocuments } = pendingUploads;
  return [
    { count: countFailures(pendingUploads), nouns: ['carga', 'cargas'], state: 'con error' },
    { count: activeUploads.length, nouns: ['carga', 'cargas'], state: 'en curso' },
    { count: reviewDocuments.length, nouns: ['documento', 'documentos'], state: 'por revisar' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, nouns, state }, index) => {
      const quantity = index === 0 ? formatCount(count, ...nouns) : formatInteger(count);
      return `${quantity} ${state}`;
    })
    .join(' · ');
}

export function countFailures({ refusedUploads, failedDocuments }) {
  return refusedUploads.length + failedDocuments.length;
}

export function sortNewestFirst(documents) {
  return [...documents].sort((first, second) => (first.uploadedAt > second.uploadedAt ? -1 : 1));
}

function isUnfiled({ state, deletedAt }) {
  return deletedAt === null && (state === 'needs_review' || state === 'failed');
}
