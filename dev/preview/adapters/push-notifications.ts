import type {
  PushNotifications,
  PushPermission,
} from '@hearthline/mobile/src/device/push-notifications';

const PERMISSION_KEY = 'pushPermission';

async function grantPermission(): Promise<PushPermission> {
  localStorage.removeItem(PERMISSION_KEY);
  return 'granted';
}

/** No push reaches a browser. The permission is granted unless local storage says otherwise. */
export const pushNotifications: PushNotifications = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'granted',
  requestPermission: grantPermission,
  openSettings: async () => void (await grantPermission()),
  getToken: async () => ({ token: 'browser-preview', platform: 'ios' }),
  unregister: async () => undefined,
  takeTappedPath: () => undefined,
  addTapListener: () => () => undefined,
};
