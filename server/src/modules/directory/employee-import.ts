import type { ImportOptions } from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import type { ImportPlan } from '../../infrastructure/imports/plans';
import type { SourceRow } from '../../infrastructure/imports/rows';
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

async function loadEmployees({ database, cipher }: AgencyContext): Promise<StoredEmployee[]> {
  const rows = await database.selectFrom('employees').selectAll().execute();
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
    name: employee.name,
    discipline: employee.discipline,
    phone: context.cipher.encryptText(employee.phone),
    email: context.cipher.encryptText(employee.email),
    active: employee.active,
    syncedAt: employee.isSynced ? context.now : null,
    lastImported: context.cipher.encryptJson(employee.lastImported),
  }));
}

export async function planEmployeeImport(
  context: AgencyContext,
  rows: SourceRow<IncomingEmployee>[],
  options: ImportOptions,
): Promise<ImportPlan> {
  await acquireAgencyLock(context, 'directory');
  return planPersonImport<EmployeeFields>(
    {
      personType: 'employee',
      people: await loadEmployees(context),
      defaultFields: { name: '', discipline: '', phone: null, email: null, active: true },
      savePeople: (employees) => saveEmployees(context, employees),
    },
    rows,
    options,
  );
}
