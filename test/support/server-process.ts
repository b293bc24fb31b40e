import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { PROJECT_DIRECTORY } from '@sunbula/runtime';

export const SERVER_SOURCE_ARGUMENTS = ['--import', 'tsx', 'server/src/server.ts'];

/** Runs `command`, by default Node, and waits for the JSON log line that reports its port. */
export async function spawnServer(
  commandArguments: string[],
  settings: Record<string, string>,
  command = process.execPath,
) {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, PORT: '0', LOG_LEVEL: 'info', MAIL_FROM: 'no-reply@example.test', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const closePromise = once(child, 'close');

  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    port = JSON.parse(line).port;
    if (port) break;
  }
  child.stdout.resume();
  if (!port) throw new Error(`The server exited with code ${(await closePromise)[0]}:\n${errorOutput}`);

  return {
    port,
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    /** Resolves with the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await closePromise)[0];
    },
  };
}
