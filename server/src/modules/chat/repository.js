import { sql } from 'kysely';
import { fetchPage } from '../../pagination.js';

const MESSAGE_COLUMNS = [
  'id',
  'channel',
  'role',
  'text',
  'citations',
  'details',
  'createdAt',
  // An answer can have thousands of ids, and JSON is parsed many times faster than an array literal.
  sql`to_json(property_ids)`.as('propertyIds'),
];

/** A `conversation` is `{ orgId, userId, channel }`. Returns its newest messages first. */
export function fetchMessagePage(transaction, conversation, { cursor, limit }) {
  const query = transaction
    .selectFrom('chatMessages')
    .select(MESSAGE_COLUMNS)
    .where((builder) => builder.and(conversation));
  return fetchPage(query, {
    table: 'chatMessages',
    sortColumn: 'sequenceNumber',
    direction: 'desc',
    cursor,
    limit,
  });
}

export function insertMessage(transaction, message) {
  return transaction
    .insertInto('chatMessages')
    .values({ ...message, citations: JSON.stringify(message.citations) })
    .returning(MESSAGE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteMessages(transaction, conversation) {
  await transaction
    .deleteFrom('chatMessages')
    .where((builder) => builder.and(conversation))
    .execute();
}
