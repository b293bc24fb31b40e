import { expect, test } from 'vitest';
import { CREDENTIALS } from '../stand-in/sample-family';
import { advanceTime, createDevice, createScenario, flushTasks, installDeviceEnvironment } from './device';
import { SLOW_RESPONSE_MS } from './network';
import { playFloor, playSteps } from './pupil';

installDeviceEnvironment();

const readWholeDisk = ({ disk }) => [...disk.values, ...disk.files].flat().join('\n');

/** Signs in on a second device and sends one request. */
async function sendFromOtherDevice(standIn, method, path, body?) {
  const otherDevice = createDevice(standIn);
  await otherDevice.startApp();
  await otherDevice.signIn();
  await otherDevice.services.api[method](path, body);
}

test('a start drops the cached lessons that a list contains, and keeps those of other grades', async () => {
  const { device, lessons } = await createScenario();
  const otherLesson = { ...lessons[1].lesson, grade: 2 };
  for (const lesson of [lessons[0].lesson, otherLesson])
    device.services.queryClient.setQueryData(['lesson', lesson.id], lesson);
  await flushTasks();
  await device.startApp();
  await flushTasks();

  const queries = device.services.queryClient.getQueriesData({ queryKey: ['lesson'] });
  expect(queries.map(([, lesson]) => lesson)).toEqual([otherLesson]);
});

test("a cold start offline has the family, its lesson lists and every child's progress", async () => {
  const { device, familyId, childIds } = await createScenario();
  device.services.session.getState().selectChild(childIds[0]);
  device.setOffline(true);
  // The first start's failed refetches must not remove the stored data.
  await device.startApp();
  await flushTasks();
  device.shiftClock(90 * 86_400_000);
  await device.startApp();

  const { session, queryClient } = device.services;
  expect(session.getState()).toMatchObject({ family: { id: familyId }, activeChildId: null });
  expect(queryClient.getQueryData(['children'])).toHaveLength(2);
  expect(queryClient.getQueryData(['subjects', 1])).toHaveLength(4);
  expect(queryClient.getQueryData(['lessons', 'mathematics', 1])).toHaveLength(3);
  expect(childIds.map((childId) => device.getProgress(childId).points)).toEqual([0, 0]);
});

test('a 401 ends the session, and the queue waits for the same family', async () => {
  const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
  standIn.state.sessions.clear();
  const answerIds = playSteps(device, childIds[0], lessons[0], 3);
  await flushTasks();
  expect(device.services.session.getState().family).toBeNull();

  const otherCredentials = { ...CREDENTIALS, email: 'other@example.test' };
  await device.services.api.post('/auth/signup', { ...otherCredentials, displayName: 'Other' });
  device.network.requests.length = 0;
  await device.signIn(otherCredentials);
  await advanceTime(60_000);
  expect(JSON.stringify(device.network.requests)).not.toContain(childIds[0]);
  expect(device.getStatus().hasUnsentItems).toBe(false);

  await device.services.endSession();
  await device.signIn();
  await flushTasks();
  expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds);
  expect(device.getProgress(childIds[0]).points).toBe(30);
});

test('a late 401 for a previous token does not end the new session', async () => {
  const { device, standIn, familyId } = await createScenario();
  standIn.state.sessions.clear();
  device.network.faults = ['slowResponse'];
  const status = device.services.api.get('/family').catch((error) => error.status);
  await device.signIn();
  await advanceTime(SLOW_RESPONSE_MS + 1);
  expect(await status).toBe(401);
  expect(device.services.session.getState().family.id).toBe(familyId);
});

