import type { HomeSection } from '@hearthline/contracts/home/schemas';

export async function getClinicalHomeSection(): Promise<HomeSection> {
  return {};
}
