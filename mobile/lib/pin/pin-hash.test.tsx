import { getRandomValues } from 'expo-crypto';
import { comparePin, hashPin } from './pin-hash';

jest.mock('crypto', () => ({}));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((bytes) => bytes.fill(7)) }));

test('takes the salt from expo-crypto when neither Web Crypto nor the crypto module exists', async () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined });
  const pinHash = await hashPin('0427');
  expect(getRandomValues).toHaveBeenCalledTimes(1);
  expect(await comparePin('0427', pinHash)).toBe(true);
  expect(await comparePin('0428', pinHash)).toBe(false);
});
