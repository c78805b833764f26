import { sql } from 'kysely';
import { findSnippet, listCompletions } from './text-search.js';

// Keeps the generated tsvector under PostgreSQL's limit of 1 MB.
const MAX_INDEXED_CHARACTERS = 400_000;
// The trigger replace_passages splits only a longer text.
const MAX_UNSPLIT_CHARACTERS = 2000;

export async function saveDocumentText(transaction, orgId, documentId, text) {
  const content = text.normalize('NFC').slice(0, MAX_INDEXED_CHARACTERS).replaceAll('\0', '');
  await transaction
    .insertInto('documentTexts')
    .values({ orgId, documentId, content })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'documentId']).doUpdateSet({ content: sql`excluded.content` }),
    )
    .execute();
}

/** Returns a tsquery for all of `words` or, with the `operator` `|`, any. The last can be a prefix. */
export function buildTextQuery(words, operator = '&') {
  if (words.length === 0) return sql`''::tsquery`;
  const lastWord = words.at(-1);
  // Each alternative repeats the other words, so that they match alone if the last is a stop word.
  const alternatives = [`${lastWord}:*`, ...listCompletions(lastWord)].map((term) =>
    words.with(-1, term).join(` ${operator} `),
  );
  return sql`to_tsquery('spanish_unaccent', ${alternatives.join(' | ')})`;
}

/** Selects the `documentId` of each document that contains every one of `words`. */
export function selectMatchingDocumentIds(transaction, orgId, words) {
  return selectMatches(transaction, orgId, words).select('id as documentId');
}

/** Starts a query from `matches`: the `id` and `uploadedAt` of the documents that contain `words`. */
export function selectMatches(transaction, orgId, words) {
  return transaction.selectFrom(
    sql`find_matching_documents(${orgId}, ${buildTextQuery(words)})`.as('matches'),
  );
}

/**
 * Returns a Map from document id to a snippet. It quotes the first passage that has all of `words`
 * or, failing that, the first that has any of them.
 */
export async function fetchSnippets(transaction, orgId, documentIds, words) {
  const selectPassage = (textQuery) => sql`(
    select content from document_passages
    where org_id = ${orgId} and document_id = document_texts.document_id
      and search_vector @@ ${textQuery}
    order by word_index limit 1)`;
  const passage = sql`coalesce(
    ${selectPassage(buildTextQuery(words))},
    ${selectPassage(buildTextQuery(words, '|'))},
    left(content, ${MAX_UNSPLIT_CHARACTERS}))`;
  const rows = await transaction
    .selectFrom('documentTexts')
    .select(['documentId', passage.as('passage')])
    .where('orgId', '=', orgId)
    .where('documentId', '=', sql`any(${documentIds})`)
    .execute();
  return new Map(rows.map((row) => [row.documentId, findSnippet(row.passage, words)]));
}
