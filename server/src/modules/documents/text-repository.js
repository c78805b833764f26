import { sql } from 'kysely';

// Keeps the generated tsvector under PostgreSQL's limit of 1 MB.
const MAX_INDEXED_CHARACTERS = 400_000;
const MAX_LISTED_MATCH_COUNT = 1000;
const EXCERPT_LENGTH = 800;
const EXCERPT_LENGTH_BEFORE_MATCH = 200;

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

/**
 * Returns a condition on `documents.id` for the documents that match `words`. PostgreSQL
 * overestimates a prefix's matches, and would walk every document in date order to fill a page of a
 * rare word. So a few matches are listed first, and only many are left to its plan.
 */
export async function buildTextCondition(transaction, orgId, words) {
  const matches = await transaction
    .with(
      (builder) => builder('matches').materialized(),
      (builder) => selectMatchingDocumentIds(builder, orgId, words),
    )
    .selectFrom('matches')
    .select('documentId')
    .limit(MAX_LISTED_MATCH_COUNT)
    .execute();
  return matches.length < MAX_LISTED_MATCH_COUNT
    ? sql`id = any(${matches.map((match) => match.documentId)})`
    : sql`id in ${selectMatchingDocumentIds(transaction, orgId, words)}`;
}

/**
 * Returns a Map from document id to the text around the first of `patterns` that it matches. The
 * whole texts of a page of deeds would be tens of megabytes.
 */
export async function fetchDocumentExcerpts(transaction, orgId, documentIds, patterns) {
  const positions = patterns.map(
    (pattern) => sql`nullif(regexp_instr(content, ${`(?i)${pattern}`}), 0)`,
  );
  const start = sql`coalesce(${sql.join([...positions, sql`1`])}) - ${EXCERPT_LENGTH_BEFORE_MATCH}`;
  const rows = await transaction
    .selectFrom('documentTexts')
    .select(['documentId', sql`substr(content, ${start}, ${EXCERPT_LENGTH})`.as('excerpt')])
    .where('orgId', '=', orgId)
    .where('documentId', '=', sql`any(${documentIds})`)
    .execute();
  return new Map(rows.map((row) => [row.documentId, row.excerpt]));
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
