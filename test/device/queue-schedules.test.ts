import { createSeededRandom } from '@sunbula/core';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DROP_LOG_KEY } from '@/lib/sync/drop-log';
import { buildSnapshot } from '../stand-in/progress';
import { advanceTime, createScenario, installDeviceEnvironment } from './device';
import { FAULTS } from './network';
import { playFloor, playStep } from './pupil';

const SCHEDULE_COUNT = 1000;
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
    outcomes: fc.array(fc.boolean(), { minLength: 1, maxLength: 4 }),
  }),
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

async function runSchedule(actions) {
  vi.clearAllTimers();
  // Assigned directly, because a spy would retain every call.
  Math.random = createSeededRandom('jitter');
  const { standIn, device, lessons, childIds, listStoredAnswerIds } = await createScenario(2);
  const expectedAnswerIds = childIds.map(() => []);
  const expectedResultIds = childIds.map(() => []);

  // A kill can precede the write. The pupil then sees no feedback, and the result is not expected.
  const wasRecorded = (id) =>
    id && (!device.isKilled() || [...device.disk.values.values()].some((value) => value.includes(id)));
  const canPlay = (childIndex) => !device.isKilled() && device.getProgress(childIds[childIndex]);

  const handlers = {
    play({ childIndex, lessonIndex, outcomes }) {
      for (const isCorrect of outcomes) {
        const answerId =
          canPlay(childIndex) && playStep(device, childIds[childIndex], lessons[lessonIndex], isCorrect);
        if (wasRecorded(answerId)) expectedAnswerIds[childIndex].push(answerId);
      }
    },
    playFloor({ childIndex }) {
      const resultId = canPlay(childIndex) && playFloor(device, childIds[childIndex]);
      if (wasRecorded(resultId)) expectedResultIds[childIndex].push(resultId);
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
    setOffline: ({ isOffline }) => device.setOffline(isOffline),
    revokeSession: () => standIn.state.sessions.clear(),
    shiftClock: ({ offsetMs }) => device.shiftClock(offsetMs),
  };

  const initialToken = device.services.session.getState().token;
  function readView() {
    const snapshots = childIds.map(device.getProgress);
    return {
      token: device.services.session.getState().token,
      progress: snapshots.map((snapshot) => snapshot && normalizeProgress(snapshot)),
    };
  }

  async function restoreApp() {
    if (device.isKilled()) await device.startApp();
    if (device.services.session.getState().token) return;
    device.signIn().catch(() => {});
    await advanceTime(0);
    if (device.isKilled()) await device.startApp();
  }

  for (const action of actions) {
    const previousView = readView();
    await handlers[action.type](action);
    await restoreApp();
    // Within a session only the pupil changes progress: no restart or response undoes or repeats a result.
    const view = readView();
    const isInitialSession = [previousView, view].every(({ token }) => token === initialToken);
    if (action.type !== 'play' && isInitialSession) expect(view).toEqual(previousView);
  }

  device.scheduleKill(Infinity);
  device.network.faults = [];
  standIn.switches.isOffline = false;
  await restoreApp();
  await advanceTime(RECOVERY_MS);
  await restoreApp();
  await advanceTime(RECOVERY_MS);

  expect(device.listQueueKeys()).toEqual([]);
  expect(device.disk.values.get(DROP_LOG_KEY)).toBeUndefined();
  expect(device.getStatus()).toEqual({ isOnline: true, hasUnsentItems: false, hasUnsavedItems: false });
  childIds.forEach((childId, index) => {
    const record = standIn.state.children.get(childId);
    expect(listStoredAnswerIds(childId)).toEqual(expectedAnswerIds[index]);
    expect([...record.gameResults.keys()]).toEqual(expectedResultIds[index]);
    expect(normalizeProgress(device.getProgress(childId))).toEqual(
      normalizeProgress(buildSnapshot(standIn.state, record)),
    );
  });
}

test('no schedule of failures loses, doubles or reorders a result, and the device agrees with the server', async () => {
  const { random } = Math;
  onTestFinished(() => void (Math.random = random));
  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { minLength: 10, maxLength: 30 }), runSchedule),
    { seed: 20270109, numRuns: SCHEDULE_COUNT },
  );
}, 300_000);
