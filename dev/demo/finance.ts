import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedFinance(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
