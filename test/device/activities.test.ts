import { computeLessonStates, concludeActivity, listContinuableAttempts, toDateKey } from '@sunbula/core';
import { describe, expect, test } from 'vitest';
import { buildSnapshot } from '../stand-in/progress';
import { createSampleLesson, toFixedUuid } from '../stand-in/sample-lessons';
import {
  advanceTime,
  createScenario,
  flushTasks,
  installDeviceEnvironment,
  startSignedInDevice,
} from './device';
import { addSampleBank, openActivity } from './pupil';

installDeviceEnvironment();

const UNIT_TEST = { type: 'test', subjectId: 'mathematics', semester: 1, unit: 1 };
const REVIEW = { type: 'review', subjectId: 'mathematics' };
const listIds = (items) => items.map(({ id }) => id);

async function createFixture({ hasBanks = true, lessonCount = 3 } = {}) {
  const { standIn, device, lessons, childIds } = await createScenario(lessonCount);
  const [childId] = childIds;
  if (hasBanks) for (const content of lessons) addSampleBank(content);
  const lessonIds = lessons.map(({ lesson }) => lesson.id);
  return {
    standIn,
    device,
    lessons,
    lessonIds,
    childId,
    openLesson: (index, { type = 'lesson', on = device } = {}) =>
      openActivity(on, childId, { type, lessonId: lessonIds[index] }),
    setPosition: (index) =>
      device.services.sync.recorder.recordClassPosition(childId, 'mathematics', lessonIds[index] ?? null),
    getStoredProgress: () => buildSnapshot(standIn.state, standIn.state.children.get(childId)),
    downloadLessons: (ids) =>
      Promise.all([device.services.lessonCache.downloads.downloadLessons(ids), flushTasks()]),
    refreshProgress: () => Promise.all([device.services.sync.progress.refreshState(childId), flushTasks()]),
    concludePlayer: (activity, player) =>
      concludeActivity(
        { activity, lesson: player.session.lesson, ...player.getState() },
        {
          lessons: lessons.map(({ lesson }) => lesson),
          progress: device.getProgress(childId),
          today: toDateKey(new Date()),
          isPlayable: device.services.lessonCache.isPlayable,
        },
      ),
  };
}

