import { expect, test } from 'vitest';
// The storage of devices that ran earlier releases. Never edit it: a later release must migrate it.
import fixture100 from '../fixtures/device-storage-1.0.0.json';
import fixture110 from '../fixtures/device-storage-1.1.0.json';
import { CREDENTIALS } from '../stand-in/sample-family';
import { createSampleLesson, publishSampleLessons } from '../stand-in/sample-lessons';
import { createStandIn } from '../stand-in/stand-in';
import { createChildRecord } from '../stand-in/state';
import { createDevice, flushTasks, installDeviceEnvironment } from './device';
import { createDisk } from './memory-adapters';
import { openActivity } from './pupil';

installDeviceEnvironment();

const [firstLesson, secondLesson] = [1, 2].map(createSampleLesson);

async function startFromFixture(standIn, fixture = fixture100) {
  const device = createDevice(standIn, {
    ...createDisk(),
    values: new Map(Object.entries(fixture.values)),
    files: new Map(Object.entries(fixture.files)),
  });
  await device.startApp();
  await flushTasks();
  return device;
}

test('the storage of release 1.0.0 opens offline with its session, progress and download', async () => {
  const standIn = createStandIn();
  standIn.switches.isOffline = true;
  const device = await startFromFixture(standIn);
  const { session, queryClient, lessonCache, media, sync } = device.services;
  const [child, sibling] = queryClient.getQueryData(['children']);

  expect(session.getState().family.email).toBe(CREDENTIALS.email);
  expect(device.getProgress(child.id)).toMatchObject({
    points: 50,
    passedLessonIds: [firstLesson.lesson.id],
    recommendations: [{ lessonId: firstLesson.lesson.id }],
    unfinishedAttempts: [{ lessonId: secondLesson.lesson.id, answers: [{ isCorrect: false }] }],
  });
  expect(sync.homeTasks.store.getState()[child.id].state).toMatchObject([{ state: 'todo' }]);
  expect(sync.gameResults.store.getState()[sibling.id].state).toMatchObject([{ floor: 1, stars: 3 }]);
  expect((await lessonCache.readBundle(secondLesson.lesson.id)).steps).toHaveLength(6);
  expect(await media.resolveUri('/media/2-1.mp3')).toBe('file:///media/2-1.mp3');
});

test('the queue of release 1.0.0 is sent in order', async () => {
  // The fixture's family exists in no stand-in, so this server acknowledges every write.
  async function acknowledgeWrite({ method, bodyText }) {
    if (method === 'GET') return { status: 503, bodyText: '{"error":{"code":"unavailable"}}' };
    const results = JSON.parse(bodyText).answers?.map(({ id }) => ({ id, status: 'stored' }));
    return { status: 200, bodyText: JSON.stringify({ data: { results } }) };
  }
  const device = await startFromFixture({ ...createStandIn(), handleRequest: acknowledgeWrite });

  expect(device.network.listWriteBodies()).toMatchObject([
    { answers: [{ stepId: firstLesson.steps[4].id, answer: { optionId: 'correct' } }] },
    { stepId: firstLesson.steps[5].id, state: 'todo' },
    { lessonId: firstLesson.lesson.id, status: 'completed' },
    { lessonId: secondLesson.lesson.id, status: 'inProgress' },
    { answers: [{ stepId: secondLesson.steps[0].id, answer: { optionId: 'incorrect' } }] },
    { gameId: 'letters', floor: 1 },
  ]);
  expect(device.listQueueKeys()).toEqual([]);
});

test('the storage of release 1.1.0 resumes its lesson offline, takes a test, and sends everything', async () => {
  const standIn = createStandIn();
  publishSampleLessons(standIn.state, 3);
  standIn.switches.isOffline = true;
  const device = await startFromFixture(standIn, fixture110);
  const children = device.services.queryClient.getQueryData(['children']);
  const [{ id: childId }, sibling] = children;
  expect(device.getProgress(childId)).toMatchObject({
    points: 65,
    passedLessonIds: [firstLesson.lesson.id],
    masteredSkillIds: [firstLesson.lesson.skills[0].id],
  });

  const player = await openActivity(device, childId, { type: 'lesson', lessonId: secondLesson.lesson.id });
  expect(player.getState()).toMatchObject({
    stepIndex: 2,
    stepStates: { 2: { tries: [{ isCorrect: false }] } },
  });
  const lessonResult = player.finishAttempt().result;
  expect(lessonResult).toMatchObject({ correct: 3, total: 5, points: 40 });
  const unitTest = { type: 'test', subjectId: 'mathematics', semester: 1, unit: 1 };
  const testResult = (await openActivity(device, childId, unitTest)).finishAttempt().result;

  const { token, family } = device.services.session.getState();
  standIn.state.sessions.set(token, { family });
  for (const child of children) standIn.state.children.set(child.id, createChildRecord(child));
  device.setOffline(false);
  await flushTasks();
  await device.services.sync.refreshChild(childId);
  expect(device.listQueueKeys()).toEqual([]);
  expect(device.getProgress(childId)).toMatchObject({
    points: 90 + testResult.points,
    completedAttempts: [testResult, lessonResult, { correct: 5, total: 5 }],
  });
  expect(standIn.state.children.get(sibling.id).gameResults.size).toBe(1);
});
