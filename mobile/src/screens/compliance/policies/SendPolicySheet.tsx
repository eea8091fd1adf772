import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { Policy } from '@hearthline/contracts/compliance/policy-schemas';
import { formatCount } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { Conversation } from '@hearthline/contracts/messaging/schemas';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../../components/shared/BottomSheet';
import { RecordRow } from '../../../components/shared/RecordRow';
import { RowButton } from '../../../components/shared/RowButton';
import { SearchField } from '../../../components/shared/SearchField';
import { StatusTag } from '../../../components/shared/StatusTag';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiList, useApiMutation } from '../../../hooks/api';
import { ConversationAvatar } from '../../messaging/ConversationAvatar';
import { PagedRows } from '../PagedRows';

function RecipientRow({
  policyId,
  conversation,
}: {
  policyId: string;
  conversation: Conversation;
}): ReactNode {
  // One id per row, so that a retry after a lost response does not send the policy twice.
  const [clientMessageId] = useState(() => `policy-${conversation.id}-${Date.now()}`);
  const [isSent, setIsSent] = useState(false);
  const send = useApiMutation(policyRoutes.sendPolicy, {
    successMessage: `Sent to ${conversation.title}`,
    onSuccess: () => setIsSent(true),
  });
  const isGroup = conversation.type === 'group';
  return (
    <RecordRow
      leading={<ConversationAvatar conversation={conversation} />}
      title={conversation.title}
      subtitle={isGroup ? formatCount(conversation.memberIds.length, 'member') : undefined}
      action={
        isSent ? (
          <StatusTag label="Sent" icon="check" hue={STATUS_HUES.done} />
        ) : (
          <RowButton
            label="Send"
            accessibilityLabel={`Send to ${conversation.title}`}
            requiresConnection
            isPending={send.isPending}
            onPress={() =>
              send.submit({
                params: { id: policyId },
                body: { conversationId: conversation.id, clientMessageId },
              })
            }
          />
        )
      }
    />
  );
}

export function SendPolicySheet({
  policy,
  onDismiss,
}: {
  policy: Policy;
  onDismiss(): void;
}): ReactNode {
  const [search, setSearch] = useState('');
  const query = useApiList(
    messagingRoutes.listConversations,
    { query: { search } },
    { keepsPreviousData: true },
  );
  return (
    <BottomSheet
      title="Send as PDF"
      subtitle={`${policy.title} · Version ${policy.publishedVersion}`}
      onDismiss={onDismiss}
    >
      <SearchField placeholder="Search conversations" onSearch={setSearch} />
      <PagedRows
        query={query}
        emptyText="No conversations found. Start one in Messages, then send the policy there."
        renderRow={(conversation) => (
          <RecipientRow key={conversation.id} policyId={policy.id} conversation={conversation} />
        )}
      />
    </BottomSheet>
  );
}
