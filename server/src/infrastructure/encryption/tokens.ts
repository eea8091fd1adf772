import { hash, randomBytes } from 'node:crypto';

/** 256 random bits. Only the result of `hashToken` is stored. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
