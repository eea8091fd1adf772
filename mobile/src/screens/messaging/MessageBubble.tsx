import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Row, useHasLargeText } from '../../design-system/layout';
import { usePalette, type ForegroundColor, type Palette } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { radii, sizes, spacing } from '../../design-system/tokens';

const ATTACHMENT_BUBBLE_WIDTH = 264;

type BubbleKind = 'received' | 'sent' | 'unsent';

interface BubbleColors {
  backgroundColor: string;
  borderColor: string;
  textColor: ForegroundColor;
}

function getBubbleColors(palette: Palette, kind: BubbleKind | 'stat'): BubbleColors {
  const { card, hairline, primary, hues } = palette;
  switch (kind) {
    case 'stat':
      return { backgroundColor: card, borderColor: hues[STATUS_HUES.stat].text, textColor: 'text' };
    case 'received':
      return { backgroundColor: card, borderColor: hairline, textColor: 'text' };
    case 'sent':
      return { backgroundColor: primary, borderColor: primary, textColor: 'onPrimary' };
    case 'unsent':
      return {
        backgroundColor: hues.indigo.tint,
        borderColor: hues.indigo.tint,
        textColor: 'indigo',
      };
  }
}

interface MessageBubbleProps {
  kind: BubbleKind;
  isStat: boolean;
  body: string;
  attachment: ReactNode;
}

export function MessageBubble({ kind, isStat, body, attachment }: MessageBubbleProps): ReactNode {
  const { textColor, ...colors } = getBubbleColors(usePalette(), isStat ? 'stat' : kind);
  const hasLargeText = useHasLargeText();
  const isOwn = kind !== 'received';
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        attachment ? styles.withAttachment : null,
        hasLargeText && styles.fullWidth,
        colors,
      ]}
    >
      {isStat && (
        <Row gap="xs" style={[styles.content, !attachment && styles.statLabel]}>
          <Icon name="alarm-light-outline" color={STATUS_HUES.stat} size="sm" />
          <AppText variant="caption" color={STATUS_HUES.stat}>
            STAT
          </AppText>
        </Row>
      )}
      {attachment}
      {body ? (
        <AppText
          color={textColor}
          style={styles.content}
          accessibilityLabel={isOwn ? `You: ${body}` : undefined}
        >
          {body}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    marginTop: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  withAttachment: { width: ATTACHMENT_BUBBLE_WIDTH },
  fullWidth: { maxWidth: '100%' },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  statLabel: { paddingBottom: 0 },
});
