import {
  isDateBound,
  type AuditEvent,
  type AuditFilter,
  type AuditListQuery,
} from '@hearthline/contracts/audit/schemas';
import { AUDIT_ENTITIES, type AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import { addCalendarDays } from '@hearthline/contracts/calendar';
import { instantSchema, type Page } from '@hearthline/contracts/fields';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { AgencyContext, UserContext } from '../../infrastructure/context';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import { formatZonedInstant, getZonedInstant } from '../../infrastructure/time-zones';
import { loadRecordNames, type RecordNameLookup, type RecordReference } from './record-names';

type StoredEvent = Omit<AuditEvent, 'recordName' | 'detailNames' | 'reason'> & {
  reason: Buffer | null;
};

const UTC_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const sortKeySchema = z.tuple([instantSchema, z.int()]);

/** The entity of an id in `details`, by the end of its key. */
const DETAIL_ENTITIES: [RegExp, AuditEntity][] = [
  [/clientId$/i, 'client'],
  [/employeeId$/i, 'employee'],
  [/(user|member|owner)Ids?$/i, 'user'],
];

export function matchAuditFilter(context: AgencyContext, filter: AuditFilter): RawBuilder<boolean> {
  const { userId, action, entity, from, to } = filter;
  const getDayStart = (date: string): Date => getZonedInstant(date, 0, context.agency.timezone);
  const conditions = [sql`true`];
  if (userId) conditions.push(sql`user_id = ${userId}`);
  if (action) conditions.push(sql`action = ${action}`);
  if (entity) conditions.push(sql`entity = ${entity}`);
  if (from) conditions.push(sql`at >= ${isDateBound(from) ? getDayStart(from) : new Date(from)}`);
  if (to) {
    conditions.push(
      isDateBound(to)
        ? sql`at < ${getDayStart(addCalendarDays(to, 1))}`
        : sql`at <= ${new Date(to)}`,
    );
  }
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

/** The records that an event names, by `entityId` or by their key in `details`. */
function listReferences({
  entity,
  entityId,
  details,
}: StoredEvent): (RecordReference & { key: string })[] {
  const references = entityId ? [{ key: 'entityId', entity, id: entityId }] : [];
  for (const [key, value] of Object.entries(details)) {
    const detailEntity =
      key === 'recordId'
        ? AUDIT_ENTITIES.find((candidate) => candidate === details.recordType)
        : DETAIL_ENTITIES.find(([pattern]) => pattern.test(key))?.[1];
    if (!detailEntity || typeof value !== 'string') continue;
    for (const id of value.split(',')) references.push({ key, entity: detailEntity, id });
  }
  return references;
}

/** The API writes every instant with the agency's offset. */
function convertUtcInstant(value: unknown, timezone: string): unknown {
  if (typeof value !== 'string' || !UTC_INSTANT_PATTERN.test(value)) return value;
  return formatZonedInstant(Date.parse(value), timezone);
}

function toAuditEvent(
  context: UserContext,
  event: StoredEvent,
  findName: RecordNameLookup,
): AuditEvent {
  const names: Record<string, string> = {};
  for (const reference of listReferences(event)) {
    const name = findName(reference);
    if (name) names[reference.key] = [names[reference.key], name].filter(Boolean).join(', ');
  }
  const { entityId: recordName = null, ...detailNames } = names;
  const details = Object.fromEntries(
    Object.entries(event.details).map(([key, value]) => [
      key,
      convertUtcInstant(value, context.agency.timezone),
    ]),
  );
  return {
    ...event,
    recordName,
    details,
    detailNames,
    reason: context.cipher.decryptText(event.reason),
  };
}

export async function listAuditEvents(
  context: UserContext,
  { cursor, limit, ...filter }: AuditListQuery,
): Promise<Page<AuditEvent>> {
  const previousKey = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor = previousKey
    ? sql`(at, audit_events.id) < (${new Date(previousKey[0])}, ${previousKey[1]})`
    : sql`true`;
  const { rows } = await sql<StoredEvent>`
    select id, agency_id, at, actor_type, user_id, action, entity, entity_id, reason,
      coalesce(details, '{}') as details,
      coalesce(actor_name, (select display_name from users where users.id = user_id)) as actor_name
    from audit_events
    where ${matchAuditFilter(context, filter)} and ${isAfterCursor}
    order by at desc, id desc
    limit ${limit + 1}
  `.execute(context.database);

  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.at, row.id]);
  const findName = await loadRecordNames(context, items.flatMap(listReferences));
  return { items: items.map((event) => toAuditEvent(context, event, findName)), nextCursor };
}
