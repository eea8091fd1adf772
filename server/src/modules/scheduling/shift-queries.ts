import type {
  ExceptionSummary,
  Shift,
  ShiftDetail,
} from '@hearthline/contracts/scheduling/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isPermitted, type AgencyContext } from '../../infrastructure/context';
import { NotFoundError } from '../../infrastructure/errors';
import { listExceptions } from './exception-queries';

interface ShiftRow extends Omit<Shift, 'clientName' | 'openExceptions'> {
  clientName: Buffer;
  openExceptions: ExceptionSummary[] | null;
}

/** The shifts that meet all `conditions`, by start time. Amounts need finance access. */
export async function queryShifts(
  context: AgencyContext,
  conditions: Expression<SqlBool>[],
  limit: number,
): Promise<Shift[]> {
  const { rows } = await sql<ShiftRow>`
    select shifts.id, shifts.external_id, shifts.client_id, shifts.employee_id, shifts.status,
      shifts.start_at as start, shifts.end_at as end, shifts.bill_rate_cents,
      clients.name as client_name,
      employees.name as employee_name, employees.discipline as employee_discipline,
      (
        select json_agg(json_build_object('type', type, 'magnitude', magnitude) order by type)
        from shift_exceptions where shift_id = shifts.id and resolved_at is null
      ) as open_exceptions
    from (
      select * from shifts where ${sql.join(conditions, sql` and `)}
      order by start_date, start_at, id limit ${limit}
    ) as shifts
    join clients on clients.id = shifts.client_id
    left join employees on employees.id = shifts.employee_id
    order by shifts.start_date, shifts.start_at, shifts.id
  `.execute(context.database);

  const canReadAmounts = isPermitted(context, 'revenue.read');
  return rows.map((row) => ({
    ...row,
    clientName: context.cipher.decryptText(row.clientName),
    billRateCents: canReadAmounts ? row.billRateCents : undefined,
    openExceptions: row.openExceptions ?? [],
  }));
}

export async function getShift(context: AgencyContext, shiftId: string): Promise<Shift> {
  const [shift] = await queryShifts(context, [sql`shifts.id = ${shiftId}`], 1);
  if (!shift) throw new NotFoundError('Shift');
  return shift;
}

export async function getShiftDetail(
  context: AgencyContext,
  shiftId: string,
): Promise<ShiftDetail> {
  const shift = await getShift(context, shiftId);
  const { employeePhone, payerName, ...plainFields } = await context.database
    .selectFrom('shifts')
    .leftJoin('employees', 'employees.id', 'shifts.employeeId')
    .leftJoin('payers', 'payers.id', 'shifts.payerId')
    .leftJoin('users', (join) =>
      join.onRef('users.employeeId', '=', 'shifts.employeeId').on('users.active', '=', true),
    )
    .select(['clockInAt', 'clockOutAt', 'processedAt', 'seriesId', 'users.id as employeeUserId'])
    .select(['employees.phone as employeePhone', 'payers.name as payerName'])
    .where('shifts.id', '=', shiftId)
    .executeTakeFirstOrThrow();

  return {
    ...shift,
    ...plainFields,
    employeePhone: context.cipher.decryptText(employeePhone),
    payerName: context.cipher.decryptText(payerName),
    exceptions: await listExceptions(context, 'shiftId', shiftId),
  };
}
