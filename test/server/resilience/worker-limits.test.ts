import { createWorkerPool } from '@hearthline/server/infrastructure/worker-pool';
import { expect, onTestFinished, test } from 'vitest';

function createPool({ heapMegabytes = 32, timeoutMs = 60_000 } = {}) {
  const scriptUrl = new URL('../../support/runaway-worker.js', import.meta.url);
  const pool = createWorkerPool(scriptUrl, { heapMegabytes, timeoutMs });
  onTestFinished(() => pool.close());
  return pool;
}

test('a task past the timeout is terminated and refused', async () => {
  const task = createPool({ timeoutMs: 200 }).runTask('agency', { name: 'loop_forever' });

  await expect(task).rejects.toMatchObject({ statusCode: 503, code: 'task_timeout' });
});

test('a task past the heap limit is terminated and refused', async () => {
  const task = createPool().runTask('agency', { name: 'exhaust_heap' });

  await expect(task).rejects.toMatchObject({ statusCode: 413, code: 'task_too_large' });
});

test('the pool runs tasks after a thread was terminated', async () => {
  const pool = createPool();
  await Promise.allSettled([pool.runTask('agency', { name: 'exhaust_heap' })]);

  expect(await pool.runTask('agency', { name: 'echo' }, 'done')).toBe('done');
});

test("one agency's tasks leave a thread for another", async () => {
  const pool = createPool();
  const signal = new Int32Array(new SharedArrayBuffer(4));
  const blockedTasks = [1, 2, 3].map(() =>
    pool.runTask('busy agency', { name: 'wait_for_signal' }, signal),
  );

  expect(await pool.runTask('other agency', { name: 'echo' }, 'done')).toBe('done');

  Atomics.store(signal, 0, 1);
  Atomics.notify(signal, 0);
  await Promise.all(blockedTasks);
});
