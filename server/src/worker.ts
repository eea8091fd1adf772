import { createWorkerHandler } from './infrastructure/worker-pool';
import { complianceWorkerTasks } from './modules/compliance/worker-tasks';
import { IMPORTERS } from './modules/sync/importers/registry';
import { statementWorkerTasks } from './modules/sync/statements/worker-tasks';

/** Entry point of the worker threads. */
export default createWorkerHandler([
  ...IMPORTERS.map((importer) => importer.parseFileTask),
  ...statementWorkerTasks,
  ...complianceWorkerTasks,
]);
