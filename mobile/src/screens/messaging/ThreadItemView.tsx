import { formatRelativeDate, formatTime } from '@hearthline/contracts/format';
import type { ConversationDetail, Message } from '@hearthline/contracts/messaging/schemas';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { useAccount, useAgencyToday } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { circleSizes, opacities, sizes, spacing } from '../../design-system/tokens';
import { MessageRow } from './MessageRow';
import { ReadStatus } from './ReadStatus';
import type { SentItemType } from './thread-items';

function DayDivider({ instant }: { instant: string }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="secondary"
      align="center"
      role="heading"
      style={styles.divider}
    >
      {formatRelativeDate(instant, useAgencyToday())}
    </AppText>
  );
}

function UnreadMarker(): ReactNode {
  const lineStyle = [styles.markerLine, { backgroundColor: usePalette().primary }];
  return (
    <Row gap="sm" style={styles.marker}>
      <View style={lineStyle} />
      <AppText variant="caption" color="primary">
        New messages
      </AppText>
      <View style={lineStyle} />
    </Row>
  );
}

interface ThreadItemViewProps {
  type: SentItemType;
  message: Message;
  conversation: ConversationDetail;
}

export const ThreadItemView = memo(function ThreadItemView({
  type,
  message,
  conversation,
}: ThreadItemViewProps): ReactNode {
  const isOwn = message.senderId === useAccount().user.id;
  const showsSender = !isOwn && conversation.type === 'group';
  const indentStyle = showsSender && styles.avatarIndent;
  const time = formatTime(message.sentAt);

  switch (type) {
    case 'dayDivider':
      return <DayDivider instant={message.sentAt} />;
    case 'unreadMarker':
      return <UnreadMarker />;
    case 'clusterHeader':
      return isOwn ? null : (
        <AppText
          variant="caption"
          color="secondary"

          style={[styles.header, indentStyle]}
        >
          {showsSender ? `${message.senderName} · ${time}` : time}
        </AppText>
      );
    case 'message':
      return (
        <View style={indentStyle}>
          <MessageRow message={message} isOwn={isOwn} />
        </View>
      );
    case 'clusterFooter':
      if (isOwn) return <ReadStatus message={message} members={conversation.members} />;
      return (
        <View style={styles.footer}>
          {showsSender && (
            <View style={styles.avatar}>
              <InitialsAvatar name={message.senderName} size="sm" />
            </View>
          )}
        </View>
      );
  }
});

const styles = StyleSheet.create({
  divider: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  marker: { paddingBottom: spacing.md },
  markerLine: { flex: 1, height: sizes.hairline, opacity: opacities.disabled },
  avatarIndent: { marginLeft: circleSizes.sm + spacing.sm },
  header: { paddingLeft: spacing.md },
  footer: { height: spacing.md },
  // Above the footer, beside the cluster's last bubble.
  avatar: { position: 'absolute', bottom: spacing.md },
});
