import { insertRow } from './agencies';

export function createEmployee(
  agency,
  { phone = '(512) 555-0142', email = null, ...overrides } = {},
) {
  return insertRow(agency, 'employees', ({ cipher }) => ({
    name: 'Tanya Brooks',
    discipline: 'CNA',
    phone: cipher.encryptText(phone),
    email: cipher.encryptText(email),
    ...overrides,
  }));
}

export function createClient(
  agency,
  { name = 'Harold Jennings', externalId = null, ...overrides } = {},
) {
  return insertRow(agency, 'clients', ({ cipher }) => ({
    name: cipher.encryptText(name),
    externalId: cipher.encryptText(externalId),
    ...overrides,
  }));
}
