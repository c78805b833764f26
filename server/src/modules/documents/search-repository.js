import { sql } from 'kysely';
import { fetchPage, selectFromCursor } from '../../pagination.js';
import { NEWEST_UPLOAD_FIRST, selectListedDocuments } from './repository.js';
import { buildTextQuery, selectMatches } from './text-repository.js';

const SAMPLE_SIZE = 200;
// With fewer matches in the sample, the index is faster than a scan.
const MIN_SAMPLE_MATCH_COUNT = 8;
const MAX_SCANNED_PAGE_COUNT = 40;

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

/** Returns undefined unless the documents are few, or match so often that a scan fills the page. */
async function findPageByScan(transaction, orgId, { searchWords, documents, pageOptions }) {
  const selectFirstDocuments = (count) =>
    transaction.selectFrom(selectFromCursor(documents, pageOptions).limit(count).as('documents'));
  const isMatch = sql`(
    select search_vector @@ ${buildTextQuery(searchWords)} from document_texts
    where org_id = ${orgId} and document_id = documents.id)`;
  const scanDocuments = (count) =>
    fetchPage(selectFirstDocuments(count).selectAll().where(isMatch), pageOptions);

  const { documentCount, matchCount } = await selectFirstDocuments(SAMPLE_SIZE)
    .select([
      sql`count(*)`.as('documentCount'),
      sql`count(*) filter (where ${isMatch})`.as('matchCount'),
    ])
    .executeTakeFirstOrThrow();
  if (documentCount < SAMPLE_SIZE) return scanDocuments(SAMPLE_SIZE);
  if (matchCount < MIN_SAMPLE_MATCH_COUNT) return undefined;
  const page = await scanDocuments(pageOptions.limit * MAX_SCANNED_PAGE_COUNT);
  return page.nextCursor ? page : undefined;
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
