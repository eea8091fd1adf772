import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { insertAgency } from '@hearthline/server/modules/agencies/service';
import { seedAccounts } from './accounts';
import { seedCredentials } from './credentials';
import { seedStaffing } from './staffing';
import { seedMessaging } from './messaging';
import { seedClinical } from './clinical';
import { seedFinance } from './finance';
import { seedCompliance } from './compliance';
import { seedNotifications } from './notifications';
import { DEMO_AGENCY, EMPTY_AGENCY } from './logins';
import { syncDemoSchedule } from './scheduling-system';
import { seedShiftHistory } from './shift-history';
import { seedUsers } from './users';

/** Fills an empty database. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  for (const agency of [DEMO_AGENCY, EMPTY_AGENCY]) {
    await runAgencyTransaction({ dependencies, agency, actor: { type: 'operator' } }, insertAgency);
  }
  await syncDemoSchedule(dependencies);
  await seedUsers(dependencies);
  await seedShiftHistory(dependencies);
  await seedAccounts(dependencies);
  await seedCredentials(dependencies);
  await seedStaffing(dependencies);
  await seedMessaging(dependencies);
  await seedClinical(dependencies);
  await seedFinance(dependencies);
  await seedCompliance(dependencies);
  await seedNotifications(dependencies);
}
