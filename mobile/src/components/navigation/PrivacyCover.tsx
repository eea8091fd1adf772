import { useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { Column } from '../../design-system/layout';
import { BRAND_COLORS } from '../../design-system/palette';
import { BrandMark } from '../shared/BrandMark';

const MARK_SIZE = 200;

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInactive(): boolean {
  return AppState.currentState === 'inactive' || AppState.currentState === 'background';
}

/** Draws over the screens and unmounts none: Android reports "background" while a picker is open. */
export function PrivacyCover(): ReactNode {
  if (!useSyncExternalStore(subscribeToAppState, isAppInactive)) return null;
  return (
    <Portal>
      <Column
        accessible
        role="img"
        aria-label="Hearthline is hidden"
        align="center"
        justify="center"
        style={[StyleSheet.absoluteFill, { backgroundColor: BRAND_COLORS.background }]}
      >
        <BrandMark size={MARK_SIZE} />
      </Column>
    </Portal>
  );
}
