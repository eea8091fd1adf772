import type { AuditAction, AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import { iterateBatches } from '../../infrastructure/batches';
import type { AgencyContext } from '../../infrastructure/context';

export interface AuditEntry {
  action: AuditAction;
  entity: AuditEntity;
  entityId?: string;
  /** Stored unencrypted: ids, counts, dates and enum values only. */
  details?: Record<string, string | number | boolean | null>;
  /** Free text from the user. Stored encrypted. */
  reason?: string;
}

/** Writes the events in the caller's transaction, so they exist exactly when the change does. */
export async function recordAuditEvents(
  context: AgencyContext,
  entries: readonly AuditEntry[],
): Promise<void> {
  const { actor } = context;
  for await (const batch of iterateBatches(entries)) {
    const rows = batch.map((entry) => ({
      actorType: actor.type,
      userId: actor.type === 'user' ? actor.user.id : null,
      actorName: 'name' in actor ? actor.name : null,
      action: entry.action,
      entity: entry.entity,
      entityId: entry.entityId ?? null,
      details: entry.details ?? null,
      reason: context.cipher.encryptText(entry.reason),
      at: context.now,
    }));
    await context.database.insertInto('auditEvents').values(rows).execute();
  }
}

export function recordAuditEvent(context: AgencyContext, entry: AuditEntry): Promise<void> {
  return recordAuditEvents(context, [entry]);
}
