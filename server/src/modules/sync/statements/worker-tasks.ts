import type { WorkerTask } from '../../../infrastructure/worker-pool';
import type { Statement } from '../../finance/import/statement';
import type { StatementRequest } from './list-layout';
import { readStatement } from './read-statement';

export const readStatementTask: WorkerTask<StatementRequest, Statement> = {
  name: 'read_statement',
  run: readStatement,
};

export const statementWorkerTasks: WorkerTask[] = [readStatementTask];
