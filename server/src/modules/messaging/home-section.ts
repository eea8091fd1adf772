import type { HomeSection } from '@hearthline/contracts/home/schemas';

export async function getMessagingHomeSection(): Promise<HomeSection> {
  return {};
}
