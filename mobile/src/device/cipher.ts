import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM. Keys and encrypted text are base64. Decryption rejects for a wrong key. */
export interface Cipher {
  generateKey(): Promise<string>;
  encryptBytes(key: string, plaintext: Uint8Array): Promise<Uint8Array>;
  decryptBytes(key: string, ciphertext: Uint8Array): Promise<Uint8Array>;
  encryptText(key: string, plaintext: string): Promise<string>;
  decryptText(key: string, ciphertext: string): Promise<string>;
}

async function sealBytes(key: string, plaintext: Uint8Array): Promise<AESSealedData> {
  return aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'base64'));
}

async function decryptBytes(key: string, ciphertext: Uint8Array): Promise<Uint8Array> {
  return aesDecryptAsync(
    AESSealedData.fromCombined(ciphertext),
    await AESEncryptionKey.import(key, 'base64'),
  );
}

/** On Android, `AESSealedData.fromCombined` takes bytes only, although its type allows base64. */
function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_byte, index) => binaryText.charCodeAt(index));
}

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  encryptBytes: async (key, plaintext) => (await sealBytes(key, plaintext)).combined(),
  decryptBytes,
  encryptText: async (key, plaintext) =>
    (await sealBytes(key, new TextEncoder().encode(plaintext))).combined('base64'),
  decryptText: async (key, ciphertext) =>
    new TextDecoder().decode(await decryptBytes(key, decodeBase64(ciphertext))),
};
