import { addCalendarDays } from '@hearthline/contracts/calendar';
import { insertRow, updateRow } from './agencies';
import { createEmployee } from './directory';

/** An approved, current credential. A negative `expiresInDays` makes it expired. */
export function createCredential(agency, employee, { expiresInDays = 200, ...overrides } = {}) {
  return insertRow(agency, 'credentials', ({ now, today }) => ({
    employeeId: employee.id,
    type: 'CPR certification',
    expiresOn: addCalendarDays(today, expiresInDays),
    isCurrent: (overrides.approval ?? 'approved') === 'approved',
    createdAt: now,
    ...overrides,
  }));
}

export function createCredentialRequirement(agency, discipline, type) {
  return insertRow(agency, 'credentialRequirements', () => ({
    disciplineKey: discipline.toLowerCase(),
    type,
  }));
}

/** An employee whose credentials are the own credentials of `user`. */
export async function createLinkedEmployee(agency, user, overrides = {}) {
  const employee = await createEmployee(agency, { name: user.displayName, ...overrides });
  await updateRow('users', user.id, { employeeId: employee.id });
  return employee;
}
