import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Saves a system call per request. pino flushes the buffer when the process exits. */
const BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 200 };

/** Omits the other properties, because pg's `detail` and `where` quote row values. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return String(error);
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(
  level: LevelWithSilent,
  destination: DestinationStream = pino.destination(BUFFER_OPTIONS),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
