import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildSendRequest } from '../../../../test/factories/messaging';
import { connectSocket, setUpTestServer } from '../../../../test/server/harness';
import {
  createTestConversation,
  listPayloads,
  startAdditionalServer,
} from '../../../../test/server/messaging-harness';
import { getTestServer } from '../../../../test/support/test-server';
import { EVENT_CHANNEL } from '../../infrastructure/realtime/events';

setUpTestServer();

test('messages on both sides of the NOTIFY size limit are delivered whole', async () => {
  const { adminConnection, sendAsAdmin } = await createTestConversation();
  const bodyLengths = Array.from({ length: 41 }, (_value, index) => 4000 + index * 50);

  for (const length of bodyLengths) await sendAsAdmin({ body: 'a'.repeat(length) });

  await expect
    .poll(() => listPayloads(adminConnection, 'message:new').map(({ body }) => body.length))
    .toEqual(bodyLengths);
});

describe('a burst of long messages through two servers', () => {
  const LONG_BODY = 'Mrs. Vance fell. '.repeat(580).trim();
  const MESSAGES_PER_SENDER = 25;

  async function sendBurst(getBody = () => LONG_BODY) {
    const { conversation, adminConnection, staffClient } = await createTestConversation();
    const secondServer = await startAdditionalServer();
    onTestFinished(secondServer.close);
    const connections = [adminConnection, await connectSocket(staffClient, secondServer.url)];
    const sendBatch = ({ socket }) =>
      Array.from({ length: MESSAGES_PER_SENDER }, (_value, index) =>
        socket.emitWithAck(
          'message:send',
          buildSendRequest(conversation, { body: getBody(index) }),
        ),
      );
    await Promise.all(connections.flatMap(sendBatch));
    return connections;
  }

  test('arrives complete and in order at both', async () => {
    const expected = Array.from({ length: 2 * MESSAGES_PER_SENDER }, (_value, index) => ({
      sequenceNumber: index + 1,
      body: LONG_BODY,
    }));

    for (const connection of await sendBurst()) {
      await expect.poll(() => listPayloads(connection, 'message:new')).toMatchObject(expected);
    }
  });

  test('is not overtaken by the short messages among them', async () => {
    const expected = Array.from({ length: 2 * MESSAGES_PER_SENDER }, (_value, index) => ({
      sequenceNumber: index + 1,
    }));

    for (const connection of await sendBurst((index) => (index % 2 ? 'OK' : LONG_BODY))) {
      await expect.poll(() => listPayloads(connection, 'message:new')).toMatchObject(expected);
    }
  });

  test('leaves no plain text in any table', async () => {
    await sendBurst();

    const [, { rows }] = await getTestServer().dependencies.pool.query(
      `set xmlbinary = hex; select database_to_xml(false, false, '')::text as dump`,
    );

    expect(rows[0].dump).toContain('<messages>');
    expect(
      new RegExp(`Vance fell|${Buffer.from('Vance fell').toString('hex')}`, 'i').test(rows[0].dump),
    ).toBe(false);
  });
});

describe("a message's database event, sent again", () => {
  /** Sends a message, then publishes the result of `changePayload` for its event. */
  async function replayEvent({ sendAsAdmin }, changePayload) {
    const connection = await getTestServer().dependencies.pool.connect();
    onTestFinished(() => connection.release(true));
    await connection.query(`listen ${EVENT_CHANNEL}`);
    const [[{ payload }], { message }] = await Promise.all([
      once(connection, 'notification'),
      sendAsAdmin(),
    ]);
    await connection.query('select pg_notify($1, $2)', [
      EVENT_CHANNEL,
      changePayload(payload, message),
    ]);
    return message;
  }

  test('is delivered from its content, without reading the message', async () => {
    const testConversation = await createTestConversation();

    const message = await replayEvent(testConversation, (payload, { id }) =>
      payload.replace(id, randomUUID()),
    );

    await expect
      .poll(() => listPayloads(testConversation.adminConnection, 'message:new'))
      .toEqual([message, message]);
  });

  test('does not reach a user who was put among its recipients', async () => {
    const testConversation = await createTestConversation();
    const { ownerClient, staffClient, adminConnection } = testConversation;
    const owner = await connectSocket(ownerClient);

    await replayEvent(testConversation, (payload) =>
      payload.replace(staffClient.user.id, ownerClient.user.id),
    );

    await expect.poll(() => listPayloads(adminConnection, 'message:new')).toHaveLength(2);
    // The answer follows any event that was emitted to this socket before.
    await owner.socket.emitWithAck('message:read', {});
    expect(listPayloads(owner, 'message:new')).toEqual([]);
  });
});