describe('one device', () => {
  test('follow-ups count in the score, stop at two and survive a restart offline', async () => {
    const { device, lessonIds, openLesson, downloadLessons, getStoredProgress } = await createFixture();
    await downloadLessons(lessonIds);
    device.setOffline(true);
    const player = await openLesson(0);
    for (const isCorrect of [false, true]) player.playStep(isCorrect);
    const followUp = player.getState().steps[1];
    expect(followUp.isBankQuestion).toBe(true);

    await device.startApp();
    const resumedPlayer = await openLesson(0);
    expect(resumedPlayer.getState()).toMatchObject({ stepIndex: 1, steps: { 1: followUp } });
    const { result } = resumedPlayer.finishAttempt(({ isBankQuestion }) => !isBankQuestion);
    expect(result).toMatchObject({ correct: 2, total: 7, points: 45 });
    device.setOffline(false);
    await flushTasks();
    expect(getStoredProgress().completedAttempts).toMatchObject([result]);
  });

  test('offline, a test uses the stored lessons and names the others, or has nothing to play', async () => {
    const { standIn, device, childId, lessonIds, setPosition, downloadLessons } = await createFixture();
    setPosition(2);
    device.setOffline(true);
    expect(await openActivity(device, childId, UNIT_TEST)).toMatchObject({
      attempt: undefined,
      omittedLessons: { length: 3 },
    });

    device.setOffline(false);
    await downloadLessons(lessonIds.slice(0, 2));
    // The device learns of the lost connection only from the failing requests.
    standIn.switches.isOffline = true;
    const { attempt, omittedLessons } = await openActivity(device, childId, UNIT_TEST);
    expect(attempt.lessonIds.toSorted()).toEqual(lessonIds.slice(0, 2));
    expect(listIds(omittedLessons)).toEqual([lessonIds[2]]);
  });

  test('a test resumes once started, is planned anew before, and leads to its weak lesson', async () => {
    const { device, childId, lessons, lessonIds, setPosition, concludePlayer } = await createFixture();
    expect((await openActivity(device, childId, UNIT_TEST)).attempt.lessonIds).toHaveLength(1);
    setPosition(2);
    const player = await openActivity(device, childId, UNIT_TEST);
    expect(player.attempt.lessonIds).toHaveLength(3);
    player.playStep();

    const resumedPlayer = await openActivity(device, childId, UNIT_TEST);
    expect(resumedPlayer.attempt).toMatchObject({ id: player.attempt.id, currentStep: 2 });
    const { steps } = resumedPlayer.finishAttempt(
      ({ skillId }) => skillId === lessons[2].lesson.skills[0].id,
    );
    expect(listIds(steps)).toEqual(player.attempt.stepIds);
    expect(concludePlayer(UNIT_TEST, resumedPlayer)).toMatchObject({
      nextLessonId: lessonIds[2],
      repeatActivity: UNIT_TEST,
      skillResults: { length: 3 },
    });
  });

  test('a started test is not resumed without one of its lessons, whose questions would count', async () => {
    const { device, childId, lessonIds, setPosition, downloadLessons, getStoredProgress } =
      await createFixture();
    setPosition(2);
    await downloadLessons(lessonIds.slice(1));
    (await openActivity(device, childId, UNIT_TEST)).playStep();
    device.setOffline(true);

    const { result } = (await openActivity(device, childId, UNIT_TEST)).finishAttempt();
    device.setOffline(false);
    await flushTasks();
    expect(getStoredProgress().completedAttempts).toMatchObject([{ ...result, score: 1 }]);
  });

  test('opening and closing an activity repeatedly creates one attempt', async () => {
    const { device, childId, lessonIds, openLesson } = await createFixture();
    (await openLesson(0)).finishAttempt();
    const lessonActivities = ['lesson', 'practice'].map((type) => ({ type, lessonId: lessonIds[0] }));
    for (const activity of [...lessonActivities, UNIT_TEST]) {
      const { attempt } = await openActivity(device, childId, activity);
      await flushTasks();
      expect((await openActivity(device, childId, activity)).attempt.id).toBe(attempt.id);
    }
  });

  test('a review asks the missed questions until they are correct on a first try', async () => {
    const { device, childId, openLesson, concludePlayer } = await createFixture();
    const missedIds = [];
    for (const index of [0, 1])
      missedIds.push(
        ...(await openLesson(index)).finishAttempt(({ order }) => order === 2).result.missedStepIds,
      );

    const review = await openActivity(device, childId, REVIEW);
    expect(missedIds).toHaveLength(2);
    expect(listIds(review.finishAttempt().steps)).toEqual(expect.arrayContaining(missedIds));
    expect(concludePlayer(REVIEW, review).repeatActivity.type).toBe('practice');
    expect((await openActivity(device, childId, REVIEW)).attempt).toBeUndefined();
  });

  test('a class position set offline opens its lessons at once, and the latest change is stored', async () => {
    const { device, childId, lessons, lessonIds, setPosition, getStoredProgress } = await createFixture();
    device.setOffline(true);
    for (const index of [2, undefined, 1]) setPosition(index);
    await device.startApp();
    const states = computeLessonStates(
      lessons.map(({ lesson }) => lesson),
      device.getProgress(childId),
    );
    expect(states.map(({ isLocked }) => isLocked)).toEqual([false, false, true]);
    device.setOffline(false);
    await flushTasks();
    expect(getStoredProgress().classPositions).toEqual({ mathematics: lessonIds[1] });
  });

  test('the queue keeps the last update of each day, which carries its minutes', async () => {
    const { device, lessonIds, openLesson, downloadLessons } = await createFixture();
    await downloadLessons(lessonIds);
    device.setOffline(true);
    const player = await openLesson(0);
    for (let count = 0; count < 3; count++) player.playStep();
    device.shiftClock(2 * 86_400_000);
    player.finishAttempt();
    await flushTasks();
    device.network.requests.length = 0;
    device.setOffline(false);
    await flushTasks();
    expect(device.network.listWriteBodies().flatMap(({ currentStep }) => currentStep ?? [])).toEqual([
      1, 4, 6,
    ]);
  });

  test('opening and closing a mastered lesson leaves Continue to the lesson with work in it', async () => {
    const { device, childId, lessonIds, openLesson, refreshProgress } = await createFixture();
    (await openLesson(0)).finishAttempt();
    (await openLesson(1)).playStep();
    await openLesson(0);
    expect(listContinuableAttempts(device.getProgress(childId))).toMatchObject([{ lessonId: lessonIds[1] }]);
    await refreshProgress();
    expect(listContinuableAttempts(device.getProgress(childId))).toMatchObject([{ lessonId: lessonIds[1] }]);
  });

  test('after two failed lessons, mastering the recommended one leads on to the weak one', async () => {
    const { device, childId, lessonIds, openLesson, setPosition, concludePlayer } = await createFixture();
    setPosition(2);
    for (const index of [2, 1]) (await openLesson(index)).finishAttempt(({ order }) => order < 5);
    const player = await openLesson(0);
    player.finishAttempt();
    expect(concludePlayer({ type: 'lesson', lessonId: lessonIds[0] }, player).nextLessonId).toBe(
      lessonIds[1],
    );
    expect(device.getProgress(childId).recommendations.map(({ lessonId }) => lessonId)).not.toContain(
      lessonIds[0],
    );
  });

  test('after a failure offline, "Next recommended" skips a prerequisite that is not stored', async () => {
    const { device, lessonIds, openLesson, setPosition, downloadLessons, concludePlayer } =
      await createFixture();
    const activity = { type: 'lesson', lessonId: lessonIds[1] };
    await downloadLessons([lessonIds[1]]);
    device.setOffline(true);
    setPosition(1);
    const player = await openLesson(1);
    player.finishAttempt(() => true);
    expect(concludePlayer(activity, player)).toEqual({
      outcome: 'practise',
      nextLessonId: lessonIds[1],
      repeatActivity: activity,
    });
    device.setOffline(false);
    expect(concludePlayer(activity, player).nextLessonId).toBe(lessonIds[0]);
  });
});

