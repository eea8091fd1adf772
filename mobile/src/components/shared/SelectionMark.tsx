import type { ReactNode } from 'react';
import { Icon } from '../../design-system/Icon';

/** Decorative: its control tells screen readers whether it is selected. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" color="primary" size="lg" />
  ) : (
    <Icon name="circle-outline" color="outline" size="lg" />
  );
}
