import { memo, type ReactNode } from 'react';
import { FileSummary } from '../../components/files/FileSummary';
import { RowButton } from '../../components/shared/RowButton';
import { useFeedback } from '../../context/feedback';
import { useOutbox } from '../../context/messaging';
import { Column, Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { Touchable } from '../../design-system/Touchable';
import type { OutboxEntry } from '../../services/outbox/outbox-storage';
import { MessageBubble } from './MessageBubble';
import { StatusLine, type StatusLineProps } from './StatusLine';
import { useIsConnected } from './use-is-connected';

function getStatus({ refusalMessage }: OutboxEntry, isConnected: boolean): StatusLineProps {
  if (refusalMessage) {
    return {
      icon: 'alert-circle-outline',
      text: `Not sent: ${refusalMessage}`,
      color: STATUS_HUES.failed,
    };
  }
  return isConnected
    ? { icon: 'clock-outline', text: 'Sending…' }
    : { icon: 'clock-outline', text: 'Queued, sends when reconnected', color: STATUS_HUES.pending };
}

export const UnsentRow = memo(function UnsentRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { clientMessageId, body, stat, attachment, uploadProgress, refusalMessage } = entry;
  const outbox = useOutbox();
  const { confirmAction, showError } = useFeedback();
  const status = getStatus(entry, useIsConnected());

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this message?',
      message: 'Hearthline will stop trying to send it.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (outbox.hasEntry(clientMessageId)) {
      await outbox.deleteEntry(entry).catch(() => showError('Couldn’t delete it. Try again.'));
    } else {
      showError('This message has already been sent');
    }
  }

  return (
    <Column>
      <Touchable
        label={[body, attachment?.name, status.text].filter(Boolean).join(', ')}
        accessibilityHint="Offers to delete this message"
        onPress={deleteEntry}
      >
        <MessageBubble
          kind="unsent"
          isStat={stat}
          body={body}
          attachment={
            attachment && <FileSummary file={attachment} uploadProgress={uploadProgress} />
          }
        />
        <StatusLine {...status} />
      </Touchable>
      {refusalMessage ? (
        <Row gap="sm" justify="flex-end">
          <RowButton label="Delete" hue="slate" onPress={deleteEntry} />
          <RowButton
            label="Retry"
            onPress={() => outbox.updateEntry(clientMessageId, { refusalMessage: undefined })}
          />
        </Row>
      ) : null}
    </Column>
  );
});
