import { createHash, randomBytes, randomInt } from 'node:crypto';
import { MAGIC_CODE_LENGTH } from '@lindero/domain/accounts';
import { hash, verify } from '@node-rs/argon2';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function generateMagicCode() {
  return String(randomInt(10 ** MAGIC_CODE_LENGTH)).padStart(MAGIC_CODE_LENGTH, '0');
}

export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

/** Uses the library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, password.normalize('NFKC'));
}
