import { fetchPage } from '../../pagination.js';

/** A `conversation` is `{ orgId, userId, channel }`. Returns its newest messages first. */
export function fetchMessagePage(transaction, conversation, { cursor, limit }) {
  const query = transaction
    .selectFrom('chatMessages')
    .selectAll()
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
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteMessages(transaction, conversation) {
  await transaction
    .deleteFrom('chatMessages')
    .where((builder) => builder.and(conversation))
    .execute();
}
