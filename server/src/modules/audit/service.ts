import type { AuditAction, AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import type { CompiledQuery } from 'kysely';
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

function compileInsert(context: AgencyContext, entries: AuditEntry[]): CompiledQuery {
  const { actor } = context;
  const rows = entries.map((entry) => ({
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
  return context.database.insertInto('auditEvents').values(rows).compile();
}

/** Writes the event in the caller's transaction, so it exists exactly when the change does. */
export function recordAuditEvent(context: AgencyContext, entry: AuditEntry): void {
  context.queueStatement(compileInsert(context, [entry]));
}

export async function recordAuditEvents(
  context: AgencyContext,
  entries: readonly AuditEntry[],
): Promise<void> {
  for await (const batch of iterateBatches(entries)) {
    await context.database.executeQuery(compileInsert(context, batch));
  }
}
