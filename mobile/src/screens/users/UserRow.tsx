import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import type { User } from '@hearthline/contracts/users/schemas';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { useAccount, useAgencyNow } from '../../context/account';
import { STATUS_HUES } from '../../design-system/status-hues';
import { getUserTag } from './user-labels';

function describeAccess({ role, financeAccess }: User): string {
  return financeAccess ? `${ROLE_LABELS[role]} · Finance access` : ROLE_LABELS[role];
}

export const UserRow = memo(function UserRow({ user }: { user: User }): ReactNode {
  const isCurrentUser = useAccount().user.id === user.id;
  const tag = getUserTag(user, useAgencyNow());
  return (
    <RecordRow
      leading={
        <InitialsAvatar
          name={user.displayName}
          hue={user.status === 'active' ? 'indigo' : 'slate'}
        />
      }
      title={isCurrentUser ? `${user.displayName} (you)` : user.displayName}
      subtitle={describeAccess(user)}
      tag={tag}
      edgeHue={user.passwordResetRequestedAt ? STATUS_HUES.pending : undefined}
      onPress={() => router.push(`/users/${user.id}`)}
    />
  );
});
