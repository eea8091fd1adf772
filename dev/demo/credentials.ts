import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedCredentials(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
