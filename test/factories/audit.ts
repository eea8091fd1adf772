import { recordAuditEvent } from '@hearthline/server/modules/audit/service';
import { runInAgency } from './agencies';

export function createAuditEvent(agency, { at = new Date(), ...entry } = {}) {
  return runInAgency(agency, (context) =>
    recordAuditEvent(
      { ...context, now: new Date(at) },
      { action: 'update', entity: 'agency', ...entry },
    ),
  );
}
