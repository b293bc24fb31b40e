import { resumeAttempt } from '@sunbula/core';
import { describe, expect, test } from 'vitest';
import {
  advanceTime,
  createDevice,
  createScenario,
  flushTasks,
  installDeviceEnvironment,
  startSignedInDevice,
} from './device';
import { SLOW_RESPONSE_MS } from './network';
import { playFloor, playStep, playSteps } from './pupil';

installDeviceEnvironment();

describe('recording', () => {
  test('makes one storage write and sends nothing before the next frame', async () => {
    const { device, lessons, childIds } = await createScenario();
    playStep(device, childIds[0], lessons[0]);
    await flushTasks();
    device.network.requests.length = device.disk.writeCount = 0;
    const statusChanges = [];
    device.services.sync.status.subscribe((status) => statusChanges.push(status));

    playStep(device, childIds[0], lessons[0], false);
    expect(device.getProgress(childIds[0]).unfinishedAttempts[0].answers).toHaveLength(2);
    await advanceTime(15);
    expect([device.disk.writeCount, device.network.requests]).toEqual([1, []]);

    await flushTasks();
    expect(device.network.requests.map(({ url }) => url)).toEqual(['/answers']);
    expect(statusChanges).toEqual([]);
  });

  test('fits 4,000 answers in the 5 million characters of browser storage and sends them all', async () => {
    const { device, lessons, childIds } = await createScenario();
    device.setOffline(true);
    const answerIds = [];
    while (answerIds.length < 4000) {
      answerIds.push(...playSteps(device, childIds[0], lessons[1]));
      if (answerIds.length % 100 === 0) await advanceTime(20);
    }
    expect([...device.disk.values].flat().join('').length).toBeLessThan(4_500_000);

    await device.startApp();
    device.network.requests.length = 0;
    device.setOffline(false);
    await advanceTime(2000);
    const sentAnswers = device.network.requests
      .filter(({ url }) => url === '/answers')
      .flatMap(({ bodyText }) => JSON.parse(bodyText).answers);
    expect(sentAnswers.map(({ id }) => id)).toEqual(answerIds);
    expect(device.listQueueKeys()).toEqual([]);
  });

  test('applies game results and home tasks offline and after a restart', async () => {
    const {
      device,
      standIn,
      lessons,
      childIds: [childId],
    } = await createScenario();
    const getState = (name) => device.services.sync[name].store.getState()[childId].state;
    device.setOffline(true);
    const resultId = playFloor(device, childId);
    playSteps(device, childId, lessons[0]);
    device.services.sync.recorder.recordHomeTask({
      ...getState('homeTasks')[0],
      state: 'done',
      note: '٦ ملاعق',
    });
    playSteps(device, childId, lessons[0]);

    await device.startApp();
    expect(getState('gameResults')).toMatchObject([{ id: resultId }]);
    expect(getState('homeTasks')).toMatchObject([{ state: 'done', note: '٦ ملاعق' }]);

    device.setOffline(false);
    await advanceTime(2000);
    const { gameResults, homeTasks } = standIn.state.children.get(childId);
    expect([...gameResults.keys()]).toEqual([resultId]);
    expect([...homeTasks.values()]).toMatchObject([{ state: 'done', note: '٦ ملاعق' }]);
  });

  test('holds a chosen avatar across a restart offline, and hands it to the child list once sent', async () => {
    const {
      device,
      standIn,
      childIds: [childId],
    } = await createScenario();
    device.setOffline(true);
    for (const avatarId of ['avatar-3', 'avatar-7'])
      device.services.sync.recorder.recordAvatar(childId, avatarId);
    await device.startApp();
    const { sync, queryClient } = device.services;
    expect(sync.unsentAvatars.getState()).toEqual({ [childId]: 'avatar-7' });

    device.setOffline(false);
    await advanceTime(2000);
    expect(sync.unsentAvatars.getState()).toEqual({});
    expect(queryClient.getQueryData(['children'])[0].avatarId).toBe('avatar-7');
    expect(standIn.state.children.get(childId).child.avatarId).toBe('avatar-7');
  });

  test('keeps the answers of two browser tabs that share one storage', async () => {
    const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
    const secondTab = createDevice(standIn, device.disk);
    await secondTab.startApp();
    device.setOffline(true);
    const answerIds = [device, secondTab].map((tab, index) => playSteps(tab, childIds[index], lessons[0], 2));

    secondTab.scheduleKill(0);
    standIn.switches.isOffline = false;
    await device.startApp();
    await flushTasks();
    expect(childIds.map(listStoredAnswerIds)).toEqual(answerIds);
  });
});

