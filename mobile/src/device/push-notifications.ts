import {
  ANDROID_CHANNEL_IDS,
  pushTokenSchema,
  type PushToken,
} from '@hearthline/contracts/notifications/schemas';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** `denied` can be changed only in the system's settings. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** The APNs or FCM token. */
  getToken(): Promise<PushToken>;
  /** Removes the displayed notifications and invalidates the token. */
  unregister(): Promise<void>;
  /** The path of the last tapped notification, once. The system keeps it until it is taken. */
  takeTappedPath(): string | undefined;
  /** Returns the function that removes `listener`. */
  addTapListener(listener: () => void): () => void;
}

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.normal, {
    name: 'Messages and reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.high, {
    name: 'STAT messages and urgent alerts',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400, 200, 400],
  });
}

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

export const pushNotifications: PushNotifications = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannels();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  async getToken() {
    await createAndroidChannels();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return pushTokenSchema.parse({ platform: type, token: data });
  },
  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  takeTappedPath() {
    const response = Notifications.getLastNotificationResponse();
    Notifications.clearLastNotificationResponse();
    const path = response?.notification.request.content.data?.path;
    // The router would open any other URL outside the app.
    return typeof path === 'string' && /^\/(?!\/)/.test(path) ? path : undefined;
  },
  addTapListener(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
