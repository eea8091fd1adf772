import type { HomeSection } from '@hearthline/contracts/home/schemas';

export async function getComplianceHomeSection(): Promise<HomeSection> {
  return {};
}
