import { RequestError } from '../../errors.js';
import { incrementAttemptCount } from './repository.js';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_BY_ACTION = { verify_password: 10, verify_code: 5, send_email: 5 };

/** The per-address limit is high because a whole office can share one address. */
export const SIGN_IN_RATE_LIMIT = { max: 600, timeWindow: '1 minute' };

/** Counts an attempt for `email` across all processes, and throws 429 above the action's limit. */
export async function recordAttempt({ database, clock }, action, email) {
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + WINDOW_MINUTES * 60_000);
  const attemptCount = await incrementAttemptCount(database.directory, {
    action,
    email,
    now,
    expiresAt,
  });
  if (attemptCount > MAX_ATTEMPTS_BY_ACTION[action]) {
    throw new RequestError(
      429,
      'too_many_attempts',
      `Demasiados intentos. Espera ${WINDOW_MINUTES} minutos e inténtalo de nuevo`,
    );
  }
}
