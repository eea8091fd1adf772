import { cipher } from './cipher';

// expo-crypto's WebCrypto implementation stands in for its native module, with Android's restriction.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const aesModule = jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web').default;
  const { fromCombined } = aesModule.SealedData;
  aesModule.SealedData.fromCombined = (combined) => {
    if (typeof combined === 'string') throw new TypeError('combined must be a Uint8Array');
    return fromCombined(combined);
  };
  return aesModule;
});

test('text survives encryption and decryption', async () => {
  const key = await cipher.generateKey();

  const ciphertext = await cipher.encryptText(key, 'José Núñez 🩺');

  expect(await cipher.decryptText(key, ciphertext)).toBe('José Núñez 🩺');
});

test('bytes survive encryption and decryption', async () => {
  const key = await cipher.generateKey();

  const ciphertext = await cipher.encryptBytes(key, Uint8Array.of(0, 128, 255));

  expect([...(await cipher.decryptBytes(key, ciphertext))]).toEqual([0, 128, 255]);
});

test('decryption with another key rejects', async () => {
  const ciphertext = await cipher.encryptText(await cipher.generateKey(), 'Eleanor Vance');

  await expect(cipher.decryptText(await cipher.generateKey(), ciphertext)).rejects.toMatchObject({
    name: 'OperationError',
  });
});
