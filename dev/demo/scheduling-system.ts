import { addCalendarDays, countDaysBetween } from '@hearthline/contracts/calendar';
import type { AgencyContext } from '@hearthline/server/infrastructure/context';
import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { clientImporter } from '@hearthline/server/modules/sync/importers/clients';
import { employeeImporter } from '@hearthline/server/modules/sync/importers/employees';
import { shiftImporter } from '@hearthline/server/modules/sync/importers/shifts';
import { syncRecords } from '@hearthline/server/modules/sync/sync-records';
import { DEMO_AGENCY } from './logins';
import { DEMO_CLIENTS, DEMO_EMPLOYEES } from './people';
import { createShiftRecords } from './shift-records';

const HISTORY_DAY_COUNT = 365;
const FUTURE_DAY_COUNT = 28;

/** The day before the last clock time that was sent, or a year ago at the first sync. */
async function getFirstUnsettledDate({ database, today }: AgencyContext): Promise<string> {
  const watermark = await database.selectFrom('clockWatermarks').selectAll().executeTakeFirst();
  return watermark
    ? addCalendarDays(watermark.latestClockAt.slice(0, 10), -1)
    : addCalendarDays(today, -HISTORY_DAY_COUNT);
}

export function runAsSchedulingSystem<Result>(
  dependencies: Dependencies,
  callback: (context: AgencyContext) => Promise<Result>,
): Promise<Result> {
  const actor = { type: 'api_key', name: 'Scheduling system' } as const;
  return runAgencyTransaction({ dependencies, agency: DEMO_AGENCY, actor }, callback);
}

/** Stands in for the agency's scheduling system: sends its people, schedule and clock times up to now. */
export function syncDemoSchedule(dependencies: Dependencies): Promise<void> {
  return runAsSchedulingSystem(dependencies, async (context) => {
    await syncRecords(context, employeeImporter, DEMO_EMPLOYEES);
    await syncRecords(context, clientImporter, DEMO_CLIENTS);

    const firstDate = await getFirstUnsettledDate(context);
    const dayCount = countDaysBetween(firstDate, context.today) + FUTURE_DAY_COUNT + 1;
    const dates = Array.from({ length: dayCount }, (_value, index) =>
      addCalendarDays(firstDate, index),
    );
    await syncRecords(
      context,
      shiftImporter,
      dates.flatMap((date) => createShiftRecords(date, context.now)),
    );
  });
}