describe('delivery', () => {
  test('stores 3 offline answers once each and in order after a restart', async () => {
    const { device, lessons, childIds, listStoredAnswerIds } = await createScenario();
    device.setOffline(true);
    const answerIds = playSteps(device, childIds[0], lessons[0], 3);
    await device.startApp();
    await advanceTime(120_000);
    expect(device.getStatus()).toEqual({ isOnline: false, hasUnsentItems: true, hasUnsavedItems: false });
    expect(device.getProgress(childIds[0]).points).toBe(30);

    device.setOffline(false);
    await advanceTime(0);
    expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds);
    expect(device.getStatus()).toMatchObject({ isOnline: true, hasUnsentItems: false });
  });

  test('counts the retry of an answer whose response was lost as delivered', async () => {
    const { device, lessons, childIds, listStoredAnswerIds } = await createScenario();
    const answerIds = [playStep(device, childIds[0], lessons[0])];
    await flushTasks();
    device.network.faults = ['lostResponse'];
    answerIds.push(playStep(device, childIds[0], lessons[0]));
    await flushTasks();
    answerIds.push(playStep(device, childIds[0], lessons[0]));

    await advanceTime(10_000);
    expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds);
    expect(device.listQueueKeys()).toEqual([]);
    expect(device.getProgress(childIds[0]).points).toBe(30);
  });

  test('keeps a lesson completed when an earlier progress response arrives late', async () => {
    const { device, lessons, childIds } = await createScenario();
    playSteps(device, childIds[0], lessons[0], 4);
    await flushTasks();
    device.network.faults = ['slowResponse'];
    const refresh = device.services.sync.progress.refreshState(childIds[0]);
    playSteps(device, childIds[0], lessons[0], 2);
    await flushTasks();
    expect(device.listQueueKeys()).toEqual([]);

    device.setOffline(true);
    await advanceTime(SLOW_RESPONSE_MS);
    await refresh;
    expect(device.getProgress(childIds[0])).toMatchObject({
      points: 50,
      passedLessonIds: [lessons[0].lesson.id],
      unfinishedAttempts: [],
    });
  });

  test('stores the other answers and resumes at the nearest step when a lesson loses steps', async () => {
    const { device, lessons, childIds, listStoredAnswerIds } = await createScenario();
    device.setOffline(true);
    const answerIds = playSteps(device, childIds[0], lessons[0], 4);
    lessons[0].steps = lessons[0].steps.filter(({ order }) => [1, 3, 4].includes(order));

    device.setOffline(false);
    await flushTasks();
    expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds.toSpliced(1, 1));
    const { points, unfinishedAttempts } = device.getProgress(childIds[0]);
    const bundle = await device.services.lessonCache.openLesson(lessons[0].lesson.id);
    const { steps, stepIndex } = resumeAttempt(unfinishedAttempts[0], [bundle]);
    expect(points).toBe(30);
    expect(steps[stepIndex].order).toBe(4);
  });

  test('resumes at the same step with its tries after a kill offline and on a second device', async () => {
    const { device, standIn, lessons, childIds } = await createScenario();
    const outcomes = [true, false, false];
    for (const isCorrect of outcomes) playStep(device, childIds[0], lessons[0], isCorrect);
    await flushTasks();
    const secondDevice = await startSignedInDevice(standIn);
    device.setOffline(true);
    await device.startApp();

    const expectedAttempt = { currentStep: 2, answers: outcomes.map((isCorrect) => ({ isCorrect })) };
    expect(device.getProgress(childIds[0]).unfinishedAttempts).toMatchObject([expectedAttempt]);
    expect(secondDevice.getProgress(childIds[0]).unfinishedAttempts).toMatchObject([expectedAttempt]);
  });
});

describe('a full disk', () => {
  test('reports the answer as unsaved and sends it from memory', async () => {
    const { device, lessons, childIds, listStoredAnswerIds } = await createScenario();
    device.setOffline(true);
    device.disk.isFull = true;
    const answerIds = playSteps(device, childIds[0], lessons[0], 2);
    await flushTasks();
    expect(device.getStatus().hasUnsavedItems).toBe(true);

    device.setOffline(false);
    await flushTasks();
    expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds);
    expect(device.getStatus().hasUnsavedItems).toBe(false);
  });

  test('writes the earlier answers once there is space again', async () => {
    const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
    device.setOffline(true);
    device.disk.isFull = true;
    const answerIds = playSteps(device, childIds[0], lessons[0], 2);
    await flushTasks();
    device.disk.isFull = false;
    answerIds.push(playStep(device, childIds[0], lessons[0]));
    await flushTasks();
    expect(device.getStatus().hasUnsavedItems).toBe(false);

    standIn.switches.isOffline = false;
    await device.startApp();
    await flushTasks();
    expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds);
  });
});
