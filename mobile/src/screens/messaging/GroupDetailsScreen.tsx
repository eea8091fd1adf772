import { formatCount } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import { getConversationPath } from '@hearthline/contracts/messaging/rules';
import type { ConversationDetail, Member } from '@hearthline/contracts/messaging/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { openDrawerScreen } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { CardList } from '../../components/shared/CardList';
import { RowGroup } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { RoundButton } from '../../components/shared/RoundButton';
import { RowButton } from '../../components/shared/RowButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenLoader } from '../../components/shared/ScreenLoader';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { useAccount } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { Column } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';
import { useApiMutation } from '../../hooks/api';
import { ConversationAvatar } from './ConversationAvatar';
import { describeMember } from './message-labels';
import { RenameGroupSheet } from './RenameGroupSheet';
import { useConversation } from './use-conversation';

const TITLE = 'Group Details';

function MemberRow({ groupId, member }: { groupId: string; member: Member }): ReactNode {
  const { displayName } = member;
  const isCurrentUser = member.id === useAccount().user.id;
  const { confirmAction } = useFeedback();
  const removal = useApiMutation(messagingRoutes.removeMember, {
    successMessage: `${displayName} removed`,
  });

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: 'They will no longer see this group’s messages or files.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.submit({ params: { id: groupId, userId: member.id } });
  }

  return (
    <RecordRow
      leading={<InitialsAvatar name={displayName} />}
      title={isCurrentUser ? `${displayName} (you)` : displayName}
      subtitle={describeMember(member)}
      action={
        !isCurrentUser && (
          <RoundButton
            icon="account-minus-outline"
            label={`Remove ${displayName}`}
            requiresConnection
            disabled={removal.isPending}
            onPress={removeMember}
          />
        )
      }
    />
  );
}

function GroupHeader({ group }: { group: ConversationDetail }): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Column gap="md" style={{ paddingBottom: spacing.sm }}>
      <RowGroup>
        <RecordRow
          leading={<ConversationAvatar conversation={group} />}
          title={group.title}
          action={
            <RowButton label="Rename" requiresConnection onPress={() => setIsRenaming(true)} />
          }
        />
      </RowGroup>
      <SectionHeading
        title={formatCount(group.members.length, 'member')}
        accessory={
          <RowButton
            label="Add people"
            requiresConnection
            onPress={() => router.navigate(`${getConversationPath(group.id)}/add-members`)}
          />
        }
      />
      {isRenaming && <RenameGroupSheet group={group} onDismiss={() => setIsRenaming(false)} />}
    </Column>
  );
}

export function GroupDetailsScreen(): ReactNode {
  const { user } = useAccount();
  const { confirmAction } = useFeedback();
  const departure = useApiMutation(messagingRoutes.removeMember, {
    successMessage: 'You left the group',
    onSuccess: () => openDrawerScreen('/messages'),
  });
  // A refetch while leaving would show "Not found" before the screen closes.
  const { id, query } = useConversation({ enabled: !departure.isPending });

  async function leaveGroup(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Leave this group?',
      message: 'You will no longer see its messages or files, unless a member adds you again.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) departure.submit({ params: { id, userId: user.id } });
  }

  return (
    <ScreenLoader
      title={TITLE}
      permission="messages.use"
      query={query}
      skeleton={
        <>
          <SkeletonRows rowCount={1} />
          <SkeletonRows rowCount={5} />
        </>
      }
    >
      {(group) => (
        <ScreenLayout title={TITLE}>
          <CardList
            items={group.members}
            renderRow={(member) => <MemberRow key={member.id} groupId={id} member={member} />}
            onRefresh={query.refetch}
            ListHeaderComponent={<GroupHeader group={group} />}
            ListFooterComponent={
              <Column style={{ paddingTop: spacing.md }}>
                <ActionButton
                  label="Leave group"
                  variant="danger"
                  icon="logout"
                  requiresConnection
                  isPending={departure.isPending}
                  onPress={leaveGroup}
                />
              </Column>
            }
          />
        </ScreenLayout>
      )}
    </ScreenLoader>
  );
}
