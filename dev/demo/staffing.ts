import {
  MINUTES_PER_DAY,
  type AvailabilityBlock,
} from '@hearthline/contracts/scheduling/availability';
import { WEEKDAYS_FROM_MONDAY } from '@hearthline/contracts/scheduling/labels';
import type { EmployeeRecord } from '@hearthline/contracts/sync/records';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { availabilityImporter } from '@hearthline/server/modules/sync/importers/availability';
import { syncRecords } from '@hearthline/server/modules/sync/sync-records';
import { DEMO_AIDES, DEMO_NURSES } from './people';
import { getSeededFraction, getSeededInteger } from './random';
import { runAsSchedulingSystem } from './scheduling-system';
import { connectDemoFhirSource } from './staffing-fhir-source';
import { WEEKLY_VISITS } from './weekly-visits';

/** Gives the sync history a row error to show. */
const UNKNOWN_EMPLOYEE_RECORD = {
  employeeExternalId: 'B-204',
  weekday: 1,
  startMin: 480,
  endMin: 960,
};

/** Hours that cover the employee's standing visits, with some to spare. */
function createBlocks(employee: EmployeeRecord): AvailabilityBlock[] {
  const visits = WEEKLY_VISITS.filter((visit) => visit.employee === employee);
  const spareDayProbability = visits.length > 0 ? 0.15 : 0.65;
  const weekdays = WEEKDAYS_FROM_MONDAY.filter(
    (weekday) =>
      visits.some((visit) => visit.weekday === weekday) ||
      getSeededFraction(`${employee.name} ${weekday}`) < spareDayProbability,
  );
  if (visits.some(({ endHour }) => endHour > 24)) {
    return weekdays.flatMap((weekday) => [
      { weekday, startMin: 20 * 60, endMin: MINUTES_PER_DAY },
      { weekday: (weekday + 1) % 7, startMin: 0, endMin: 7 * 60 },
    ]);
  }

  const preferredStartHour = getSeededInteger(employee.name, 7, 13);
  const startHour = Math.min(preferredStartHour, ...visits.map((visit) => visit.startHour));
  const endHour = Math.max(preferredStartHour + 10, ...visits.map((visit) => visit.endHour));
  return weekdays.map((weekday) => ({
    weekday,
    startMin: Math.floor(startHour) * 60,
    endMin: Math.ceil(endHour) * 60,
  }));
}

export async function seedStaffing(dependencies: Dependencies): Promise<void> {
  const records = [...DEMO_NURSES, ...DEMO_AIDES].flatMap((employee) =>
    createBlocks(employee).map((block) => ({ ...block, employeeExternalId: employee.externalId })),
  );
  await runAsSchedulingSystem(dependencies, (context) =>
    syncRecords(context, availabilityImporter, [...records, UNKNOWN_EMPLOYEE_RECORD]),
  );
  await connectDemoFhirSource(dependencies);
}
