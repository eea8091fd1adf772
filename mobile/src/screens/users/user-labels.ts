import type { Role } from '@hearthline/contracts/permissions';
import type { User, UserStatus } from '@hearthline/contracts/users/schemas';
import type { StatusTagProps } from '../../components/shared/StatusTag';
import { STATUS_HUES } from '../../design-system/status-hues';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Everything, including finances, users and the audit log.',
  admin: 'Scheduling, people, compliance and messages.',
  don: 'Notes, clinical alerts, care metrics, policy drafts and messages.',
  staff: 'Messages and their own credentials.',
};

export const FINANCE_ACCESS_TEXT = {
  label: 'Finance access',
  hint: 'Revenue, projections and shift amounts',
};

export const USER_STATUS_LABELS: Record<UserStatus, string> = {
  active: 'Active',
  invited: 'Invited',
  deactivated: 'Deactivated',
  revoked: 'Invitation revoked',
};

/** When the user's invitation or reset link expires; undefined if no valid link exists. */
export function getValidLinkExpiry({ setupExpiresAt }: User, now: string): string | undefined {
  return setupExpiresAt && Date.parse(setupExpiresAt) > Date.parse(now)
    ? setupExpiresAt
    : undefined;
}

/** Undefined for an active user who needs no action. */
export function getUserTag(user: User, now: string): StatusTagProps | undefined {
  const label = USER_STATUS_LABELS[user.status];
  if (!user.active) return { label, hue: STATUS_HUES.inactive };
  if (user.status === 'invited') {
    return getValidLinkExpiry(user, now)
      ? { label, hue: STATUS_HUES.pending }
      : { label: 'Invite expired', hue: STATUS_HUES.expired };
  }
  return user.passwordResetRequestedAt
    ? { label: 'Needs reset', hue: STATUS_HUES.pending }
    : undefined;
}

export const EMPLOYEE_LINK_TEXT = {
  label: 'Employee record',
  noneLabel: 'Not linked',
  hint: 'Lets them see and renew that employee’s credentials as their own.',
};
