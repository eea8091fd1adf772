import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/**
 * The system may take its snapshot before JavaScript draws the privacy cover. Android's protection
 * is FLAG_SECURE, which also blocks screenshots.
 */
export function protectAppSwitcher(): Promise<void> {
  return Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : preventScreenCaptureAsync();
}
