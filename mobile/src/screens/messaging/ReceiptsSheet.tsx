import { formatDateTime } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { Message, MessageReceipts } from '@hearthline/contracts/messaging/schemas';
import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { RowGroup } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordRow } from '../../components/shared/RecordRow';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiMutation } from '../../hooks/api';

const READ_TAG = { label: 'Read', hue: STATUS_HUES.done };
const UNREAD_TAG = { label: 'Not read', hue: STATUS_HUES.pending };

interface ReceiptsSheetProps {
  message: Message;
  receipts: MessageReceipts;
  onDismiss(): void;
}

export function ReceiptsSheet({ message, receipts, onDismiss }: ReceiptsSheetProps): ReactNode {
  const stopRepeats = useApiMutation(messagingRoutes.stopStatRepeats, {
    successMessage: 'Alerts stopped',
  });
  const readers = receipts.recipients.filter(({ hasRead }) => hasRead);
  const nonReaders = receipts.recipients.filter(({ hasRead }) => !hasRead);

  return (
    <BottomSheet
      title={
        readers.length > 0
          ? `Read by ${readers.length} of ${receipts.recipients.length}`
          : 'Not read yet'
      }
      subtitle={`Sent ${formatDateTime(message.sentAt)}`}
      onDismiss={onDismiss}
      actions={
        receipts.isRepeating && (
          <ActionButton
            label="Stop repeating"
            variant="tonal"
            icon="bell-off-outline"
            requiresConnection
            isPending={stopRepeats.isPending}
            onPress={() => stopRepeats.submit({ params: { id: message.id } })}
          />
        )
      }
    >
      {receipts.isRepeating && (
        <NoticeBanner
          hue={STATUS_HUES.stat}
          icon="bell-ring-outline"
          message="Anyone who hasn’t read it is alerted again every 2 minutes."
        />
      )}
      <RowGroup>
        {[...nonReaders, ...readers].map(({ id, displayName, role, hasRead, readAt }) => (
          <RecordRow
            key={id}
            leading={<InitialsAvatar name={displayName} />}
            title={displayName}
            subtitle={readAt ? formatDateTime(readAt) : ROLE_LABELS[role]}
            tag={hasRead ? READ_TAG : UNREAD_TAG}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
