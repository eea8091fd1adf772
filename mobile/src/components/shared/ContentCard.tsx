import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Column } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, sizes, spacing, type SpacingToken } from '../../design-system/tokens';
import { SectionHeading } from './SectionHeading';

export function useCardStyle(): ViewStyle {
  const palette = usePalette();
  return {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: sizes.hairline,
    borderRadius: radii.card,
    overflow: 'hidden',
  };
}

interface ContentCardProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  gap?: SpacingToken;
}

export function ContentCard({
  title,
  accessory,
  gap = 'md',
  children,
}: PropsWithChildren<ContentCardProps>): ReactNode {
  return (
    <Column gap={gap} padding="lg" style={useCardStyle()}>
      {title ? <SectionHeading title={title} accessory={accessory} /> : null}
      {children}
    </Column>
  );
}

export function Hairline({ isInset }: { isInset?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={{
        height: sizes.hairline,
        backgroundColor: palette.hairline,
        marginLeft: isInset ? spacing.lg : 0,
      }}
    />
  );
}

/** A card of a few rows, with a hairline between its children. A long list uses `RecordList`. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={useCardStyle()}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Hairline isInset />}
          {child}
        </>
      ))}
    </View>
  );
}
