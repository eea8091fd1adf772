import type { AgencyContext } from '../../infrastructure/context';
import { acquireAgencyLock } from '../../infrastructure/database/locks';

/** Every write to shifts or exceptions takes this lock first: their rules span several rows. */
export function lockAgencyShifts(context: AgencyContext): Promise<void> {
  return acquireAgencyLock(context, 'shifts');
}
