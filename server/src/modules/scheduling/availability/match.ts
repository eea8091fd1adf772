import { countDaysBetween, getInstantDate, getMinuteOfDay } from '@hearthline/contracts/calendar';
import type { AvailabilityMatch } from '@hearthline/contracts/scheduling/action-schemas';
import {
  MINUTES_PER_DAY,
  sumBlockMinutes,
  type AvailabilityBlock,
} from '@hearthline/contracts/scheduling/availability';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';

/** The blocks that a shift occupies on the agency's clock, one per day. */
function splitAtMidnight({ start, end }: Shift): AvailabilityBlock[] {
  const startDate = getInstantDate(start);
  const lastIndex = countDaysBetween(startDate, getInstantDate(end));
  return Array.from({ length: lastIndex + 1 }, (_value, index) => ({
    weekday: (new Date(startDate).getUTCDay() + index) % 7,
    startMin: index === 0 ? getMinuteOfDay(start) : 0,
    endMin: index === lastIndex ? getMinuteOfDay(end) : MINUTES_PER_DAY,
  }));
}

function getMatch(coveredMinutes: number, shiftMinutes: number): AvailabilityMatch {
  if (coveredMinutes === 0) return 'unavailable';
  return coveredMinutes < shiftMinutes ? 'partial' : 'available';
}

/** By employee id, how much of the shift the weekly blocks cover. No entry without blocks. */
export async function loadAvailabilityMatches(
  context: AgencyContext,
  shift: Shift,
): Promise<Map<string, AvailabilityMatch>> {
  const segments = splitAtMidnight(shift);
  const overlapMinutes = segments.map(
    ({ weekday, startMin, endMin }) => sql`
      case when weekday = ${weekday}
        then greatest(0, least(end_min, ${endMin}) - greatest(start_min, ${startMin}))
        else 0
      end`,
  );
  const { rows } = await sql<{ employeeId: string; coveredMinutes: number }>`
    select employee_id, sum(${sql.join(overlapMinutes, sql` + `)}) as covered_minutes
    from availability_blocks group by employee_id
  `.execute(context.database);

  const shiftMinutes = sumBlockMinutes(segments);
  return new Map(rows.map((row) => [row.employeeId, getMatch(row.coveredMinutes, shiftMinutes)]));
}
