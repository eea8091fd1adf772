import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column, Row, useIsNarrow } from '../../design-system/layout';
import { usePalette, type ForegroundColor, type Hue } from '../../design-system/palette';
import { sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { StatusTag, type StatusTagProps } from './StatusTag';

interface RecordRowProps {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  leading?: ReactNode;
  /** Moves below the text on a narrow screen. */
  tag?: StatusTagProps;
  /** Non-interactive content at the end. Without it or a tag, a pressable row shows a chevron. */
  trailing?: ReactNode;
  /** A button of its own, outside the row's touch target. */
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
  trailing,
  action,
  edgeHue,
  onPress,
  disabled,
  accessibilityDetail,
  children,
}: RecordRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {leading}
      <Column grow gap="xxs">
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {tag && isNarrow && (
          <Row>
            <StatusTag {...tag} />
          </Row>
        )}
      </Column>
      {tag && !isNarrow && <StatusTag {...tag} />}
      {trailing}
      {onPress && !tag && !trailing && !action && <Icon name="chevron-right" color="outline" />}
    </>
  );

  return (
    <Row>
      {edgeHue && <RowEdge hue={edgeHue} />}
      {onPress ? (
        <Touchable
          label={[title, subtitle, accessibilityDetail, tag?.label].filter(Boolean).join(', ')}
          onPress={onPress}
          disabled={disabled}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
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
