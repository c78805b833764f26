import { sql } from 'kysely';

export async function insertSession(executor, session) {
  await executor.insertInto('sessions').values(session).execute();
}

/** Returns the session's user with `sessionId` and `lastUsedAt`, if that user is active. */
export function findSessionUser(executor, { tokenHash, kind }) {
  return executor
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'users.orgId',
      'role',
      'email',
      'displayName',
      'sessions.id as sessionId',
      'lastUsedAt',
    ])
    .where('tokenHash', '=', tokenHash)
    .where('kind', '=', kind)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function updateSession(executor, sessionId, values) {
  await executor.updateTable('sessions').set(values).where('id', '=', sessionId).execute();
}

export async function deleteSession(executor, sessionId) {
  await executor.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Deletes the user's sessions, and the emailed secrets that could start another. */
export async function deleteUserCredentials(executor, userId) {
  await executor.deleteFrom('sessions').where('userId', '=', userId).execute();
  await executor.deleteFrom('oneTimeSecrets').where('userId', '=', userId).execute();
}

export async function deleteIdleSessions(executor, { kind, lastUsedBefore }) {
  await executor
    .deleteFrom('sessions')
    .where('kind', '=', kind)
    .where('lastUsedAt', '<', lastUsedBefore)
    .execute();
}

export async function saveOneTimeSecret(executor, secret) {
  await executor
    .insertInto('oneTimeSecrets')
    .values(secret)
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(secret))
    .execute();
}

/** Returns the active user who owns the unexpired secret whose columns equal `criteria`. */
export function findSecretOwner(executor, criteria, now) {
  return executor
    .selectFrom('oneTimeSecrets')
    .innerJoin('users', 'users.id', 'oneTimeSecrets.userId')
    .select(['users.id', 'users.orgId', 'role', 'email', 'displayName'])
    .where((builder) => builder.and(criteria))
    .where('expiresAt', '>', now)
    .where('active', '=', true)
    .executeTakeFirst();
}

/** Deletes the unexpired secret whose columns equal `criteria`, and returns its owner's ids. */
export function consumeOneTimeSecret(executor, criteria, now) {
  return executor
    .deleteFrom('oneTimeSecrets')
    .where((builder) => builder.and(criteria))
    .where('expiresAt', '>', now)
    .returning(['orgId', 'userId'])
    .executeTakeFirst();
}

/** Returns the attempt count of the current window. A new window ends at `expiresAt`. */
export async function incrementAttemptCount(executor, { action, email, now, expiresAt }) {
  const isExpired = sql`sign_in_attempts.expires_at <= ${now}`;
  const { attemptCount } = await executor
    .insertInto('signInAttempts')
    .values({ action, email, attemptCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.columns(['action', 'email']).doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else sign_in_attempts.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else sign_in_attempts.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

export async function deleteAttempts(executor, email) {
  await executor.deleteFrom('signInAttempts').where('email', '=', email).execute();
}

export async function deleteExpiredSecretsAndAttempts(executor, now) {
  await executor.deleteFrom('oneTimeSecrets').where('expiresAt', '<=', now).execute();
  await executor.deleteFrom('signInAttempts').where('expiresAt', '<=', now).execute();
}
