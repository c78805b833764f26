import { sql } from 'kysely';
import { fetchPage, selectFromCursor } from '../../pagination.js';
import { NEWEST_UPLOAD_FIRST, selectListedDocuments } from './repository.js';
import { buildTextQuery, selectMatches } from './text-repository.js';

const MAX_SCANNED_PAGE_COUNT = 15;

/**
 * Like `fetchDocumentPage`, for the documents that contain every one of `searchWords`. The text
 * index returns all its matches, unsorted, so a short scan in page order is faster for common words.
 */
export async function fetchSearchPage(
  transaction,
  orgId,
  searchWords,
  { cursor, limit, ...filters },
) {
  const search = {
    searchWords,
    documents: selectListedDocuments(transaction, orgId, filters),
    pageOptions: { ...NEWEST_UPLOAD_FIRST, cursor, limit },
  };
  return (
    (await findPageByScan(transaction, orgId, search)) ??
    fetchPageByIndex(transaction, orgId, search)
  );
}

/** Returns undefined unless the scan fills the page or reaches the last document. */
async function findPageByScan(transaction, orgId, { searchWords, documents, pageOptions }) {
  const maxScannedCount = pageOptions.limit * MAX_SCANNED_PAGE_COUNT;
  const scannedDocuments = transaction.selectFrom(
    selectFromCursor(documents, pageOptions).limit(maxScannedCount).as('documents'),
  );
  const isMatch = sql`(
    select search_vector @@ ${buildTextQuery(searchWords)} from document_texts
    where org_id = ${orgId} and document_id = documents.id)`;
  const page = await fetchPage(scannedDocuments.selectAll().where(isMatch), pageOptions);
  if (page.nextCursor) return page;

  const { scannedCount } = await scannedDocuments
    .select(sql`count(*)`.as('scannedCount'))
    .executeTakeFirstOrThrow();
  return scannedCount < maxScannedCount ? page : undefined;
}

function fetchPageByIndex(transaction, orgId, { searchWords, documents, pageOptions }) {
  // Sorted before the join, so that the join stops once the page is full.
  const matchOptions = { ...pageOptions, table: 'matches' };
  const matches = selectFromCursor(selectMatches(transaction, orgId, searchWords), matchOptions);
  const matchingDocuments = transaction
    .selectFrom(matches.selectAll().as('matches'))
    .innerJoin(documents.as('documents'), 'documents.id', 'matches.id')
    .selectAll('documents');
  return fetchPage(matchingDocuments, matchOptions);
}
