import type { WorkerTask } from '../../../infrastructure/worker-pool';

export const statementWorkerTasks: WorkerTask[] = [];
