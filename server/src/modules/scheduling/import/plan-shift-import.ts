import { addCalendarDays, getWeekStart } from '@hearthline/contracts/calendar';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../../infrastructure/context';
import {
  countOutcomes,
  type ImportPlan,
  type PlanOptions,
} from '../../../infrastructure/imports/plans';
import { convertRows, type SourceRow } from '../../../infrastructure/imports/rows';
import { advanceClockWatermark, refreshExceptions } from '../exception-detection';
import { loadPayerRegistry } from '../payers';
import { lockAgencyShifts } from '../shift-lock';
import { matchShifts } from './match-shifts';
import { cancelAbsentShift, mergeShift, type ShiftChange } from './merge-shift';
import { resolveShiftRows, type IncomingShift } from './resolve-rows';
import { loadStoredShifts, saveStoredShifts, type StoredShift } from './stored-shifts';

function isCompletedBefore(shift: StoredShift, date: string): boolean {
  return (
    shift.startDate < date && shift.clockOutAt !== null && !shift.cancelled && !shift.processedAt
  );
}

function markProcessed(change: ShiftChange, now: Date): ShiftChange {
  const outcome = change.outcome === 'created' ? 'created' : 'updated';
  return { ...change, outcome, shift: { ...change.shift, processedAt: now.toISOString() } };
}

/** Imported, unstarted shifts on the file's days that the file no longer lists. */
function listAbsentShifts(
  storedShifts: StoredShift[],
  dates: Set<string>,
  matched: Set<StoredShift>,
): StoredShift[] {
  return storedShifts.filter(
    (shift) =>
      dates.has(shift.startDate) &&
      !matched.has(shift) &&
      shift.lastImported &&
      shift.clockInAt === null &&
      !shift.cancelled,
  );
}

async function applyChanges(context: AgencyContext, allChanges: ShiftChange[]): Promise<void> {
  const changes = allChanges.filter(({ outcome }) => outcome !== 'unchanged');
  await saveStoredShifts(
    context,
    changes.map(({ shift }) => shift),
  );
  await refreshExceptions(
    context,
    changes.flatMap(({ previous, shift }) => [previous.startDate, shift.startDate]),
    changes.flatMap(({ previous, shift }) => [previous.employeeId, shift.employeeId]),
  );

  const latestClockAt = changes.reduce(
    (latest, { shift }) =>
      Math.max(latest, shift.lastImported?.clockInAt ?? 0, shift.lastImported?.clockOutAt ?? 0),
    0,
  );
  if (latestClockAt > 0) await advanceClockWatermark(context, new Date(latestClockAt));
}

export async function planShiftImport(
  context: AgencyContext,
  rows: SourceRow<IncomingShift>[],
  options: PlanOptions,
): Promise<ImportPlan> {
  await lockAgencyShifts(context);
  const errors: RowError[] = [];
  const payers = await loadPayerRegistry(context);
  const resolvedRows = await resolveShiftRows(context, payers, rows, errors);

  const incomingShifts = resolvedRows.map((row) => row.values);
  const dates = new Set(incomingShifts.map(({ fields }) => fields.startDate));
  const clientIds = new Set(incomingShifts.map(({ fields }) => fields.clientId));
  const storedShifts = await loadStoredShifts(context, {
    dates: [...dates],
    clientIds: options.isPartial ? [...clientIds] : undefined,
    externalIds: incomingShifts.flatMap(({ externalId }) => externalId ?? []),
  });
  const matches = matchShifts(incomingShifts, storedShifts);
  const absentShifts = listAbsentShifts(storedShifts, dates, new Set(matches.values()));

  // By default, the offer leaves this week's and last week's shifts to be processed in the app.
  const processedBefore =
    options.processedBefore ?? addCalendarDays(getWeekStart(context.today), -7);
  let historicalCount = 0;
  const changeRows = await convertRows(resolvedRows, errors, (incoming) => {
    const change = mergeShift(incoming, matches.get(incoming), context.now);
    if (!isCompletedBefore(change.shift, processedBefore)) return change;
    historicalCount += 1;
    return options.processedBefore ? markProcessed(change, context.now) : change;
  });
  const changes = changeRows.map((row) => row.values);

  return {
    counts: countOutcomes(changes),
    errors,
    absentCount: absentShifts.length,
    history: historicalCount > 0 ? { processedBefore, shiftCount: historicalCount } : undefined,
    async apply(): Promise<void> {
      await payers.saveNewPayers();
      await applyChanges(
        context,
        changes.concat(options.removeAbsent ? absentShifts.map(cancelAbsentShift) : []),
      );
    },
  };
}
