import type { StoredFile } from '@hearthline/contracts/files/schemas';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import { memo, type ReactNode } from 'react';
import { AttachmentView } from '../../components/files/AttachmentView';
import { MessageBubble } from './MessageBubble';

function getAttachedFile(message: Message): StoredFile | undefined {
  const {
    attachmentUrl: url,
    attachmentMime: mimeType,
    attachmentName: name,
    attachmentSize: size,
  } = message;
  return url && mimeType && name && size ? { url, mimeType, name, size } : undefined;
}

interface MessageRowProps {
  message: Message;
  isOwn: boolean;
}

export const MessageRow = memo(function MessageRow({ message, isOwn }: MessageRowProps): ReactNode {
  const file = getAttachedFile(message);
  return (
    <MessageBubble
      kind={isOwn ? 'sent' : 'received'}
      isStat={message.stat}
      body={message.body}
      attachment={file && <AttachmentView file={file} />}
    />
  );
});
