import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from './api-error';

/** Below the default pool size, so that one client never holds every connection. */
const MAX_RUNNING_REQUEST_COUNT = 4;
export const MAX_OPEN_REQUEST_COUNT = 500;

export type RunForClient = <Result>(clientKey: string, task: () => Promise<Result>) => Promise<Result>;

/** Gives each client its own queue, so that a burst delays only the client that sent it. */
export function createClientQueues(): RunForClient {
  const queues = new Map<string, { runTask: LimitFunction; openCount: number }>();

  return async (clientKey, task) => {
    const queue = queues.get(clientKey) ?? { runTask: pLimit(MAX_RUNNING_REQUEST_COUNT), openCount: 0 };
    if (queue.openCount >= MAX_OPEN_REQUEST_COUNT) {
      const message = `The limit is ${MAX_OPEN_REQUEST_COUNT} simultaneous requests per client`;
      throw new ApiError('rateLimited', message, { retryAfterSeconds: 5 });
    }
    queues.set(clientKey, queue);
    queue.openCount++;
    try {
      return await queue.runTask(task);
    } finally {
      if (--queue.openCount === 0) queues.delete(clientKey);
    }
  };
}