describe('an editor', () => {
  function replaceStep(content, index, replacementCount) {
    const replacements = [{ ...content.steps[index], id: toFixedUuid(9000 + index) }].slice(
      0,
      replacementCount,
    );
    (content.archivedSteps ??= []).push(...content.steps.splice(index, 1, ...replacements));
  }

  test.each([
    ['replaces an answered question', 5, [[0, 1]], 5],
    [
      'archives an earlier step and replaces the current question',
      2,
      [
        [2, 1],
        [0, 0],
      ],
      4,
    ],
  ])('%s: nothing unasked counts', async (_edit, answerCount, edits, expectedTotal) => {
    const { lessons, openLesson, getStoredProgress } = await createFixture({ hasBanks: false });
    const player = await openLesson(0);
    for (let count = 0; count < answerCount; count++) player.playStep();
    await flushTasks();
    for (const edit of edits) replaceStep(lessons[0], ...edit);

    const { result } = (await openLesson(0)).finishAttempt();
    await flushTasks();
    expect(result).toMatchObject({ score: 1, total: expectedTotal });
    expect(getStoredProgress().completedAttempts).toMatchObject([result]);
  });

  test('adds a step to a lesson that was only opened: it is played', async () => {
    const { lessons, openLesson } = await createFixture();
    const { attempt } = await openLesson(0);
    expect((await openLesson(0)).attempt.id).toBe(attempt.id);
    lessons[0].steps.unshift({ ...lessons[0].steps[0], id: toFixedUuid(9000) });
    expect((await openLesson(0)).attempt.stepIds).toEqual(listIds(lessons[0].steps));
  });

  test('publishes a lesson before a half-finished one: it stays open', async () => {
    const { device, childId, lessons, openLesson } = await createFixture();
    (await openLesson(0)).finishAttempt();
    (await openLesson(1)).playStep();
    const list = [lessons[0], createSampleLesson(8), createSampleLesson(9), lessons[1]].map(
      ({ lesson }) => lesson,
    );
    expect(computeLessonStates(list, device.getProgress(childId)).at(-1).isLocked).toBe(false);
  });
});

