import { sql } from 'kysely';

// PostgreSQL accepts 65,535 parameters a statement.
const ROWS_PER_INSERT = 1000;

/** Makes concurrent imports run one at a time, without blocking readers. */
export async function lockStatutes(transaction) {
  await sql`lock table legal_statutes in exclusive mode`.execute(transaction);
}

export async function upsertStatute(transaction, statute) {
  await transaction
    .insertInto('legalStatutes')
    .values(statute)
    .onConflict((conflict) => conflict.column('slug').doUpdateSet(statute))
    .execute();
}

/** Inserts `sources`. One with a stored `id` keeps its text and takes the new edition's fields. */
export async function upsertSources(transaction, sources) {
  const editionColumns = [
    'title',
    'jurisdiction',
    'publishedOn',
    'position',
    'headings',
    'hasVoidedText',
    'chunkEmbedding',
  ];
  const changes = Object.fromEntries(
    editionColumns.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  for (let offset = 0; offset < sources.length; offset += ROWS_PER_INSERT) {
    await transaction
      .insertInto('legalSources')
      .values(sources.slice(offset, offset + ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
      .execute();
  }
}

export async function markSourcesReplaced(transaction, sourceIds) {
  await transaction
    .updateTable('legalSources')
    .set({ isReplaced: true })
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(sourceIds))))
    .execute();
}
