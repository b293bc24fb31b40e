import { afterEach, expect, test, vi } from 'vitest';
import { createCoalescer } from './coalescer';

afterEach(() => vi.useRealTimers());

test('runs each key at most once per interval, and once after its last call', async () => {
  vi.useFakeTimers({ now: 0 });
  const runs = [];
  const schedule = createCoalescer(1000, (key) => void runs.push([key, Date.now()]));

  for (let count = 0; count < 15; count++) {
    schedule('frequent');
    if (count === 3) schedule('single');
    await vi.advanceTimersByTimeAsync(100);
  }
  await vi.runAllTimersAsync();

  expect(runs).toEqual([
    ['frequent', 0],
    ['single', 300],
    ['frequent', 1000],
    ['frequent', 2000],
  ]);
});
