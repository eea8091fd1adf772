import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@hearthline/contracts/calendar';
import { formatDate } from '@hearthline/contracts/format';
import type { CreateShiftBody } from '@hearthline/contracts/scheduling/action-schemas';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import { parseTimeOfDay } from '@hearthline/contracts/scheduling/time-of-day';
import { isPermitted, type UserContext } from '../../../infrastructure/context';
import { ConflictError, NotFoundError, ValidationError } from '../../../infrastructure/errors';
import { getZonedInstant } from '../../../infrastructure/time-zones';
import { loadPayerRegistry } from '../payers';
import { lockAgencyShifts } from '../shift-lock';
import { getShiftDetail } from '../shift-queries';
import { recordShiftChange } from '../shift-updates';
import { resolveAmountCents } from './billing';
import { checkEligibility, type ShiftInterval } from './eligibility';

/** Each week is converted on its own, so the shift keeps its local time across a clock change. */
function listIntervals(
  context: UserContext,
  { date, startTime, endTime, weekCount }: CreateShiftBody,
): ShiftInterval[] {
  const { timezone } = context.agency;
  return Array.from({ length: weekCount }, (_value, weekIndex) => {
    const startDate = addCalendarDays(date, 7 * weekIndex);
    const endDate = endTime > startTime ? startDate : addCalendarDays(startDate, 1);
    const startAt = getZonedInstant(startDate, parseTimeOfDay(startTime), timezone);
    const endAt = getZonedInstant(endDate, parseTimeOfDay(endTime), timezone);
    if (endAt <= startAt) {
      throw new ValidationError(
        `The clocks skip this time on ${formatDate(startDate)}`,
        'startTime',
      );
    }
    return { startDate, startAt, endAt };
  });
}

async function checkClientIsActive({ database }: UserContext, clientId: string): Promise<void> {
  const client = await database
    .selectFrom('clients')
    .select('status')
    .where('id', '=', clientId)
    .executeTakeFirst();
  if (!client) throw new NotFoundError('Client');
  if (client.status !== 'active') {
    throw new ConflictError('client_discharged', 'This client is discharged', 'clientId');
  }
}

async function savePayer(context: UserContext, payerName: string): Promise<string> {
  const payers = await loadPayerRegistry(context);
  const payerId = payers.getPayerId(payerName);
  await payers.saveNewPayers();
  return payerId;
}

export async function createShift(
  context: UserContext,
  body: CreateShiftBody,
): Promise<ShiftDetail & { shiftCount: number }> {
  const { clientId, employeeId = null, payerName, reason, weekCount } = body;
  const intervals = listIntervals(context, body);
  await lockAgencyShifts(context);
  await checkClientIsActive(context, clientId);
  const eligibility =
    employeeId && (await checkEligibility(context, { employeeId, reason }, intervals));

  const firstShiftId = randomUUID();
  const seriesId = weekCount > 1 ? firstShiftId : null;
  const payerId = payerName ? await savePayer(context, payerName) : null;
  const canWriteAmounts = isPermitted(context, 'revenue.read');
  const rows = intervals.map((interval, index) => ({
    ...interval,
    id: index === 0 ? firstShiftId : randomUUID(),
    seriesId,
    clientId,
    employeeId,
    payerId,
    billRateCents: canWriteAmounts ? resolveAmountCents(body, interval) : null,
  }));
  await context.database.insertInto('shifts').values(rows).execute();

  await recordShiftChange(context, rows, {
    action: 'create',
    details: { employeeId, ...eligibility },
    reason: reason || undefined,
  });
  return { ...(await getShiftDetail(context, firstShiftId)), shiftCount: weekCount };
}
