import { BACKGROUND_TIMEOUT_MINUTES } from '@hearthline/contracts/auth/account-schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';

const ACTIVITY_KEY = 'activity';
const MINUTE_MS = 60_000;
const MAX_OFFLINE_MINUTES = 24 * 60;
const CLOCK_TOLERANCE_MINUTES = 1;

/** Epoch milliseconds. Kept in AsyncStorage, which is writable while the phone is locked. */
export interface Activity {
  /** When the app was last in the foreground with a session. */
  lastActiveAt: number;
  /** When the server last accepted the session; 0 after it refused one. */
  lastOnlineAt: number;
}

export async function loadActivity(): Promise<Activity | null> {
  const json = await AsyncStorage.getItem(ACTIVITY_KEY);
  return json ? (JSON.parse(json) as Activity) : null;
}

export function saveActivity(activity: Activity): Promise<void> {
  return AsyncStorage.setItem(ACTIVITY_KEY, JSON.stringify(activity));
}

/** A future `timestamp` is not recent, so setting the phone's clock back extends nothing. */
function isRecent(timestamp: number, maxAgeMinutes: number): boolean {
  const ageMinutes = (Date.now() - timestamp) / MINUTE_MS;
  return ageMinutes > -CLOCK_TOLERANCE_MINUTES && ageMinutes < maxAgeMinutes;
}

export function isOfflineReadingAllowed(activity: Activity): boolean {
  return isRecent(activity.lastOnlineAt, MAX_OFFLINE_MINUTES);
}

export function hasTimedOut(activity: Activity): boolean {
  return !isRecent(activity.lastActiveAt, BACKGROUND_TIMEOUT_MINUTES);
}
