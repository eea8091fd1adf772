import type { Policy } from '@hearthline/contracts/compliance/policy-schemas';
import { POLICY_STATUS_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import { formatDate, formatTime } from '@hearthline/contracts/format';
import type { StatusTagProps } from '../../../components/shared/StatusTag';
import { STATUS_HUES } from '../../../design-system/status-hues';

export function formatEditTime(editedAt: string): string {
  return `${formatDate(editedAt)}, ${formatTime(editedAt)}`;
}

export function getVersionTag(version: number, policy: Policy | undefined): StatusTagProps {
  if (version === policy?.publishedVersion)
    return { label: POLICY_STATUS_LABELS.published, hue: STATUS_HUES.published };
  if (version !== policy?.currentVersion) return { label: 'Earlier', hue: STATUS_HUES.archived };
  const status = policy.status === 'archived' ? 'archived' : 'draft';
  return { label: POLICY_STATUS_LABELS[status], hue: STATUS_HUES[status] };
}
