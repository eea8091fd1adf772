import { generateToken } from '@hearthline/server/infrastructure/encryption/tokens';
import { createDeviceClient } from '../../factories/devices';
import { TEST_PASSWORD } from '../../support/test-password';

function createRegistration() {
  return { body: { deviceToken: generateToken(), name: 'iPhone 15' } };
}

export const examples = {
  'POST /auth/password': () => ({
    body: { currentPassword: TEST_PASSWORD, password: 'copper meadow violin' },
  }),
  'POST /auth/devices': createRegistration,
  'DELETE /auth/devices/:id': async ({ agency, ownerClient }) => ({
    params: { id: (await createDeviceClient(agency, ownerClient.user)).deviceId },
  }),
  'POST /auth/devices/logout': async ({ agency, staffClient }) => ({
    body: { deviceToken: (await createDeviceClient(agency, staffClient.user)).deviceToken },
  }),
  'POST /auth/quick-sign-in': createRegistration,
  'DELETE /auth/quick-sign-in': async ({ ownerClient }) => {
    await ownerClient.post('/auth/quick-sign-in', createRegistration().body);
    return {};
  },
  'POST /auth/quick-sign-in/login': async ({ agency, staffClient }) => ({
    body: { secret: (await createDeviceClient(agency, staffClient.user)).secret },
  }),
};
