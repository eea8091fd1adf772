import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playResultHaptic(result: 'success' | 'error'): void {
  void notificationAsync(
    result === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}
