import type { AgencyContext } from '../../infrastructure/context';
import { recordAuditEvent } from '../audit/service';

/** The caller must commit before it refuses the request. */
export function auditFailedSignIn(context: AgencyContext, userId: string): void {
  recordAuditEvent(context, { action: 'sign_in_failed', entity: 'user', entityId: userId });
}
