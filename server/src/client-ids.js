/**
 * A client can choose the `id` of a row that it creates. If the response is lost and it repeats the
 * request, the service finds that row and writes nothing.
 */
import { idSchema } from '@lindero/domain/field-schemas';

export function acceptClientId(bodySchema) {
  return bodySchema.safeExtend({
    id: idSchema.optional().describe('The id of the new row. A repeated one creates nothing'),
  });
}

export async function isAlreadyCreated(transaction, table, { orgId, id }) {
  if (id === undefined) return false;
  const row = await transaction
    .selectFrom(table)
    .select('id')
    .where((builder) => builder.and({ orgId, id }))
    .executeTakeFirst();
  return row !== undefined;
}
