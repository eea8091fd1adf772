import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushNotifications } from './push-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default', MAX: 'max' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function tapNotification(data) {
  const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
}

test("Android's channels exist before the token is requested", async () => {
  let channels;
  Notifications.getDevicePushTokenAsync.mockImplementation(async () => {
    channels = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id, { importance }]) => `${id}: ${importance}`,
    );
    return { type: Platform.OS, data: 'a1b2' };
  });

  expect(await pushNotifications.getToken()).toEqual({ platform: Platform.OS, token: 'a1b2' });
  expect(channels).toEqual(Platform.OS === 'android' ? ['general: default', 'stat: max'] : []);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await pushNotifications.getPermission()).toBe(expectedPermission);
});

test('a tapped path is returned once', () => {
  tapNotification({ path: '/shifts/7' });

  expect(pushNotifications.takeTappedPath()).toBe('/shifts/7');
  expect(pushNotifications.takeTappedPath()).toBeUndefined();
});

test.each([{ path: 'https://host.example' }, { path: '//host.example' }, { path: 7 }, null])(
  'a notification with the data %j opens nothing',
  (data) => {
    tapNotification(data);

    expect(pushNotifications.takeTappedPath()).toBeUndefined();
  },
);