test('sign-out keeps unsent items, downloads and the token to revoke, and nothing else', async () => {
  const { device, lessons, childIds } = await createScenario();
  const { lessonCache, sync, endSession } = device.services;
  await lessonCache.downloads.downloadLessons([lessons[0].lesson.id]);
  await lessonCache.openLesson(lessons[1].lesson.id);
  await flushTasks();
  device.network.faults = ['slowResponse'];
  void sync.progress.refreshState(childIds[1]);
  await flushTasks();
  device.setOffline(true);
  playFloor(device, childIds[0]);

  await endSession();
  await advanceTime(SLOW_RESPONSE_MS);
  expect([...device.disk.values.keys()]).toEqual([
    expect.stringMatching(/^queue\//),
    expect.stringMatching(/^ended-session\//),
  ]);
  expect(lessonCache.index.store.getState().entries).toMatchObject([
    { lessonId: lessons[0].lesson.id, isComplete: true },
  ]);
  expect(lessons.map(({ steps }) => device.disk.files.has(steps[0].narrationAudio))).toEqual([
    true,
    false,
    false,
  ]);
});

test("deleting a child removes all their data and keeps the sibling's queue", async () => {
  const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
  standIn.switches.getRefusalStatus = ({ url }) => (url === '/game-results' ? 400 : undefined);
  playFloor(device, childIds[0]);
  device.services.queryClient.setQueryData(['dashboard', { childId: childIds[0] }], { week: [] });
  await flushTasks();
  device.setOffline(true);
  const answerIds = childIds.map((childId) => playSteps(device, childId, lessons[0], 2));

  standIn.state.children.delete(childIds[0]);
  await device.services.removeChildData(childIds[0]);
  await flushTasks();
  expect(readWholeDisk(device)).not.toContain(childIds[0]);
  device.setOffline(false);
  await flushTasks();
  expect(listStoredAnswerIds(childIds[1])).toEqual(answerIds[1]);
});

test("a child deleted on another device does not block the sibling's queue and leaves no data", async () => {
  const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
  device.setOffline(true);
  const answerIds = childIds.map((childId) => playSteps(device, childId, lessons[0]));
  standIn.state.children.delete(childIds[0]);
  device.setOffline(false);
  await flushTasks();
  expect(listStoredAnswerIds(childIds[1])).toEqual(answerIds[1]);
  expect(readWholeDisk(device)).not.toContain(childIds[0]);
});

test('deleting the account leaves nothing of the family on the device', async () => {
  const { device, lessons, familyId, childIds } = await createScenario();
  await device.services.lessonCache.downloads.downloadLessons([lessons[0].lesson.id]);
  device.disk.values.set(`pin-lock/${familyId}`, '{}').set('preferences/language', 'en');
  device.setOffline(true);
  playSteps(device, childIds[0], lessons[0]);

  await device.services.removeFamilyData(familyId);
  await flushTasks();
  expect([...device.disk.values.keys()]).toEqual(['preferences/language']);
  expect([...device.disk.files]).toEqual([['index.json', '[]']]);
});

test('an unreadable stored value does not stop the start or the other queue items', async () => {
  const { device, standIn, childIds } = await createScenario();
  device.setOffline(true);
  const resultIds = [playFloor(device, childIds[0]), playFloor(device, childIds[0])];
  for (const key of [device.listQueueKeys()[0], 'cache/queries', `cache/progress/${childIds[0]}`])
    device.disk.values.set(key, '{"trunc');
  device.disk.files.set('index.json', '[{');

  standIn.switches.isOffline = false;
  await device.startApp();
  await flushTasks();
  expect([...standIn.state.children.get(childIds[0]).gameResults.keys()]).toEqual([resultIds[1]]);
  expect(device.getProgress(childIds[0]).points).toBe(0);
});

test('a sign-out offline revokes the token on reconnect, also after a restart', async () => {
  const { device, standIn } = await createScenario();
  device.setOffline(true);
  await device.services.endSession();
  await device.startApp();
  await flushTasks();
  expect(standIn.state.sessions.size).toBe(1);
  device.setOffline(false);
  await flushTasks();
  expect(standIn.state.sessions.size).toBe(0);
  expect([...device.disk.values]).toEqual([]);
});

test.each([
  ['signed in', 'accountDeleted'],
  ['signed out', null],
])(
  'an account deleted elsewhere takes its unsent results from a device that is %s',
  async (state, expectedNotice) => {
    const { device, standIn, lessons, childIds } = await createScenario();
    device.setOffline(true);
    playSteps(device, childIds[0], lessons[0]);
    if (state === 'signed out') await device.services.endSession();
    await flushTasks();
    standIn.switches.isOffline = false;
    await sendFromOtherDevice(standIn, 'delete', '/family', CREDENTIALS);
    device.setOffline(false);
    await flushTasks();
    expect([...device.disk.values]).toEqual([]);
    expect(device.services.session.getState()).toMatchObject({ token: null, notice: expectedNotice });
  },
);

test('a password reset elsewhere is named, and keeps the unsent results', async () => {
  const { device, standIn, childIds } = await createScenario();
  standIn.state.accounts.get(CREDENTIALS.email).resetCode = '123456';
  await sendFromOtherDevice(standIn, 'post', '/auth/reset/confirm', { ...CREDENTIALS, code: '123456' });
  playFloor(device, childIds[0]);
  await flushTasks();
  expect(device.services.session.getState()).toMatchObject({ token: null, notice: 'passwordReset' });
  expect(device.listQueueKeys()).toHaveLength(1);
});

test("a deleted child's first answer ends their turn, and says why", async () => {
  const { device, standIn, lessons, childIds } = await createScenario();
  device.services.session.getState().selectChild(childIds[0]);
  await sendFromOtherDevice(standIn, 'delete', `/children/${childIds[0]}`);
  playSteps(device, childIds[0], lessons[0], 1);
  await flushTasks();
  expect(device.services.session.getState()).toMatchObject({ activeChildId: null, notice: 'childDeleted' });
  expect(readWholeDisk(device)).not.toContain(childIds[0]);
});

test('a second tab adopts the session that the first one started again', async () => {
  const { device, standIn } = await createScenario();
  const secondTab = createDevice(standIn, device.disk);
  await secondTab.startApp();
  await flushTasks();
  await device.services.endSession();
  await device.signIn();
  await flushTasks();
  const storedKeys = [...device.disk.values.keys()];

  const { api, session } = secondTab.services;
  session.getState().setFamily(session.getState().family);
  expect(await api.get('/children')).toHaveLength(2);
  await flushTasks();
  expect([...device.disk.values.keys()]).toEqual(storedKeys);
  expect(device.disk.values.get('session')).toContain(device.services.session.getState().token);
});
