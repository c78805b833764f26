import { sql } from 'kysely';

// Keeps the generated tsvector under PostgreSQL's limit of 1 MB.
const MAX_INDEXED_CHARACTERS = 400_000;

export async function saveDocumentText(transaction, orgId, documentId, text) {
  const content = text.slice(0, MAX_INDEXED_CHARACTERS).replaceAll('\0', '');
  await transaction
    .insertInto('documentTexts')
    .values({ orgId, documentId, content })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'documentId']).doUpdateSet({ content: sql`excluded.content` }),
    )
    .execute();
}

/** Selects the documents that contain every one of `words`. The last word can be a prefix. */
export function selectMatchingDocumentIds(transaction, orgId, words) {
  const textQuery = words.length === 0 ? '' : `${words.join(' & ')}:*`;
  return transaction
    .selectFrom('documentTexts')
    .select('documentId')
    .where('orgId', '=', orgId)
    .where('searchVector', '@@', sql`to_tsquery('spanish_unaccent', ${textQuery})`);
}

/** Returns a Map from document id to text. */
export async function fetchDocumentTexts(transaction, orgId, documentIds) {
  const rows = await transaction
    .selectFrom('documentTexts')
    .select(['documentId', 'content'])
    .where('orgId', '=', orgId)
    .where('documentId', '=', sql`any(${documentIds})`)
    .execute();
  return new Map(rows.map((row) => [row.documentId, row.content]));
}
