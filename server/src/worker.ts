import { createWorkerHandler } from './infrastructure/worker-pool';
import { IMPORTERS } from './modules/sync/importers/registry';

/** Entry point of the worker threads. */
export default createWorkerHandler(IMPORTERS.map((importer) => importer.parseFileTask));
