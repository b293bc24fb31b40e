import { ContentError } from '../finding';

function isUsageError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

/** Runs a command, and reports an error that the user can fix without a stack trace. */
export async function runCommand(command: () => Promise<void> | void): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ContentError) && !isUsageError(error)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
