import type { HomeSection } from '@hearthline/contracts/home/schemas';

export async function getCredentialsHomeSection(): Promise<HomeSection> {
  return {};
}
