import { addMinutes } from 'date-fns';
import { afterAll, expect, test } from 'vitest';
import { startPushGatewayMock } from '../../../../dev/push-gateway-mock';
import appConfig from '../../../../mobile/app.json';
import {
  createAgency,
  createUser,
  listRows,
  runInAgency,
  updateRow,
} from '../../../../test/factories/agencies';
import { createDeviceClient } from '../../../../test/factories/devices';
import { runScheduledJob, sendDuePushes } from '../../../../test/factories/jobs';
import { setCurrentTime, setUpTestServer } from '../../../../test/server/harness';
import { getTestServer } from '../../../../test/support/test-server';
import { enqueuePush } from './push-deliveries';
import { claimDueDeliveries } from './push-dispatcher';
import { createGatewayPushSender } from './push-gateway';

const gateway = await startPushGatewayMock();
afterAll(gateway.close);
setUpTestServer({ overrides: { pushSender: createGatewayPushSender(gateway.url) } });

const CONTENT = {
  title: 'New message',
  body: 'Open Hearthline to read it.',
  priority: 'normal',
  path: '/conversations/7',
  threadId: 'conversation-7',
};

async function createRecipient(platform = 'ios') {
  const agency = await createAgency();
  const user = await createUser(agency);
  return { agency, user, device: await createDeviceClient(agency, user, { platform }) };
}

function enqueueTestPush({ agency, user }, overrides = {}) {
  return runInAgency(agency, (context) =>
    enqueuePush(context, [user.id], { ...CONTENT, ...overrides }),
  );
}

async function sendPush(recipient, overrides) {
  await enqueueTestPush(recipient, overrides);
  await sendDuePushes();
}

async function sendPushesAfter(minuteCount) {
  setCurrentTime(addMinutes(new Date(), minuteCount));
  await sendDuePushes();
}

/** `notif_id` is a position in its request and does not reach the phone. */
function listPayloads({ pushToken }) {
  return gateway.notifications
    .filter(({ tokens }) => tokens.includes(pushToken))
    .map(({ notif_id, ...payload }) => payload);
}

test('an Android push is data only, with its custom data as JSON text', async () => {
  const recipient = await createRecipient('android');

  await sendPush(recipient);

  expect(listPayloads(recipient.device)).toEqual([
    {
      tokens: [recipient.device.pushToken],
      platform: 2,
      priority: 'normal',
      data: {
        title: 'New message',
        message: 'Open Hearthline to read it.',
        channelId: 'general',
        tag: 'conversation-7',
        body: '{"path":"/conversations/7"}',
      },
    },
  ]);
});

test("an Android STAT push has its own channel and is outside its conversation's group", async () => {
  const recipient = await createRecipient('android');

  await sendPush(recipient, { priority: 'high' });

  expect(listPayloads(recipient.device)).toMatchObject([
    {
      priority: 'high',
      data: { channelId: 'stat', tag: expect.not.stringContaining('conversation') },
    },
  ]);
});

test('an iOS push has the bundle id as its topic and its custom data under data.body', async () => {
  const recipient = await createRecipient('ios');

  await sendPush(recipient);

  expect(listPayloads(recipient.device)).toMatchObject([
    {
      platform: 1,
      topic: appConfig.expo.ios.bundleIdentifier,
      title: 'New message',
      message: 'Open Hearthline to read it.',
      'thread-id': 'conversation-7',
      data: { body: { path: '/conversations/7' } },
    },
  ]);
});

test('an iOS STAT push is time-sensitive and has its own thread', async () => {
  const recipient = await createRecipient('ios');

  await sendPush(recipient, { priority: 'high' });

  expect(listPayloads(recipient.device)).toMatchObject([
    {
      priority: 'high',
      interruption_level: 'time-sensitive',
      'thread-id': expect.not.stringContaining('conversation'),
    },
  ]);
});

test.each(['Unregistered', 'Requested entity was not found.'])(
  'drops only the token that failed with "%s"',
  async (error) => {
    const recipient = await createRecipient();
    const otherDevice = await createDeviceClient(recipient.agency, recipient.user);
    gateway.errorsByToken.set(recipient.device.pushToken, error);

    await sendPush(recipient);

    expect(await listRows(recipient.agency, 'pushTokens')).toMatchObject([
      { token: otherDevice.pushToken },
    ]);
  },
);

test('keeps a token that a misconfigured gateway reports as bad', async () => {
  const recipient = await createRecipient();
  gateway.errorsByToken.set(recipient.device.pushToken, 'BadDeviceToken');

  await sendPush(recipient);

  expect(await listRows(recipient.agency, 'pushTokens')).toHaveLength(1);
});

