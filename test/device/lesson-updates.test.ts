import { describe, expect, test } from 'vitest';
import fixture110 from '../fixtures/device-storage-1.1.0.json';
import { advanceTime, createScenario, flushTasks, installDeviceEnvironment } from './device';
import { addSampleBank, openActivity } from './pupil';
import { downloadLessons, getDownloadState, isAvailableOffline, openLesson } from './stored-lessons';

installDeviceEnvironment();

const GENERATED_CLIP_URL = '/media/audio/0123456789ab.mp3';

async function restartApp(device) {
  device.network.requests.length = 0;
  device.network.mediaPaths.length = 0;
  await device.startApp();
  await flushTasks();
}

const listLessonRequestUrls = (device) =>
  device.network.requests.map(({ url }) => url).filter((url) => url.startsWith('/lessons/'));
const listTitles = (device) =>
  device.services.queryClient.getQueryData(['lessons', 'mathematics', 1]).map(({ title }) => title);

describe('an interrupted transfer', () => {
  test('leaves an opened lesson unreachable offline, and completes on reconnect', async () => {
    const { device, lessons } = await createScenario(1);
    device.network.mediaFaults.set('/media/1-3.mp3', 'lostRequest');
    await openLesson(device, lessons[0]);
    device.setOffline(true);
    expect(await openLesson(device, lessons[0])).toMatchObject({ code: 'unreachable' });

    // The connection returns before the lost request times out.
    device.network.mediaFaults.clear();
    device.setOffline(false);
    await advanceTime(30_000);
    device.setOffline(true);
    expect(await openLesson(device, lessons[0])).toEqual(lessons[0]);
  });

  test.each([
    ['before', 30_000],
    ['after', 1000],
  ])('resumes if it fails %s the return to the foreground', async (_order, backgroundMs) => {
    const { device, lessons } = await createScenario(2);
    device.network.mediaFaults.set('/media/1-6.mp3', 'lostRequest');
    void downloadLessons(device, lessons);
    await advanceTime(backgroundMs);
    device.network.mediaFaults.clear();
    device.services.handleForeground();
    await advanceTime(30_000);
    expect(getDownloadState(device, lessons).status).toBe('downloaded');
  });

  test('is repeated once per return to the foreground', async () => {
    const { device, lessons } = await createScenario(1);
    device.network.mediaFaults.set('/media/1-6.mp3', 'lostRequest');
    void downloadLessons(device, lessons);
    await flushTasks();
    device.network.mediaPaths.length = 0;
    device.services.handleForeground();
    await advanceTime(300_000);
    expect(device.network.mediaPaths).toEqual(['/media/1-6.mp3']);
  });
});

describe('a start online', () => {
  test.each([
    ['a corrected step', ({ steps }) => (steps[0].payload.hint = 'Corrected'), []],
    ['a new bank', (content) => addSampleBank(content), []],
    [
      'an imported book',
      ({ lesson }) => (lesson.textbookPageImage = '/media/page.webp'),
      ['/media/page.webp'],
    ],
    ['a replaced file', (_, media) => media.set('/media/2-1.mp3', Buffer.from('new')), ['/media/2-1.mp3']],
  ])('refreshes only the download with %s', async (_change, editLesson, expectedPaths) => {
    const { device, standIn, lessons } = await createScenario();
    await downloadLessons(device, lessons);
    standIn.state.media.set('/media/page.webp', Buffer.from('page'));
    editLesson(lessons[1], standIn.state.media);
    await restartApp(device);
    expect(listLessonRequestUrls(device)).toHaveLength(5);
    expect(device.network.mediaPaths).toEqual(expectedPaths);

    device.setOffline(true);
    await restartApp(device);
    expect(await openLesson(device, lessons[1])).toEqual(lessons[1]);
  });

  test('checks 60 unchanged lessons with one request', async () => {
    const { device, standIn, lessons } = await createScenario(60);
    standIn.state.media.delete('/media/2-1.mp3');
    await openLesson(device, lessons[0]);
    await downloadLessons(device, lessons.slice(1));
    await restartApp(device);
    expect(listLessonRequestUrls(device)).toEqual(['/lessons/fingerprints']);
    expect(device.network.mediaPaths).toEqual([]);
  });

  test('adds the banks to the downloads of release 1.1.0', async () => {
    const { device, lessons } = await createScenario();
    for (const [key, text] of Object.entries(fixture110.files)) device.disk.files.set(key, text);
    for (const content of lessons) addSampleBank(content);
    await restartApp(device);
    expect(device.network.mediaPaths).toEqual([]);
    device.setOffline(true);
    for (const content of lessons) expect(await openLesson(device, content)).toEqual(content);
  });

  test('removes an unpublished download', async () => {
    const { device, lessons } = await createScenario(1);
    await downloadLessons(device, lessons);
    lessons[0].lesson.published = false;
    await restartApp(device);
    expect([...device.disk.files.keys()]).toEqual(['index.json']);
  });
});

