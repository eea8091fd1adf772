import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { sanitizePolicyTask } from '@hearthline/server/modules/compliance/policies/sanitize';
import {
  archivePolicy,
  createPolicy,
  publishPolicy,
  savePolicy,
} from '@hearthline/server/modules/compliance/policies/service';
import { backdateContext } from './backdate-context';
import { TEST_LOGINS } from './logins';
import { runAsUser } from './users';

const DAYS_BETWEEN_VERSIONS = 58;

const INFECTION_CONTROL_HTML = `
  <h1>Purpose</h1>
  <p>To protect clients, their households and our staff from infection during every visit.</p>
  <h1>Hand hygiene</h1>
  <p>Clean your hands for <b>at least 20 seconds</b>:</p>
  <ul><li>On entering and before leaving the home</li><li>Before preparing food or medication</li><li>After removing gloves</li></ul>`;
const EXPOSURE_HTML = `
  <h2>After an exposure</h2>
  <ol><li>Wash the area with soap and water.</li><li>Call the director of nursing <b>right away</b>.</li><li>Complete an incident report the same day.</li></ol>
  <p>See the <a href="https://www.cdc.gov/">CDC’s guidance</a> for more.</p>`;
const EMERGENCY_HTML = `
  <h1>Client priority</h1>
  <p>Each client has a priority level, set at admission and reviewed with the plan of care.</p>
  <ul><li><b>Level 1:</b> care cannot be interrupted</li><li><b>Level 2:</b> a visit can wait 48 hours</li></ul>`;

interface DemoPolicy {
  title: string;
  versions: string[];
  publishedCount: number;
  isArchived?: boolean;
}

const POLICIES: DemoPolicy[] = [
  {
    title: 'Infection Control',
    versions: [INFECTION_CONTROL_HTML, INFECTION_CONTROL_HTML + EXPOSURE_HTML],
    publishedCount: 2,
  },
  {
    title: 'Emergency Preparedness',
    versions: [
      '<p>Call every client after an emergency is declared.</p>',
      EMERGENCY_HTML,
      `${EMERGENCY_HTML}<h1>Ice storms</h1><p>The scheduler calls Level 1 clients by 7 AM.</p>`,
    ],
    publishedCount: 2,
  },
  {
    title: 'Client Rights',
    versions: [
      '<h1>Notice</h1><p>Give each client written notice of their rights <b>before care starts</b>.</p>',
    ],
    publishedCount: 1,
  },
  {
    title: 'Reporting Abuse or Neglect',
    versions: [
      '<p>Report any suspicion to the administrator <b>immediately</b>. No one is penalized for a report.</p>',
    ],
    publishedCount: 1,
  },
  {
    title: 'Medication Assistance',
    versions: ['<p>Aides may remind and assist. Only a nurse gives medication.</p>'],
    publishedCount: 1,
  },
  {
    title: 'Driving Clients',
    versions: [
      '<p>Keep a current license and proof of insurance on file before you drive a client.</p>',
    ],
    publishedCount: 0,
  },
  {
    title: 'Paper Timesheets',
    versions: ['<p>Turn in signed timesheets by noon on Monday.</p>'],
    publishedCount: 1,
    isArchived: true,
  },
];

async function seedPolicy(
  dependencies: Dependencies,
  { title, versions, publishedCount, isArchived }: DemoPolicy,
  lastEditDaysAgo: number,
): Promise<void> {
  let id = '';
  for (const [index, html] of versions.entries()) {
    const daysAgo = lastEditDaysAgo + (versions.length - 1 - index) * DAYS_BETWEEN_VERSIONS;
    const text = { title, ...(await sanitizePolicyTask.run(html)) };
    const editor = index % 2 === 0 ? TEST_LOGINS.admin : TEST_LOGINS.don;
    ({ id } = await runAsUser(dependencies, editor, (context) =>
      index === 0
        ? createPolicy(backdateContext(context, daysAgo), text)
        : savePolicy(backdateContext(context, daysAgo), id, text, index),
    ));
    if (index < publishedCount) {
      await runAsUser(dependencies, TEST_LOGINS.owner, (context) =>
        publishPolicy(backdateContext(context, daysAgo - 1), id),
      );
    }
  }
  if (isArchived)
    await runAsUser(dependencies, TEST_LOGINS.owner, (context) => archivePolicy(context, id));
}

export async function seedPolicies(dependencies: Dependencies): Promise<void> {
  for (const [index, policy] of POLICIES.entries())
    await seedPolicy(dependencies, policy, 5 + index * 17);
}
