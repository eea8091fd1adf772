import type { Agency } from '@hearthline/contracts/agencies/schemas';

export const DEMO_PASSWORD = 'hearthline-demo';

export const DEMO_AGENCY: Agency = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Bluebonnet Home Care',
  state: 'TX',
  timezone: 'America/Chicago',
};

/** Has no data, for trying the first imports. */
export const EMPTY_AGENCY: Agency = {
  ...DEMO_AGENCY,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Pecan Grove Home Care',
};

export const TEST_LOGINS = {
  owner: {
    agency: DEMO_AGENCY,
    role: 'owner',
    displayName: 'Dana Whitfield',
    email: 'dana@bluebonnet.example',
  },
  admin: {
    agency: DEMO_AGENCY,
    role: 'admin',
    displayName: 'Marcus Bell',
    email: 'marcus@bluebonnet.example',
  },
  don: {
    agency: DEMO_AGENCY,
    role: 'don',
    displayName: 'Priya Raman',
    email: 'priya@bluebonnet.example',
  },
  staff: {
    agency: DEMO_AGENCY,
    role: 'staff',
    displayName: 'Grace Kim',
    email: 'grace@bluebonnet.example',
  },
  newOwner: {
    agency: EMPTY_AGENCY,
    role: 'owner',
    displayName: 'Alex Moreno',
    email: 'alex@pecangrove.example',
  },
} as const;

export type LoginName = keyof typeof TEST_LOGINS;
