import type { Page } from '@playwright/test';
import { expect, openLesson, signIn, test } from '../support/browser';
import { buildNarrationStep } from '../support/lessons';
import { observeAudioElements } from '../support/listening-audio';
import { addLessonMedia, NEEDS_INTERNET } from '../support/offline';
import { openDashboard, setPin } from '../support/parent';

function listCachedUrls(page: Page): Promise<string[]> {
  return page.evaluate(async () =>
    (await (await caches.open('sunbula-lessons')).keys())
      .map(({ url }) => url)
      .filter((url) => !url.endsWith('phrase-recordings.json')),
  );
}

test('a lesson download shows its size and progress, can be retried, and can be removed', async ({
  page,
  context,
  server,
  family,
  insertLesson,
}) => {
  const narrationAudio = await server.addMediaFile('large.mp3', Buffer.alloc(900_000));
  const imageUrl = await server.addMediaFile('large.png', Buffer.alloc(300_000));
  const lesson = await insertLesson({
    textbookPageImage: imageUrl,
    steps: [buildNarrationStep({ narrationAudio })],
  });
  await signIn(page, family, await family.createChild());
  await page.getByTestId('subject-mathematics').tap();
  await page.getByTestId(`download-lesson-${lesson.id}`).tap();
  await expect(page.getByTestId('download-size')).toContainText('١٫٢ ميغابايت');

  let audioRoute;
  await page.route('**/large.mp3', (route) => void (audioRoute = route));
  await page.getByTestId('download-start').tap();
  await expect(page.getByTestId('download-progress')).toContainText('٢٥٪');
  await audioRoute.fulfill({ contentType: 'text/html', body: '<title>Wi-Fi sign-in</title>' });
  await page.unroute('**/large.mp3');
  await page.getByTestId('download-retry').tap();
  await expect(page.getByTestId('download-complete')).toBeVisible();
  expect(await listCachedUrls(page)).toHaveLength(4);

  await context.setOffline(true);
  await page.getByTestId('download-remove').tap();
  await page.getByTestId('sheet-close').tap();
  await expect(page.getByTestId(`lesson-${lesson.id}`)).toContainText(NEEDS_INTERNET);
  await expect.poll(() => listCachedUrls(page)).toEqual([expect.stringContaining('index.json')]);
});

test('an opened lesson has seekable audio offline until the parent removes the stored lessons', async ({
  page,
  context,
  server,
  family,
  insertLesson,
}) => {
  const { audioUrl } = await addLessonMedia(server, 'opened');
  const lesson = await insertLesson({ steps: [buildNarrationStep({ narrationAudio: audioUrl })] });
  const lessonRow = page.getByTestId(`lesson-${lesson.id}`);
  await setPin(family);
  await observeAudioElements(page);
  await signIn(page, family, await family.createChild());
  await openLesson(page, lesson);
  await page.getByTestId('player-close').tap();
  await expect(lessonRow).toContainText('يعمل دون إنترنت');

  await context.setOffline(true);
  await lessonRow.tap();
  await page.waitForFunction(() =>
    window.audioElements.some(
      ({ src, seekable }) => src.startsWith('blob:') && seekable.length > 0 && seekable.end(0) > 0,
    ),
  );
  await page.getByTestId('player-close').tap();
  await page.getByTestId('back-button').tap();
  await page.getByTestId('switch-profile').tap();
  await openDashboard(page);
  await page.getByTestId('account-settings').tap();
  await page.getByTestId('remove-downloads').tap();
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByTestId('remove-downloads')).toBeHidden();
  await expect.poll(() => listCachedUrls(page)).toEqual([expect.stringContaining('index.json')]);
});

test('a partly cached lesson needs internet and opens on reconnect; unpublished, it leaves the list', async ({
  page,
  context,
  server,
  database,
  family,
  insertLesson,
}) => {
  const { imageUrl } = await addLessonMedia(server, 'interrupted');
  const lesson = await insertLesson({
    steps: [buildNarrationStep({ payload: { transcript: 'نجمع.', image: imageUrl } })],
  });
  const lessonRow = page.getByTestId(`lesson-${lesson.id}`);
  await page.route(`**${imageUrl}`, (route) => route.abort());
  await signIn(page, family, await family.createChild());
  await openLesson(page, lesson);
  await context.setOffline(true);
  await page.unroute(`**${imageUrl}`);
  await page.getByTestId('player-close').tap();
  await lessonRow.tap();
  await expect(page.getByTestId('error-state')).toContainText(NEEDS_INTERNET);

  await context.setOffline(false);
  await expect(
    page.getByTestId(`step-${lesson.steps[0].id}`).locator(`img[src$="${imageUrl}"], img[src^="blob:"]`),
  ).toHaveJSProperty('naturalWidth', 120);
  await page.getByTestId('player-close').tap();
  await expect(lessonRow).toContainText('يعمل دون إنترنت');

  await database.query('UPDATE lessons SET published = false WHERE id = $1', [lesson.id]);
  await lessonRow.tap();
  await expect(page.getByTestId('error-state')).toContainText('لم يعد هذا المحتوى متاحاً');
  await page.getByTestId('back-button').last().tap();
  await expect(lessonRow).toHaveCount(0);
});
