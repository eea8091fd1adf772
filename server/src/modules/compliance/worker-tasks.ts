import type { WorkerTask } from '../../infrastructure/worker-pool';
import { renderBinderTask } from './binder/binder-document';
import { renderPolicyTask } from './policies/policy-document';
import { sanitizePolicyTask } from './policies/sanitize';

export const complianceWorkerTasks: WorkerTask[] = [
  sanitizePolicyTask,
  renderPolicyTask,
  renderBinderTask,
];
