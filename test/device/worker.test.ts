import { expect, test } from 'vitest';
import { computeRetryDelay, MAX_RETRY_DELAY_MS } from '../../mobile/lib/scheduling';
import { DROP_LOG_KEY, MAX_DROP_LOG_LENGTH } from '@/lib/sync/drop-log';
import { advanceTime, createScenario, flushTasks, installDeviceEnvironment } from './device';
import { FAULTS } from './network';
import { playFloor, playStep, playSteps } from './pupil';

installDeviceEnvironment();

test('sends an offline attempt as its first update, one batch of answers and its last update', async () => {
  const { device, lessons, childIds } = await createScenario();
  device.setOffline(true);
  const answerIds = playSteps(device, childIds[0], lessons[0], 4);
  device.setOffline(false);
  await flushTasks();
  expect(device.network.listWriteBodies()).toMatchObject([
    { currentStep: 1 },
    { answers: answerIds.map((id) => ({ id })) },
    { currentStep: 5 },
  ]);
});

test('sends at most 100 answers in a request', async () => {
  const { device, lessons, childIds } = await createScenario();
  for (let index = 0; index < 130; index++) playStep(device, childIds[0], lessons[0], false);
  await flushTasks();
  expect(device.network.listWriteBodies().flatMap(({ answers }) => answers?.length ?? [])).toEqual([100, 30]);
});

test.each(FAULTS.filter((fault) => fault !== 'slowResponse'))(
  'retries after %s and keeps the session',
  async (fault) => {
    const { device, lessons, childIds, listStoredAnswerIds } = await createScenario();
    device.network.faults = [fault];
    const answerId = playStep(device, childIds[0], lessons[0]);
    await flushTasks();
    expect(listStoredAnswerIds(childIds[0])).toEqual([]);
    await advanceTime(10_000);
    expect(listStoredAnswerIds(childIds[0])).toEqual([answerId]);
  },
);

test('backs off with jitter up to 30 s', async () => {
  const delays = Array.from({ length: 50 }, () => computeRetryDelay(2000));
  expect(Math.max(...delays)).toBeLessThanOrEqual(MAX_RETRY_DELAY_MS);
  expect(new Set(delays).size).toBeGreaterThan(1);

  const { device, standIn, childIds } = await createScenario();
  standIn.switches.getRefusalStatus = () => 503;
  playFloor(device, childIds[0]);
  await advanceTime(10 * MAX_RETRY_DELAY_MS);
  expect(device.network.listWriteBodies().length).toBeGreaterThanOrEqual(10);
  expect(device.network.listWriteBodies().length).toBeLessThanOrEqual(25);
  expect(device.getStatus().hasUnsentItems).toBe(true);
});

test('moves an attempt that keeps failing on a healthy server behind the others, without dropping it', async () => {
  const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
  const answerIds = childIds.map((childId) => playSteps(device, childId, lessons[0], 2));
  standIn.switches.getRefusalStatus = ({ bodyText }) =>
    bodyText?.includes(answerIds[0][0]) ? 500 : undefined;
  await advanceTime(120_000);
  expect(childIds.map(listStoredAnswerIds)).toEqual([[], answerIds[1]]);

  answerIds[1].push(playStep(device, childIds[1], lessons[0]));
  await flushTasks();
  expect(listStoredAnswerIds(childIds[1])).toEqual(answerIds[1]);

  standIn.switches.getRefusalStatus = undefined;
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(childIds.map(listStoredAnswerIds)).toEqual(answerIds);
});

test('keeps the order while the whole server is failing', async () => {
  const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
  standIn.switches.getRefusalStatus = () => 503;
  const answerIds = lessons.flatMap((lesson) => playSteps(device, childIds[0], lesson));
  await advanceTime(200_000);
  standIn.switches.getRefusalStatus = undefined;
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds);
});

test('drops only the answer that makes its batch fail with a 4xx, and logs it', async () => {
  const { device, standIn, lessons, childIds, listStoredAnswerIds } = await createScenario();
  const answerIds = playSteps(device, childIds[0], lessons[0]);
  standIn.switches.getRefusalStatus = ({ bodyText }) => (bodyText?.includes(answerIds[2]) ? 400 : undefined);
  await flushTasks();
  expect(listStoredAnswerIds(childIds[0])).toEqual(answerIds.toSpliced(2, 1));
  expect(JSON.parse(device.disk.values.get(DROP_LOG_KEY))).toMatchObject([
    { event: { answer: { id: answerIds[2] } }, reason: expect.stringContaining('400') },
  ]);
  expect(device.getProgress(childIds[0]).points).toBe(40);
});

test('keeps only the most recent dropped items in the log', async () => {
  const { device, standIn, childIds } = await createScenario();
  standIn.switches.getRefusalStatus = ({ method }) => (method === 'POST' ? 422 : undefined);
  const resultIds = Array.from({ length: MAX_DROP_LOG_LENGTH + 5 }, () => playFloor(device, childIds[0]));
  await flushTasks();
  const logEntries = JSON.parse(device.disk.values.get(DROP_LOG_KEY));
  expect(logEntries.map(({ event }) => event.result.id)).toEqual(resultIds.slice(5));
  expect(device.listQueueKeys()).toEqual([]);
});

test('sends the device clock, so that the server corrects the timestamps', async () => {
  const { device, standIn, lessons, childIds } = await createScenario();
  const expectedTimestamp = new Date().toISOString();
  device.shiftClock(-365 * 86_400_000);
  device.setOffline(true);
  playStep(device, childIds[0], lessons[0]);
  await advanceTime(60_000);
  device.setOffline(false);
  await flushTasks();
  expect([...standIn.state.children.get(childIds[0]).answers.values()]).toMatchObject([
    { answeredAt: expectedTimestamp },
  ]);
});

test('detects that the server is back without a queued item or a network event', async () => {
  const { device, standIn } = await createScenario();
  standIn.switches.isOffline = true;
  await expect(device.services.api.get('/children')).rejects.toMatchObject({
    code: 'unreachable',
    status: 0,
  });
  expect(device.getStatus().isOnline).toBe(false);
  standIn.switches.isOffline = false;
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(device.getStatus().isOnline).toBe(true);
});
