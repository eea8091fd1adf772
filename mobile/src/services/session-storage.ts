import { sessionSchema, type Session } from '@hearthline/contracts/auth/schemas';
import type { SecureStorage } from '../device/secure-storage';

const SESSION_KEY = 'session';

export async function loadStoredSession(secureStorage: SecureStorage): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json ? sessionSchema.parse(JSON.parse(json)) : null;
}

export function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(SESSION_KEY);
}
