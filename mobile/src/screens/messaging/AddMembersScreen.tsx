import { formatCount } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import { useState, type ReactNode } from 'react';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { toggleId } from '../../components/shared/toggle-id';
import { useApiMutation } from '../../hooks/api';
import { ContactList } from './ContactList';
import { useConversation } from './use-conversation';

export function AddMembersScreen(): ReactNode {
  const { id, conversation } = useConversation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectionText = formatCount(selectedIds.length, 'person', 'people');
  const addMembers = useApiMutation(messagingRoutes.addMembers, {
    successMessage: `${selectionText} added`,
    onSuccess: goBack,
  });

  return (
    <ScreenLayout
      permission="messages.use"
      title="Add People"
      subtitle="They’ll see earlier messages too"
      actionBar={
        <ActionButton
          label={selectedIds.length > 0 ? `Add ${selectionText}` : 'Add'}
          disabled={selectedIds.length === 0}
          requiresConnection
          isPending={addMembers.isPending}
          onPress={() => addMembers.submit({ params: { id }, body: { memberIds: selectedIds } })}
        />
      }
    >
      <ContactList
        selectedIds={selectedIds}
        memberIds={conversation?.memberIds}
        onPress={(userId) => setSelectedIds((ids) => toggleId(ids, userId))}
      />
    </ScreenLayout>
  );
}
