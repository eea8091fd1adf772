import type { CurrentAccount } from '@hearthline/contracts/auth/schemas';
import type { Adapters } from '../../device/device-adapters';
import { openQueryStore, type QueryStore } from '../query-store';
import { createUserStore, deleteUserStoreRows, type UserStore } from '../user-store';
import { loadActivity, saveActivity, type Activity } from './activity';
import { addPendingSignOut } from './pending-sign-outs';

const PROFILE_KEY = 'profile';

/** Kept in SecureStore. */
export interface Profile {
  account: CurrentAccount;
  /** Null after the session has ended, and in a session that was opened offline. */
  token: string | null;
  storeKey: string;
  deviceToken: string;
  quickSignInExpiresAt: string | null;
}

/** The one user whose data is on this phone, from sign-in to sign-out. It outlasts timeouts. */
export interface LocalUser {
  profile: Profile;
  activity: Activity;
  userStore: UserStore;
  queryStore: QueryStore;
  updateProfile(changes: Partial<Profile>): Promise<void>;
  updateActivity(changes: Partial<Activity>): Promise<void>;
}

async function openLocalUser(
  { cipher, secureStorage }: Adapters,
  profile: Profile,
  activity: Activity,
): Promise<LocalUser> {
  const userStore = createUserStore(cipher, profile.storeKey);
  const localUser: LocalUser = {
    profile,
    activity,
    userStore,
    queryStore: await openQueryStore(userStore),
    updateProfile(changes) {
      localUser.profile = { ...localUser.profile, ...changes };
      return secureStorage.setItem(PROFILE_KEY, JSON.stringify(localUser.profile));
    },
    updateActivity(changes) {
      localUser.activity = { ...localUser.activity, ...changes };
      return saveActivity(localUser.activity);
    },
  };
  return localUser;
}

/** Deletes the key first: if the app is killed midway, the remaining data is unreadable. */
async function deleteUserData(adapters: Adapters, profile: Profile | null): Promise<void> {
  if (profile) await addPendingSignOut(adapters.secureStorage, profile.deviceToken);
  await adapters.secureStorage.deleteItem(PROFILE_KEY);
  await Promise.all([
    adapters.biometricStorage.deleteSecret(),
    adapters.fileStore.deleteAllFiles(),
    deleteUserStoreRows(),
  ]);
  adapters.fileSharing.deleteSharedFiles();
}

export async function createLocalUser(
  adapters: Adapters,
  account: CurrentAccount,
): Promise<LocalUser> {
  await deleteUserData(adapters, null);
  const profile = {
    account,
    token: null,
    storeKey: await adapters.cipher.generateKey(),
    deviceToken: await adapters.cipher.generateKey(),
    quickSignInExpiresAt: null,
  };
  return openLocalUser(adapters, profile, { lastActiveAt: 0, lastOnlineAt: 0 });
}

/**
 * Discards data that has lost its other half: the iOS keychain survives a reinstall without
 * AsyncStorage, and a backup restores AsyncStorage without the keychain.
 */
export async function loadLocalUser(adapters: Adapters): Promise<LocalUser | null> {
  const [json, activity] = await Promise.all([
    adapters.secureStorage.getItem(PROFILE_KEY),
    loadActivity(),
  ]);
  const profile = json ? (JSON.parse(json) as Profile) : null;
  if (profile && activity) return openLocalUser(adapters, profile, activity);
  await deleteUserData(adapters, profile);
  return null;
}

/** Also queues this phone's sign-out on the server. */
export async function deleteLocalUser(adapters: Adapters, localUser: LocalUser): Promise<void> {
  await localUser.userStore.close();
  await deleteUserData(adapters, localUser.profile);
}
