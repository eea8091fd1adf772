import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Cipher } from './cipher';

const oldKey = randomBytes(32);
const newKey = randomBytes(32);

test('any text decrypts to itself', () => {
  const cipher = new Cipher([oldKey]);

  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(cipher.decryptText(cipher.encryptText(text))).toBe(text);
    }),
    { seed: 1 },
  );
});

test('a value stays readable after another key moves first', () => {
  const value = new Cipher([oldKey]).encryptText('Marjorie Hollis');

  expect(new Cipher([newKey, oldKey]).decryptText(value)).toBe('Marjorie Hollis');
});

test('a modified value is rejected', () => {
  const cipher = new Cipher([oldKey]);
  const value = cipher.encryptText('Marjorie Hollis');

  value[20] ^= 1;

  expect(() => cipher.decryptText(value)).toThrow('unable to authenticate');
});
