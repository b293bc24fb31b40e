import { createSeededRandom } from '@sunbula/core';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DROP_LOG_KEY } from '@/lib/sync/drop-log';
import { buildSnapshot } from '../stand-in/progress';
import { advanceTime, createScenario, installDeviceEnvironment, startSignedInDevice } from './device';
import { FAULTS } from './network';
import { addSampleBank, playFloor, playStep } from './pupil';

const DAY_MS = 86_400_000;
/** Covers a request timeout, a health check timeout and the longest back-off delay. */
const RECOVERY_MS = 60_000;

installDeviceEnvironment();

function createAction(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const childIndex = fc.nat(1);
const actionArbitrary = fc.oneof(
  createAction(10, 'play', {
    childIndex,
    lessonIndex: fc.nat(1),
    kind: fc.constantFrom('lesson', 'lesson', 'practice', 'test'),
    outcomes: fc.array(fc.constantFrom(true, true, false), { minLength: 1, maxLength: 9 }),
  }),
  createAction(1, 'setPosition', { childIndex, lessonIndex: fc.nat(2) }),
  createAction(1, 'playFloor', { childIndex }),
  createAction(6, 'wait', { durationMs: fc.constantFrom(0, 20, 20, 1000, 9000) }),
  createAction(4, 'injectFaults', {
    faults: fc.array(fc.constantFrom(undefined, 'lostResponse', ...FAULTS), { minLength: 1, maxLength: 3 }),
  }),
  createAction(3, 'refresh', { childIndex, isSlow: fc.boolean() }),
  createAction(1, 'restart'),
  createAction(2, 'scheduleKill', { operationCount: fc.nat(12) }),
  createAction(2, 'setOffline', { isOffline: fc.boolean() }),
  createAction(1, 'revokeSession'),
  createAction(1, 'shiftClock', { offsetMs: fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }) }),
);

/** Leaves out the timestamps, which the server corrects, and the order of the unordered lists. */
function normalizeProgress(progress) {
  return {
    points: progress.points,
    mastery: progress.mastery,
    passedLessonIds: progress.passedLessonIds.toSorted(),
    recommendations: progress.recommendations,
    unfinishedAttempts: progress.unfinishedAttempts.map(({ id, currentStepId, answers }) => ({
      id,
      currentStepId,
      answerIds: answers.map((answer) => answer.id),
    })),
  };
}

/** Applies actions to `device`, and collects the results that the server must hold in the end. */
function createDriver(device, { standIn, lessons, childIds }) {
  const expectedAnswerIds = childIds.map(() => []);
  const expectedResultIds = childIds.map(() => []);

  // A kill can precede the write. The pupil then sees no feedback, and the result is not expected.
  const wasRecorded = (id) =>
    id && (!device.isKilled() || [...device.disk.values.values()].some((value) => value.includes(id)));
  const canPlay = (childIndex) => !device.isKilled() && device.getProgress(childIds[childIndex]);

  const handlers = {
    play({ childIndex, lessonIndex, kind, outcomes }) {
      for (const isCorrect of outcomes) {
        const answerId =
          canPlay(childIndex) &&
          playStep(device, childIds[childIndex], lessons[lessonIndex], isCorrect, kind);
        if (wasRecorded(answerId)) expectedAnswerIds[childIndex].push(answerId);
      }
    },
    playFloor({ childIndex }) {
      const resultId = canPlay(childIndex) && playFloor(device, childIds[childIndex]);
      if (wasRecorded(resultId)) expectedResultIds[childIndex].push(resultId);
    },
    setPosition({ childIndex, lessonIndex }) {
      const lessonId = lessons[lessonIndex]?.lesson.id ?? null;
      if (canPlay(childIndex))
        device.services.sync.recorder.recordClassPosition(childIds[childIndex], 'mathematics', lessonId);
    },
    wait: ({ durationMs }) => advanceTime(durationMs),
    injectFaults: ({ faults }) => (device.network.faults = [...faults]),
    refresh({ childIndex, isSlow }) {
      if (!canPlay(childIndex)) return;
      if (isSlow) device.network.faults = ['slowResponse'];
      device.services.sync.progress.refreshState(childIds[childIndex]).catch(() => {});
    },
    restart: () => device.startApp(),
    scheduleKill: ({ operationCount }) => device.scheduleKill(operationCount),
    setOffline: ({ isOffline }) => device.setDisconnected(isOffline),
    revokeSession: () => standIn.state.sessions.clear(),
    shiftClock: ({ offsetMs }) => device.shiftClock(offsetMs),
  };

  async function restoreApp() {
    if (device.isKilled()) await device.startApp();
    if (device.services.session.getState().token) return;
    device.signIn().catch(() => {});
    await advanceTime(0);
    if (device.isKilled()) await device.startApp();
  }

  async function applyAction(action) {
    await handlers[action.type](action);
    await restoreApp();
  }
  return { device, expectedAnswerIds, expectedResultIds, restoreApp, applyAction };
}

