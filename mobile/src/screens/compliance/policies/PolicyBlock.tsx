import type { TextBlock, TextSpan } from '@hearthline/contracts/compliance/policy-schemas';
import { memo, type ReactNode } from 'react';
import { Linking, Text, type TextStyle } from 'react-native';
import { useFeedback } from '../../../context/feedback';
import { AppText } from '../../../design-system/AppText';
import { Row } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { spacing } from '../../../design-system/tokens';

const TEXT_VARIANTS = { heading: 'heading', subheading: 'bodyStrong', paragraph: 'body' } as const;

const MARK_STYLES: Record<TextSpan['marks'][number], TextStyle> = {
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
};

function InlineText({ text, marks, href }: TextSpan): ReactNode {
  const palette = usePalette();
  const { showError } = useFeedback();
  const markStyles = marks.map((mark) => MARK_STYLES[mark]);
  if (!href) return <Text style={markStyles}>{text}</Text>;
  return (
    <Text
      role="link"
      style={[markStyles, MARK_STYLES.underline, { color: palette.primary }]}
      onPress={() =>
        Linking.openURL(href).catch(() => showError('This phone can’t open that link.'))
      }
    >
      {text}
    </Text>
  );
}

export const PolicyBlock = memo(function PolicyBlock({ block }: { block: TextBlock }): ReactNode {
  const isHeading = block.type !== 'paragraph';
  return (
    <Row align="flex-start" gap="sm" style={{ paddingTop: isHeading ? spacing.lg : spacing.sm }}>
      {block.listDepth > 0 && (
        <AppText
          align="right"
          color="secondary"
          tabular
          style={{ minWidth: block.listDepth * spacing.xl }}
        >
          {block.marker}
        </AppText>
      )}
      <AppText
        grow
        selectable
        variant={TEXT_VARIANTS[block.type]}
        role={isHeading ? 'heading' : undefined}
      >
        {block.spans.map((span, index) => (
          <InlineText key={index} {...span} />
        ))}
      </AppText>
    </Row>
  );
});
