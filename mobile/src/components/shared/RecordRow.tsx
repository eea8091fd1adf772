import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column, Row, useHasLargeText, useIsNarrow } from '../../design-system/layout';
import { usePalette, type ForegroundColor, type Hue } from '../../design-system/palette';
import { sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { StatusTag, type StatusTagProps } from './StatusTag';

const MAX_LINE_COUNT = 3;
const LARGE_TEXT_MAX_LINE_COUNT = 8;

interface RecordRowProps {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  leading?: ReactNode;
  /** Moves below the text on a narrow screen, and beside an `action`. */
  tag?: StatusTagProps;
  /** A figure at the end. Moves below the text when that is large. */
  value?: string;
  valueVariant?: 'bodyStrong' | 'title';
  /** Non-interactive content at the end. Without it or a tag, a pressable row shows a chevron. */
  trailing?: ReactNode;
  /** A control outside the row's touch target. Moves below the text when that is large. */
  action?: ReactNode;
  /** Only for a row that needs action. */
  edgeHue?: Hue;
  onPress?(): void;
  disabled?: boolean;
  /** What `leading`, `trailing` or `children` show, for screen readers. */
  accessibilityDetail?: string;
  /** More lines below the subtitle. */
  children?: ReactNode;
}

export function RowEdge({ hue }: { hue: Hue }): ReactNode {
  const palette = usePalette();
  return <View style={[styles.edge, { backgroundColor: palette.hues[hue].text }]} />;
}

export function RecordRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondary',
  leading,
  tag,
  value,
  valueVariant = 'bodyStrong',
  trailing,
  action,
  edgeHue,
  onPress,
  disabled,
  accessibilityDetail,
  children,
}: RecordRowProps): ReactNode {
  const isTagBelowText = useIsNarrow() || Boolean(action);
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? LARGE_TEXT_MAX_LINE_COUNT : MAX_LINE_COUNT;
  const hasChevron = onPress && !tag && !trailing && !action && !hasLargeText;
  const valueText = value ? (
    <AppText variant={valueVariant} tabular>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {leading}
      <Column grow gap="xxs">
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color={subtitleColor} numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {hasLargeText && valueText}
        {tag && isTagBelowText && (
          <Row>
            <StatusTag {...tag} />
          </Row>
        )}
      </Column>
      {tag && !isTagBelowText && <StatusTag {...tag} />}
      {!hasLargeText && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="outline" />}
    </>
  );

  return (
    <Row wrap={hasLargeText}>
      {edgeHue && <RowEdge hue={edgeHue} />}
      {onPress ? (
        <Touchable
          label={[title, subtitle, value, accessibilityDetail, tag?.label]
            .filter(Boolean)
            .join(', ')}
          onPress={onPress}
          disabled={disabled}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? (
        <View style={hasLargeText ? styles.stackedAction : styles.action}>{action}</View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { paddingRight: spacing.lg, marginLeft: -spacing.sm },
  stackedAction: {
    width: '100%',
    alignItems: 'flex-end',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  edge: {
    position: 'absolute',
    left: 0,
    top: spacing.md,
    bottom: spacing.md,
    width: sizes.edge,
    borderTopRightRadius: sizes.edge,
    borderBottomRightRadius: sizes.edge,
  },
});
