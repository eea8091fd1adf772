import {
  ATTENTION_KINDS,
  MAX_ATTENTION_ITEMS_PER_KIND,
  type AttentionItem,
  type Home,
  type HomeSection,
} from '@hearthline/contracts/home/schemas';
import type { UserContext } from '../../infrastructure/context';
import { getCredentialsHomeSection } from '../credentials/home-section';
import { getMessagingHomeSection } from '../messaging/home-section';
import { getClinicalHomeSection } from '../clinical/home-section';
import { getComplianceHomeSection } from '../compliance/home-section';
import { getNotificationsHomeSection } from '../notifications/home-section';
import { getSchedulingHomeSection } from '../scheduling/home-section';

/** Each loader returns only what the user's role allows. */
const SECTION_LOADERS: ((context: UserContext) => Promise<HomeSection>)[] = [
  getNotificationsHomeSection,
  getComplianceHomeSection,
  getClinicalHomeSection,
  getMessagingHomeSection,
  getCredentialsHomeSection,
  getSchedulingHomeSection,
];

const MAX_ATTENTION_ITEM_COUNT = 8;

/** Most urgent kind first. No kind gets a second item while another kind's first is left out. */
function rankAttentionItems(items: AttentionItem[]): AttentionItem[] {
  const groups = ATTENTION_KINDS.map((kind) =>
    items.filter((item) => item.kind === kind).slice(0, MAX_ATTENTION_ITEMS_PER_KIND),
  );
  const firstItems = groups.flatMap((group) => group.slice(0, 1));
  const otherItems = groups.flatMap((group) => group.slice(1));
  const shownItems = [...firstItems, ...otherItems].slice(0, MAX_ATTENTION_ITEM_COUNT);
  return groups.flat().filter((item) => shownItems.includes(item));
}

export async function getHome(context: UserContext): Promise<Home> {
  const figures: HomeSection = {};
  const items: AttentionItem[] = [];
  for (const loadSection of SECTION_LOADERS) {
    const { attentionItems = [], ...sectionFigures } = await loadSection(context);
    Object.assign(figures, sectionFigures);
    items.push(...attentionItems);
  }
  return { ...figures, date: context.today, attentionItems: rankAttentionItems(items) };
}
