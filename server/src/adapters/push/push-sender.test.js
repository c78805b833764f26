import { createManualClock } from '@lindero/dev/stand-ins/manual-clock';
import { startMockApns, startMockFcm } from '@lindero/dev/stand-ins/push-gateways';
import { waitUntil } from '@lindero/dev/testing/wait-until';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { PermanentError } from '../../errors.js';
import { createLogger } from '../logger.js';
import { createPushSender } from './push-sender.js';

const MS_PER_MINUTE = 60_000;
const MESSAGE = { title: 'Predial vence mañana', body: 'Torre Niza' };
const DATA = { targetType: 'document', targetId: '1' };

const clock = createManualClock('2027-01-08T18:00:00.000Z');
const gateways = { ios: await startMockApns(clock), android: await startMockFcm(clock) };
let pushSender;

beforeEach(async () => {
  for (const gateway of Object.values(gateways)) gateway.acceptedPushes.length = 0;
  pushSender = await createSender();
});

afterAll(() => Promise.all(Object.values(gateways).map((gateway) => gateway.close())));

function createSender(overrides) {
  const config = { ...gateways.ios.environment, ...gateways.android.environment, ...overrides };
  return createPushSender({ config, clock, logger: createLogger('silent') });
}

function sendPush(platform) {
  return pushSender.sendPush({ platform, token: 'a1b2', ...MESSAGE, data: DATA });
}

async function startUnansweredPush(platform) {
  const { queuedResponses } = gateways[platform];
  queuedResponses.push(new Promise(() => {}));
  const pushPromise = sendPush(platform);
  await waitUntil('the gateway has the request', () => queuedResponses.length === 0);
  return { pushPromise };
}

test('sends APNs an alert with the data under the key body', async () => {
  await sendPush('ios');

  expect(gateways.ios.acceptedPushes).toMatchObject([
    {
      url: '/3/device/a1b2',
      headers: { 'apns-push-type': 'alert' },
      payload: { aps: { alert: MESSAGE }, body: DATA },
    },
  ]);
});

test('sends FCM a notification message with flat data', async () => {
  await sendPush('android');

  expect(gateways.android.acceptedPushes).toMatchObject([
    {
      url: '/v1/projects/lindero-test/messages:send',
      payload: { message: { token: 'a1b2', notification: MESSAGE, data: DATA } },
    },
  ]);
});

test.each([
  ['ios', 410, { reason: 'Unregistered' }],
  ['ios', 400, { reason: 'BadDeviceToken' }],
  ['android', 404, { error: { details: [{ errorCode: 'UNREGISTERED' }] } }],
  ['android', 400, { error: { details: [{ fieldViolations: [{ field: 'message.token' }] }] } }],
  [
    'android',
    400,
    { error: { message: 'The registration token is not a valid FCM registration token' } },
  ],
])('reports an invalid %s token for the response %i %j', async (platform, status, body) => {
  gateways[platform].queuedResponses.push({ status, body });

  expect(await sendPush(platform)).toBe('invalid_token');
});

test.each([
  ['ios', 503, { reason: 'ServiceUnavailable' }],
  ['ios', 400, { reason: 'BadTopic' }],
  ['android', 500, { error: { details: [{ errorCode: 'INTERNAL' }] } }],
  ['android', 429, { error: { details: [{ errorCode: 'QUOTA_EXCEEDED' }] } }],
])('allows a retry on %s after the response %i %j', async (platform, status, body) => {
  gateways[platform].queuedResponses.push({ status, body });

  await expect(sendPush(platform)).rejects.toSatisfy(
    (error) => error.message.includes(`status ${status}`) && !(error instanceof PermanentError),
  );
});

test.each([
  ['ios', 400, { reason: 'DeviceTokenNotForTopic' }],
  ['ios', 413, { reason: 'PayloadTooLarge' }],
  ['android', 400, { error: { message: 'Request contains an invalid argument.' } }],
  ['android', 403, { error: { details: [{ errorCode: 'SENDER_ID_MISMATCH' }] } }],
])('fails permanently on %s for the response %i %j', async (platform, status, body) => {
  gateways[platform].queuedResponses.push({ status, body });

  await expect(sendPush(platform)).rejects.toThrow(PermanentError);
});

test.each([
  ['a number of seconds', () => '7200'],
  ['a date', () => new Date(clock.now().getTime() + 120 * MS_PER_MINUTE).toUTCString()],
])("reads FCM's Retry-After as %s", async (description, buildHeader) => {
  gateways.android.queuedResponses.push({ status: 503, headers: { 'retry-after': buildHeader() } });

  await expect(sendPush('android')).rejects.toMatchObject({ delaySeconds: 7200 });
});

test('keeps the APNs connection after one request times out', async () => {
  const { pushPromise } = await startUnansweredPush('ios');
  const connectionCount = gateways.ios.countConnections();
  clock.advanceTime(MS_PER_MINUTE);
  await expect(pushPromise).rejects.toThrow(/abort/);

  await sendPush('ios');
  clock.advanceTime(MS_PER_MINUTE);
  await sendPush('ios');

  expect(gateways.ios.countConnections()).toBe(connectionCount);
});

describe.each(['ios', 'android'])('the %s gateway client', (platform) => {
  const { acceptedPushes, dropConnections } = gateways[platform];

  test.each([
    [20, 1],
    [59, 2],
  ])('over %i minutes, uses %i bearer tokens', async (minuteCount, expectedCount) => {
    await sendPush(platform);
    clock.advanceTime(minuteCount * MS_PER_MINUTE);
    await sendPush(platform);

    expect(new Set(acceptedPushes.map((push) => push.headers.authorization)).size).toBe(
      expectedCount,
    );
  });

  test('times out when the gateway does not respond', async () => {
    const { pushPromise } = await startUnansweredPush(platform);

    clock.advanceTime(MS_PER_MINUTE);

    await expect(pushPromise).rejects.toThrow(/abort/);
  });

  test('reconnects after losing the connection during a request', async () => {
    const { pushPromise } = await startUnansweredPush(platform);
    dropConnections();
    await expect(pushPromise).rejects.toThrow();

    expect(await sendPush(platform)).toBe('sent');
  });
});

describe('configuration', () => {
  test('skips a platform that has no credentials', async () => {
    pushSender = await createSender({ FCM_SERVICE_ACCOUNT_FILE: undefined });

    expect(await sendPush('android')).toBe('not_configured');
  });

  test('names the missing APNs variable', async () => {
    await expect(createSender({ APNS_TEAM_ID: undefined })).rejects.toThrow('APNS_TEAM_ID');
  });

  test('names the variable whose file is not a credential', async () => {
    const overrides = { FCM_SERVICE_ACCOUNT_FILE: gateways.ios.environment.APNS_KEY_FILE };

    await expect(createSender(overrides)).rejects.toThrow('FCM_SERVICE_ACCOUNT_FILE');
  });
});
