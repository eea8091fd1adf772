import { ALERT_SEVERITIES } from '@hearthline/contracts/clinical/rules';
import type { AlertListQuery, ClinicalAlert } from '@hearthline/contracts/clinical/schemas';
import { idSchema, instantSchema, type Page, type PageQuery } from '@hearthline/contracts/fields';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { AgencyContext } from '../../../infrastructure/context';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import { buildPage, decodeCursor } from '../../../infrastructure/database/pagination';
import { NotFoundError } from '../../../infrastructure/errors';
import type { Finding } from '../risks/finding';

const openSortKeySchema = z.object({
  severity: z.enum(ALERT_SEVERITIES),
  recency: z.number(),
  clientId: idSchema,
  id: idSchema,
});
const closedSortKeySchema = z.object({ closedAt: instantSchema, id: idSchema });

/** In the order of `alertIds`. */
export async function loadAlerts(
  { database, cipher }: AgencyContext,
  alertIds: string[],
): Promise<ClinicalAlert[]> {
  const rows = await database
    .selectFrom('clinicalAlerts as alerts')
    .innerJoin('clients', 'clients.id', 'alerts.clientId')
    .leftJoin('users', 'users.id', 'alerts.acknowledgedBy')
    .select([
      'alerts.id',
      'clientId',
      'clients.name as clientName',
      'severity',
      'finding',
      'noteId',
      'noteWrittenAt',
      'alerts.createdAt',
      'closedAt',
      'acknowledgedBy',
      'users.displayName as acknowledgedByName',
      'actionTaken',
      'falseAlarm',
      sql<number>`(select count(*) from note_findings where alert_id = alerts.id)`.as('noteCount'),
    ])
    .where(matchAnyId('alerts.id', alertIds))
    .orderBy(sql`array_position(${alertIds}::uuid[], alerts.id)`)
    .execute();
  return rows.map(({ finding, clientName, actionTaken, ...row }) => {
    const { kind, title, detail, medication } = cipher.decryptJson<Finding>(finding);
    return {
      ...row,
      kind,
      title,
      detail,
      medicationRxcui: medication?.rxcui ?? null,
      clientName: cipher.decryptText(clientName),
      actionTaken: cipher.decryptText(actionTaken),
    };
  });
}

export async function getAlert(context: AgencyContext, alertId: string): Promise<ClinicalAlert> {
  const [alert] = await loadAlerts(context, [alertId]);
  if (!alert) throw new NotFoundError('Alert');
  return alert;
}

/** By severity, then by client. The client with the latest note comes first. */
async function listOpenAlertIds(
  { database }: AgencyContext,
  { cursor, limit }: PageQuery,
): Promise<Page<{ id: string }>> {
  const after = decodeCursor(cursor, openSortKeySchema);
  const openAlerts = database
    .selectFrom('clinicalAlerts')
    .select([
      'severity',
      'clientId',
      'id',
      sql<number>`-date_part('epoch', max(note_written_at) over (partition by severity, client_id))`.as(
        'recency',
      ),
    ])
    .where('closedAt', 'is', null);
  let query = database
    .selectFrom(openAlerts.as('alerts'))
    .selectAll()
    .orderBy(sql`severity, recency, client_id, id`);
  if (after) {
    query = query.where(
      sql<SqlBool>`(severity, recency, client_id, id) > (${after.severity}, ${after.recency}, ${after.clientId}, ${after.id})`,
    );
  }
  return buildPage(await query.limit(limit + 1).execute(), limit, (row) => row);
}

async function listClosedAlertIds(
  { database }: AgencyContext,
  { cursor, limit }: PageQuery,
): Promise<Page<{ id: string }>> {
  const after = decodeCursor(cursor, closedSortKeySchema);
  let query = database
    .selectFrom('clinicalAlerts')
    .select(['closedAt', 'id'])
    .where('closedAt', 'is not', null)
    .orderBy('closedAt', 'desc')
    .orderBy('id', 'desc');
  if (after) query = query.where(sql<SqlBool>`(closed_at, id) < (${after.closedAt}, ${after.id})`);
  return buildPage(await query.limit(limit + 1).execute(), limit, (row) => row);
}

export async function listAlerts(
  context: AgencyContext,
  query: AlertListQuery,
): Promise<Page<ClinicalAlert>> {
  const listAlertIds = query.status === 'open' ? listOpenAlertIds : listClosedAlertIds;
  const { items, nextCursor } = await listAlertIds(context, query);
  return {
    items: await loadAlerts(
      context,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
}
