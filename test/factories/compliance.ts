import { addCalendarDays } from '@hearthline/contracts/calendar';
import { obligationBodySchema } from '@hearthline/contracts/compliance/obligation-schemas';
import * as obligations from '@hearthline/server/modules/compliance/obligations/editing';
import { sanitizePolicyTask } from '@hearthline/server/modules/compliance/policies/sanitize';
import * as policies from '@hearthline/server/modules/compliance/policies/service';
import { runInAgency } from './agencies';

/** A negative `dueInDays` makes it overdue. */
export function createObligation(agency, owner, { dueInDays = 0, ...overrides } = {}) {
  return runInAgency(agency, (context) =>
    obligations.createObligation(
      context,
      obligationBodySchema.parse({
        title: 'Fire drill',
        dueDate: addCalendarDays(context.today, dueInDays),
        recurrence: 'none',
        ownerId: owner.id,
        ...overrides,
      }),
    ),
  );
}

export function createPolicy(
  agency,
  user,
  { title = 'Hand Hygiene', html = '<p>Wash your hands.</p>', isPublished = false } = {},
) {
  return runInAgency(agency, async (context) => {
    const policy = await policies.createPolicy(
      { ...context, user },
      { title, ...sanitizePolicyTask.run(html) },
    );
    return isPublished ? policies.publishPolicy({ ...context, user }, policy.id) : policy;
  });
}

export function createPolicyVersion(agency, user, policy, html) {
  const text = { title: policy.title, ...sanitizePolicyTask.run(html) };
  return runInAgency(agency, (context) =>
    policies.savePolicy({ ...context, user }, policy.id, text, policy.currentVersion),
  );
}
