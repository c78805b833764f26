const UPDATED_COLUMNS = [
  'name',
  'street',
  'municipality',
  'state',
  'postalCode',
  'cadastralKey',
  'type',
  'updatedAt',
];

/** Inserts each of `properties`, or updates the one that has its id. */
export async function upsertProperties(transaction, properties) {
  await transaction
    .insertInto('properties')
    .values(properties)
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'id'])
        .doUpdateSet((builder) =>
          Object.fromEntries(
            UPDATED_COLUMNS.map((column) => [column, builder.ref(`excluded.${column}`)]),
          ),
        ),
    )
    .execute();
}
