import type { AgencyContext } from '../../../infrastructure/context';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';

/** Serializes the agency's writes to obligations and requirements, including those of jobs. */
export function lockObligations(context: AgencyContext): Promise<void> {
  return acquireAgencyLock(context, 'obligations');
}
