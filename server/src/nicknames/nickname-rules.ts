import { containsFirstName, containsPhoneNumber, type ApiErrorCode, type Child } from '@sunbula/core';
import { isNicknameBlocked } from './nickname-blocklist';

/** Returns the error code of the rule that forbids showing `nickname` to other families, if any. */
export function findNicknameViolation({
  nickname,
  firstName,
}: Pick<Child, 'nickname' | 'firstName'>): ApiErrorCode | undefined {
  if (isNicknameBlocked(nickname)) return 'nicknameBlocked';
  if (containsFirstName(nickname, firstName)) return 'nicknameContainsFirstName';
  return containsPhoneNumber(nickname) ? 'nicknameContainsPhoneNumber' : undefined;
}
