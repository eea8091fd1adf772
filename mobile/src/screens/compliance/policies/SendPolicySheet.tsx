import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { Policy } from '@hearthline/contracts/compliance/policy-schemas';
import { formatCount } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { Conversation } from '@hearthline/contracts/messaging/schemas';
import { useState, type ReactNode } from 'react';
import { RecordRow } from '../../../components/shared/RecordRow';
import { RowButton } from '../../../components/shared/RowButton';
import { SearchSheet } from '../../../components/shared/SearchSheet';
import { StatusTag } from '../../../components/shared/StatusTag';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiList, useApiMutation } from '../../../hooks/api';
import { ConversationAvatar } from '../../messaging/ConversationAvatar';

interface RecipientRowProps {
  policyId: string;
  conversation: Conversation;
  clientMessageId: string;
  isSent: boolean;
  onSent(): void;
}

function RecipientRow({
  policyId,
  conversation,
  clientMessageId,
  isSent,
  onSent,
}: RecipientRowProps): ReactNode {
  const send = useApiMutation(policyRoutes.sendPolicy, {
    successMessage: `Sent to ${conversation.title}`,
    onSuccess: onSent,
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
  const [sentConversationIds, setSentConversationIds] = useState<string[]>([]);
  // Part of each message's id, so that a retry after a lost response does not send the policy twice.
  const [openedAt] = useState(Date.now);
  const query = useApiList(
    messagingRoutes.listConversations,
    { query: { search } },
    { keepsPreviousData: true },
  );
  return (
    <SearchSheet
      title="Send as PDF"
      subtitle={`${policy.title} · Version ${policy.publishedVersion}`}
      placeholder="Person or group"
      search={search}
      onSearch={setSearch}
      query={query}
      renderRow={(conversation) => (
        <RecipientRow
          key={conversation.id}
          policyId={policy.id}
          conversation={conversation}
          clientMessageId={`policy-${conversation.id}-${openedAt}`}
          isSent={sentConversationIds.includes(conversation.id)}
          onSent={() => setSentConversationIds((ids) => [...ids, conversation.id])}
        />
      )}
      emptyState={{
        icon: 'message-text-outline',
        title: 'No conversations yet',
        hint: 'Start one in Messages, then send the policy there.',
      }}
      onDismiss={onDismiss}
    />
  );
}
