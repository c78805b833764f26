import { useMemo } from 'react';
import { usePortfolio } from '../../api/portfolio.js';

/** Returns the documents in Papelera, the most recently deleted first. */
export function useDeletedDocuments() {
  const { documents } = usePortfolio();
  return useMemo(
    () =>
      documents
        .filter(({ deletedAt }) => deletedAt)
        .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt)),
    [documents],
  );
}