describe('two devices', () => {
  test('a device that is behind catches up on a slow connection and moves nobody back', async () => {
    const { standIn, openLesson, getStoredProgress } = await createFixture();
    (await openLesson(0)).playStep();
    await flushTasks();
    const secondPlayer = await openLesson(0, { on: await startSignedInDevice(standIn) });
    for (let count = 0; count < 3; count++) secondPlayer.playStep();
    await flushTasks();

    standIn.switches.delayMs = 2000;
    const player = await openLesson(0);
    expect(player.getState().stepIndex).toBe(1);
    await advanceTime(6000);
    expect(player.getState().stepIndex).toBe(4);
    expect(getStoredProgress().unfinishedAttempts).toMatchObject([{ currentStep: 5 }]);
    expect(player.finishAttempt().result).toMatchObject({ score: 1, points: 50 });
  });

  test('a device that catches up adds its minutes to those of the other device', async () => {
    const { standIn, openLesson, refreshProgress, getStoredProgress } = await createFixture();
    const player = await openLesson(0);
    player.spendMinutes(2);
    player.playStep();
    await flushTasks();
    const secondPlayer = await openLesson(0, { on: await startSignedInDevice(standIn) });
    secondPlayer.spendMinutes(8);
    secondPlayer.playStep();
    await flushTasks();

    await refreshProgress();
    player.spendMinutes(3);
    player.playStep();
    await flushTasks();
    expect(getStoredProgress().unfinishedAttempts).toMatchObject([{ minutes: 13 }]);
  });

  test('a follow-up that the other device has passed by is still asked', async () => {
    const { standIn, device, openLesson, refreshProgress, getStoredProgress } = await createFixture();
    const player = await openLesson(0);
    player.playStep();
    await flushTasks();
    const secondDevice = await startSignedInDevice(standIn);
    const secondPlayer = await openLesson(0, { on: secondDevice });
    secondDevice.setDisconnected(true);
    for (const isCorrect of [false, true]) player.playStep(isCorrect);
    for (let count = 0; count < 3; count++) secondPlayer.playStep();
    await flushTasks();
    secondDevice.setDisconnected(false);
    await flushTasks();

    await refreshProgress();
    const { result } = player.finishAttempt();
    await flushTasks();
    expect(result).toMatchObject({ correct: 5, total: 6 });
    expect(getStoredProgress().completedAttempts).toMatchObject([result]);
    expect(device.listQueueKeys()).toEqual([]);
  });

  test('opening and closing a lesson offline keeps the half-done attempt of the other device', async () => {
    const { standIn, device, lessonIds, openLesson, downloadLessons, refreshProgress } =
      await createFixture();
    await downloadLessons(lessonIds);
    device.setDisconnected(true);
    const secondPlayer = await openLesson(0, { on: await startSignedInDevice(standIn) });
    for (let count = 0; count < 3; count++) secondPlayer.playStep();
    await flushTasks();
    await openLesson(0);

    device.setDisconnected(false);
    await refreshProgress();
    expect((await openLesson(0)).attempt).toMatchObject({ id: secondPlayer.attempt.id, currentStep: 4 });
  });

  test('the Result of an attempt that the other device finished is the stored one', async () => {
    const { standIn, openLesson, refreshProgress, getStoredProgress } = await createFixture({
      hasBanks: false,
    });
    const player = await openLesson(0);
    player.playStep();
    await flushTasks();
    (await openLesson(0, { on: await startSignedInDevice(standIn) })).finishAttempt(({ order }) => order > 2);
    await flushTasks();

    expect(player.finishAttempt().result.score).toBe(1);
    await refreshProgress();
    const { completedAttempts, points } = getStoredProgress();
    expect(completedAttempts).toMatchObject([{ correct: 2, total: 5, points }]);
    expect(player.getState()).toMatchObject({ result: completedAttempts[0], isResultReplaced: true });
  });
});
