import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { biometricStorage } from './biometric-storage';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'passcode set, this device only',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'unlocked, this device only',
}));

test('the secret is written and read with biometric authentication', async () => {
  await biometricStorage.setSecret('secret');
  await biometricStorage.getSecret();

  const [key, , options] = setItemAsync.mock.lastCall;
  expect(options).toMatchObject({ requireAuthentication: true });
  expect(getItemAsync).toHaveBeenLastCalledWith(key, options);
});

test.each([
  ['the secret', () => biometricStorage.setSecret('secret')],
  ['a secure storage item', () => secureStorage.setItem('profile', '{}')],
])('%s cannot be restored to another phone', async (_name, storeItem) => {
  await storeItem();

  expect(setItemAsync.mock.lastCall[2].keychainAccessible).toContain('this device only');
});
