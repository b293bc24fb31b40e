export type ApiErrorCode =
  | 'invalidRequest'
  | 'payloadTooLarge'
  | 'unauthenticated'
  | 'invalidCredentials'
  | 'incorrectPassword'
  | 'invalidResetCode'
  | 'emailTaken'
  | 'nicknameTaken'
  | 'nicknameBlocked'
  | 'nicknameContainsFirstName'
  | 'nicknameContainsPhoneNumber'
  | 'childLimitReached'
  | 'notFound'
  | 'conflict'
  | 'rateLimited'
  | 'unavailable'
  | 'internal';

export interface ApiSuccess<Data> {
  data: Data;
}

export const SESSION_END_REASONS = ['signedOut', 'passwordReset', 'expired', 'accountDeleted'] as const;
export type SessionEndReason = (typeof SESSION_END_REASONS)[number];

export interface ApiFailure {
  /** `reason` accompanies `unauthenticated` if the token was once valid. */
  error: { code: ApiErrorCode; message: string; reason?: SessionEndReason };
}
