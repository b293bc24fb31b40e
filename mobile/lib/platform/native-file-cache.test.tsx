import { act, render } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { createDisk, createMemoryStorage } from '../../../test/device/memory-adapters';
import { createNetwork } from '../../../test/device/network';
import { createSampleFamily } from '../../../test/stand-in/sample-family';
import { publishSampleLessons } from '../../../test/stand-in/sample-lessons';
import { createStandIn } from '../../../test/stand-in/stand-in';
import { createServices, ServicesProvider } from '../services';
import { createNativeFileCache } from './native-file-cache';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});

const MEDIA_URL = 'https://api.example.test/media/clip.mp3';
/** The body that expo-file-system's own mock downloads. */
const MEDIA_CONTENTS = `mock:${MEDIA_URL}`;

function downloadClip(fileCache, key, { byteSize = MEDIA_CONTENTS.length, onProgress = () => {} } = {}) {
  return fileCache.downloadFile(
    key,
    { url: MEDIA_URL, byteSize },
    { signal: new AbortController().signal, onProgress },
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('a later instance reads the last text written', async () => {
  const fileCache = createNativeFileCache();
  expect(await fileCache.readText('lessons/1.json')).toBeUndefined();
  await fileCache.writeText('lessons/1.json', 'first');
  await fileCache.writeText('lessons/1.json', 'سُنْبُلَة');
  expect(await createNativeFileCache().readText('lessons/1.json')).toBe('سُنْبُلَة');
});

test.each([
  '/media/clip.mp3',
  '/media/درس ١.mp3',
  '/media/../../clip.mp3',
  'https://cdn.example.test/clip.mp3?v=1.2',
])('stores %s in the document directory with its extension', async (key) => {
  const fileCache = createNativeFileCache();
  const onProgress = jest.fn();
  expect(await downloadClip(fileCache, key, { onProgress })).toBe(MEDIA_CONTENTS.length);
  expect(onProgress).toHaveBeenLastCalledWith(MEDIA_CONTENTS.length);
  const uri = await fileCache.getFileUri(key);
  expect(uri).toMatch(/\/document\/lessons\/[0-9a-f]{64}\.mp3$/);
  expect(await new File(uri).text()).toBe(MEDIA_CONTENTS);
});

test('an interrupted download leaves no partial file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('partial');
    throw new Error('connection reset');
  });
  const fileCache = createNativeFileCache();
  await expect(downloadClip(fileCache, '/media/clip.mp3')).rejects.toThrow('connection reset');
  expect(await fileCache.getFileUri('/media/clip.mp3')).toBeUndefined();
  expect(Paths.cache.list()).toEqual([]);
});

test('a download of an unexpected size keeps the stored file', async () => {
  const fileCache = createNativeFileCache();
  await fileCache.writeText('/media/clip.mp3', 'stored');
  await expect(downloadClip(fileCache, '/media/clip.mp3', { byteSize: 9999 })).rejects.toThrow('9999');
  expect(await fileCache.readText('/media/clip.mp3')).toBe('stored');
});

test('deletes every file except the listed keys', async () => {
  const fileCache = createNativeFileCache();
  await fileCache.deleteFilesExcept([]);
  await Promise.all(['/media/a.mp3', '/media/b.mp3'].map((key) => downloadClip(fileCache, key)));
  await fileCache.deleteFilesExcept(['/media/b.mp3', '/media/absent.mp3']);
  const remainingUris = new Directory(Paths.document, 'lessons').list().map(({ uri }) => uri);
  expect(remainingUris).toEqual([await fileCache.getFileUri('/media/b.mp3')]);
});

describe('the data layer on the native file cache', () => {
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
  const runOperation = async (operation) => operation();

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Starts a lesson's download, whose last file stalls after its first bytes. */
  async function startStalledDownload() {
    const standIn = createStandIn();
    const [content] = publishSampleLessons(standIn.state, 1);
    const network = createNetwork(standIn, standIn.handleRequest);
    const storage = createMemoryStorage(createDisk(), runOperation);
    jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination, { signal }) => {
      destination.write('partial');
      const contents = await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The download was aborted')));
        network.fetchMedia(new URL(url).pathname).then(resolve, reject);
      });
      destination.write(contents);
    });
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    async function startApp() {
      const services = createServices({
        apiUrl: 'http://localhost',
        storage,
        fileCache: createNativeFileCache(),
        httpAdapter: network.createHttpAdapter(runOperation),
      });
      render(<ServicesProvider services={services} />);
      await advanceTime(400);
      return services;
    }

    const { lessonCache, startSession } = await startApp();
    await startSession((await createSampleFamily(standIn, [])).session);
    network.mediaFaults.set('/media/1-6.mp3', 'lostRequest');
    void lessonCache.downloads.downloadLessons([content.lesson.id]);
    await advanceTime(400);
    network.mediaFaults.clear();
    network.mediaPaths.length = 0;
    return { standIn, network, content, lessonCache, startApp };
  }

  async function expectStoredLesson({ standIn, content, startApp }) {
    standIn.switches.isOffline = true;
    const { lessonCache, media } = await startApp();
    const [bundle] = await Promise.all([lessonCache.openLesson(content.lesson.id), advanceTime(400)]);
    expect(bundle).toEqual(content);
    for (const [url, contents] of standIn.state.media)
      expect(await new File(await media.resolveUri(url)).text()).toBe(String(contents));
  }

  test.each([1000, 60_000])('a download resumes after %i ms in the background', async (backgroundMs) => {
    const scenario = await startStalledDownload();
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('background');
    await advanceTime(backgroundMs);
    expect(scenario.lessonCache.isStored(scenario.content.lesson.id)).toBe(false);
    handleAppStateChange('active');
    await advanceTime(30_000);

    expect(scenario.network.mediaPaths).toEqual(['/media/1-6.mp3']);
    expect(Paths.cache.list()).toEqual([]);
    await expectStoredLesson(scenario);
  });

  test('a download resumes at the next start', async () => {
    const scenario = await startStalledDownload();
    await scenario.startApp();
    await expectStoredLesson(scenario);
  });

  test('a cancelled download leaves only the index', async () => {
    const { lessonCache } = await startStalledDownload();
    await lessonCache.downloads.removeLessons(() => true);
    await advanceTime(400);
    expect(new Directory(Paths.document, 'lessons').list()).toHaveLength(1);
    expect(Paths.cache.list()).toEqual([]);
  });
});
