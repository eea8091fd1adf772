import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { insertAgency } from '@hearthline/server/modules/agencies/service';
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
  // Without statistics, PostgreSQL would plan the next steps for empty tables.
  await dependencies.pool.query('analyze');
  await seedUsers(dependencies);
  await seedShiftHistory(dependencies);
}
