import type { AuditAction, AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import type { CompiledQuery, Insertable, RawBuilder, Simplify } from 'kysely';
import { iterateBatches } from '../../infrastructure/batches';
import type { AgencyContext, StatementContext } from '../../infrastructure/context';
import { buildInsertForEach } from '../../infrastructure/database/expressions';
import type { AuditEvents } from '../../infrastructure/database/schema.generated';
import type { Placeholders } from '../../infrastructure/database/statement-templates';

export interface AuditEntry {
  action: AuditAction;
  entity: AuditEntity;
  entityId?: string;
  /** Stored unencrypted: ids, counts, dates and enum values only. */
  details?: Record<string, string | number | boolean | null>;
  /** Free text from the user. Stored encrypted. */
  reason?: string;
}

export type AuditRow = Simplify<Insertable<AuditEvents>>;

export function toAuditRow({ actor, cipher, now }: StatementContext, entry: AuditEntry): AuditRow {
  return {
    actorType: actor.type,
    userId: actor.type === 'user' ? actor.user.id : null,
    actorName: 'name' in actor ? actor.name : null,
    action: entry.action,
    entity: entry.entity,
    entityId: entry.entityId ?? null,
    details: entry.details ?? null,
    reason: cipher.encryptText(entry.reason),
    at: now.toISOString(),
  };
}

function compileInsert(context: AgencyContext, entries: AuditEntry[]): CompiledQuery {
  const rows = entries.map((entry) => toAuditRow(context, entry));
  return context.database.insertInto('auditEvents').values(rows).compile();
}

/** `recordAuditEvent` for the WITH clause of the change itself: one event for each row of `changes`. */
export function buildAuditInsert(
  row: Placeholders<AuditRow>,
  changes: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return buildInsertForEach('auditEvents', row, changes);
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
