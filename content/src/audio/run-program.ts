import { spawnSync } from 'node:child_process';
import { CommandError } from '@sunbula/runtime';

const MAX_OUTPUT_BYTE_SIZE = 128 * 1024 * 1024;

/** Runs `program` without a shell and returns its standard output. */
export function runProgram(program: string, args: string[], input?: string | Float32Array): Buffer {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    input,
    maxBuffer: MAX_OUTPUT_BYTE_SIZE,
  });
  if (error && 'code' in error && error.code === 'ENOENT') {
    throw new CommandError(`${program} is not on PATH; install it as described in docs/voices.md`);
  }
  if (status !== 0) throw new CommandError(`${program} failed: ${String(stderr).trim() || error?.message}`);
  return stdout;
}
