import { formatTime } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import { buildReceipts } from '@hearthline/contracts/messaging/rules';
import type { Member, Message, MessageReceipts } from '@hearthline/contracts/messaging/schemas';
import { memo, useState, type ReactNode } from 'react';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { useApiQuery } from '../../hooks/api';
import { describeReadCount, describeStatReceipts } from './message-labels';
import { ReceiptsSheet } from './ReceiptsSheet';
import { StatusLine } from './StatusLine';

interface ReceiptsLineProps {
  message: Message;
  receipts: MessageReceipts;
}

function ReceiptsLine({ message, receipts }: ReceiptsLineProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recipientCount = receipts.recipients.length;
  const readCount = receipts.recipients.filter(({ hasRead }) => hasRead).length;
  const summary = message.stat
    ? describeStatReceipts(receipts)
    : describeReadCount(readCount, recipientCount);
  const text = `${formatTime(message.sentAt)} · ${summary}`;

  return (
    <>
      <Touchable
        label={text}
        accessibilityHint="Shows who has read it"
        hitSlop={spacing.sm}
        style={{ alignSelf: 'flex-end' }}
        onPress={() => setIsSheetOpen(true)}
      >
        {message.stat && readCount < recipientCount ? (
          <StatusLine icon="bell-ring-outline" text={text} color={STATUS_HUES.stat} />
        ) : (
          <StatusLine icon={readCount > 0 ? 'check-all' : 'check'} text={text} />
        )}
      </Touchable>
      {isSheetOpen && (
        <ReceiptsSheet
          message={message}
          receipts={receipts}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** STAT is read only by tapping Mark read, so the members' read positions do not tell. */
function StatReadStatus({ message }: { message: Message }): ReactNode {
  const { data: receipts } = useApiQuery(messagingRoutes.getReceipts, {
    params: { id: message.id },
  });
  return receipts ? (
    <ReceiptsLine message={message} receipts={receipts} />
  ) : (
    <StatusLine icon="check" text={formatTime(message.sentAt)} />
  );
}

interface ReadStatusProps {
  message: Message;
  members: Member[];
}

export const ReadStatus = memo(function ReadStatus({
  message,
  members,
}: ReadStatusProps): ReactNode {
  return message.stat ? (
    <StatReadStatus message={message} />
  ) : (
    <ReceiptsLine message={message} receipts={buildReceipts(message, members)} />
  );
});
