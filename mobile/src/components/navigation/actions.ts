import { router } from 'expo-router';

/** Opens a drawer screen from anywhere, closing the screens that are stacked above the drawer. */
export function openDrawerScreen(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

export function goHome(): void {
  openDrawerScreen('/');
}

/** A screen that a link opened may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
