import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { CommandError, PROJECT_DIRECTORY } from '@sunbula/runtime';

/** Runs the loader and returns its report. */
export async function loadStarterContent(databaseUrl: string, mediaDirectory: string): Promise<string> {
  const { stdout } = await promisify(exec)('npm run --silent content:load', {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
  }).catch((error: Error & { stdout: string }) => {
    throw new CommandError(`${error.stdout}${error.message}`);
  });
  return stdout.trim();
}
