import { getToday } from '@lindero/domain/calendar-dates';
import { fetchUser } from '../users/repository.js';
import { countExpiredDocuments } from './daily-run-repository.js';
import { describeGroup } from './group-descriptions.js';
import { buildEmail, buildPush } from './messages.js';
import { deletePushTokens, fetchPushTokens } from './push-token-repository.js';
import { fetchUrgentGroups } from './repository.js';

const MAX_LISTED_GROUP_COUNT = 30;

export async function sendAlertEmail(context, delivery) {
  const content = await loadContent(context, delivery);
  if (content) await context.mailer.sendMail(buildEmail(content));
}

export async function sendAlertPush(context, { sessionId, ...delivery }) {
  const { directory } = context.database;
  const [device] = await fetchPushTokens(directory, { sessionId });
  const content = device && (await loadContent(context, delivery));
  if (!content) return;
  const { platform, token } = device;
  const outcome = await context.pushSender.sendPush({ platform, token, ...buildPush(content) });
  if (outcome === 'invalid_token') {
    context.logger.warn({ sessionId, platform }, 'The push gateway rejected the device token');
    await deletePushTokens(directory, { token });
  }
}

/** Returns null when the user or every alert of the delivery has since become inactive. */
function loadContent({ database, clock }, delivery) {
  const { orgId, userId, digestOn } = delivery;
  const today = getToday(clock.now());
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    const user = await fetchUser(transaction, orgId, userId);
    const groups = await fetchUrgentGroups(transaction, delivery, MAX_LISTED_GROUP_COUNT);
    if (!user.active || groups.length === 0) return null;
    return {
      user,
      groups: groups.map((group) => describeGroup(group, today)),
      groupCount: groups[0].groupCount,
      expiredCount: digestOn ? await countExpiredDocuments(transaction, orgId, today) : 0,
    };
  });
}
