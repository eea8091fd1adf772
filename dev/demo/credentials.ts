import { addCalendarDays } from '@hearthline/contracts/calendar';
import type { UserContext } from '@hearthline/server/infrastructure/context';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import {
  planCredentialImport,
  type IncomingCredential,
} from '@hearthline/server/modules/credentials/credential-import';
import { createCredential } from '@hearthline/server/modules/credentials/credential-writes';
import { setRequirements } from '@hearthline/server/modules/credentials/requirements';
import { storeGeneratedFile } from '@hearthline/server/modules/files/uploads';
import { renderCredentialCard } from './credential-card';
import { TEST_LOGINS } from './logins';
import { DEMO_EMPLOYEES } from './people';
import { getSeededInteger } from './random';
import { runAsUser } from './users';

const SHARED_TYPES = ['CPR certification', 'TB test'];
const REQUIRED_TYPES: Record<string, string[]> = {
  RN: ['RN license', ...SHARED_TYPES],
  LVN: ['LPN/LVN license', ...SHARED_TYPES],
  CNA: ['CNA certification', 'Auto insurance', ...SHARED_TYPES],
  HHA: ['HHA certification', 'Auto insurance', ...SHARED_TYPES],
};
const ANNUAL_TYPES = ['TB test', 'Auto insurance'];

/** Days until expiry, by employee and type; null is missing. Every other credential is valid. */
const URGENT_CREDENTIALS: Record<string, number | null> = {
  'Owen Pruitt, CPR certification': -3,
  'Keisha Grant, Auto insurance': 5,
  'Grace Kim, CPR certification': 10,
  'Luis Ortega, LPN/LVN license': 18,
  'Grace Kim, TB test': 24,
  'Araceli Muñoz, TB test': 29,
  'Mateo Cruz, TB test': null,
  'Leah Goldberg, Auto insurance': null,
};

function listDemoCredentials(today: string): IncomingCredential[] {
  return DEMO_EMPLOYEES.flatMap(({ externalId, name, discipline }) =>
    (REQUIRED_TYPES[discipline] ?? []).flatMap((type) => {
      const seed = `${name}, ${type}`;
      if (URGENT_CREDENTIALS[seed] === null) return [];
      const termDays = ANNUAL_TYPES.includes(type) ? 365 : 730;
      const remainingDays = URGENT_CREDENTIALS[seed] ?? getSeededInteger(seed, 45, termDays - 10);
      return {
        employee: { externalId },
        type,
        number: type === 'TB test' ? null : String(getSeededInteger(seed, 1_000_000, 9_999_999)),
        issuedOn: addCalendarDays(today, remainingDays - termDays),
        expiresOn: addCalendarDays(today, remainingDays),
      };
    }),
  );
}

async function importCredentials(context: UserContext): Promise<void> {
  for (const [discipline, types] of Object.entries(REQUIRED_TYPES)) {
    await setRequirements(context, { discipline, types });
  }
  const rows = listDemoCredentials(context.today).map((values, rowNumber) => ({
    rowNumber,
    values,
  }));
  const plan = await planCredentialImport(context, rows);
  await plan.apply();
}

async function submitRenewal(dependencies: Dependencies): Promise<void> {
  const { agency, actor, user, sessionId, today } = await runAsUser(
    dependencies,
    TEST_LOGINS.staff,
    async (context) => context,
  );
  const renewal = {
    employeeId: user.employeeId ?? '',
    type: 'CPR certification',
    number: '2718406',
    issuedOn: addCalendarDays(today, -2),
    expiresOn: addCalendarDays(today, 728),
  };
  const { url: documentUrl } = await storeGeneratedFile(
    { dependencies, agency, actor, user, sessionId },
    'CPR card.png',
    renderCredentialCard(user.displayName, renewal.type, renewal.expiresOn),
  );
  await runAsUser(dependencies, TEST_LOGINS.staff, (context) =>
    createCredential(context, { ...renewal, documentUrl }),
  );
}

export async function seedCredentials(dependencies: Dependencies): Promise<void> {
  await runAsUser(dependencies, TEST_LOGINS.admin, importCredentials);
  await submitRenewal(dependencies);
}
