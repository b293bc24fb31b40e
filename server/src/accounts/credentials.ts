import { hash as computeDigest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { normalizePassword, RESET_CODE_LENGTH, toArabicIndicDigits } from '@sunbula/core';
import pLimit from 'p-limit';

/** Hashing shares libuv's four threads with file reads and compression. */
const runHashTask = pLimit(2);

/** Hashes with argon2id. */
export function hashSecret(secret: string): Promise<string> {
  return runHashTask(() => hash(normalizePassword(secret)));
}

/** Takes as long without `secretHash` as with it, so that timing does not reveal which accounts exist. */
export async function verifySecret(secretHash: string | undefined, secret: string): Promise<boolean> {
  if (secretHash !== undefined) return runHashTask(() => verify(secretHash, secret));
  await hashSecret(secret);
  return false;
}

/** `outdated` is a match with a hash from before release 2.0, which kept the digit set and the direction marks. */
export type PasswordMatch = 'current' | 'outdated' | undefined;

export async function matchPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<PasswordMatch> {
  const normalizedPassword = normalizePassword(password);
  const spellings = new Set([
    normalizedPassword,
    password.normalize('NFKC'),
    toArabicIndicDigits(normalizedPassword),
  ]);
  for (const spelling of spellings) {
    if (await verifySecret(passwordHash, spelling))
      return spelling === normalizedPassword ? 'current' : 'outdated';
  }
}

export function createSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text: string): Buffer {
  return computeDigest('sha256', text, 'buffer');
}

export function createResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}
