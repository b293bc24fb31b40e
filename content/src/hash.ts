import { createHash } from 'node:crypto';

export function computeHash(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 12);
}
