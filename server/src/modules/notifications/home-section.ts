import type { HomeSection } from '@hearthline/contracts/home/schemas';

export async function getNotificationsHomeSection(): Promise<HomeSection> {
  return {};
}
