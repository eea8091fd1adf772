import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { PolicyBody } from '@hearthline/contracts/compliance/policy-schemas';
import type { UserScope } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import {
  handleRoute,
  handleRouteWithoutTransaction,
} from '../../../infrastructure/http/route-handlers';
import { toPdfResponse } from '../../../infrastructure/pdf/pdf-response';
import {
  getPolicyCounts,
  getPolicyDetail,
  getPolicyVersion,
  listPolicies,
  listPolicyVersions,
} from './queries';
import { sanitizePolicyTask } from './sanitize';
import {
  archivePolicy,
  createPolicy,
  publishPolicy,
  restorePolicyVersion,
  savePolicy,
  type PolicyText,
} from './service';
import { exportPolicy, sendPolicy } from './sharing';

// Up to this length, sanitizing takes far less time than starting a worker thread.
const MAX_INLINE_HTML_LENGTH = 50_000;

async function sanitizeBody(
  { dependencies, agency }: UserScope,
  { title, html }: PolicyBody,
): Promise<PolicyText> {
  const content =
    html.length <= MAX_INLINE_HTML_LENGTH
      ? await sanitizePolicyTask.run(html)
      : await dependencies.workerPool.runTask(agency.id, sanitizePolicyTask, html);
  return { title, ...content };
}

export const policyRouteHandlers = [
  handleRoute(policyRoutes.listPolicies, (context, { query }) => listPolicies(context, query)),
  handleRoute(policyRoutes.getPolicyCounts, getPolicyCounts),
  handleRoute(policyRoutes.getPolicy, (context, { params }) => getPolicyDetail(context, params.id)),
  handleRouteWithoutTransaction(policyRoutes.createPolicy, async (scope, { body }) => {
    const text = await sanitizeBody(scope, body);
    return runAgencyTransaction(scope, (context) => createPolicy(context, text));
  }),
  handleRouteWithoutTransaction(policyRoutes.savePolicy, async (scope, { params, body }) => {
    const text = await sanitizeBody(scope, body);
    return runAgencyTransaction(scope, (context) =>
      savePolicy(context, params.id, text, body.baseVersion),
    );
  }),
  handleRoute(policyRoutes.listPolicyVersions, (context, { params, query }) =>
    listPolicyVersions(context, params.id, query),
  ),
  handleRoute(policyRoutes.getPolicyVersion, (context, { params }) =>
    getPolicyVersion(context, params.id, params.version),
  ),
  handleRoute(policyRoutes.restorePolicyVersion, (context, { params }) =>
    restorePolicyVersion(context, params.id, params.version),
  ),
  handleRoute(policyRoutes.publishPolicy, (context, { params, body }) =>
    publishPolicy(context, params.id, body.version),
  ),
  handleRoute(policyRoutes.archivePolicy, (context, { params }) =>
    archivePolicy(context, params.id),
  ),
  handleRouteWithoutTransaction(policyRoutes.exportPolicy, async (scope, { params, reply }) => {
    const { bytes } = await exportPolicy(scope, params.id);
    return toPdfResponse(reply, bytes);
  }),
  handleRouteWithoutTransaction(policyRoutes.sendPolicy, (scope, { params, body }) =>
    sendPolicy(scope, params.id, body),
  ),
];
