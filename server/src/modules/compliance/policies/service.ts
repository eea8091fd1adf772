import type { AuditAction } from '@hearthline/contracts/audit/vocabulary';
import {
  OUTDATED_VERSION_CODE,
  type PolicyContent,
  type PolicyDetail,
} from '@hearthline/contracts/compliance/policy-schemas';
import type { UserContext } from '../../../infrastructure/context';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';
import { ConflictError } from '../../../infrastructure/errors';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { getPolicyDetail, getPolicyVersion } from './queries';

/** A title with the output of `sanitizePolicyTask`. */
export interface PolicyText extends PolicyContent {
  title: string;
}

async function lockPolicy(context: UserContext, id: string): Promise<PolicyDetail> {
  await acquireAgencyLock(context, 'policies');
  return getPolicyDetail(context, id);
}

async function recordPolicyChange(
  context: UserContext,
  id: string,
  action: AuditAction,
): Promise<PolicyDetail> {
  const policy = await getPolicyDetail(context, id);
  recordAuditEvent(context, {
    action,
    entity: 'policy',
    entityId: id,
    details: { version: policy.currentVersion },
  });
  publishChange(context, 'policies');
  return policy;
}

async function appendVersion(
  { database, cipher, user, now }: UserContext,
  policyId: string,
  { title, html, blocks }: PolicyText,
  restoredFromVersion?: number,
): Promise<void> {
  const { currentVersion } = await database
    .updateTable('policies')
    .set((builder) => ({ currentVersion: builder('currentVersion', '+', 1) }))
    .where('id', '=', policyId)
    .returning('currentVersion')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('policyVersions')
    .values({
      policyId,
      version: currentVersion,
      title: cipher.encryptText(title),
      content: cipher.encryptJson({ html, blocks }),
      editedBy: user.id,
      editedAt: now,
      restoredFromVersion,
    })
    .execute();
}

export async function createPolicy(context: UserContext, text: PolicyText): Promise<PolicyDetail> {
  const { id } = await context.database
    .insertInto('policies')
    .values({ currentVersion: 0 })
    .returning('id')
    .executeTakeFirstOrThrow();
  await appendVersion(context, id, text);
  return recordPolicyChange(context, id, 'create');
}

export async function savePolicy(
  context: UserContext,
  id: string,
  text: PolicyText,
  baseVersion: number,
): Promise<PolicyDetail> {
  const policy = await lockPolicy(context, id);
  if (baseVersion !== policy.currentVersion) {
    const isRepeatedRequest = policy.title === text.title && policy.html === text.html;
    if (isRepeatedRequest) return policy;
    throw new ConflictError(
      OUTDATED_VERSION_CODE,
      `${policy.editedByName} saved version ${policy.currentVersion} while you were editing. Review it before you save yours.`,
    );
  }
  await appendVersion(context, id, text);
  return recordPolicyChange(context, id, 'update');
}

export async function restorePolicyVersion(
  context: UserContext,
  id: string,
  version: number,
): Promise<PolicyDetail> {
  await lockPolicy(context, id);
  await appendVersion(context, id, await getPolicyVersion(context, id, version), version);
  return recordPolicyChange(context, id, 'restore');
}

/** `reviewedVersion` keeps a draft that the publisher has not seen from going into force. */
export async function publishPolicy(
  context: UserContext,
  id: string,
  reviewedVersion?: number,
): Promise<PolicyDetail> {
  const policy = await lockPolicy(context, id);
  const version = policy.currentVersion;
  if (reviewedVersion !== undefined && reviewedVersion !== version) {
    throw new ConflictError(
      OUTDATED_VERSION_CODE,
      `${policy.editedByName} has saved version ${version}. Review it before you publish.`,
    );
  }
  if (policy.publishedVersion === version) return policy;
  if (policy.blocks.length === 0) {
    throw new ConflictError('policy_empty', 'Write the policy’s text before you publish it');
  }

  await context.database
    .updateTable('policies')
    .set({ status: 'published', publishedVersion: version })
    .where('id', '=', id)
    .execute();
  await context.database
    .updateTable('policyVersions')
    .set({ publishedAt: context.now })
    .where('policyId', '=', id)
    .where('version', '=', version)
    .execute();
  return recordPolicyChange(context, id, 'publish');
}

export async function archivePolicy(context: UserContext, id: string): Promise<PolicyDetail> {
  const policy = await lockPolicy(context, id);
  if (policy.status === 'archived') return policy;

  await context.database
    .updateTable('policies')
    .set({ status: 'archived', publishedVersion: null })
    .where('id', '=', id)
    .execute();
  return recordPolicyChange(context, id, 'archive');
}
