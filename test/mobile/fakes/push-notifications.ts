import { randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

/** Set `permission` before rendering. `tapNotification(path)` acts as the user's tap. */
export function createFakePushNotifications() {
  const tapListeners = new Set();
  const tappedPaths = [];
  const fake = {
    permission: 'granted',
    token: randomBytes(32).toString('hex'),
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => (fake.permission = 'granted')),
    openSettings: jest.fn(async () => undefined),
    getToken: async () => ({ token: fake.token, platform: Platform.OS }),
    unregister: jest.fn(async () => undefined),
    takeTappedPath: () => tappedPaths.pop(),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification(path) {
      tappedPaths.push(path);
      for (const listener of tapListeners) listener();
    },
  };
  return fake;
}
