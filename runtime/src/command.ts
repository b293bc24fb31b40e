/** A failure that the command's user can correct. It is printed without a stack trace. */
export class CommandError extends Error {}

function isUsageError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

export async function runCommand(command: () => Promise<void> | void): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof CommandError || isUsageError(error) ? error.message : error);
    // Open sockets would keep the process alive. The callback runs once a piped stderr has drained.
    process.stderr.write('', () => process.exit(1));
  }
}

/** The listeners stay installed, because npm forwards a signal that the terminal has already sent. */
export function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
