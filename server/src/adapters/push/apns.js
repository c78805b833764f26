import http2 from 'node:http2';
import { importPKCS8, SignJWT } from 'jose';
import { ConfigError } from '../../config.js';
import { PermanentError } from '../../errors.js';
import { createBearerTokenCache, readCredentialFile } from './credentials.js';

const VARIABLE_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'];
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];
const PERMANENT_REASONS = ['DeviceTokenNotForTopic', 'Forbidden', 'PayloadTooLarge'];
const IDLE_TIMEOUT_MS = 10 * 60_000;
const PING_TIMEOUT_MS = 10_000;

/** Returns a client of Apple's HTTP/2 provider API, or null when `config` has no APNs settings. */
export async function createApnsGateway({ config, clock, logger }) {
  const missingNames = VARIABLE_NAMES.filter((name) => !config[name]);
  if (missingNames.length === VARIABLE_NAMES.length) return null;
  if (missingNames.length > 0) {
    throw new ConfigError(`Invalid configuration: APNs also needs ${missingNames.join(', ')}`);
  }

  const privateKey = await readCredentialFile(config, 'APNS_KEY_FILE', (pem) =>
    importPKCS8(pem, 'ES256'),
  );
  const tokenCache = createBearerTokenCache(clock, () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.APNS_KEY_ID })
      .setIssuer(config.APNS_TEAM_ID)
      .setIssuedAt(clock.now())
      .sign(privateKey),
  );
  const sendRequest = createHttp2Client(config.APNS_URL, { clock, logger });

  return {
    async sendPush({ token, title, body, data }, signal) {
      const headers = {
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(token)}`,
        authorization: `bearer ${await tokenCache.getToken()}`,
        'apns-topic': config.APNS_TOPIC,
        'apns-push-type': 'alert',
      };
      // On iOS, expo-notifications reads `content.data` from the top-level key `body`.
      const payload = { aps: { alert: { title, body }, sound: 'default' }, body: data };
      const { status, responseText } = await sendRequest(headers, JSON.stringify(payload), signal);
      if (status === 200) return 'sent';
      const { reason } = status < 500 ? JSON.parse(responseText) : {};
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
      if (reason === 'ExpiredProviderToken') tokenCache.invalidateToken();
      const ErrorClass = PERMANENT_REASONS.includes(reason) ? PermanentError : Error;
      throw new ErrorClass(`APNs responded with status ${status}: ${responseText}`);
    },
  };
}

/** Reuses one connection, as Apple requires, and opens another once it closes. */
function createHttp2Client(origin, { clock, logger }) {
  let currentSession = null;

  function getSession() {
    if (currentSession && !currentSession.closed && !currentSession.destroyed)
      return currentSession;
    const session = http2.connect(origin);
    session.on('error', (error) => logger.warn({ err: error }, 'APNs connection lost'));
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    currentSession = session;
    return session;
  }

  return async function sendRequest(headers, body, signal) {
    const session = getSession();
    try {
      return await readResponse(session.request(headers, { signal }).end(body));
    } catch (error) {
      destroyIfUnresponsive(session, clock.createTimeoutSignal(PING_TIMEOUT_MS));
      throw error;
    }
  };
}

/** Other requests share `session`, so one failure ends it only if it does not answer a ping either. */
function destroyIfUnresponsive(session, timeoutSignal) {
  if (session.destroyed) return;
  const destroySession = () => session.destroy();
  timeoutSignal.addEventListener('abort', destroySession);
  session.ping((error) => {
    if (!error) timeoutSignal.removeEventListener('abort', destroySession);
  });
}

/** A lost connection can close `stream` with neither a response nor an error. */
function readResponse(stream) {
  return new Promise((resolve, reject) => {
    let status;
    let responseText = '';
    stream.setEncoding('utf8');
    stream.on('response', (headers) => (status = headers[':status']));
    stream.on('data', (chunk) => (responseText += chunk));
    stream.on('error', reject);
    stream.on('close', () => {
      if (status) resolve({ status, responseText });
      else reject(new Error(`The APNs stream closed with code ${stream.rstCode} and no response`));
    });
  });
}
