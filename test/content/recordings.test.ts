import { execFile } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { getClipId } from '../../content/src/audio/clip';
import { readClipIndex } from '../../content/src/audio/clip-files';
import { readClipStore } from '../../content/src/audio/clip-store';
import { generateClip } from '../../content/src/audio/generate-clips';
import { readInterfaceAreas } from '../../content/src/audio/interface-clips';
import { importRecording } from '../../content/src/audio/recording/import-recording';
import { loadContent } from '../../content/src/load/load-content';
import { deleteUnreferencedFiles } from '../../content/src/referenced-media';
import { writeOutputFile } from '../../content/src/rendering/output-directory';
import {
  buildLessonDocument,
  createTemporaryDirectory,
  LESSON_PATH,
  writeLessonDirectory,
} from '../support/lesson-files';
import { startTestServer } from '../support/server';
import { createToneVoices, writeAudioFile } from '../support/speech';

// The load would otherwise copy all starter media for every test.
vi.mock('node:fs/promises', async (importOriginal) => ({ ...(await importOriginal()), cp: vi.fn() }));

/** A text that has a committed clip. */
const NARRATION = readInterfaceAreas().find(({ name }) => name === 'games').phrases[0].request;
const LISTENING_TEXT = {
  sentences: [
    ['جَاءَ', 'سَامِي.'],
    ['أَكَلَ', 'تُفَّاحَةً.'],
  ],
};
const MARK_UNEDITED = 'UPDATE lessons SET source_hash = NULL';
const EDIT_LESSON = 'UPDATE lessons SET printed_page = 9';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await runQuery('TRUNCATE lessons, skills CASCADE');
  for (const name of ['audio', 'recordings', 'recitations'])
    rmSync(toFilePath(`/media/${name}`), { recursive: true, force: true });
});

const runQuery = (sql, values) => server.database.query(sql, values);
const readSteps = () => runQuery('SELECT * FROM steps WHERE archived_at IS NULL ORDER BY sort_order');
const toFilePath = (url) => path.join(server.mediaDirectory, url.replace('/media/', ''));

function loadLesson(stepOverrides = {}) {
  const document = buildLessonDocument({}, { explain: { explain: NARRATION.text }, ...stepOverrides });
  const lessonDirectory = writeLessonDirectory({ [LESSON_PATH]: document });
  return loadContent(server.database.url, { lessonDirectory, mediaDirectory: server.mediaDirectory });
}

function importSource(request, source) {
  const { mediaDirectory } = server;
  const filePath = writeAudioFile(createTemporaryDirectory(), 'voice.wav', source);
  importRecording(filePath, request, { mediaDirectory, store: readClipStore(mediaDirectory) });
}

