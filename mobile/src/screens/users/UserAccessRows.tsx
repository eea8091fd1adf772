import { formatDateTime } from '@hearthline/contracts/format';
import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import { userRoutes } from '@hearthline/contracts/users/routes';
import type { User, UserDetail } from '@hearthline/contracts/users/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useApiMutation } from '../../hooks/api';
import { useIsOffline } from '../../services/connectivity';
import { EMPLOYEE_LINK_TEXT, FINANCE_ACCESS_TEXT } from './user-labels';

function FinanceAccessRow({ user }: { user: User }): ReactNode {
  const isOffline = useIsOffline();
  const update = useApiMutation(userRoutes.updateUser, {
    successMessage: ({ financeAccess }) =>
      financeAccess ? 'Finance access granted' : 'Finance access removed',
  });
  return (
    <RecordRow
      leading={<TintedIcon name="chart-bar" />}
      title={FINANCE_ACCESS_TEXT.label}
      subtitle={FINANCE_ACCESS_TEXT.hint}
      action={
        <Switch
          accessibilityLabel={FINANCE_ACCESS_TEXT.label}
          value={user.financeAccess}
          disabled={isOffline || update.isPending}
          onValueChange={(financeAccess) =>
            update.submit({ params: { id: user.id }, body: { financeAccess } })
          }
        />
      }
    />
  );
}

interface UserAccessRowsProps {
  user: UserDetail;
  onChangeRole(): void;
  onEdit(): void;
}

export function UserAccessRows({ user, onChangeRole, onEdit }: UserAccessRowsProps): ReactNode {
  const { employeeId, lastSignInAt } = user;
  return (
    <RowGroup>
      <RecordRow
        leading={<TintedIcon name="account-key-outline" />}
        title="Role"
        subtitle={ROLE_LABELS[user.role]}
        action={
          <RowButton
            label="Change"
            accessibilityLabel="Change role"
            requiresConnection
            onPress={onChangeRole}
          />
        }
      />
      {user.role === 'admin' && <FinanceAccessRow user={user} />}
      <RecordRow
        leading={<TintedIcon name="card-account-details-outline" />}
        title={EMPLOYEE_LINK_TEXT.label}
        subtitle={user.employeeName ?? EMPLOYEE_LINK_TEXT.noneLabel}
        onPress={employeeId ? () => router.push(`/employees/${employeeId}`) : undefined}
        action={
          !employeeId && (
            <RowButton
              label="Link"
              accessibilityLabel="Link employee record"
              requiresConnection
              onPress={onEdit}
            />
          )
        }
      />
      <RecordRow
        leading={<TintedIcon name="history" />}
        title="Activity"
        subtitle={
          lastSignInAt ? `Last signed in ${formatDateTime(lastSignInAt)}` : 'Never signed in'
        }
        onPress={() => router.push(`/activity?userId=${user.id}`)}
      />
    </RowGroup>
  );
}
