import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function runInTemporaryDirectory<Result>(callback: (directory: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'sunbula-audio-'));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
