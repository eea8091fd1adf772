import { describeExpiry, getCredentialGroup } from '@hearthline/contracts/credentials/rules';
import type { Credential, CredentialGroup } from '@hearthline/contracts/credentials/schemas';
import type { StatusTagProps } from '../../components/shared/StatusTag';
import { STATUS_HUES } from '../../design-system/status-hues';

export const CREDENTIAL_ICON = 'card-account-details-outline';

export const GROUP_TAGS: Record<CredentialGroup, StatusTagProps> = {
  expired: { label: 'Expired', hue: STATUS_HUES.expired },
  expiring: { label: 'Expiring', hue: STATUS_HUES.expiring },
  missing: { label: 'Missing', hue: STATUS_HUES.missing },
  pending: { label: 'Pending', hue: STATUS_HUES.pending },
  rejected: { label: 'Rejected', hue: STATUS_HUES.failed },
  valid: { label: 'Valid', hue: STATUS_HUES.valid },
};

export function getCredentialTag(credential: Credential): StatusTagProps {
  if (credential.superseded) return { label: 'Replaced', hue: STATUS_HUES.archived };
  return GROUP_TAGS[getCredentialGroup(credential)];
}

/** `describeExpiry` as a line of its own: "Expires in 10 days". */
export function formatExpiry(expiresOn: string, today: string): string {
  const description = describeExpiry(expiresOn, today);
  return description.charAt(0).toUpperCase() + description.slice(1);
}
