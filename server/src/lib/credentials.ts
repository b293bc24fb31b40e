import { hash as computeDigest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { RESET_CODE_LENGTH } from '@sunbula/core';

/** Hashes with argon2id. NFKC makes a password equal across keyboards that compose letters differently. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long without `secretHash` as with it, so that timing does not reveal which accounts exist. */
export async function verifySecret(secretHash: string | undefined, secret: string): Promise<boolean> {
  if (secretHash !== undefined) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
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
