import { compare, hash, setRandomFallback } from 'bcryptjs';
import { getRandomValues } from 'expo-crypto';

/** Hermes has no JIT compiler, and no cost protects 10,000 possible PINs from an offline search. */
const BCRYPT_COST = 6;

// React Native defines no global `crypto`.
setRandomFallback((length) => Array.from(getRandomValues(new Uint8Array(length))));

export function hashPin(pin: string): Promise<string> {
  return hash(pin, BCRYPT_COST);
}

export function comparePin(pin: string, pinHash: string): Promise<boolean> {
  return compare(pin, pinHash);
}
