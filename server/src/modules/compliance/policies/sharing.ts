import type { Message, SendRequest } from '@hearthline/contracts/messaging/schemas';
import type { UserContext, UserScope } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import { ConflictError } from '../../../infrastructure/errors';
import { recordAuditEvent } from '../../audit/service';
import { storeGeneratedFile } from '../../files/uploads';
import { sendMessage } from '../../messaging/send-message';
import { renderPolicyTask, type PrintedPolicy } from './policy-document';
import { getPolicy, getPolicyVersion } from './queries';

async function recordPolicyExport(context: UserContext, id: string): Promise<PrintedPolicy> {
  const { publishedVersion } = await getPolicy(context, id);
  if (publishedVersion === null) {
    throw new ConflictError('policy_not_published', 'Publish this policy before you share it');
  }
  recordAuditEvent(context, {
    action: 'export',
    entity: 'policy',
    entityId: id,
    details: { version: publishedVersion },
  });
  return getPolicyVersion(context, id, publishedVersion);
}

/** Renders the version in force, never a newer draft. */
export async function exportPolicy(
  scope: UserScope,
  id: string,
): Promise<{ policy: PrintedPolicy; bytes: Uint8Array }> {
  const policy = await runAgencyTransaction(scope, (context) => recordPolicyExport(context, id));
  const bytes = await scope.dependencies.workerPool.runTask(scope.agency.id, renderPolicyTask, {
    agencyName: scope.agency.name,
    policy,
  });
  return { policy, bytes };
}

export async function sendPolicy(
  scope: UserScope,
  id: string,
  request: Pick<SendRequest, 'conversationId' | 'clientMessageId'>,
): Promise<Message> {
  const { policy, bytes } = await exportPolicy(scope, id);
  const file = await storeGeneratedFile(scope, `${policy.title}.pdf`, bytes);
  return runAgencyTransaction(scope, (context) =>
    sendMessage(context, {
      ...request,
      body: `Policy: ${policy.title} (version ${policy.version})`,
      stat: false,
      attachmentUrl: file.url,
    }),
  );
}
