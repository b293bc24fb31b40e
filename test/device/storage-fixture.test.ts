import { expect, test } from 'vitest';
// The storage of a device that ran release 1.0.0. Never edit it: a later release must migrate it.
import fixture from '../fixtures/device-storage-1.0.0.json';
import { CREDENTIALS } from '../stand-in/sample-family';
import { createSampleLesson } from '../stand-in/sample-lessons';
import { createStandIn } from '../stand-in/stand-in';
import { createDevice, flushTasks, installDeviceEnvironment } from './device';
import { createDisk } from './memory-adapters';

installDeviceEnvironment();

const [firstLesson, secondLesson] = [1, 2].map(createSampleLesson);

async function startFromFixture(standIn) {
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
