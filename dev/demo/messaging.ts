import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedMessaging(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
