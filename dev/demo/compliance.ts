import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedCompliance(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
