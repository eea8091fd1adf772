import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import type { SecureStorage } from '../../device/secure-storage';
import type { ApiClient } from '../api-client';

const PENDING_SIGN_OUTS_KEY = 'pendingSignOuts';

async function loadDeviceTokens(secureStorage: SecureStorage): Promise<string[]> {
  const json = await secureStorage.getItem(PENDING_SIGN_OUTS_KEY);
  return json ? (JSON.parse(json) as string[]) : [];
}

function saveDeviceTokens(secureStorage: SecureStorage, deviceTokens: string[]): Promise<void> {
  return deviceTokens.length > 0
    ? secureStorage.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(deviceTokens))
    : secureStorage.deleteItem(PENDING_SIGN_OUTS_KEY);
}

export async function addPendingSignOut(
  secureStorage: SecureStorage,
  deviceToken: string,
): Promise<void> {
  await saveDeviceTokens(secureStorage, [...(await loadDeviceTokens(secureStorage)), deviceToken]);
}

/** A sign-out stays pending until the server has confirmed it. */
export async function sendPendingSignOuts(
  secureStorage: SecureStorage,
  apiClient: ApiClient,
): Promise<void> {
  try {
    for (const deviceToken of await loadDeviceTokens(secureStorage)) {
      await apiClient.sendRequest(accountRoutes.logOutDevice, { body: { deviceToken } });
      const deviceTokens = await loadDeviceTokens(secureStorage);
      await saveDeviceTokens(
        secureStorage,
        deviceTokens.filter((token) => token !== deviceToken),
      );
    }
  } catch {
    // The phone is offline or locked. The next call sends the remaining ones.
  }
}
