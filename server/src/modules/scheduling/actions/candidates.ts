import {
  addCalendarDays,
  getInstantDate,
  getWeekStart,
  countMinutesBetween,
} from '@hearthline/contracts/calendar';
import type { Page } from '@hearthline/contracts/fields';
import {
  AVAILABILITY_MATCHES,
  type Candidate,
  type CandidateQuery,
} from '@hearthline/contracts/scheduling/action-schemas';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import { createSearchMatcher } from '@hearthline/contracts/search';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AgencyContext } from '../../../infrastructure/context';
import { buildPage, decodeCursor } from '../../../infrastructure/database/pagination';
import { loadCredentialGaps } from '../../credentials/gaps';
import { loadAvailabilityMatches } from '../availability/match';
import { workedSeconds } from '../exception-detection';
import { getShift } from '../shift-queries';
import { describeCredentialGap, selectOverlappingShifts, toShiftInterval } from './eligibility';

const VISIT_HISTORY_DAYS = 365;

type FreeEmployee = Omit<Candidate, 'availability' | 'credentialProblems'>;

async function listFreeEmployees(context: AgencyContext, shift: Shift): Promise<FreeEmployee[]> {
  const weekStart = getWeekStart(getInstantDate(shift.start));
  const { rows } = await sql<FreeEmployee>`
    select id, name, discipline, coalesce(visit_count, 0) as past_visit_count,
      (select overtime_weekly_hours * 60 from agencies) - coalesce(week_minutes, 0)
        - ${countMinutesBetween(shift.start, shift.end)} as minutes_before_overtime
    from employees
    left join (
      select employee_id, ceil(sum(${workedSeconds}) / 60) as week_minutes from shifts
      where start_date between ${weekStart} and ${addCalendarDays(weekStart, 6)} and not cancelled
      group by employee_id
    ) as week on week.employee_id = employees.id
    left join (
      select employee_id, count(*) as visit_count from shifts
      where client_id = ${shift.clientId} and status in ('completed', 'processed')
        and start_date >= ${addCalendarDays(context.today, -VISIT_HISTORY_DAYS)}
      group by employee_id
    ) as visits on visits.employee_id = employees.id
    where active and id not in (
      select employee_id from (${selectOverlappingShifts([toShiftInterval(shift)])}) as overlapping
    )
    order by name, id
  `.execute(context.database);
  return rows;
}

function getOvertimeMinutes(candidate: Candidate): number {
  return Math.max(0, -candidate.minutesBeforeOvertime);
}

/** Among those with enough hours left for the shift, knowing the client outranks having more. */
function compareCandidates(a: Candidate, b: Candidate): number {
  return (
    AVAILABILITY_MATCHES.indexOf(a.availability) - AVAILABILITY_MATCHES.indexOf(b.availability) ||
    a.credentialProblems.length - b.credentialProblems.length ||
    getOvertimeMinutes(a) - getOvertimeMinutes(b) ||
    b.pastVisitCount - a.pastVisitCount ||
    b.minutesBeforeOvertime - a.minutesBeforeOvertime
  );
}

export async function listCandidates(
  context: AgencyContext,
  shiftId: string,
  { search, cursor, limit }: CandidateQuery,
): Promise<Page<Candidate>> {
  const offset = decodeCursor(cursor, z.int().min(0)) ?? 0;
  const shift = await getShift(context, shiftId);
  const matchesSearch = createSearchMatcher(search ?? '');
  const employees = (await listFreeEmployees(context, shift)).filter(
    ({ name }) => !search || matchesSearch(name),
  );
  const employeeIds = employees.map(({ id }) => id);
  const matches = await loadAvailabilityMatches(context, shift);
  const gaps = await loadCredentialGaps(context, employeeIds, getInstantDate(shift.start));

  const candidates = employees.map((employee) => ({
    ...employee,
    availability: matches.get(employee.id) ?? 'unknown',
    credentialProblems: (gaps.get(employee.id) ?? []).map((gap) =>
      describeCredentialGap(gap, context.today),
    ),
  }));
  return buildPage(candidates.sort(compareCandidates).slice(offset), limit, () => offset + limit);
}
