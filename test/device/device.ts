import { afterEach, beforeEach, vi } from 'vitest';
import { createServices, type Services } from '@/lib/services/create-services';
import { createSampleFamily, CREDENTIALS } from '../stand-in/sample-family';
import { publishSampleLessons } from '../stand-in/sample-lessons';
import { createStandIn, type StandIn } from '../stand-in/stand-in';
import { createDisk, createMemoryFileCache, createMemoryStorage, type RunOperation } from './memory-adapters';
import { createNetwork } from './network';

export const API_URL = 'http://localhost';

const realSetImmediate = setImmediate;
const flushPromises = () => new Promise((resolve) => realSetImmediate(resolve));

/** Like `vi.advanceTimersByTimeAsync`, without its real delay of 1 ms per timer. */
export async function advanceTime(durationMs: number): Promise<void> {
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  await flushPromises();
  while (!hasElapsed) {
    vi.advanceTimersToNextTimer();
    await flushPromises();
  }
}

/** Long enough for a paint, a request and the query persister; shorter than any retry delay. */
export const flushTasks = () => advanceTime(400);

/** Installs fake timers and silences the data layer's warnings for each test of the file. */
export function installDeviceEnvironment(): void {
  beforeEach(() => {
    vi.useFakeTimers({ now: new Date('2027-01-09T08:00:00Z') });
    vi.stubGlobal('requestAnimationFrame', (callback) => setTimeout(callback, 16));
    vi.stubGlobal('console', { ...console, warn() {} });
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
    vi.restoreAllMocks();
  });
}

/** A phone that runs the app's real data layer on an in-memory disk and network. */
export function createDevice(standIn: StandIn, disk = createDisk()) {
  let clockErrorMs = 0;
  let appProcess = { remainingOperationCount: 0 };

  // The stand-in reads the clock synchronously, so it sees the correct time and the app the shifted one.
  const network = createNetwork(standIn, (request) => {
    if (clockErrorMs === 0) return standIn.handleRequest(request);
    vi.setSystemTime(Date.now() - clockErrorMs);
    const response = standIn.handleRequest(request);
    vi.setSystemTime(Date.now() + clockErrorMs);
    return response;
  });

  const device = {
    disk,
    network,
    services: undefined as Services,
    isKilled: () => appProcess.remainingOperationCount < 0,

    /** Kills the app when it starts the next I/O operation after `operationCount` more. */
    scheduleKill(operationCount: number): void {
      if (!device.isKilled()) appProcess.remainingOperationCount = operationCount;
    },

    /** Kills the running app, if any, and starts it again. */
    async startApp(): Promise<void> {
      appProcess.remainingOperationCount = -1;
      const currentProcess = (appProcess = { remainingOperationCount: Infinity });
      const runOperation: RunOperation = async (operation) =>
        --currentProcess.remainingOperationCount < 0 ? new Promise(() => {}) : operation();
      device.services = createServices({
        apiUrl: API_URL,
        storage: createMemoryStorage(disk, runOperation),
        fileCache: createMemoryFileCache(disk, runOperation, network.fetchMedia),
        httpAdapter: network.createHttpAdapter(runOperation),
      });
      await device.services.hydration;
    },

    async signIn(credentials = CREDENTIALS): Promise<void> {
      const { api, startSession } = device.services;
      await startSession(await api.post('/auth/signin', credentials));
    },

    setOffline(isOffline: boolean): void {
      standIn.switches.isOffline = isOffline;
      device.services.setConnected(!isOffline);
    },

    /** Unlike `setOffline`, it leaves the other devices online. */
    setDisconnected(isDisconnected: boolean): void {
      network.isDisconnected = isDisconnected;
      device.services.setConnected(!isDisconnected);
    },

    shiftClock(offsetMs: number): void {
      clockErrorMs += offsetMs;
      vi.setSystemTime(Date.now() + offsetMs);
    },

    getProgress: (childId: string) => device.services.sync.progress.store.getState()[childId]?.state,
    getStatus: () => ({
      ...device.services.reachability.getState(),
      ...device.services.sync.status.getState(),
    }),
    listQueueKeys: () => [...disk.values.keys()].filter((key) => key.startsWith('queue/')),
  };
  return device;
}
export type Device = ReturnType<typeof createDevice>;

export async function startSignedInDevice(standIn: StandIn): Promise<Device> {
  const device = createDevice(standIn);
  await device.startApp();
  await device.signIn();
  await flushTasks();
  return device;
}

/** Creates a stand-in with sample lessons and a family of two children, and a device that is signed in. */
export async function createScenario(lessonCount = 3) {
  const standIn = createStandIn();
  const lessons = publishSampleLessons(standIn.state, lessonCount);
  const { session, children } = await createSampleFamily(
    standIn,
    ['Falcon', 'Gazelle'].map((nickname) => ({ firstName: 'Child', nickname })),
  );

  const device = createDevice(standIn);
  await device.startApp();
  await device.services.startSession(session);
  await flushTasks();
  device.network.requests.length = 0;
  return {
    standIn,
    lessons,
    device,
    familyId: session.family.id as string,
    childIds: children.map(({ id }) => id as string),
    listStoredAnswerIds: (childId: string) => [...standIn.state.children.get(childId).answers.keys()],
  };
}
