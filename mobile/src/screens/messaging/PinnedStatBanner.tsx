import { formatDateTime } from '@hearthline/contracts/format';
import { summarizeMessage } from '@hearthline/contracts/messaging/rules';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/shared/ActionButton';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { RowButton } from '../../components/shared/RowButton';
import { useFeedback } from '../../context/feedback';
import { useSocket } from '../../context/socket';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { playResultHaptic } from '../../services/haptics';
import { emitRead } from '../../services/messaging/socket-requests';
import { MessageRow } from './MessageRow';
import { useIsConnected } from './use-is-connected';

interface PinnedStatBannerProps {
  /** The oldest pinned message. Key the banner by its id. */
  message: Message;
  pinnedCount: number;
}

export function PinnedStatBanner({ message, pinnedCount }: PinnedStatBannerProps): ReactNode {
  const { id, conversationId, sequenceNumber, senderName, sentAt } = message;
  const statColors = usePalette().hues[STATUS_HUES.stat];
  const socket = useSocket();
  const isConnected = useIsConnected();
  const { showError } = useFeedback();
  const [isExpanded, setIsExpanded] = useState(false);
  const markRead = useMutation({
    mutationFn: () => emitRead(socket, { conversationId, sequenceNumber, statMessageId: id }),
    onSuccess: () => playResultHaptic('success'),
    onError: () => showError('Couldn’t mark it read. Try again.'),
  });
  const title = `STAT from ${senderName}`;
  const heading = pinnedCount > 1 ? `1 of ${pinnedCount} · ${title}` : title;
  const summary = summarizeMessage(message);

  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: statColors.tint }]}>
      <Touchable
        label={`Pinned ${heading}: ${summary}`}
        onPress={() => setIsExpanded(true)}
        style={styles.summary}
      >
        <Icon name="pin" color={STATUS_HUES.stat} />
        <Column grow>
          <AppText
            variant="caption"
            color={STATUS_HUES.stat}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {heading}
          </AppText>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {summary}
          </AppText>
        </Column>
      </Touchable>
      <RowButton
        label="Mark read"
        hue={STATUS_HUES.stat}
        isOnTint
        disabled={!isConnected}
        isPending={markRead.isPending}
        onPress={() => markRead.mutate()}
      />
      {isExpanded && (
        <BottomSheet
          title={title}
          subtitle={formatDateTime(sentAt)}
          onDismiss={() => setIsExpanded(false)}
          actions={
            <ActionButton
              label="Mark read"
              disabled={!isConnected}
              isPending={markRead.isPending}
              onPress={() => markRead.mutate()}
            />
          }
        >
          <MessageRow message={message} isOwn={false} />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
