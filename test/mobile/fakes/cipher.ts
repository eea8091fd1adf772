import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

async function encryptBytes(key, plaintext) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

async function decryptBytes(key, ciphertext) {
  const iv = ciphertext.subarray(0, IV_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(ciphertext.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}

/** The phone's cipher on Node's AES-256-GCM. */
export function createFakeCipher() {
  return {
    generateKey: async () => randomBytes(32).toString('base64'),
    encryptBytes,
    decryptBytes,
    encryptText: async (key, text) =>
      (await encryptBytes(key, Buffer.from(text))).toString('base64'),
    decryptText: async (key, text) =>
      (await decryptBytes(key, Buffer.from(text, 'base64'))).toString(),
  };
}
