import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createSerialLoader } from './serial-loader';

test('merges the keys that arrive during a batch, and loads them after it fails', async () => {
  let rejectFirstBatch;
  const loadBatch = vi
    .fn(async (keys) => keys.map((key) => key * 10))
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectFirstBatch = reject)));
  const loader = createSerialLoader(loadBatch, { maxBatchSize: 2, maxWaitMs: 600_000 });

  const values = [];
  for (const key of [1, 2, 3, 4]) {
    values.push(loader.load(key).catch(String));
    await setImmediate();
    await setImmediate();
  }
  expect(loadBatch).toHaveBeenCalledTimes(1);
  rejectFirstBatch(new Error('Connection lost'));

  expect(await Promise.all(values)).toEqual(['Error: Connection lost', 20, 30, 40]);
  expect(loadBatch.mock.calls.flat()).toEqual([[1], [2, 3], [4]]);
});

test('a batch that never settles does not block the next one', async () => {
  const loadBatch = vi.fn(async (keys) => keys).mockReturnValueOnce(new Promise(() => {}));
  const loader = createSerialLoader(loadBatch, { maxBatchSize: 1, maxWaitMs: 1 });
  void loader.load(1);
  expect(await loader.load(2)).toBe(2);
});
