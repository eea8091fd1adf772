import { addCalendarDays, getInstantDate, getWeekStart } from '@hearthline/contracts/calendar';
import type { MetricKey } from '@hearthline/contracts/clinical/metrics';
import type { AlertKind } from '@hearthline/contracts/clinical/rules';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import type { Finding } from '../risks/finding';

/** A week without data has no entry, or a null value. */
interface WeeklyValue {
  weekStart: string;
  value: number | null;
}

interface Incident {
  kind: AlertKind;
  weekStart: string;
}

const SAME_INCIDENT_DAYS = 3;
const SAME_INCIDENT_MS = SAME_INCIDENT_DAYS * 86_400_000;

/** A shift that was completed as scheduled has an assumed clock-in, which says nothing about lateness. */
const hasRealClockIn = sql<SqlBool>`clock_in_at is not null and clock_in_at is distinct from assumed_clock_in_at`;

/** The transaction's time zone is the agency's, and PostgreSQL's weeks start on Monday. */
function getSqlWeekStart(column: string): RawBuilder<string> {
  return sql`date_trunc('week', ${sql.ref(column)})::date`;
}

/** Has an entry for every week with notes, scored or not. */
function listAverageScores({ database }: AgencyContext, fromDate: string): Promise<WeeklyValue[]> {
  return database
    .selectFrom('notes')
    .select([
      getSqlWeekStart('writtenAt').as('weekStart'),
      sql<number | null>`avg(score)::float`.as('value'),
    ])
    .where('writtenAt', '>=', fromDate)
    .groupBy('weekStart')
    .execute();
}

/** Has an entry for every week with clock-ins. */
function listOnTimePercents(
  { database, today }: AgencyContext,
  fromDate: string,
): Promise<WeeklyValue[]> {
  const isOnTime = sql`clock_in_at <= start_at + (select make_interval(mins => late_clock_in_minutes) from agencies)`;
  return database
    .selectFrom('shifts')
    .select([
      getSqlWeekStart('startDate').as('weekStart'),
      sql<number>`100 * avg((${isOnTime})::int)::float`.as('value'),
    ])
    .where(sql<SqlBool>`start_date between ${fromDate} and ${today}`)
    .where(hasRealClockIn)
    .where('cancelled', '=', false)
    .groupBy('weekStart')
    .execute();
}

/** An exception that closed by itself, because a clock-in arrived, was no missed visit. */
function listMissedVisitCounts(
  { database, today }: AgencyContext,
  fromDate: string,
): Promise<WeeklyValue[]> {
  return database
    .selectFrom('shiftExceptions')
    .innerJoin('shifts', 'shifts.id', 'shiftExceptions.shiftId')
    .select([getSqlWeekStart('startDate').as('weekStart'), sql<number>`count(*)`.as('value')])
    .where(sql<SqlBool>`start_date between ${fromDate} and ${today}`)
    .where(sql<SqlBool>`type = 'missed_visit' and (resolved_at is null or resolved_by is not null)`)
    .where('clockInAt', 'is', null)
    .groupBy('weekStart')
    .execute();
}

function listHoursToAcknowledge(
  { database }: AgencyContext,
  fromDate: string,
): Promise<WeeklyValue[]> {
  return database
    .selectFrom('clinicalAlerts')
    .select([
      getSqlWeekStart('closedAt').as('weekStart'),
      sql<number>`date_part('epoch', avg(closed_at - created_at)) / 3600`.as('value'),
    ])
    .where('closedAt', '>=', fromDate)
    .where(sql<SqlBool>`severity = 'high' and acknowledged_by is not null and not false_alarm`)
    .groupBy('weekStart')
    .execute();
}

/** High findings, without false alarms. One client's findings of a kind within 72 hours are one incident. */
async function listIncidents(
  { database, cipher }: AgencyContext,
  fromDate: string,
): Promise<Incident[]> {
  const rows = await database
    .selectFrom('noteFindings as findings')
    .leftJoin('clinicalAlerts as alerts', 'alerts.id', 'findings.alertId')
    .select(['findings.clientId', 'findings.finding', 'writtenAt'])
    .where(sql<SqlBool>`findings.severity = 'high' and false_alarm is not true`)
    .where('writtenAt', '>=', addCalendarDays(fromDate, -SAME_INCIDENT_DAYS))
    .orderBy('writtenAt')
    .execute();

  const incidents: Incident[] = [];
  const lastIncidentTimes = new Map<string, number>();
  for (const { clientId, finding, writtenAt } of rows) {
    const { kind } = cipher.decryptJson<Finding>(finding);
    const key = `${clientId} ${kind}`;
    const time = Date.parse(writtenAt);
    if (time - (lastIncidentTimes.get(key) ?? -Infinity) <= SAME_INCIDENT_MS) continue;
    lastIncidentTimes.set(key, time);
    incidents.push({ kind, weekStart: getWeekStart(getInstantDate(writtenAt)) });
  }
  return incidents;
}

async function countActiveClients({ database }: AgencyContext): Promise<number> {
  const { count } = await database
    .selectFrom('clients')
    .select(sql<number>`count(*)`.as('count'))
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return count;
}

/** Where a week has several entries, the first is its value. */
export async function computeWeeklyValues(
  context: AgencyContext,
  fromDate: string,
): Promise<Record<MetricKey, WeeklyValue[]>> {
  const averageScores = await listAverageScores(context, fromDate);
  const onTimePercents = await listOnTimePercents(context, fromDate);
  const incidents = await listIncidents(context, fromDate);
  const activeClientCount = await countActiveClients(context);
  const listIncidentRates = (kind: AlertKind): WeeklyValue[] =>
    averageScores.map(({ weekStart }) => {
      const incidentCount = incidents.filter(
        (incident) => incident.kind === kind && incident.weekStart === weekStart,
      ).length;
      return {
        weekStart,
        value: activeClientCount > 0 ? (100 * incidentCount) / activeClientCount : null,
      };
    });

  return {
    average_note_score: averageScores,
    on_time_starts: onTimePercents,
    missed_visits: [
      ...(await listMissedVisitCounts(context, fromDate)),
      ...onTimePercents.map(({ weekStart }) => ({ weekStart, value: 0 })),
    ],
    falls: listIncidentRates('fall'),
    hospitalizations: listIncidentRates('hospitalization'),
    hours_to_acknowledge: await listHoursToAcknowledge(context, fromDate),
  };
}
