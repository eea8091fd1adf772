import { expect, test, vi } from 'vitest';
import { ConcurrencyLimiter } from './concurrency-limiter';

function createLimiter(waitTimeoutMs = 60_000) {
  return new ConcurrencyLimiter({ maxRunningCount: 1, waitTimeoutMs, busyMessage: 'Busy' });
}

test('runs waiting callbacks one at a time, in order', async () => {
  const limiter = createLimiter();
  const events = [];

  await Promise.all(
    ['a', 'b', 'c'].map((name) =>
      limiter.runCallback('agency', async () => {
        events.push(`start ${name}`);
        await Promise.resolve();
        events.push(`end ${name}`);
      }),
    ),
  );

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
});

test('releases the permit of a callback that rejects', async () => {
  const limiter = createLimiter();
  await Promise.allSettled([limiter.runCallback('agency', () => Promise.reject(new Error()))]);

  expect(await limiter.runCallback('agency', async () => 'done')).toBe('done');
});

test('refuses a callback that waits past the timeout, without running it', async () => {
  const limiter = createLimiter(1);
  const callback = vi.fn();
  void limiter.runCallback('agency', () => new Promise(() => {}));

  await expect(limiter.runCallback('agency', callback)).rejects.toMatchObject({ code: 'busy' });
  expect(callback).not.toHaveBeenCalled();
});
