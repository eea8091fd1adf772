import { isFuture } from 'date-fns/isFuture';
import { useSession } from '../context/session';

/** Undefined unless quick sign-in is on for this phone. */
export function useQuickSignInExpiry(): string | undefined {
  const expiresAt = useSession().profile?.quickSignInExpiresAt;
  return expiresAt && isFuture(expiresAt) ? expiresAt : undefined;
}
