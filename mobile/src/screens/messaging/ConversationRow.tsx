import { getConversationPath } from '@hearthline/contracts/messaging/rules';
import type { Conversation } from '@hearthline/contracts/messaging/schemas';
import { router } from 'expo-router';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowEdge } from '../../components/shared/RecordRow';
import { StatusTag } from '../../components/shared/StatusTag';
import { useAccount } from '../../context/account';
import { useOutbox } from '../../context/messaging';
import { AppText } from '../../design-system/AppText';
import { Column, Row, SplitRow, useHasLargeText } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { radii, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { ConversationAvatar } from './ConversationAvatar';
import { describeLastMessage, formatActivityTime } from './message-labels';

const MAX_BADGE_COUNT = 99;

const UNSENT_PREVIEWS = {
  queued: { text: 'Message queued', color: STATUS_HUES.pending },
  refused: { text: 'Message not sent', color: STATUS_HUES.failed },
};

function useUnsentStatus(conversationId: string): keyof typeof UNSENT_PREVIEWS | undefined {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () => {
    const entries = outbox.getEntries().filter((entry) => entry.conversationId === conversationId);
    if (entries.length === 0) return undefined;
    return entries.some(({ refusalMessage }) => refusalMessage) ? 'refused' : 'queued';
  });
}

function UnreadBadge({ count }: { count: number }): ReactNode {
  return (
    <Row justify="center" style={[styles.badge, { backgroundColor: usePalette().primary }]}>
      <AppText variant="caption" color="onPrimary" tabular>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </Row>
  );
}

interface ConversationRowProps {
  conversation: Conversation;
  today: string;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  today,
}: ConversationRowProps): ReactNode {
  const { id, title, unreadCount, unreadStatCount, lastActivityAt } = conversation;
  const { user } = useAccount();
  const unsentStatus = useUnsentStatus(id);
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? 2 : 1;
  const hasStat = unreadStatCount > 0;
  const isUnread = unreadCount > 0;
  const time = formatActivityTime(lastActivityAt, today);
  const preview = unsentStatus
    ? UNSENT_PREVIEWS[unsentStatus]
    : ({
        text: describeLastMessage(conversation, user.id),
        color: isUnread ? 'text' : 'secondary',
      } as const);
  const labelParts = [
    title,
    hasStat && 'STAT',
    isUnread && `${unreadCount} unread`,
    preview.text,
    time,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(getConversationPath(id))}
      style={styles.row}
    >
      {hasStat && <RowEdge hue={STATUS_HUES.stat} />}
      {!hasLargeText && <ConversationAvatar conversation={conversation} />}
      <Column grow>
        <SplitRow gap="sm">
          <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {time}
          </AppText>
        </SplitRow>
        <SplitRow gap="xs" style={styles.previewLine}>
          <AppText variant="label" color={preview.color} numberOfLines={maxLineCount}>
            {preview.text}
          </AppText>
          {hasStat && <StatusTag label="STAT" hue={STATUS_HUES.stat} />}
          {isUnread && <UnreadBadge count={unreadCount} />}
        </SplitRow>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  previewLine: { minHeight: spacing.xxl },
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
});
