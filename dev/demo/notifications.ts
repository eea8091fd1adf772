import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedNotifications(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
