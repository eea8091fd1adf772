import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gutter } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, sizes } from '../../design-system/tokens';

const SKELETON_BUBBLES = [
  { alignSelf: 'flex-start', width: '70%', height: sizes.row },
  { alignSelf: 'flex-start', width: '45%', height: sizes.compactControl },
  { alignSelf: 'flex-end', width: '60%', height: sizes.compactControl },
  { alignSelf: 'flex-start', width: '75%', height: sizes.row },
  { alignSelf: 'flex-end', width: '65%', height: sizes.row },
] as const;

export function ThreadSkeleton(): ReactNode {
  const bubbleStyle = { borderRadius: radii.card, backgroundColor: usePalette().hairline };
  return (
    <Gutter gap="md">
      {SKELETON_BUBBLES.map((layout, index) => (
        <View key={index} style={[layout, bubbleStyle]} />
      ))}
    </Gutter>
  );
}
