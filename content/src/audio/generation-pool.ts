import { availableParallelism, totalmem } from 'node:os';
import { CommandError } from '@sunbula/runtime';
import { SingleBar } from 'cli-progress';
import Tinypool from 'tinypool';
import type { SpeechRequest } from './clip';
import type { GenerationTask } from './generation-worker';

/** The peak of a process that loads the English model. */
const WORKER_MEMORY_BYTES = 2 * 1024 ** 3;

export function parseWorkerCount(threads = '0'): number {
  if (!/^\d{1,2}$/.test(threads)) {
    throw new CommandError(`--threads must be an integer from 0 to 99, received "${threads}"`);
  }
  return Number(threads) || Math.min(availableParallelism(), Math.ceil(totalmem() / WORKER_MEMORY_BYTES));
}

/** Each clip is saved when it is complete, so an interrupted run resumes. */
export async function generateInParallel(
  requests: SpeechRequest[],
  { workerCount, ...options }: Omit<GenerationTask, 'request'> & { workerCount: number },
): Promise<void> {
  if (requests.length === 0) return;
  const processCount = Math.min(workerCount, requests.length);
  const pool = new Tinypool({
    filename: new URL('generation-worker.ts', import.meta.url).href,
    runtime: 'child_process',
    execArgv: process.execArgv,
    minThreads: processCount,
    maxThreads: processCount,
  });
  const progressBar = new SingleBar({
    format: '{bar} {value}/{total} clips, {eta_formatted} left',
    etaBuffer: 100,
    noTTYOutput: true,
    notTTYSchedule: 30_000,
  });
  progressBar.start(requests.length, 0);
  try {
    await Promise.all(
      requests.map(async (request) => {
        const failureMessage: string | undefined = await pool.run({ ...options, request });
        if (failureMessage) throw new CommandError(failureMessage);
        progressBar.increment();
      }),
    );
  } finally {
    progressBar.stop();
    await pool.destroy();
  }
}
