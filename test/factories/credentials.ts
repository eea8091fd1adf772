import { addCalendarDays } from '@hearthline/contracts/calendar';
import { insertRow } from './agencies';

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
