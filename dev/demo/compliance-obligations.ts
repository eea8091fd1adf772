import { addCalendarDays, countDaysBetween } from '@hearthline/contracts/calendar';
import { DEFAULT_REMINDER_DAYS } from '@hearthline/contracts/compliance/obligation-schemas';
import type { Category, Recurrence } from '@hearthline/contracts/compliance/vocabulary';
import type { UserContext } from '@hearthline/server/infrastructure/context';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { completeObligation } from '@hearthline/server/modules/compliance/obligations/completion';
import { createObligation } from '@hearthline/server/modules/compliance/obligations/editing';
import { getObligation } from '@hearthline/server/modules/compliance/obligations/queries';
import { listRequirements } from '@hearthline/server/modules/compliance/requirements/queries';
import {
  createRequirement,
  setLicenseTypes,
} from '@hearthline/server/modules/compliance/requirements/service';
import { backdateContext } from './backdate-context';
import { TEST_LOGINS } from './logins';
import { runAsUser } from './users';

interface DemoSeries {
  title: string;
  recurrence: Recurrence;
  firstDueInDays: number;
  code?: string;
  category?: Category;
  /** For each completed occurrence, the days from its due date to its completion. */
  delays?: number[];
  evidenceNote?: string;
}

const OWNER_SERIES: DemoSeries[] = [
  {
    title: 'Review access logs',
    code: '45 CFR 164.308(a)(1)(ii)(D)',
    recurrence: 'monthly',
    firstDueInDays: -170,
    delays: [-1, 0, -2, 0, -1, -3],
    evidenceNote: 'Reviewed sign-ins and exports. Nothing unusual.',
  },
  {
    title: 'Quality committee review',
    code: '26 TAC 558.287(a)',
    recurrence: 'annual',
    firstDueInDays: -24,
    delays: [-2],
    evidenceNote:
      'Committee met and approved next year’s plan. Minutes signed by all four members.',
  },
  {
    title: 'Franchise quality report',
    code: 'Franchise manual 7.3',
    recurrence: 'quarterly',
    firstDueInDays: -160,
    delays: [-4, -1],
    evidenceNote: 'Submitted through the franchise portal.',
  },
  {
    title: 'Renew state license',
    category: 'licensure',
    recurrence: 'biennial',
    firstDueInDays: 74,
  },
  {
    title: 'Renew liability insurance',
    category: 'governance',
    recurrence: 'annual',
    firstDueInDays: 41,
  },
];

const ADMIN_SERIES: DemoSeries[] = [
  {
    title: 'Annual emergency drill',
    code: '26 TAC 558.256',
    recurrence: 'annual',
    firstDueInDays: -8,
  },
  {
    title: 'Test the call tree',
    code: '26 TAC 558.256',
    recurrence: 'monthly',
    firstDueInDays: -50,
    delays: [0, -1],
    evidenceNote: 'Reached all field staff within 45 minutes.',
  },
  {
    title: 'Aide registry checks',
    code: '26 TAC 558.247',
    recurrence: 'monthly',
    firstDueInDays: -126,
    delays: [-1, 0, -2, -1],
    evidenceNote: 'All aides checked. No findings.',
  },
  {
    title: 'Personnel file audit',
    code: '26 TAC 558.246',
    recurrence: 'monthly',
    firstDueInDays: -86,
    delays: [-3, 4, 0],
    evidenceNote: 'Ten files audited, and two missing signatures collected.',
  },
  {
    title: 'Staffing policy review',
    code: '26 TAC 558.245',
    recurrence: 'annual',
    firstDueInDays: -45,
    delays: [-6],
  },
  {
    title: 'Complaint log review',
    category: 'client_rights',
    recurrence: 'monthly',
    firstDueInDays: -72,
    delays: [0, -1, -1],
    evidenceNote: 'Every complaint was closed within 30 days.',
  },
];

async function seedSeries(context: UserContext, series: DemoSeries): Promise<void> {
  const { title, recurrence, code, category = 'general', delays = [], evidenceNote } = series;
  const { items } = await listRequirements(context, { filter: 'all', search: code, limit: 50 });
  let obligation = await createObligation(context, {
    title,
    recurrence,
    category,
    dueDate: addCalendarDays(context.today, series.firstDueInDays),
    ownerId: context.user.id,
    reminderDays: DEFAULT_REMINDER_DAYS,
    requirementId: items.find((requirement) => requirement.code === code)?.id,
  });
  for (const delay of delays) {
    const daysAgo = countDaysBetween(obligation.dueDate, context.today) - delay;
    const { nextId } = await completeObligation(backdateContext(context, daysAgo), obligation.id, {
      evidenceNote,
    });
    if (nextId) obligation = await getObligation(context, nextId);
  }
}

export async function seedObligations(dependencies: Dependencies): Promise<void> {
  await runAsUser(dependencies, TEST_LOGINS.owner, async (context) => {
    await setLicenseTypes(context, ['home_care', 'home_health']);
    await createRequirement(context, {
      title: 'Report quality figures to the franchisor each quarter',
      code: 'Franchise manual 7.3',
      category: 'quality',
      recurrence: 'quarterly',
    });
    for (const series of OWNER_SERIES) await seedSeries(context, series);
  });
  await runAsUser(dependencies, TEST_LOGINS.admin, async (context) => {
    for (const series of ADMIN_SERIES) await seedSeries(context, series);
  });
}
