import type { AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import { idSchema } from '@hearthline/contracts/fields';
import { formatDate } from '@hearthline/contracts/format';
import { sql, type RawBuilder } from 'kysely';
import { groupBy } from '../../infrastructure/collections';
import type { UserContext } from '../../infrastructure/context';

export interface RecordReference {
  entity: AuditEntity;
  id: string;
}

export type RecordNameLookup = (reference: RecordReference) => string | undefined;

interface NameRow extends RecordReference {
  name: string | null;
  encryptedName: Buffer | null;
  date: string | null;
}

/** SQL fragments. `from` calls the record's table `records`. */
interface NameSource {
  from: RawBuilder<unknown>;
  name?: RawBuilder<unknown>;
  encryptedName?: RawBuilder<unknown>;
  date?: RawBuilder<unknown>;
}

function getClientNameSource(from: RawBuilder<unknown>, date?: RawBuilder<unknown>): NameSource {
  return {
    from: sql`${from} join clients on clients.id = client_id`,
    encryptedName: sql`clients.name`,
    date,
  };
}

/** Undefined for an entity whose records have no name, or none that an owner may see. */
function getNameSource(context: UserContext, entity: AuditEntity): NameSource | undefined {
  switch (entity) {
    case 'user':
      return { from: sql`users records`, name: sql`display_name` };
    case 'api_key':
      return { from: sql`api_keys records`, name: sql`name` };
    case 'employee':
    case 'availability':
      return { from: sql`employees records`, name: sql`name` };
    case 'client':
      return { from: sql`clients records`, encryptedName: sql`name` };
    case 'shift':
      return getClientNameSource(sql`shifts records`, sql`start_date`);
    case 'exception':
      return getClientNameSource(
        sql`shift_exceptions records join shifts on shifts.id = shift_id`,
        sql`start_date`,
      );
    case 'credential':
      return {
        from: sql`credentials records join employees on employees.id = employee_id`,
        name: sql`name || ' (' || type || ')'`,
      };
    case 'conversation':
      return {
        from: sql`conversations records join conversation_members
          on conversation_id = records.id and user_id = ${context.user.id}`,
        encryptedName: sql`name`,
      };
    case 'note':
      return getClientNameSource(sql`notes records`);
    case 'clinical_alert':
      return getClientNameSource(sql`clinical_alerts records`);
    case 'policy':
      return {
        from: sql`policies records join policy_versions
          on policy_id = records.id and version = current_version`,
        encryptedName: sql`title`,
      };
    case 'obligation':
      return { from: sql`obligations records`, encryptedName: sql`title` };
    case 'requirement':
      return { from: sql`agency_requirements records`, encryptedName: sql`title` };
    default:
      return undefined;
  }
}

function selectNames(
  entity: AuditEntity,
  references: RecordReference[],
  { from, name = sql`null`, encryptedName = sql`null`, date = sql`null` }: NameSource,
): RawBuilder<NameRow> {
  const ids = [...new Set(references.map(({ id }) => id))].filter(
    (id) => idSchema.safeParse(id).success,
  );
  return sql`
    select ${sql.lit(entity)} as entity, records.id, (${name})::text as name,
      ${encryptedName}::bytea as encrypted_name, ${date}::date as date
    from ${from} where records.id = any(${ids}::uuid[])`;
}

/** Names are the records' current ones. */
export async function loadRecordNames(
  context: UserContext,
  references: RecordReference[],
): Promise<RecordNameLookup> {
  const queries = [...groupBy(references, ({ entity }) => entity)].flatMap(([entity, group]) => {
    const source = getNameSource(context, entity);
    return source ? selectNames(entity, group, source) : [];
  });
  if (queries.length === 0) return () => undefined;

  const { rows } = await sql<NameRow>`${sql.join(queries, sql` union all `)}`.execute(
    context.database,
  );
  const names = new Map<string, string>();
  for (const { entity, id, name, encryptedName, date } of rows) {
    const text = name ?? context.cipher.decryptText(encryptedName);
    if (text)
      names.set(`${entity} ${id}`, date ? `${text} on ${formatDate(date, 'monthDay')}` : text);
  }
  return ({ entity, id }) => names.get(`${entity} ${id.toLowerCase()}`);
}
