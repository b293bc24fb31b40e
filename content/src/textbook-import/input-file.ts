import { readFile, stat } from 'node:fs/promises';
import { CommandError } from '@sunbula/runtime';

/** Reads a file that the operator named, or rejects with a CommandError that names the cause. */
export async function readInputFile(filePath: string, maxMegabytes: number): Promise<Buffer> {
  function throwReadError(error: NodeJS.ErrnoException): never {
    throw new CommandError(
      `Cannot read ${filePath}: ${error.code === 'ENOENT' ? 'the file does not exist' : error.message}.`,
    );
  }
  const stats = await stat(filePath).catch(throwReadError);
  if (!stats.isFile()) throw new CommandError(`${filePath} is not a file.`);
  const megabytes = Math.ceil(stats.size / 1e6);
  if (megabytes > maxMegabytes)
    throw new CommandError(
      `${filePath} is too large: it has ${megabytes} MB and the limit is ${maxMegabytes} MB.`,
    );
  return readFile(filePath).catch(throwReadError);
}
