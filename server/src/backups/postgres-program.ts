import { execFile } from 'node:child_process';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { CommandError } from '@sunbula/runtime';

/** Runs a PostgreSQL client program. The password goes through the environment, which other users cannot read. */
export async function runPostgresProgram(
  program: string,
  databaseUrl: string,
  args: string[],
): Promise<void> {
  const [, password] = /^[^/]+\/\/[^:/]*:([^/]*)@/.exec(databaseUrl) ?? [];
  const env = password ? { ...process.env, PGPASSWORD: unescape(password) } : process.env;
  const publicUrl = password ? databaseUrl.replace(`:${password}@`, '@') : databaseUrl;
  await promisify(execFile)(program, ['--no-password', `--dbname=${publicUrl}`, ...args], { env }).catch(
    ({ code, stderr }: { code: unknown; stderr: string }) => {
      throw new CommandError(
        code === 'ENOENT'
          ? `${program} is not on PATH. Install PostgreSQL's client programs, in the server's version or a later one.`
          : `${program} failed: ${stderr.trim()}`,
      );
    },
  );
}
