import {
  deleteAttempts,
  deleteExpiredSecretsAndAttempts,
  deleteIdleSessions,
  deleteSession,
  findSessionUser,
  insertSession,
  updateSession,
} from './repository.js';
import { generateToken, hashSecret } from './secrets.js';

const MS_PER_HOUR = 3_600_000;
const IDLE_TIMEOUT_MS_BY_KIND = { phone: 90 * 24 * MS_PER_HOUR, console: 12 * MS_PER_HOUR };

/** Returns the token of a new session. `kind` is `phone` or `console`. */
export async function createSession({ database, clock }, user, kind) {
  const token = generateToken();
  await insertSession(database.directory, {
    orgId: user.orgId,
    userId: user.id,
    kind,
    tokenHash: hashSecret(token),
    lastUsedAt: clock.now(),
  });
  await deleteAttempts(database.directory, user.email);
  return token;
}

/** Returns the actor `{ id, orgId, role, email, displayName, sessionId }` of `token`, or null. */
export async function findActor({ database, clock }, token, kind) {
  const sessionUser = await findSessionUser(database.directory, {
    tokenHash: hashSecret(token),
    kind,
  });
  if (!sessionUser) return null;
  const { lastUsedAt, ...actor } = sessionUser;
  const idleMs = clock.now() - new Date(lastUsedAt);
  if (idleMs > IDLE_TIMEOUT_MS_BY_KIND[kind]) return null;
  if (idleMs > MS_PER_HOUR)
    await updateSession(database.directory, actor.sessionId, { lastUsedAt: clock.now() });
  return actor;
}

export async function endSession({ database }, actor) {
  await deleteSession(database.directory, actor.sessionId);
}

export async function purgeExpiredCredentials({ database, clock }) {
  for (const [kind, idleTimeoutMs] of Object.entries(IDLE_TIMEOUT_MS_BY_KIND)) {
    await deleteIdleSessions(database.directory, {
      kind,
      lastUsedBefore: new Date(clock.now() - idleTimeoutMs),
    });
  }
  await deleteExpiredSecretsAndAttempts(database.directory, clock.now());
}
