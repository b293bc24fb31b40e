import { DAY_MS } from '@sunbula/core';
import { describe, expect, test, vi } from 'vitest';
import { REVALIDATION_TIMEOUT_MS } from '@/lib/offline/lesson-cache';
import { evictEntries, MAX_OPENED_BYTE_COUNT, MAX_OPENED_LESSON_COUNT } from '@/lib/offline/lesson-index';
import { SHARED_IMAGE_URL } from '../stand-in/sample-lessons';
import { advanceTime, API_URL, createScenario, flushTasks, installDeviceEnvironment } from './device';
import { downloadLessons, getDownloadState, isAvailableOffline, openLesson } from './stored-lessons';

installDeviceEnvironment();

describe('opening a lesson', () => {
  test('caches it with its media for a cold start offline; other lessons fail as unreachable', async () => {
    const { device, lessons } = await createScenario();
    await openLesson(device, lessons[0]);
    device.setOffline(true);
    await device.startApp();

    expect(await openLesson(device, lessons[0])).toEqual(lessons[0]);
    expect(await openLesson(device, lessons[1])).toMatchObject({ code: 'unreachable' });
    expect(await device.services.media.resolveUri('/media/1-6.mp3')).toBe('file:///media/1-6.mp3');
    expect(await device.services.media.resolveUri('/media/2-1.mp3')).toBe(`${API_URL}/media/2-1.mp3`);
  });

  test('shows an edit at once and transfers only the changed file', async () => {
    const { device, standIn, lessons } = await createScenario();
    await openLesson(device, lessons[0]);
    lessons[0].lesson.title = 'Edited';
    standIn.state.media.set('/media/1-2.mp3', Buffer.from('a longer recording of the clip'));
    device.network.mediaPaths.length = 0;

    expect((await openLesson(device, lessons[0])).lesson.title).toBe('Edited');
    expect(device.network.mediaPaths).toEqual(['/media/1-2.mp3']);
  });

  test('does not wait for the request timeout on a dead connection', async () => {
    const { device, standIn, lessons } = await createScenario();
    await openLesson(device, lessons[0]);
    standIn.switches.delayMs = 60_000;
    const bundlePromise = device.services.lessonCache.openLesson(lessons[0].lesson.id);
    await advanceTime(REVALIDATION_TIMEOUT_MS + 1);
    expect(await Promise.race([bundlePromise, 'pending'])).toEqual(lessons[0]);
  });

  test('keeps the stored version until the media of an edit are stored', async () => {
    const { device, standIn, lessons } = await createScenario();
    const originalBundle = await openLesson(device, lessons[0]);
    lessons[0].steps[0].narrationAudio = '/media/new.mp3';
    standIn.state.media.set('/media/new.mp3', Buffer.from('audio'));
    device.network.mediaFaults.set('/media/new.mp3', 'portalPage');
    await openLesson(device, lessons[0]);

    device.setOffline(true);
    expect(await openLesson(device, lessons[0])).toEqual(originalBundle);
    expect(device.disk.files.has('/media/1-1.mp3')).toBe(true);
  });

  test('is available offline although one of its files is missing on the server', async () => {
    const { device, standIn, lessons } = await createScenario();
    standIn.state.media.delete('/media/1-1.mp3');
    await openLesson(device, lessons[0]);
    expect(isAvailableOffline(device, lessons[0])).toBe(true);
  });

  test('removes a lesson that was unpublished', async () => {
    const { device, lessons } = await createScenario();
    await openLesson(device, lessons[0]);
    lessons[0].lesson.published = false;
    expect(await openLesson(device, lessons[0])).toMatchObject({ code: 'notFound' });
    expect([...device.disk.files.keys()]).toEqual(['index.json']);
  });

  test('works online on a full disk and is not reported as available offline', async () => {
    const { device, lessons } = await createScenario();
    device.disk.isFull = true;
    expect(await openLesson(device, lessons[0])).toEqual(lessons[0]);
    expect(isAvailableOffline(device, lessons[0])).toBe(false);
  });
});

