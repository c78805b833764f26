import { deleteMessages, fetchMessagePage, insertMessage } from './repository.js';

export function listMessages({ database }, actor, channel, page) {
  return database.withOrgReadTransaction(actor.orgId, (transaction) =>
    fetchMessagePage(transaction, getConversation(actor, channel), page),
  );
}

/**
 * Stores `question` and `answer` (`{ text, propertyIds?, citations?, details? }`) in the actor's
 * history, and returns the answer's message.
 */
export function recordExchange({ database, clock }, actor, { channel, question, answer }) {
  const message = { ...getConversation(actor, channel), createdAt: clock.now() };
  return database.withOrgTransaction(actor.orgId, async (transaction) => {
    await insertMessage(transaction, { ...message, role: 'user', text: question });
    return insertMessage(transaction, { ...message, ...answer, role: 'assistant' });
  });
}

export function clearHistory({ database }, actor, channel) {
  return database.withOrgTransaction(actor.orgId, (transaction) =>
    deleteMessages(transaction, getConversation(actor, channel)),
  );
}

function getConversation(actor, channel) {
  return { orgId: actor.orgId, userId: actor.id, channel };
}
