import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

/** Holds the quick sign-in secret behind Face ID or a fingerprint. */
export interface BiometricStorage {
  isAvailable(): boolean;
  /** Null once the phone's enrolled faces or fingerprints change. Rejects if the user cancels. */
  getSecret(): Promise<string | null>;
  /** Prompts on Android, and rejects if the user cancels. */
  setSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

const SECRET_KEY = 'quickSignInSecret';

const OPTIONS = {
  requireAuthentication: true,
  authenticationPrompt: 'Sign in to Hearthline',
  keychainAccessible: WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  // An authenticated item cannot share its service with unauthenticated ones.
  keychainService: 'quick-sign-in',
};

export const biometricStorage: BiometricStorage = {
  isAvailable: canUseBiometricAuthentication,
  getSecret: () => getItemAsync(SECRET_KEY, OPTIONS),
  setSecret: (secret) => setItemAsync(SECRET_KEY, secret, OPTIONS),
  deleteSecret: () => deleteItemAsync(SECRET_KEY, OPTIONS),
};
