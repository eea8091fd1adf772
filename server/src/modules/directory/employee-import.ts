import type { Expression, SqlBool } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';
import type { ImportPlan, PlanOptions } from '../../infrastructure/imports/plans';
import type { SourceRow } from '../../infrastructure/imports/rows';
import { hashExternalId } from './external-ids';
import { planPersonImport, type IncomingPerson, type StoredPerson } from './person-import';

interface EmployeeFields {
  name: string;
  discipline: string;
  phone: string | null;
  email: string | null;
  active: boolean;
}

export type IncomingEmployee = IncomingPerson<EmployeeFields>;
type StoredEmployee = StoredPerson<EmployeeFields>;

async function loadEmployees(
  { database, cipher }: AgencyContext,
  condition: Expression<SqlBool>,
): Promise<StoredEmployee[]> {
  const rows = await database.selectFrom('employees').selectAll().where(condition).execute();
  return rows.map((row) => ({
    ...row,
    phone: cipher.decryptText(row.phone),
    email: cipher.decryptText(row.email),
    isSynced: row.syncedAt !== null,
    lastImported: row.lastImported ? cipher.decryptJson(row.lastImported) : {},
  }));
}

function saveEmployees(context: AgencyContext, employees: StoredEmployee[]): Promise<void> {
  return upsertRows(context, 'employees', employees, (employee) => ({
    id: employee.id,
    externalId: employee.externalId,
    externalIdHash: hashExternalId(context.cipher, context.agency.id, employee.externalId),
    name: employee.name,
    discipline: employee.discipline,
    phone: context.cipher.encryptText(employee.phone),
    email: context.cipher.encryptText(employee.email),
    active: employee.active,
    syncedAt: employee.isSynced ? context.now : null,
    lastImported: context.cipher.encryptJson(employee.lastImported),
  }));
}

export function planEmployeeImport(
  context: AgencyContext,
  rows: SourceRow<IncomingEmployee>[],
  options: PlanOptions,
): Promise<ImportPlan> {
  return planPersonImport<EmployeeFields>(
    context,
    {
      personType: 'employee',
      loadPeople: (condition) => loadEmployees(context, condition),
      defaultFields: { name: '', discipline: '', phone: null, email: null, active: true },
      savePeople: (employees) => saveEmployees(context, employees),
    },
    rows,
    options,
  );
}
