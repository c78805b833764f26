import { readFile } from 'node:fs/promises';
import { ConfigError } from '../../config.js';

// Both gateways' bearer tokens last an hour, and APNs refuses a renewal within 20 minutes.
const BEARER_TOKEN_LIFETIME_MS = 45 * 60_000;

/** Returns `parseContent` of the file that `config[variableName]` names, or throws a ConfigError. */
export async function readCredentialFile(config, variableName, parseContent) {
  try {
    return await parseContent(await readFile(config[variableName], 'utf8'));
  } catch (error) {
    // A parser's message can quote the private key, so only the error's code or name is shown.
    throw new ConfigError(
      `Invalid configuration: ${variableName}: cannot load ${config[variableName]} (${error.code || error.name})`,
    );
  }
}

/** Caches the result of `createToken()`. Concurrent callers share one call, and a failure is not kept. */
export function createBearerTokenCache(clock, createToken) {
  let tokenPromise;
  let expiresAtMs = 0;
  return {
    async getToken() {
      if (clock.now() >= expiresAtMs) {
        expiresAtMs = clock.now().getTime() + BEARER_TOKEN_LIFETIME_MS;
        tokenPromise = createToken();
      }
      try {
        return await tokenPromise;
      } catch (error) {
        this.invalidateToken();
        throw error;
      }
    },
    invalidateToken() {
      expiresAtMs = 0;
    },
  };
}
