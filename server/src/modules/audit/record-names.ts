import type { AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import { idSchema } from '@hearthline/contracts/fields';
import { formatDate } from '@hearthline/contracts/format';
import { sql, type RawBuilder } from 'kysely';
import { groupBy } from '../../infrastructure/collections';
import type { UserContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';

export interface RecordReference {
  entity: AuditEntity;
  id: string;
}

export type RecordNameLookup = (reference: RecordReference) => string | undefined;

interface NameRow {
  id: string;
  /** A Buffer is an encrypted value. */
  name: string | Buffer | null;
  date?: string;
}

/** Undefined for an entity whose records have no name, or none that an owner may see. */
function selectNames(context: UserContext, entity: AuditEntity): RawBuilder<NameRow> | undefined {
  switch (entity) {
    case 'user':
      return sql`select id, display_name as name from users`;
    case 'api_key':
      return sql`select id, name from api_keys`;
    case 'employee':
    case 'availability':
      return sql`select id, name from employees`;
    case 'client':
      return sql`select id, name from clients`;
    case 'shift':
      return sql`select shifts.id, name, start_date as date
        from shifts join clients on clients.id = client_id`;
    case 'exception':
      return sql`select shift_exceptions.id, name, start_date as date
        from shift_exceptions join shifts on shifts.id = shift_id
        join clients on clients.id = client_id`;
    case 'credential':
      return sql`select credentials.id, name || ' (' || type || ')' as name
        from credentials join employees on employees.id = employee_id`;
    case 'conversation':
      return sql`select conversations.id, name
        from conversations join conversation_members on conversation_id = conversations.id
        where user_id = ${context.user.id}`;
    case 'note':
      return sql`select notes.id, clients.name from notes join clients on clients.id = client_id`;
    case 'clinical_alert':
      return sql`select clinical_alerts.id, clients.name
        from clinical_alerts join clients on clients.id = client_id`;
    case 'policy':
      return sql`select policies.id, title as name
        from policies join policy_versions on policy_id = policies.id and version = current_version`;
    case 'obligation':
      return sql`select id, title as name from obligations`;
    case 'requirement':
      return sql`select id, title as name from agency_requirements`;
    default:
      return undefined;
  }
}

/** Runs at most one query per entity. Names are the records' current ones. */
export async function loadRecordNames(
  context: UserContext,
  references: RecordReference[],
): Promise<RecordNameLookup> {
  const names = new Map<string, string>();
  for (const [entity, group] of groupBy(references, (reference) => reference.entity)) {
    const nameQuery = selectNames(context, entity);
    if (!nameQuery) continue;

    const ids = [...new Set(group.map(({ id }) => id))].filter(
      (id) => idSchema.safeParse(id).success,
    );
    const { rows } = await sql<NameRow>`
      select * from (${nameQuery}) as records where ${matchAnyId('id', ids)}
    `.execute(context.database);
    for (const { id, name, date } of rows) {
      const text = typeof name === 'string' ? name : context.cipher.decryptText(name);
      if (text)
        names.set(`${entity} ${id}`, date ? `${text} on ${formatDate(date, 'monthDay')}` : text);
    }
  }
  return ({ entity, id }) => names.get(`${entity} ${id.toLowerCase()}`);
}
