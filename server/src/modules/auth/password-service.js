import { saveOneTimeSecret } from './repository.js';
import { generateToken, hashSecret } from './secrets.js';

const LINK_LIFETIME_HOURS = 72;

/** Returns a single-use link to the page where `user` sets a password. */
export async function createSetPasswordLink({ database, clock, config }, user) {
  const token = generateToken();
  await saveOneTimeSecret(database.directory, {
    orgId: user.orgId,
    userId: user.id,
    purpose: 'set_password',
    secretHash: hashSecret(token),
    expiresAt: new Date(clock.now().getTime() + LINK_LIFETIME_HOURS * 3_600_000),
  });
  return `${config.PUBLIC_URL}/console/set-password?token=${token}`;
}
