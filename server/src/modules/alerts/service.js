import { getToday } from '@lindero/domain/calendar-dates';
import { describeGroup } from './group-descriptions.js';
import { deletePushTokens, savePushToken } from './push-token-repository.js';
import { markAllRead, markGroupRead } from './read-repository.js';
import { countUnreadGroups, fetchAlertPage, fetchGroupPage } from './repository.js';

export function listAlerts({ database }, actor, filters) {
  return database.withOrgReadTransaction(actor.orgId, (transaction) =>
    fetchAlertPage(transaction, { ...filters, ...getRecipient(actor) }),
  );
}

export function listAlertGroups({ database, clock }, actor, filters) {
  const today = getToday(clock.now());
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    const page = await fetchGroupPage(transaction, { ...filters, ...getRecipient(actor) });
    const items = page.items.map((group) => ({ ...group, ...describeGroup(group, today) }));
    return { ...page, items };
  });
}

export function getAlertSummary({ database }, actor) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => ({
    unreadCount: await countUnreadGroups(transaction, getRecipient(actor)),
  }));
}

/** Marks one group as read or, without `groupKey`, all of them. Returns the new summary. */
export async function markAlertsRead(context, actor, groupKey) {
  const markRead = groupKey === undefined ? markAllRead : markGroupRead;
  await context.database.withOrgTransaction(actor.orgId, (transaction) =>
    markRead(transaction, { ...getRecipient(actor), groupKey }, context.clock.now()),
  );
  return getAlertSummary(context, actor);
}

export async function registerPushToken({ database }, actor, { platform, token }) {
  const { sessionId } = actor;
  await savePushToken(database.directory, { ...getRecipient(actor), sessionId, platform, token });
}

export async function unregisterPushToken({ database }, { sessionId }) {
  await deletePushTokens(database.directory, { sessionId });
}

function getRecipient(actor) {
  return { orgId: actor.orgId, userId: actor.id };
}
