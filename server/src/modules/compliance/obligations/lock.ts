import type { AgencyContext } from '../../../infrastructure/context';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';

/** Serializes the agency's writes to obligations and requirements. */
export function lockObligations(context: AgencyContext): Promise<void> {
  return acquireAgencyLock(context, 'obligations');
}
