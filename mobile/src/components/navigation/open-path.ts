import { router } from 'expo-router';
import { openDrawerScreen } from './actions';
import { DRAWER_SECTIONS } from './drawer-items';

/** Opens any screen by its path, without stacking a second drawer on the first. */
export function openPath(path: string): void {
  const routeName = path.replace(/^\/|\?.*$/g, '') || 'index';
  const isDrawerScreen = DRAWER_SECTIONS.some(({ items }) =>
    items.some((item) => item.routeName === routeName),
  );
  if (isDrawerScreen) openDrawerScreen(path);
  else router.push(path);
}
