import { countDaysBetween } from '../calendar';
import { formatDate } from '../format';
import type { Credential, CredentialGroup } from './schemas';

export const EXPIRING_WINDOW_DAYS = 30;

export function getCredentialStatus(expiresOn: string | null, today: string): Credential['status'] {
  if (expiresOn === null) return 'missing';
  if (expiresOn < today) return 'expired';
  return countDaysBetween(today, expiresOn) <= EXPIRING_WINDOW_DAYS ? 'expiring' : 'valid';
}

/** A credential's dates count only once it is approved. */
export function getCredentialGroup({ approval, status }: Credential): CredentialGroup {
  return approval === 'pending' || approval === 'rejected' ? approval : status;
}

/** "expires in 10 days", "expired yesterday" or, when further away, "expires Mar 4, 2028". */
export function describeExpiry(expiresOn: string, today: string): string {
  const dayCount = countDaysBetween(today, expiresOn);
  if (dayCount < -EXPIRING_WINDOW_DAYS) return `expired ${formatDate(expiresOn)}`;
  if (dayCount < -1) return `expired ${-dayCount} days ago`;
  if (dayCount === -1) return 'expired yesterday';
  if (dayCount === 0) return 'expires today';
  if (dayCount === 1) return 'expires tomorrow';
  if (dayCount <= EXPIRING_WINDOW_DAYS) return `expires in ${dayCount} days`;
  return `expires ${formatDate(expiresOn)}`;
}
