import { sql } from 'kysely';
import { createNotFoundError } from '../../errors.js';

const SLICE_BYTES = 32_768;

/** Returns a string that changes at each import, and is empty when nothing is imported. */
export async function fetchCorpusRevision(directory) {
  const statutes = await directory
    .selectFrom('legalStatutes')
    .select('revision')
    .distinct()
    .orderBy('revision')
    .execute();
  return statutes.map((statute) => statute.revision).join();
}

export function fetchStatutes(directory) {
  return directory
    .selectFrom('legalStatutes')
    .selectAll()
    .select((builder) =>
      selectCurrentSources(builder, builder.ref('legalStatutes.slug'))
        .select('id')
        .orderBy('position')
        .limit(1)
        .as('firstSourceId'),
    )
    .orderBy('slug')
    .execute();
}

export function fetchCurrentSources(directory, statuteSlug) {
  return (
    selectCurrentSources(directory, statuteSlug)
      .select(['id', 'statuteSlug', 'article', 'headings', 'text'])
      // JSON is parsed several times faster than an array literal.
      .select(sql`to_json(chunk_embedding)`.as('chunkEmbedding'))
      .orderBy('position')
      .execute()
  );
}

export function fetchSources(directory, sourceIds) {
  return directory
    .selectFrom('legalSources')
    .selectAll()
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(sourceIds))))
    .execute();
}

export function fetchSource(directory, sourceId) {
  return directory
    .selectFrom('legalSources')
    .innerJoin('legalStatutes', 'slug', 'statuteSlug')
    .selectAll('legalSources')
    .select('officialUrl')
    .where('id', '=', sourceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos esa fuente'));
}

/** Returns the source in force that matches `filter`: `{ position }` or `{ article }`. */
export function findSourceLink(directory, statuteSlug, filter) {
  return selectCurrentSources(directory, statuteSlug)
    .select(['id', 'article', 'position'])
    .where((builder) => builder.and(filter))
    .executeTakeFirst();
}

/** Reads the bytes in slices, because `pg` needs many times the size of a value to decode it. */
export async function findSearchIndexContent(directory, releaseHash) {
  const { rows } = await sql`
    select substring(content from start for ${SLICE_BYTES}) as slice
    from legal_search_indexes, generate_series(1, length(content), ${SLICE_BYTES}) as start
    where release_hash = ${releaseHash}
    order by start`.execute(directory);
  return rows.length > 0 ? Buffer.concat(rows.map((row) => row.slice)) : undefined;
}

export async function replaceSearchIndex(transaction, searchIndex) {
  await transaction.deleteFrom('legalSearchIndexes').execute();
  await transaction.insertInto('legalSearchIndexes').values(searchIndex).execute();
}

function selectCurrentSources(queryCreator, statuteSlug) {
  return queryCreator
    .selectFrom('legalSources')
    .where('statuteSlug', '=', statuteSlug)
    .where((builder) => builder.not(builder.ref('isReplaced')));
}