async function createBankScenario() {
  vi.clearAllTimers();
  // Assigned directly, because a spy would retain every call.
  Math.random = createSeededRandom('jitter');
  const scenario = await createScenario(2);
  for (const content of scenario.lessons) addSampleBank(content, 5);
  return scenario;
}

/** Ends all faults and lets the queues drain. */
async function recoverDevices(drivers) {
  for (const { device } of drivers) {
    device.scheduleKill(Infinity);
    Object.assign(device.network, { faults: [], isDisconnected: false });
  }
  for (let round = 0; round < 2; round++) {
    for (const { restoreApp } of drivers) await restoreApp();
    await advanceTime(RECOVERY_MS);
  }
}

function expectAgreement(drivers, { standIn, childIds, listStoredAnswerIds }) {
  for (const { device } of drivers) {
    expect(device.listQueueKeys()).toEqual([]);
    expect(device.disk.values.get(DROP_LOG_KEY)).toBeUndefined();
    expect(device.getStatus()).toEqual({ isOnline: true, hasUnsentItems: false, hasUnsavedItems: false });
  }
  childIds.forEach((childId, index) => {
    const record = standIn.state.children.get(childId);
    const storedIds = {
      expectedAnswerIds: listStoredAnswerIds(childId),
      expectedResultIds: [...record.gameResults.keys()],
    };
    for (const [field, ids] of Object.entries(storedIds)) {
      const idsByDevice = drivers.map((driver) => driver[field][index]);
      expect(ids).toHaveLength(idsByDevice.flat().length);
      expect(idsByDevice.map((deviceIds) => ids.filter((id) => deviceIds.includes(id)))).toEqual(idsByDevice);
    }
    const storedProgress = normalizeProgress(buildSnapshot(standIn.state, record));
    for (const { device } of drivers)
      expect(normalizeProgress(device.getProgress(childId))).toEqual(storedProgress);
  });
}

async function runSchedule(actions) {
  const scenario = await createBankScenario();
  const { device, childIds } = scenario;
  const driver = createDriver(device, scenario);
  const initialToken = device.services.session.getState().token;
  const readView = () => ({
    token: device.services.session.getState().token,
    progress: childIds.map(device.getProgress).map((snapshot) => snapshot && normalizeProgress(snapshot)),
  });

  for (const action of actions) {
    const previousView = readView();
    await driver.applyAction(action);
    // Within a session only the family changes progress: no restart or response undoes or repeats a result.
    const view = readView();
    const isInitialSession = [previousView, view].every(({ token }) => token === initialToken);
    if (!['play', 'setPosition'].includes(action.type) && isInitialSession)
      expect(view).toEqual(previousView);
  }
  await recoverDevices([driver]);
  expectAgreement([driver], scenario);
}

async function runTwoDeviceSchedule(deviceActions) {
  const scenario = await createBankScenario();
  const { standIn, childIds } = scenario;
  const drivers = [scenario.device, await startSignedInDevice(standIn)].map((device) =>
    createDriver(device, scenario),
  );
  const positions = new Map();
  for (const [deviceIndex, action] of deviceActions) {
    // The devices share the process's clock. With one child, they often play the same attempt.
    if (action.type !== 'shiftClock') await drivers[deviceIndex].applyAction({ ...action, childIndex: 0 });
    for (const { id, currentStep } of standIn.state.children.get(childIds[0]).attempts.values()) {
      expect(currentStep).toBeGreaterThanOrEqual(positions.get(id) ?? 1);
      positions.set(id, currentStep);
    }
  }
  await recoverDevices(drivers);
  for (const { device } of drivers) await Promise.allSettled(childIds.map(device.services.sync.refreshChild));
  // The refresh can be the request that finds an idle device's session revoked.
  await recoverDevices(drivers);
  expectAgreement(drivers, scenario);
}

function checkSchedules(stepArbitrary, run, numRuns) {
  const { random } = Math;
  onTestFinished(() => void (Math.random = random));
  return fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), run), {
    seed: 20270109,
    numRuns,
  });
}

test('no schedule of failures loses, doubles or reorders a result, and the device agrees with the server', async () => {
  await checkSchedules(actionArbitrary, runSchedule, 400);
}, 300_000);

test('two devices that play the same attempts lose nothing, move no position back and agree in the end', async () => {
  await checkSchedules(fc.tuple(fc.nat(1), actionArbitrary), runTwoDeviceSchedule, 200);
}, 300_000);
