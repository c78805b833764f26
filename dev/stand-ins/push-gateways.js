/**
 * Loopback imitations of APNs and FCM, written from their documented requests and errors. Each has
 * the `environment` that points the server at it, its `acceptedPushes`, and `queuedResponses`:
 * `{ status, headers?, body }` objects that it sends, in order, before it accepts again.
 */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { jwtVerify } from 'jose';

const APNS_SETTINGS = {
  APNS_KEY_ID: 'TESTKEY123',
  APNS_TEAM_ID: 'TESTTEAM12',
  APNS_TOPIC: 'com.example.lindero',
};
const FCM_ACCOUNT = { project_id: 'lindero-test', client_email: 'push@example.com' };

export async function startMockApns(clock) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const gateway = await startGateway(http2.createServer(), async ({ url, headers }, body) => {
    const { protectedHeader } = await jwtVerify(
      headers.authorization.replace('bearer ', ''),
      publicKey,
      {
        issuer: APNS_SETTINGS.APNS_TEAM_ID,
        maxTokenAge: '1 hour',
        currentDate: clock.now(),
      },
    );
    if (protectedHeader.kid !== APNS_SETTINGS.APNS_KEY_ID) {
      return { status: 403, body: { reason: 'InvalidProviderToken' } };
    }
    if (headers['apns-topic'] !== APNS_SETTINGS.APNS_TOPIC) {
      return { status: 400, body: { reason: 'BadTopic' } };
    }
    return gateway.receivePush({ url, headers, payload: JSON.parse(body) });
  });
  const keyFile = await gateway.writeCredentialFile(exportPem(privateKey));
  return {
    ...gateway,
    environment: { ...APNS_SETTINGS, APNS_KEY_FILE: keyFile, APNS_URL: gateway.url },
  };
}

export async function startMockFcm(clock) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = [];

  async function issueAccessToken(form) {
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
      issuer: FCM_ACCOUNT.client_email,
      audience: `${gateway.url}/token`,
      currentDate: clock.now(),
    });
    const isValidGrant =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isValidGrant) return { status: 400, body: { error: 'invalid_grant' } };
    accessTokens.push(randomUUID());
    return { status: 200, body: { access_token: accessTokens.at(-1), expires_in: 3599 } };
  }

  const gateway = await startGateway(http.createServer(), ({ url, headers }, body) => {
    if (url === '/token') return issueAccessToken(new URLSearchParams(body));
    if (!accessTokens.some((accessToken) => headers.authorization === `Bearer ${accessToken}`)) {
      return { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
    }
    return gateway.receivePush({ url, headers, payload: JSON.parse(body) });
  });
  const accountFile = await gateway.writeCredentialFile(
    JSON.stringify({
      ...FCM_ACCOUNT,
      private_key: exportPem(privateKey),
      token_uri: `${gateway.url}/token`,
    }),
  );
  return {
    ...gateway,
    environment: { FCM_SERVICE_ACCOUNT_FILE: accountFile, FCM_URL: gateway.url },
  };
}

function exportPem(privateKey) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

async function startGateway(server, handleRequest) {
  const credentialDirectory = await mkdtemp(path.join(tmpdir(), 'lindero-push-'));
  const sockets = [];
  const acceptedPushes = [];
  const queuedResponses = [];
  const dropConnections = () => sockets.splice(0).forEach((socket) => socket.destroy());

  server.on('connection', (socket) => sockets.push(socket));
  server.on('request', async (request, response) => {
    const { status, headers, body } = await handleRequest(request, await readText(request));
    response.writeHead(status, headers).end(body && JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    acceptedPushes,
    queuedResponses,
    dropConnections,
    countConnections: () => sockets.length,
    receivePush(push) {
      if (queuedResponses.length > 0) return queuedResponses.shift();
      acceptedPushes.push(push);
      return { status: 200 };
    },
    async writeCredentialFile(content) {
      const filePath = path.join(credentialDirectory, 'credential');
      await writeFile(filePath, content);
      return filePath;
    },
    async close() {
      dropConnections();
      await once(server.close(), 'close');
      await rm(credentialDirectory, { recursive: true });
    },
  };
}