test('repeats a failed push, unchanged, until it succeeds', async () => {
  const recipient = await createRecipient();
  gateway.errorsByToken.set(recipient.device.pushToken, 'ServiceUnavailable');
  await sendPush(recipient);
  gateway.errorsByToken.clear();

  await sendPushesAfter(1);
  await sendPushesAfter(60);

  const [firstAttempt, ...retries] = listPayloads(recipient.device);
  expect(retries).toEqual([firstAttempt]);
});

test('abandons a push after 8 attempts', async () => {
  const recipient = await createRecipient();
  gateway.errorsByToken.set(recipient.device.pushToken, 'ServiceUnavailable');
  await sendPush(recipient);

  for (let index = 0; index < 9; index++) await sendPushesAfter(60);

  expect(listPayloads(recipient.device)).toHaveLength(8);
});

test('a send fails when the gateway answers with an error status', async () => {
  const pushSender = createGatewayPushSender(`${gateway.url}/wrong-path`);

  const { error } = await pushSender.send({
    ...CONTENT,
    tokens: [{ token: 'abc', platform: 'ios' }],
  });

  expect(error.message).toBe('PUSH_GATEWAY_URL answered with status 404');
});

test('more concurrent sends than one gateway request accepts all arrive', async () => {
  const pushSender = createGatewayPushSender(gateway.url);
  const push = { ...CONTENT, tokens: [{ token: 'busy-phone', platform: 'ios' }] };

  await Promise.all(Array.from({ length: 250 }, () => pushSender.send(push)));

  expect(listPayloads({ pushToken: 'busy-phone' })).toHaveLength(250);
});

test('urgent pushes share a request with each other and not with ordinary ones', async () => {
  const recipient = await createRecipient();
  await sendDuePushes();
  const earlierRequestCount = gateway.requestSizes.length;
  for (const priority of ['high', 'normal', 'high']) await enqueueTestPush(recipient, { priority });

  await sendDuePushes();

  expect(gateway.requestSizes.slice(earlierRequestCount).toSorted()).toEqual([1, 2]);
});

test('a failure repeats no other push of the same request', async () => {
  const [failing, other] = [await createRecipient(), await createRecipient()];
  gateway.errorsByToken.set(failing.device.pushToken, 'ServiceUnavailable');
  await enqueueTestPush(failing);
  await sendPush(other);

  await sendPushesAfter(1);

  expect([failing, other].map(({ device }) => listPayloads(device).length)).toEqual([2, 1]);
});

test('sends a push that a killed process had claimed', async () => {
  const recipient = await createRecipient();
  await enqueueTestPush(recipient);
  await claimDueDeliveries(getTestServer().dependencies);

  await sendPushesAfter(1);

  expect(listPayloads(recipient.device)).toHaveLength(1);
});

test('a dispatcher that waits for the gateway claims only urgent pushes', async () => {
  const recipient = await createRecipient();
  await enqueueTestPush(recipient);
  await enqueueTestPush(recipient, { priority: 'high' });

  const deliveries = await claimDueDeliveries(getTestServer().dependencies, 'high');

  expect(deliveries).toMatchObject([{ userId: recipient.user.id, priority: 'high' }]);
});

test('concurrent dispatchers send a push once', async () => {
  const recipient = await createRecipient();
  await enqueueTestPush(recipient);

  await Promise.all([sendDuePushes(), sendDuePushes(), sendDuePushes()]);

  expect(listPayloads(recipient.device)).toHaveLength(1);
});

test('a suspended agency’s waiting push is not sent', async () => {
  const recipient = await createRecipient();
  await enqueueTestPush(recipient);
  await updateRow('agencies', recipient.agency.id, { suspended: true });

  await sendDuePushes();

  expect(listPayloads(recipient.device)).toEqual([]);
});

test('a signed-out phone gets no push', async () => {
  const recipient = await createRecipient();
  await recipient.device.post('/auth/logout');

  await sendPush(recipient);

  expect(listPayloads(recipient.device)).toEqual([]);
});

test('a phone whose session has expired still gets pushes', async () => {
  const recipient = await createRecipient();
  setCurrentTime(addMinutes(new Date(), 13 * 60));
  await runScheduledJob(recipient.agency, 'delete_expired_sessions');

  await sendPush(recipient);

  expect(listPayloads(recipient.device)).toHaveLength(1);
});

test('a token that a second user registers no longer receives for the first', async () => {
  const recipient = await createRecipient();
  const secondClient = await createDeviceClient(
    recipient.agency,
    await createUser(recipient.agency),
  );
  await secondClient.post('/push-tokens', { token: recipient.device.pushToken, platform: 'ios' });

  await sendPush(recipient);

  expect(listPayloads(recipient.device)).toEqual([]);
});
