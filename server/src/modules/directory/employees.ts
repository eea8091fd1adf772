import type {
  Employee,
  EmployeeBody,
  EmployeeDetail,
  EmployeeListQuery,
} from '@hearthline/contracts/directory/schemas';
import type { Page } from '@hearthline/contracts/fields';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import { NotFoundError } from '../../infrastructure/errors';
import { paginateInMemory } from '../../infrastructure/paginate-in-memory';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { requireUnchangedFields } from './synced-fields';

export async function listEmployees(
  { database, cipher }: AgencyContext,
  query: EmployeeListQuery,
): Promise<Page<Employee>> {
  const employees = await database
    .selectFrom('employees')
    .select(['id', 'externalId', 'name', 'discipline', 'active'])
    .$if(query.email !== undefined, (builder) => builder.select('email'))
    .execute();
  const page = paginateInMemory(employees, query, {
    getSortText: ({ name }) => name,
    getSearchText: ({ name, discipline, externalId }) => [name, discipline, externalId].join(' '),
    matchesFilter: ({ id, active, email = null }) =>
      (!query.email || cipher.decryptText(email)?.toLowerCase() === query.email) &&
      (!query.id || id === query.id) &&
      (!query.status || active === (query.status === 'active')),
  });

  const pageIds = page.items.map(({ id }) => id);
  const rows = await database
    .selectFrom('employees')
    .selectAll()
    .where(matchAnyId('id', pageIds))
    .execute();
  const items = rows
    .toSorted((a, b) => pageIds.indexOf(a.id) - pageIds.indexOf(b.id))
    .map((row) => ({
      ...row,
      phone: cipher.decryptText(row.phone),
      email: cipher.decryptText(row.email),
    }));
  return { ...page, items };
}

/** A phone number or an email address that the source lacks can be entered in the app. */
function listSyncedFields(lastImported: Partial<Employee>): EmployeeDetail['readOnlyFields'] {
  const contactFields = (['phone', 'email'] as const).filter((field) => lastImported[field]);
  return ['name', 'discipline', 'active', ...contactFields];
}

export async function getEmployee(
  { database, cipher }: AgencyContext,
  employeeId: string,
): Promise<EmployeeDetail> {
  const row = await database
    .selectFrom('employees')
    .leftJoin('users', (join) =>
      join.onRef('users.employeeId', '=', 'employees.id').on('users.active', '=', true),
    )
    .selectAll('employees')
    .select('users.id as userId')
    .where('employees.id', '=', employeeId)
    .executeTakeFirst();
  if (!row) throw new NotFoundError('Employee');

  const lastImported = row.lastImported
    ? cipher.decryptJson<Partial<Employee>>(row.lastImported)
    : {};
  return {
    ...row,
    phone: cipher.decryptText(row.phone),
    email: cipher.decryptText(row.email),
    readOnlyFields: row.syncedAt ? listSyncedFields(lastImported) : [],
  };
}

export async function createEmployee(
  context: AgencyContext,
  body: EmployeeBody,
): Promise<EmployeeDetail> {
  const { id } = await context.database
    .insertInto('employees')
    .values({
      ...body,
      phone: context.cipher.encryptText(body.phone || null),
      email: context.cipher.encryptText(body.email || null),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  recordAuditEvent(context, { action: 'create', entity: 'employee', entityId: id });
  publishChange(context, 'directory');
  return getEmployee(context, id);
}

export async function updateEmployee(
  context: AgencyContext,
  employeeId: string,
  changes: Partial<EmployeeBody>,
): Promise<EmployeeDetail> {
  await acquireAgencyLock(context, 'directory');
  const employee = await getEmployee(context, employeeId);
  requireUnchangedFields(employee.readOnlyFields, employee, changes);

  const { name, discipline, phone, email, active } = { ...employee, ...changes };
  await context.database
    .updateTable('employees')
    .set({
      name,
      discipline,
      active,
      phone: context.cipher.encryptText(phone || null),
      email: context.cipher.encryptText(email || null),
    })
    .where('id', '=', employeeId)
    .execute();
  recordAuditEvent(context, {
    action: 'update',
    entity: 'employee',
    entityId: employeeId,
    details: active === employee.active ? undefined : { active },
  });
  publishChange(context, 'directory');
  return getEmployee(context, employeeId);
}
