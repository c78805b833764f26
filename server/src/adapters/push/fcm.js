import { PUSH_CHANNEL_ID } from '@lindero/domain/alerts';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { PermanentError, RetryAfterError } from '../../errors.js';
import { createBearerTokenCache, readCredentialFile } from './credentials.js';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const OAUTH_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const OAUTH_TIMEOUT_MS = 10_000;
const ASSERTION_LIFETIME_MS = 10 * 60_000;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

/** Returns a client of the FCM HTTP v1 API, or null when `config` has no service account. */
export async function createFcmGateway({ config, clock }) {
  if (!config.FCM_SERVICE_ACCOUNT_FILE) return null;
  const account = await readCredentialFile(config, 'FCM_SERVICE_ACCOUNT_FILE', parseServiceAccount);
  const tokenCache = createBearerTokenCache(clock, () => fetchAccessToken(account, clock.now()));
  const sendUrl = new URL(`/v1/projects/${account.projectId}/messages:send`, config.FCM_URL);

  return {
    async sendPush({ token, title, body, data }, signal) {
      // Android displays `notification` itself, and expo-notifications copies `data` to `content.data`.
      const message = {
        token,
        notification: { title, body },
        data,
        android: { priority: 'HIGH', notification: { channel_id: PUSH_CHANNEL_ID } },
      };
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await tokenCache.getToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message }),
        signal,
      });
      const responseText = await response.text();
      if (response.ok) return 'sent';
      if (isInvalidTokenResponse(response.status, responseText)) return 'invalid_token';
      if (response.status === 401) tokenCache.invalidateToken();
      throw createResponseError(response, responseText, clock.now());
    },
  };
}

async function parseServiceAccount(json) {
  const account = serviceAccountSchema.parse(JSON.parse(json));
  return {
    projectId: account.project_id,
    clientEmail: account.client_email,
    tokenUrl: account.token_uri,
    privateKey: await importPKCS8(account.private_key, 'RS256'),
  };
}

async function fetchAccessToken({ clientEmail, tokenUrl, privateKey }, now) {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
    .sign(privateKey);
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: OAUTH_GRANT_TYPE, assertion }),
    signal: AbortSignal.timeout(OAUTH_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(
      `${tokenUrl} responded with status ${response.status}: ${await response.text()}`,
    );
  }
  return (await response.json()).access_token;
}

function createResponseError({ status, headers }, responseText, now) {
  const message = `FCM responded with status ${status}: ${responseText}`;
  if (status === 400 || responseText.includes('SENDER_ID_MISMATCH'))
    return new PermanentError(message);
  const delaySeconds = parseRetryAfter(headers.get('retry-after') ?? '0', now);
  return delaySeconds > 0 ? new RetryAfterError(message, delaySeconds) : new Error(message);
}

/** Returns a delay in seconds. `header` is a number of seconds or an HTTP date. */
function parseRetryAfter(header, now) {
  return /^\d+$/.test(header) ? Number(header) : Math.ceil((Date.parse(header) - now) / 1000);
}

/** INVALID_ARGUMENT also reports a malformed message, so it counts only when it names the token. */
function isInvalidTokenResponse(status, responseText) {
  if (status !== 400 && status !== 404) return false;
  const { message, details = [] } = JSON.parse(responseText).error;
  return (
    /not a valid FCM registration token/.test(message) ||
    details.some(
      ({ errorCode, fieldViolations = [] }) =>
        errorCode === 'UNREGISTERED' ||
        fieldViolations.some(({ field }) => field === 'message.token'),
    )
  );
}
