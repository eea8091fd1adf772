import { generateToken } from '@hearthline/server/infrastructure/encryption/tokens';
import { createApiClient } from '../support/api-client';
import { getTestServer } from '../support/test-server';
import { createSessionToken } from './agencies';

/** A signed-in client on a phone of its own, with a push token and quick sign-in. */
export async function createDeviceClient(
  agency,
  user,
  { name = 'iPhone 15', platform = 'ios' } = {},
) {
  const client = createApiClient(getTestServer().url, await createSessionToken(agency, user));
  const deviceToken = generateToken();
  const pushToken = generateToken();
  const { body: grant } = await client.post('/auth/quick-sign-in', { deviceToken, name });
  await client.post('/push-tokens', { token: pushToken, platform });
  const { body: devices } = await client.get('/auth/devices');
  return { ...client, deviceId: devices.items[0].id, deviceToken, pushToken, secret: grant.secret };
}
