import type { AgencyContext } from '../../infrastructure/context';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';

/** Stores the agency that `context` is scoped to. */
export async function insertAgency(context: AgencyContext): Promise<void> {
  await context.database
    .insertInto('agencies')
    .values({ ...context.agency, createdAt: context.now })
    .execute();
  recordAuditEvent(context, {
    action: 'create',
    entity: 'agency',
    entityId: context.agency.id,
  });
}

/** A suspended agency keeps its data. Its users and API keys are refused, and its jobs do not run. */
export async function setAgencySuspended(
  context: AgencyContext,
  suspended: boolean,
): Promise<void> {
  await context.database
    .updateTable('agencies')
    .set({ suspended })
    .where('id', '=', context.agency.id)
    .execute();
  recordAuditEvent(context, {
    action: suspended ? 'suspend' : 'resume',
    entity: 'agency',
    entityId: context.agency.id,
  });
  publishChange(context, 'agency');
}
