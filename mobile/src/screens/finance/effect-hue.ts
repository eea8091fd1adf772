import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';

/** The hue of a change in revenue or in net income. */
export function getEffectHue(effectCents: number): Hue {
  if (effectCents === 0) return 'slate';
  return effectCents > 0 ? STATUS_HUES.favorable : STATUS_HUES.unfavorable;
}
