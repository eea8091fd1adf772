import type { BiometricStorage } from '@hearthline/mobile/src/device/biometric-storage';
import { secureStorage } from './secure-storage';

const SECRET_KEY = 'quickSignInSecret';

/** Acts as if every biometric prompt succeeded. */
export const biometricStorage: BiometricStorage = {
  isAvailable: () => true,
  getSecret: () => secureStorage.getItem(SECRET_KEY),
  setSecret: (secret) => secureStorage.setItem(SECRET_KEY, secret),
  deleteSecret: () => secureStorage.deleteItem(SECRET_KEY),
};
