import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

// Layout of an encrypted value: key id, initialization vector, ciphertext, authentication tag.
const KEY_ID_BYTES = 4;
const IV_BYTES = 12;
const HEADER_BYTES = KEY_ID_BYTES + IV_BYTES;
const TAG_BYTES = 16;
const ALGORITHM = 'aes-256-gcm';

interface DerivedKey {
  id: Buffer;
  encryptionKey: KeyObject;
  hashKey: KeyObject;
}

function deriveKey(masterKey: Buffer): DerivedKey {
  const deriveBytes = (purpose: string, byteCount: number): Buffer =>
    Buffer.from(hkdfSync('sha256', masterKey, '', `hearthline ${purpose}`, byteCount));
  return {
    id: deriveBytes('key id', KEY_ID_BYTES),
    encryptionKey: createSecretKey(deriveBytes('encryption', 32)),
    hashKey: createSecretKey(deriveBytes('keyed hash', 32)),
  };
}

function computeHmac(key: DerivedKey, text: string): Buffer {
  return createHmac('sha256', key.hashKey).update(text).digest();
}

/** AES-256-GCM. Encrypts with the first key and decrypts with whichever key a value names. */
export class Cipher {
  readonly #keys: DerivedKey[];
  readonly #currentKey: DerivedKey;

  constructor(masterKeys: Buffer[]) {
    this.#keys = masterKeys.map(deriveKey);
    if (!this.#keys[0]) throw new Error('masterKeys must contain at least one key');
    this.#currentKey = this.#keys[0];
  }

  get currentKeyId(): string {
    return this.#currentKey.id.toString('hex');
  }

  get keyIds(): string[] {
    return this.#keys.map((key) => key.id.toString('hex'));
  }

  encryptBytes(plaintext: Uint8Array): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.#currentKey.encryptionKey, iv);
    const ciphertext = cipher.update(plaintext);
    cipher.final();
    return Buffer.concat([this.#currentKey.id, iv, ciphertext, cipher.getAuthTag()]);
  }

  decryptBytes(value: Buffer): Buffer {
    const keyId = value.subarray(0, KEY_ID_BYTES);
    const key = this.#keys.find((candidate) => candidate.id.equals(keyId));
    if (!key) throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId.toString('hex')}`);

    const iv = value.subarray(KEY_ID_BYTES, HEADER_BYTES);
    const decipher = createDecipheriv(ALGORITHM, key.encryptionKey, iv, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(value.subarray(-TAG_BYTES));
    const plaintext = decipher.update(value.subarray(HEADER_BYTES, -TAG_BYTES));
    decipher.final();
    return plaintext;
  }

  encryptText(text: string): Buffer;
  encryptText(text: string | null | undefined): Buffer | null;
  encryptText(text: string | null | undefined): Buffer | null {
    return typeof text === 'string' ? this.encryptBytes(Buffer.from(text)) : null;
  }

  decryptText(value: Buffer): string;
  decryptText(value: Buffer | null): string | null;
  decryptText(value: Buffer | null): string | null {
    return value && this.decryptBytes(value).toString();
  }

  encryptJson(value: unknown): Buffer {
    return this.encryptText(JSON.stringify(value));
  }

  decryptJson<Value>(value: Buffer): Value {
    return JSON.parse(this.decryptText(value)) as Value;
  }

  computeKeyedHash(text: string): Buffer {
    return computeHmac(this.#currentKey, text);
  }

  /** One hash for each key, because a stored hash can be from any of them. */
  listKeyedHashes(text: string): Buffer[] {
    return this.#keys.map((key) => computeHmac(key, text));
  }

  matchesKeyedHash(text: string, hash: Buffer): boolean {
    return this.listKeyedHashes(text).some((candidate) => timingSafeEqual(candidate, hash));
  }
}