test('a refresh on reconnect keeps the files of the version that is being played', async () => {
  const { device, standIn, lessons } = await createScenario(1);
  await downloadLessons(device, lessons);
  device.setOffline(true);
  await openLesson(device, lessons[0]);
  lessons[0].steps[0].narrationAudio = GENERATED_CLIP_URL;
  standIn.state.media.set(GENERATED_CLIP_URL, Buffer.from('audio'));
  device.setOffline(false);
  await flushTasks();
  for (const url of [GENERATED_CLIP_URL, '/media/1-1.mp3'])
    expect(await device.services.media.resolveUri(url)).toBe(`file://${url}`);
});

describe("while the server's media directory is empty", () => {
  test('a download stays incomplete, and the next start repairs it', async () => {
    const { device, standIn, lessons } = await createScenario(1);
    const { media } = standIn.state;
    standIn.state.media = new Map();
    await downloadLessons(device, lessons);
    expect(getDownloadState(device, lessons)).toMatchObject({ status: 'failed', isMediaMissing: true });

    standIn.state.media = media;
    await restartApp(device);
    expect(getDownloadState(device, lessons)).toMatchObject({ status: 'downloaded', isMediaMissing: false });
    expect([...device.disk.files.keys()]).toEqual(expect.arrayContaining([...media.keys()]));
  });

  test('a complete download keeps its files', async () => {
    const { device, standIn, lessons } = await createScenario(1);
    await downloadLessons(device, lessons);
    const storedKeys = [...device.disk.files.keys()];
    standIn.state.media.clear();
    await restartApp(device);
    expect(isAvailableOffline(device, lessons[0])).toBe(true);
    expect([...device.disk.files.keys()]).toEqual(storedKeys);
  });
});

test.each(['/media/late.mp3', GENERATED_CLIP_URL])(
  'a download gets %s once the server has it',
  async (url) => {
    const { device, standIn, lessons } = await createScenario(1);
    lessons[0].steps[0].narrationAudio = url;
    await downloadLessons(device, lessons);
    standIn.state.media.set(url, Buffer.from('audio'));
    await restartApp(device);
    expect(device.disk.files.get(url)).toBe('audio');
  },
);

test.each(['openLesson', 'loadLesson'])('%s removes an unpublished lesson from its list', async (method) => {
  const { device, lessons } = await createScenario();
  lessons[1].lesson.published = false;
  await expect(device.services.lessonCache[method](lessons[1].lesson.id)).rejects.toMatchObject({
    code: 'notFound',
  });
  expect(listTitles(device)).toEqual(['Lesson 1', 'Lesson 3']);
});

describe.each([
  ['step kind', ({ steps }) => (steps[5].kind = 'hologram')],
  ['question type', ({ steps }) => (steps[1].payload.type = 'crossword')],
  ['bank question type', ({ questions }) => (questions[3].payload = { type: 'crossword' })],
  [
    'simulation',
    ({ steps }) => Object.assign(steps[5], { kind: 'simulation', payload: { type: 'volcano' } }),
  ],
  ['picture kind', ({ steps }) => (steps[1].payload.options[0].picture = { source: 'dice 3 & origami 2' })],
  ['solution picture kind', ({ steps }) => (steps[1].payload.solutionPicture = { source: 'origami 2' })],
])('an unknown %s', (_name, editLesson) => {
  test.each(['lesson', 'test'])('asks for an update before a %s starts', async (type) => {
    const { device, lessons, childIds } = await createScenario(1);
    addSampleBank(lessons[0]);
    editLesson(lessons[0]);
    const scope =
      type === 'test' ? { subjectId: 'mathematics', semester: 1 } : { lessonId: lessons[0].lesson.id };
    await expect(openActivity(device, childIds[0], { type, ...scope })).rejects.toMatchObject({
      name: 'UpdateRequiredError',
    });
  });
});
