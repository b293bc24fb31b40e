import type { ApiErrorCode, ApiFailure, SessionEndReason } from '@sunbula/core';

export const STATUS_BY_ERROR_CODE: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  invalidResetCode: 400,
  unauthenticated: 401,
  invalidCredentials: 401,
  incorrectPassword: 403,
  notFound: 404,
  conflict: 409,
  emailTaken: 409,
  nicknameTaken: 409,
  payloadTooLarge: 413,
  nicknameBlocked: 422,
  nicknameContainsFirstName: 422,
  nicknameContainsPhoneNumber: 422,
  childLimitReached: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly retryAfterSeconds?: number;
  readonly reason?: SessionEndReason;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: ErrorOptions & { status?: number; retryAfterSeconds?: number; reason?: SessionEndReason } = {},
  ) {
    super(message, options);
    this.code = code;
    this.status = options.status ?? STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
    this.reason = options.reason;
  }

  toFailure(): ApiFailure {
    return { error: { code: this.code, message: this.message, reason: this.reason } };
  }
}

/** A row of another family and a missing row give the same response. */
export function requireFound<Row>(row: Row | null | undefined, resourceName: string): Row {
  if (row == null) throw new ApiError('notFound', `${resourceName} not found`);
  return row;
}

export function requireAuthenticated<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError('unauthenticated', 'The bearer token is missing or revoked');
  return value;
}
