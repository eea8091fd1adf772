import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../design-system/palette';
import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../design-system/tokens';

const DURATIONS_MS = { success: 3000, error: 6000 };

export interface FeedbackMessage {
  result: 'success' | 'error';
  text: string;
}

interface FeedbackSnackbarProps {
  message: FeedbackMessage;
  onDismiss(): void;
}

/** Floats above the keyboard and any action bar, and lets taps through. */
export function FeedbackSnackbar({ message, onDismiss }: FeedbackSnackbarProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Snackbar
      visible
      duration={DURATIONS_MS[message.result]}
      onDismiss={onDismiss}
      pointerEvents="none"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      wrapperStyle={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + sizes.actionBar }}
      style={{
        marginHorizontal: spacing.gutter,
        borderRadius: radii.input,
        backgroundColor: message.result === 'error' ? palette.hues.red.text : palette.text,
      }}
    >
      {message.text}
    </Snackbar>
  );
}
