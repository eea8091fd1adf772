import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingToken } from './tokens';

const NARROW_WIDTH = 350;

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

/** True on a small phone or with large text, where side-by-side content should stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
