import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePalette } from '../../design-system/palette';
import { radii, sizes } from '../../design-system/tokens';
import { DrawerMenu } from './DrawerMenu';

const MAX_DRAWER_WIDTH = 304;

export function DrawerLayout(): ReactNode {
  const palette = usePalette();
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width - sizes.touchTarget);
  return (
    <Drawer
      backBehavior="history"
      drawerContent={({ navigation, state }) => (
        <DrawerMenu
          activeRouteName={state.routes[state.index]?.name}
          onClose={() => navigation.closeDrawer()}
        />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: palette.scrim,
        drawerStyle: {
          width,
          borderTopRightRadius: radii.sheet,
          borderBottomRightRadius: radii.sheet,
        },
      }}
    />
  );
}
