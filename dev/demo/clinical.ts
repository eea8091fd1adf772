import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedClinical(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
