import { Directory, File, Paths } from 'expo-file-system';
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
