import { beforeEach, expect, test } from 'vitest';
import { createAgencyApiKey } from '../../factories/auth';
import {
  connectSocket,
  createTestAgency,
  createTestClient,
  setCurrentTime,
  setUpTestServer,
} from '../harness';

const MAX_REQUESTS_PER_MINUTE = 5;

setUpTestServer({ overrides: { maxRequestsPerMinute: MAX_REQUESTS_PER_MINUTE } });
beforeEach(() => setCurrentTime('2027-01-08T15:00:00Z'));

/** Returns the response to the first request past the limit. */
async function exceedLimit(sendRequest) {
  for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index += 1) {
    expect((await sendRequest()).status).not.toBe(429);
  }
  return sendRequest();
}

test('a user past the limit gets 429 with the time to wait', async () => {
  const { ownerClient } = await createTestAgency();

  const response = await exceedLimit(() => ownerClient.get('/clients'));

  expect(response).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
  expect(response.headers.get('retry-after')).toBe('60');
});

test("one user's requests do not limit another", async () => {
  const { ownerClient, adminClient } = await createTestAgency();
  await exceedLimit(() => ownerClient.get('/clients'));

  expect(await adminClient.get('/clients')).toMatchObject({ status: 200 });
});

test('the limit resets after a minute', async () => {
  const { ownerClient } = await createTestAgency();
  await exceedLimit(() => ownerClient.get('/clients'));

  setCurrentTime('2027-01-08T15:01:01Z');

  expect(await ownerClient.get('/clients')).toMatchObject({ status: 200 });
});

test('an API key is limited', async () => {
  const { key } = await createAgencyApiKey((await createTestAgency()).agency);
  const syncClients = () => createTestClient(key).put('/sync/clients', { records: [] });

  expect(await exceedLimit(syncClients)).toMatchObject({ status: 429 });
});

test('requests without a valid token are limited by network address', async () => {
  expect(await exceedLimit(() => createTestClient('unknown').get('/clients'))).toMatchObject({
    status: 429,
  });
});

test("socket events count toward the user's limit", async () => {
  const { socket } = await connectSocket((await createTestAgency()).ownerClient);

  const acknowledgements = await Promise.all(
    Array.from({ length: MAX_REQUESTS_PER_MINUTE }, () => socket.emitWithAck('message:read', {})),
  );

  // The handshake was the first request.
  expect(acknowledgements.at(-1)).toMatchObject({ error: { code: 'too_many_requests' } });
});
