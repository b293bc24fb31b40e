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
  | 'childLimitReached'
  | 'notFound'
  | 'conflict'
  | 'rateLimited'
  | 'unavailable'
  | 'internal';

export interface ApiSuccess<Data> {
  data: Data;
}

export interface ApiFailure {
  error: { code: ApiErrorCode; message: string };
}
