import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';

export async function seedStaffing(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
