import { CommandError, readSettings } from '@sunbula/runtime';
import which from 'which';
import { z } from 'zod';

export function findChromiumPath(): string {
  const command = readSettings(z.object({ CHROMIUM_PATH: z.string().default('chromium') })).CHROMIUM_PATH;
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath) return executablePath;
  throw new CommandError(`"${command}" is not an executable. Set CHROMIUM_PATH to Chromium or Chrome.`);
}
