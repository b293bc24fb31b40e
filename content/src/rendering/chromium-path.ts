import which from 'which';
import { readSetting } from '../cli/settings';
import { ContentError } from '../finding';

export function findChromiumPath(): string {
  const command = readSetting('CHROMIUM_PATH') ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath) return executablePath;
  throw new ContentError(`"${command}" is not an executable. Set CHROMIUM_PATH to Chromium or Chrome.`);
}
