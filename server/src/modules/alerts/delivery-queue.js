/**
 * A delivery is `{ orgId, userId, digestOn }` for a daily run, or `{ orgId, userId, groupKey }` for
 * one inbox row. Its job reads the alerts when it runs, so a retry omits those cancelled since.
 */
import { fetchPushTokens } from './push-token-repository.js';

export const EMAIL_JOB_NAME = 'send-alert-email';
export const PUSH_JOB_NAME = 'send-alert-push';

export async function enqueueEmail({ jobQueue }, transaction, delivery) {
  await jobQueue.enqueueJob(transaction, EMAIL_JOB_NAME, delivery);
}

/** Each phone has its own job, so that retrying one does not repeat the push on another. */
export async function enqueuePushes({ jobQueue }, transaction, delivery) {
  const { orgId, userId } = delivery;
  for (const { sessionId } of await fetchPushTokens(transaction, { orgId, userId })) {
    await jobQueue.enqueueJob(transaction, PUSH_JOB_NAME, { ...delivery, sessionId });
  }
}
