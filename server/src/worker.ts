import { createWorkerHandler } from './infrastructure/worker-pool';

/** Entry point of the worker threads. */
export default createWorkerHandler([]);
