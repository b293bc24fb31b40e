import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** `crypto.randomUUID` is absent in a browser on plain http; `getRandomValues` is not. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
