import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../http/api-error';
import { isForeignKeyViolation } from '../database/pool';

export const MAX_BODY_BYTES = 256 * 1024;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isForeignKeyViolation(error)) return new ApiError('notFound', 'A referenced row was deleted');

  // Express's own middleware reports a client's error through `status`. Its message can quote the request.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (status >= 500) return new ApiError('internal', 'Internal server error');
  if (status === 413) return new ApiError('payloadTooLarge', `The body exceeds ${MAX_BODY_BYTES} bytes`);
  if (type === 'entity.parse.failed')
    return new ApiError('invalidRequest', 'The body is not a valid JSON object');
  return new ApiError('invalidRequest', STATUS_CODES[status] ?? 'Invalid request', { status });
}

/** Converts `error` to the error that the client receives, and logs it if the server is at fault. */
export function reportError(error: unknown, logger: Logger): ApiError {
  const apiError = toApiError(error);
  if (apiError.status >= 500) logger.error({ error }, 'Request failed');
  return apiError;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = reportError(error, logger);
    if (apiError.retryAfterSeconds) response.setHeader('Retry-After', apiError.retryAfterSeconds);
    // A static file's headers are already set when its range or precondition fails.
    response.removeHeader('Content-Encoding');
    response.status(apiError.status).type('json').set('Cache-Control', 'no-store').json(apiError.toFailure());
  };
}
