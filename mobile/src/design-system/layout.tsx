import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingToken } from './tokens';

const NARROW_WIDTH = 350;
const LARGE_TEXT_WIDTH = 280;

interface LayoutProps extends ViewProps {
  gap?: SpacingToken;
  padding?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's free space. */
  grow?: boolean;
}

export function Column({
  gap = 'none',
  padding,
  align,
  justify,
  grow,
  style,
  ...props
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        {
          gap: spacing[gap],
          padding: padding && spacing[padding],
          alignItems: align,
          justifyContent: justify,
        },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

/** Adds the page's side margins. */
export function Gutter({ style, ...props }: LayoutProps): ReactNode {
  return <Column style={[{ paddingHorizontal: spacing.gutter }, style]} {...props} />;
}

export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}

/** True on a small phone or with large text, where side-by-side content should stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

/** True when a line holds only a few words, so text needs the full width . */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LARGE_TEXT_WIDTH;
}

/** Gives each child the same width. With large text, the children stack. */
export function EqualColumns({
  gap = 'md',
  children,
}: Pick<LayoutProps, 'gap' | 'children'>): ReactNode {
  const isStacked = useHasLargeText();
  return (
    <Column gap={gap} style={!isStacked && { flexDirection: 'row' }}>
      {Children.map(children, (child) => (
        <Column grow={!isStacked}>{child}</Column>
      ))}
    </Column>
  );
}

/** Its first child takes the free width. With large text, the others move below that child. */
export function SplitRow({ children, style, ...props }: LayoutProps): ReactNode {
  const isStacked = useHasLargeText();
  const [firstChild, ...otherChildren] = Children.toArray(children);
  return (
    <Row gap="md" wrap={isStacked} style={[{ rowGap: spacing.xs }, style]} {...props}>
      <Column style={isStacked ? { width: '100%' } : { flex: 1 }}>{firstChild}</Column>
      {otherChildren}
    </Row>
  );
}
