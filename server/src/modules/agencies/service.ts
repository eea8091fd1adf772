import type { AgencyContext } from '../../infrastructure/context';
import { recordAuditEvent } from '../audit/service';

/** Stores the agency that `context` is scoped to. */
export async function insertAgency(context: AgencyContext): Promise<void> {
  await context.database
    .insertInto('agencies')
    .values({ ...context.agency, createdAt: context.now })
    .execute();
  await recordAuditEvent(context, {
    action: 'create',
    entity: 'agency',
    entityId: context.agency.id,
  });
}
