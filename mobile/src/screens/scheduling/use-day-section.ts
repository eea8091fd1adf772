import { formatRelativeDate } from '@hearthline/contracts/format';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import { useCallback } from 'react';
import type { SectionHeadingProps } from '../../components/shared/SectionHeading';
import { useAgencyToday } from '../../context/account';

/** A `getSection` for a `RecordList` of shifts across several days. */
export function useDaySection(): (shift: Shift) => SectionHeadingProps {
  const today = useAgencyToday();
  return useCallback((shift) => ({ title: formatRelativeDate(shift.start, today) }), [today]);
}
