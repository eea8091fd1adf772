import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { seedObligations } from './compliance-obligations';
import { seedPolicies } from './compliance-policies';

export async function seedCompliance(dependencies: Dependencies): Promise<void> {
  await seedObligations(dependencies);
  await seedPolicies(dependencies);
}
