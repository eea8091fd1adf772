import type { WorkerTask } from '../../infrastructure/worker-pool';

export const clinicalWorkerTasks: WorkerTask[] = [];
