import { formatDateTime } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { Message, MessageReceipts } from '@hearthline/contracts/messaging/schemas';
import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ActionButton } from '../../components/shared/ActionButton';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { Hairline, useCardStyle } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordRow } from '../../components/shared/RecordRow';
import { Column } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { useApiMutation } from '../../hooks/api';

const READ_TAG = { label: 'Read', hue: STATUS_HUES.done };
const UNREAD_TAG = { label: 'Not read', hue: STATUS_HUES.pending };

function RecipientRow({
  recipient: { displayName, role, hasRead, readAt },
}: {
  recipient: MessageReceipts['recipients'][number];
}): ReactNode {
  return (
    <RecordRow
      leading={<InitialsAvatar name={displayName} />}
      title={displayName}
      subtitle={readAt ? formatDateTime(readAt) : ROLE_LABELS[role]}
      tag={hasRead ? READ_TAG : UNREAD_TAG}
    />
  );
}

function RowSeparator(): ReactNode {
  return <Hairline isInset />;
}

interface ReceiptsSheetProps {
  message: Message;
  receipts: MessageReceipts;
  onDismiss(): void;
}

export function ReceiptsSheet({ message, receipts, onDismiss }: ReceiptsSheetProps): ReactNode {
  const cardStyle = useCardStyle();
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
      hasScrollingChild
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
      {/* FlatList takes the height of a short list; FlashList needs a fixed one. */}
      <FlatList
        data={[...nonReaders, ...readers]}
        renderItem={({ item }) => <RecipientRow recipient={item} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          receipts.isRepeating ? (
            <Column padding="sm">
              <NoticeBanner
                hue={STATUS_HUES.stat}
                icon="bell-ring-outline"
                message="Anyone who hasn’t read it is alerted again every 2 minutes."
              />
            </Column>
          ) : null
        }
        alwaysBounceVertical={false}
        style={[cardStyle, { flexGrow: 0, marginHorizontal: spacing.gutter }]}
      />
    </BottomSheet>
  );
}