describe('eviction', () => {
  test('removes the least recently opened lesson and never a download', async () => {
    const { device, lessons } = await createScenario(MAX_OPENED_LESSON_COUNT + 2);
    await downloadLessons(device, [lessons[0]]);
    for (const lesson of [...lessons.slice(1, -1), lessons[1], lessons.at(-1)])
      await openLesson(device, lesson);

    expect(lessons.filter((lesson) => !isAvailableOffline(device, lesson))).toEqual([lessons[2]]);
    expect(device.disk.files.has('/media/3-1.mp3')).toBe(false);
  });

  test("a week's download releases old weeks, but not its own lessons or a permanent download", async () => {
    const { device, lessons } = await createScenario(6);
    const ids = lessons.map(({ lesson }) => lesson.id);
    async function downloadWeek(dayOffset: number, lessonIds: string[]) {
      vi.setSystemTime(Date.now() + dayOffset * DAY_MS);
      await device.startApp();
      await device.services.lessonCache.downloads.downloadWeek(lessonIds);
    }
    await downloadLessons(device, [lessons[0]]);
    await downloadWeek(0, ids.slice(0, 4));
    await downloadLessons(device, [lessons[1]]);
    await downloadWeek(8, [ids[4]]);
    await downloadWeek(8, [ids[3], ids[5]]);

    const unpinnedLessons = lessons.filter(
      (lesson) => getDownloadState(device, [lesson]).status === 'absent',
    );
    expect(unpinnedLessons).toEqual([lessons[2]]);
    expect(isAvailableOffline(device, lessons[2])).toBe(true);
  });

  test('also limits the total size', () => {
    const entries = ['a', 'b', 'c'].map((lessonId) => ({
      lessonId,
      fileSizes: { video: MAX_OPENED_BYTE_COUNT / 2 },
      isComplete: true,
      isPinned: false,
    }));
    expect(evictEntries(entries)).toEqual(entries.slice(0, 2));
  });
});

describe('downloading', () => {
  test('reports progress, fails on a stalled file, and a retry transfers only what is missing', async () => {
    const { device, lessons } = await createScenario(2);
    device.network.mediaFaults.set('/media/2-6.mp3', 'lostRequest');
    void downloadLessons(device, lessons);
    await flushTasks();
    expect(getDownloadState(device, lessons)).toMatchObject({
      status: 'downloading',
      percent: 92,
      isRemovable: true,
    });
    await advanceTime(30_000);
    expect(getDownloadState(device, lessons).status).toBe('failed');

    device.network.mediaFaults.clear();
    device.network.mediaPaths.length = 0;
    await downloadLessons(device, lessons);
    expect(device.network.mediaPaths).toEqual(['/media/2-6.mp3']);
    expect(getDownloadState(device, lessons)).toMatchObject({ status: 'downloaded', percent: 100 });
  });

  test("never stores a captive portal's page as media", async () => {
    const { device, lessons } = await createScenario(1);
    device.network.mediaFaults.set('/media/1-1.mp3', 'portalPage');
    await downloadLessons(device, lessons);
    expect(getDownloadState(device, lessons).status).toBe('failed');
    expect(device.disk.files.has('/media/1-1.mp3')).toBe(false);
  });

  test('continues after a restart once the connection is back', async () => {
    const { device, lessons } = await createScenario();
    device.setOffline(true);
    await downloadLessons(device, lessons);
    await device.startApp();
    await flushTasks();
    expect(getDownloadState(device, lessons).status).toBe('failed');
    device.setOffline(false);
    await flushTasks();
    expect(getDownloadState(device, lessons).status).toBe('downloaded');
  });

  test('removal stops the transfer and keeps the files that another lesson uses', async () => {
    const { device, lessons } = await createScenario(2);
    device.network.mediaFaults.set('/media/2-6.mp3', 'lostRequest');
    void downloadLessons(device, lessons);
    await flushTasks();
    await device.services.lessonCache.downloads.removeLessons(
      ({ lessonId }) => lessonId === lessons[1].lesson.id,
    );
    await flushTasks();

    expect(getDownloadState(device, lessons)).toMatchObject({
      status: 'absent',
      percent: 50,
      isRemovable: true,
    });
    expect([...device.disk.files.keys()].filter((key) => key.startsWith('/media/2-'))).toEqual([]);
    expect(device.disk.files.has(SHARED_IMAGE_URL)).toBe(true);
  });
});

test("a bundled clip's browser path is not sent to the API's origin", async () => {
  const { device } = await createScenario();
  for (const assetPath of ['/app/assets/correct.mp3', '/assets/?unstable_path=correct.mp3'])
    expect(await device.services.media.resolveUri(assetPath)).toBe(assetPath);
});
