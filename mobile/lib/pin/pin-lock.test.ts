import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { LOCK_DURATION_MS, MAX_PIN_ATTEMPTS } from './lock-state';
import { createPinLock } from './pin-lock';

const FAMILY_ID = 'family-1';
const YEAR_MS = 365 * 24 * 3_600_000;
const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };

afterEach(() => vi.restoreAllMocks());

function createDevice() {
  const values = new Map();
  const storage = {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (device.isDiskFull) throw new Error('isDiskFull is true');
      values.set(key, value);
    },
  };
  const createLock = () => createPinLock(storage, () => device.now);
  const device = {
    now: Date.UTC(2027, 0, 7),
    isDiskFull: false,
    pinLock: createLock(),
    restartApp: () => (device.pinLock = createLock()),
    readStatus: () => device.pinLock.readStatus(FAMILY_ID),
    enterPin: (isCorrect) => device.pinLock.runAttempt(FAMILY_ID, async () => isCorrect),
    enterIncorrectPins: (count) => Promise.all(Array.from({ length: count }, () => device.enterPin(false))),
  };
  return device;
}

test('five incorrect PINs refuse the correct one for exactly five minutes', async () => {
  const device = createDevice();
  await device.enterIncorrectPins(5);
  device.now += 299_999;
  expect(await device.enterPin(true)).toBe(false);
  device.now += 1;
  expect(await device.readStatus()).toEqual({ remainingAttemptCount: 5, remainingLockMs: 0 });
  expect(await device.enterPin(true)).toBe(true);
});

test('a correct fifth PIN is accepted and resets the counter', async () => {
  const device = createDevice();
  await device.enterIncorrectPins(4);
  expect(await device.enterPin(true)).toBe(true);
  expect(await device.readStatus()).toEqual({ remainingAttemptCount: 5, remainingLockMs: 0 });
});

test('an attempt counts when the app is killed during the comparison', async () => {
  const device = createDevice();
  for (let index = 0; index < MAX_PIN_ATTEMPTS; index++) {
    await new Promise((onComparisonStart) =>
      device.pinLock.runAttempt(FAMILY_ID, () => new Promise(() => onComparisonStart())),
    );
    device.restartApp();
  }
  expect((await device.readStatus()).remainingLockMs).toBe(LOCK_DURATION_MS);
});

test('the lock holds on a full disk', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  const device = createDevice();
  await device.enterPin(true);
  device.isDiskFull = true;
  await device.enterIncorrectPins(5);
  expect(await device.enterPin(true)).toBe(false);
});

test('a lock concerns one family, and resetAttempts ends it', async () => {
  const device = createDevice();
  await device.enterIncorrectPins(5);
  expect(await device.pinLock.runAttempt('family-2', async () => true)).toBe(true);
  expect(await device.enterPin(true)).toBe(false);
  await device.pinLock.resetAttempts(FAMILY_ID);
  expect(await device.enterPin(true)).toBe(true);
});

test('restarts never change the outcome of a sequence of attempts', async () => {
  const eventArbitrary = fc.record({
    delayMs: fc.nat(LOCK_DURATION_MS / 2),
    isCorrect: fc.nat(7).map((value) => value === 7),
    isRestarted: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { minLength: 10, maxLength: 30 }), async (events) => {
      const [referenceDevice, restartedDevice] = [createDevice(), createDevice()];
      for (const { delayMs, isCorrect, isRestarted } of events) {
        restartedDevice.now = referenceDevice.now += delayMs;
        if (isRestarted) restartedDevice.restartApp();
        expect(await restartedDevice.enterPin(isCorrect)).toBe(await referenceDevice.enterPin(isCorrect));
        expect(await restartedDevice.readStatus()).toEqual(await referenceDevice.readStatus());
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('restarts and a clock set backward never shorten the lock or extend it by the clock error', async () => {
  const eventArbitrary = fc.record({
    delayMs: fc.nat(LOCK_DURATION_MS / 10 - 1),
    rewindMs: fc.oneof(fc.constant(0), fc.nat(LOCK_DURATION_MS), fc.nat(YEAR_MS)),
    isRestarted: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 10 }), async (events) => {
      const device = createDevice();
      await device.enterIncorrectPins(MAX_PIN_ATTEMPTS);
      let elapsedMs = 0;
      for (const { delayMs, rewindMs, isRestarted } of events) {
        elapsedMs += delayMs;
        device.now += delayMs - rewindMs;
        if (isRestarted) device.restartApp();
        expect(await device.enterPin(true)).toBe(false);
        const { remainingLockMs } = await device.readStatus();
        expect(remainingLockMs).toBeGreaterThanOrEqual(LOCK_DURATION_MS - elapsedMs);
        expect(remainingLockMs).toBeLessThanOrEqual(LOCK_DURATION_MS);
      }
      // The countdown restarts at most once, when the clock reaches `lockedAt` again.
      for (let index = 0; index < 2; index++) device.now += (await device.readStatus()).remainingLockMs;
      expect(await device.enterPin(true)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a clock set back a year unlocks after five minutes, and not by being corrected', async () => {
  const device = createDevice();
  await device.enterIncorrectPins(5);
  device.now -= YEAR_MS;
  await device.readStatus();
  device.now += YEAR_MS + 60_000;
  expect((await device.readStatus()).remainingLockMs).toBe(240_000);
  device.now += 240_000 - YEAR_MS;
  expect(await device.enterPin(true)).toBe(true);
});
