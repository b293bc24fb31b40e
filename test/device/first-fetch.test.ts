import { expect, test } from 'vitest';
import { advanceTime, createDevice, createScenario, flushTasks, installDeviceEnvironment } from './device';
import { playFloor, playStep } from './pupil';

installDeviceEnvironment();

/** Signs in on a second device and loses the connection before anything is fetched. */
async function startUnfetchedDevice({ standIn, device: firstDevice }) {
  const { token, family } = firstDevice.services.session.getState();
  const device = createDevice(standIn);
  await device.startApp();
  device.setOffline(true);
  await device.services.startSession({ token, family });
  return device;
}

test('games are playable when their results were never fetched, and the results merge on reconnect', async () => {
  const scenario = await createScenario();
  const [childId] = scenario.childIds;
  const earlierId = playFloor(scenario.device, childId);
  await flushTasks();
  const device = await startUnfetchedDevice(scenario);
  const listResultIds = () =>
    device.services.sync.gameResults.store.getState()[childId].state.map(({ id }) => id);

  const refresh = expect(device.services.sync.refreshChild(childId)).rejects.toMatchObject({
    code: 'unreachable',
  });
  await Promise.all([refresh, flushTasks()]);
  const offlineId = playFloor(device, childId);
  await flushTasks();
  await device.startApp();
  expect(listResultIds()).toEqual([offlineId]);
  expect(device.getProgress(childId)).toBeUndefined();

  device.setOffline(false);
  await advanceTime(2000);
  expect(listResultIds().sort()).toEqual([earlierId, offlineId].sort());
});

test('a new child earns points offline before the first fetch of the progress', async () => {
  const scenario = await createScenario();
  const [childId] = scenario.childIds;
  const device = await startUnfetchedDevice(scenario);
  await device.services.sync.initializeChild(childId);

  playStep(device, childId, scenario.lessons[0]);
  await flushTasks();
  await device.startApp();
  expect(device.getProgress(childId).points).toBe(10);
});

test('a refresh after a deletion stores nothing for the deleted child', async () => {
  const {
    standIn,
    device,
    childIds: [childId],
  } = await createScenario();
  standIn.state.children.delete(childId);
  await device.services.sync.removeChild(childId);
  await expect(device.services.sync.gameResults.refreshState(childId)).rejects.toMatchObject({ status: 404 });
  expect([...device.disk.values.keys()].filter((key) => key.includes(childId))).toEqual([]);
});
