import { groupBy } from '../../../infrastructure/collections';
import { getVisitKey, type ResolvedShift } from './resolve-rows';
import type { StoredShift } from './stored-shifts';

/** From the surest match to the weakest, among the shifts with the same client and start. */
const VISIT_MATCHERS: ((stored: StoredShift, incoming: ResolvedShift) => boolean)[] = [
  (stored, { fields }) => Boolean(fields.employeeId) && stored.employeeId === fields.employeeId,
  ({ lastImported }, { fields }) =>
    lastImported !== null && (lastImported.employeeId ?? null) === (fields.employeeId ?? null),
  () => true,
];

/**
 * Pairs incoming shifts with stored ones: by external id, otherwise by client and start, then
 * employee. A stored shift matches at most once, so a visit by two caregivers stays two shifts.
 */
export function matchShifts(
  incomingShifts: ResolvedShift[],
  storedShifts: StoredShift[],
): Map<ResolvedShift, StoredShift> {
  const matches = new Map<ResolvedShift, StoredShift>();
  const unmatchedStored = new Set(storedShifts);
  function recordMatch(incoming: ResolvedShift, stored: StoredShift | undefined): void {
    if (!stored) return;
    matches.set(incoming, stored);
    unmatchedStored.delete(stored);
  }

  const storedByExternalId = new Map(storedShifts.map((stored) => [stored.externalId, stored]));
  for (const incoming of incomingShifts) {
    if (incoming.externalId) recordMatch(incoming, storedByExternalId.get(incoming.externalId));
  }

  const storedByVisit = groupBy(unmatchedStored, getVisitKey);
  for (const isMatch of VISIT_MATCHERS) {
    for (const incoming of incomingShifts.filter((shift) => !matches.has(shift))) {
      // Two different external ids are always two shifts.
      const isCandidate = (stored: StoredShift): boolean =>
        unmatchedStored.has(stored) &&
        !(stored.externalId && incoming.externalId) &&
        isMatch(stored, incoming);
      recordMatch(incoming, storedByVisit.get(getVisitKey(incoming.fields))?.find(isCandidate));
    }
  }
  return matches;
}
