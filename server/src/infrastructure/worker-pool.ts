import { Piscina } from 'piscina';
import { ConcurrencyLimiter } from './concurrency-limiter';
import { RequestError } from './errors';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
const DEFAULT_TASK_LIMITS = { heapMegabytes: 512, timeoutMs: 120_000 };

/** CPU-bound work that runs off the main thread. Input and output must be structured-cloneable. */
export interface WorkerTask<Input = never, Output = unknown> {
  name: string;
  run(input: Input): Output | Promise<Output>;
}

export interface WorkerPool {
  /** `task` must be listed in `worker.ts`. A `RequestError` that it throws reaches the caller. */
  runTask<Input, Output>(
    agencyId: string,
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Output>;
  close(): Promise<void>;
}

interface TaskRequest {
  name: string;
  input: unknown;
}

// Structured cloning drops an error's class and fields, so a refusal crosses threads as data.
type TaskReply =
  | { output: unknown }
  | { refusal: Pick<RequestError, 'statusCode' | 'code' | 'message' | 'field'> };

export function createWorkerHandler(
  tasks: WorkerTask[],
): (request: TaskRequest) => Promise<TaskReply> {
  return async ({ name, input }) => {
    const task = tasks.find((candidate) => candidate.name === name);
    if (!task) throw new Error(`Worker task ${name} is not listed in worker.ts`);
    try {
      return { output: await task.run(input as never) };
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const { statusCode, code, message, field } = error;
      return { refusal: { statusCode, code, message, field } };
    }
  };
}

/** Piscina terminates the thread in both cases, and starts another for the next task. */
function throwTaskError(error: NodeJS.ErrnoException): never {
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
    throw new RequestError(
      413,
      'task_too_large',
      'This is too large to process. Try a smaller part.',
    );
  }
  if (error.name === 'AbortError') {
    throw new RequestError(
      503,
      'task_timeout',
      'This took too long to process. Try again, or try a smaller part.',
    );
  }
  throw error;
}

export function createWorkerPool(
  workerScriptUrl: URL,
  { heapMegabytes, timeoutMs } = DEFAULT_TASK_LIMITS,
): WorkerPool {
  const piscina = new Piscina<TaskRequest, TaskReply>({
    filename: workerScriptUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: heapMegabytes },
  });
  const limiter = new ConcurrencyLimiter({
    maxRunningCount: MAX_THREAD_COUNT - 1,
    waitTimeoutMs: timeoutMs,
    busyMessage: 'Another import or export is still running. Try again when it has finished.',
  });

  return {
    async runTask<Input, Output>(
      agencyId: string,
      task: WorkerTask<Input, Output>,
      input: Input,
    ): Promise<Output> {
      const reply = await limiter.runCallback(agencyId, () =>
        piscina
          .run({ name: task.name, input }, { signal: AbortSignal.timeout(timeoutMs) })
          .catch(throwTaskError),
      );
      if ('output' in reply) return reply.output as Output;
      const { statusCode, code, message, field } = reply.refusal;
      throw new RequestError(statusCode, code, message, field);
    },
    close: () => piscina.destroy(),
  };
}
