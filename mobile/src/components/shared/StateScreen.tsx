import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { StateMessage, type StateMessageProps } from './StateMessage';

/** A `StateMessage` as a whole screen. It needs no session and no navigator. */
export function StateScreen(props: PropsWithChildren<StateMessageProps>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Column grow style={{ backgroundColor: palette.page, paddingTop: insets.top }}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <StateMessage {...props} />
      </ScrollView>
    </Column>
  );
}