/** Blocking the event loop beyond the server's keep-alive timeout would reset the next request's connection. */
function runImportCommand(name, directory) {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', `content/src/cli/${name}.ts`, directory],
      { env: { ...process.env, MEDIA_DIRECTORY: server.mediaDirectory } },
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

test('recordings reach a lesson that was corrected in SQL, and a deleted one gives way to the previous clip', async () => {
  await generateClip(server.mediaDirectory, LISTENING_TEXT, createToneVoices());
  importSource(LISTENING_TEXT, 'sine=duration=2');
  await loadLesson();
  const [{ narration_audio: generatedUrl }] = await readSteps();
  await runQuery(EDIT_LESSON);

  for (const duration of [1, 2, 2]) importSource(NARRATION, `sine=duration=${duration}`);
  importSource(LISTENING_TEXT, 'sine=duration=4');
  expect(await loadLesson()).toMatchObject({ skipped: [LESSON_PATH] });
  const recordings = readClipIndex(server.mediaDirectory, 'recorded').get(getClipId(NARRATION));
  const [narration, , listening] = await readSteps();
  expect(recordings.map(({ url }) => url === narration.narration_audio)).toEqual([false, true]);
  expect((await fetch(server.url + narration.narration_audio)).status).toBe(200);
  expect(listening.payload.sentences[1].endMs).toBeGreaterThan(3500);
  expect(await runQuery('SELECT printed_page FROM lessons')).toEqual([{ printed_page: 9 }]);

  for (const { filePath } of recordings) rmSync(filePath);
  await loadLesson();
  expect((await readSteps())[0].narration_audio).toBe(generatedUrl);
});

test.each([
  ['listed in its manifest', 'recorded', MARK_UNEDITED],
  ['known only to the database', 'generated', MARK_UNEDITED],
  ['known only to an edited lesson', 'generated', EDIT_LESSON],
])('a recording of version 1 that is %s is carried over once', async (_, source, editQuery) => {
  const legacyUrl = '/media/audio/aaaaaaaaaaaa.mp3';
  const entry = {
    source,
    fileName: source === 'recorded' ? 'aaaaaaaaaaaa.mp3' : 'bbbbbbbbbbbb.mp3',
    durationMs: 9,
  };
  await loadLesson();
  await runQuery('UPDATE steps SET narration_audio = $1 WHERE sort_order = 1', [legacyUrl]);
  await runQuery(editQuery);
  writeOutputFile(toFilePath(legacyUrl), "a teacher's voice");
  writeOutputFile(
    toFilePath('/media/audio/manifest.json'),
    JSON.stringify({ [getClipId(NARRATION)]: entry }),
  );

  await loadLesson();
  const recordingPath = toFilePath((await readSteps())[0].narration_audio);
  expect(recordingPath).toContain('recordings');
  expect(readFileSync(recordingPath, 'latin1')).toMatch(/a teacher's voice$/);

  rmSync(recordingPath);
  await loadLesson();
  expect((await readSteps())[0].narration_audio).toMatch(/^\/media\/audio\/\w\w\//);
});

test("an edited lesson's generated clip of version 1 becomes the present one, and an editor's own file stays", async () => {
  await loadLesson();
  const [{ narration_audio: generatedUrl }] = await readSteps();
  const entry = { source: 'generated', fileName: 'bbbbbbbbbbbb.mp3' };
  writeOutputFile(
    toFilePath('/media/audio/manifest.json'),
    JSON.stringify({ [getClipId(NARRATION)]: entry }),
  );
  await runQuery(`UPDATE steps SET narration_audio = ($1::text[])[sort_order]`, [
    ['/media/audio/bbbbbbbbbbbb.mp3', '/media/own.mp3'],
  ]);
  await loadLesson();
  expect((await readSteps()).slice(0, 3).map((step) => step.narration_audio)).toEqual([
    generatedUrl,
    '/media/own.mp3',
    null,
  ]);
});

test('an unused file is deleted only if the database is reachable and no row refers to it', async () => {
  await loadLesson();
  await runQuery(
    `UPDATE steps SET payload = payload || '{"hintAudio": "/media/audio/hint.mp3"}', archived_at = now()`,
  );
  await runQuery(`UPDATE lessons SET textbook_page_image = '/media/audio/page.webp', published = false`);
  const filePaths = ['hint.mp3', 'page.webp', 'unused.mp3'].map((name) => toFilePath(`/media/audio/${name}`));
  for (const filePath of filePaths) writeOutputFile(filePath, '');
  onTestFinished(() => void vi.unstubAllEnvs());

  vi.stubEnv('DATABASE_URL', `${server.database.url}_missing`);
  expect(await deleteUnreferencedFiles(filePaths)).toBe(0);
  vi.stubEnv('DATABASE_URL', server.database.url);
  expect(await deleteUnreferencedFiles(filePaths)).toBe(1);
  expect(filePaths.map((filePath) => existsSync(filePath))).toEqual([true, true, false]);
});

test('a directory of recordings is imported, each unusable file is named, and letters reach the API', async () => {
  const family = await server.createFamily();
  expect(await family.api.get('/recordings')).toEqual({});
  const directory = createTemporaryDirectory();
  for (const name of [
    'letters/BaaFatha.M4A',
    `${getClipId(NARRATION)} take 2.ogg`,
    'taaFatha.wav',
    'taaFatha.mp3',
    'unknown.wav',
  ])
    writeAudioFile(directory, name);
  writeAudioFile(directory, 'baaDamma.wav', 'anullsrc=duration=1');
  for (const name of ['baaKasra.mp3', 'notes.txt', '._baaFatha.m4a'])
    writeFileSync(path.join(directory, name), 'text');

  const { status, stdout, stderr } = await runImportCommand('import-recording', directory);
  expect(status).toBe(1);
  expect(stdout).toContain('Imported 2 of 7 files');
  for (const message of [
    /unknown\.wav: No clip/,
    /baaDamma\.wav: .*audible/,
    /baaKasra\.mp3: ffmpeg/,
    /taaFatha\.wav: .*keep one/,
  ])
    expect(stderr).toMatch(message);
  const { url, byteSize } = (await family.api.get('/recordings'))['letters/baaFatha'];
  expect((await (await fetch(server.url + url)).arrayBuffer()).byteLength).toBe(byteSize);
});

test.each([MARK_UNEDITED, EDIT_LESSON])(
  'after %s, a passage gets its recitation once every verse has a file',
  async (editQuery) => {
    const stepOverrides = {
      example: { caption: '((quran 112:1-2))' },
      choose: { caption: '((quran 112:2-4))' },
      order: { items: ['((quran 112:1))', '((quran 112:2))', '((quran 112:3))'] },
      match: { pairs: ['((quran 112:1)) => ١', '((quran 112:4)) => ٤'] },
    };
    await loadLesson(stepOverrides);
    await runQuery(editQuery);
    const directory = createTemporaryDirectory();
    for (const name of ['112000.mp3', '112001.mp3', '١١٢٠٠٢.mp3', '112-3.wav', '112005.mp3'])
      writeAudioFile(directory, name);
    const { stdout, stderr } = await runImportCommand('import-recitation', directory);
    expect(stdout).toContain('Imported 3 of 4 files');
    expect(stderr).toMatch(/112005\.mp3: the name must be a surah and one of its verses/);

    await loadLesson(stepOverrides);
    const [, example, , choice, order, match] = (await readSteps()).map(({ payload }) => payload);
    const verses = [...readClipIndex(server.mediaDirectory, 'recited').values()].map(([{ url }]) => ({
      audio: url,
    }));
    expect(example.recitations).toEqual([{ citation: 'الإخلاص:\u00A0١–٢', verses: verses.slice(0, 2) }]);
    expect(order.correctOrder.map((itemId) => order.items.find(({ id }) => id === itemId))).toMatchObject(
      verses,
    );
    expect(JSON.stringify([choice, match])).not.toContain('recitations');

    const version = await runQuery('SELECT version FROM catalog_version');
    await loadLesson(stepOverrides);
    expect(await runQuery('SELECT version FROM catalog_version')).toEqual(version);
  },
);
