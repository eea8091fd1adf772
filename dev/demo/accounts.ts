import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedAccounts(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
