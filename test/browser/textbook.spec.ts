import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import { expect, openLesson, signIn, test } from '../support/browser';
import { buildNarrationStep, buildQuestionStep, insertRow } from '../support/lessons';
import {
  addTimings,
  createToneAudio,
  observeAudioElements,
  readAudioState,
} from '../support/listening-audio';
import { addPageImage, getPageImage, openTextbook, REGION, waitForPageImage } from '../support/textbook';

const buildStep = (payload) => ({ kind: 'question', payload: { prompt: 'أجيب.', hint: 'نعدّ.', ...payload } });
const createImage = (width) =>
  sharp({ create: { width, height: width, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

test("the textbook button opens the step's page, else the lesson's (acceptance check 9)", async ({
  page,
  server,
  startLesson,
}) => {
  const ownPageStep = buildQuestionStep();
  ownPageStep.payload.textbook = { pageImage: await addPageImage(server, { width: 900 }), region: REGION };
  const lesson = await startLesson({
    textbookPageImage: await addPageImage(server, { width: 1200 }),
    printedPage: 12,
    steps: [buildQuestionStep(), ownPageStep],
  });

  await openTextbook(page);
  await expect(getPageImage(page)).toHaveJSProperty('naturalWidth', 1200);
  await expect(page.getByTestId('textbook-title')).toHaveText('الرياضيات · صفحة ١٢');
  await expect(page.getByTestId('textbook-region')).toHaveCount(0);
  await page.getByTestId('textbook-close').click();

  await page.getByTestId(`step-${lesson.steps[0].id}`).getByTestId('option-a').click();
  await expect(page.getByTestId('see-in-book')).toBeHidden();
  await page.getByTestId('step-next').click();
  await page.getByTestId(`step-${lesson.steps[1].id}`).getByTestId('option-b').click();
  await expect(page.getByTestId('see-in-book')).toHaveText('أراها في كتابي');
  await openTextbook(page, 'see-in-book');
  await expect(getPageImage(page)).toHaveJSProperty('naturalWidth', 900);
  await expect(page.getByTestId('textbook-region')).toBeVisible();

  expect((await new AxeBuilder({ page }).include('[role="dialog"]').analyze()).violations).toEqual([]);
  for (const key of [...Array(6).fill('Tab'), ...Array(8).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('dialog').locator(':focus')).toHaveAccessibleName(/./);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('feedback-incorrect')).toBeVisible();
  await expect(page.getByTestId('see-in-book')).toBeFocused();
});

test('a step without a page offers no textbook', async ({ page, server, startLesson }) => {
  const ownPageStep = buildNarrationStep();
  ownPageStep.payload.textbook = { pageImage: await addPageImage(server) };
  await startLesson({ steps: [buildQuestionStep(), ownPageStep] });

  await page.getByTestId('option-b').click();
  await expect(page.getByTestId('feedback-incorrect')).toBeVisible();
  await expect(page.getByTestId(/textbook/)).toHaveCount(0);
  await page.getByTestId('option-a').click();
  await page.getByTestId('step-next').click();
  await openTextbook(page);
});

test('Close, Back and Escape keep a half-typed number and half-ordered cards', async ({
  page,
  server,
  startLesson,
}) => {
  const items = ['1', '2', '3', '4'].map((id) => ({ id, text: id }));
  await startLesson({
    textbookPageImage: await addPageImage(server),
    steps: [
      buildStep({ type: 'numericInput', correctValue: '56' }),
      buildStep({ type: 'dragOrder', items, correctOrder: items.map(({ id }) => id) }),
    ],
  });
  async function expectStateKept(readState) {
    const expectedState = await readState();
    for (const closeOverlay of [
      () => page.getByTestId('textbook-close').click(),
      () => page.evaluate(() => history.back()),
      () => page.keyboard.press('Escape'),
    ]) {
      await openTextbook(page);
      for (const key of ['0', '-', 'ArrowLeft']) await page.keyboard.press(key);
      await closeOverlay();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect(await readState()).toEqual(expectedState);
    }
  }

  await page.getByTestId('numeric-input').fill('5');
  await expectStateKept(() => page.getByTestId('numeric-input').inputValue());
  await page.getByTestId('key-6').click();
  await page.getByTestId('answer-submit').click();
  await page.getByTestId('step-next').click();

  const cards = page.getByTestId(/^option-/);
  const initialOrder = await cards.allInnerTexts();
  await cards.nth(0).click();
  await cards.nth(2).click();
  await expect.poll(() => cards.allInnerTexts()).not.toEqual(initialOrder);
  await expectStateKept(() => cards.allInnerTexts());
});

test('opening pauses the narration, which resumes from its position', async ({
  page,
  server,
  startLesson,
}) => {
  const narrationAudio = await server.addMediaFile(
    'textbook-narration.wav',
    createToneAudio(addTimings(['نغمة'], 60_000)),
  );
  await observeAudioElements(page);
  await startLesson({
    textbookPageImage: await addPageImage(server),
    steps: [buildNarrationStep({ narrationAudio })],
  });
  await expect.poll(async () => (await readAudioState(page)).positionMs).toBeGreaterThan(1000);

  await openTextbook(page);
  const { positionMs, playingCount } = await readAudioState(page);
  expect(playingCount).toBe(0);
  await page.getByTestId('textbook-close').click();
  expect(await readAudioState(page)).toMatchObject({ positionMs, playingCount });
  await expect(page.getByTestId('step-next')).toBeDisabled();
  await page.getByTestId('narration-play').click();
  await expect.poll(() => readAudioState(page)).toMatchObject({ playingCount: 1 });
  expect((await readAudioState(page)).positionMs).toBeGreaterThanOrEqual(positionMs);
});

test.describe('without the service worker, which hides requests from page.route', () => {
  test.use({ serviceWorkers: 'block' });

  test('a placeholder shows while the page loads', async ({ page, server, database, startLesson }) => {
    const imageUrl = await addPageImage(server);
    const placeholder = `data:image/png;base64,${(await createImage(8)).toString('base64')}`;
    await insertRow(database, 'textbook_pages', { imageUrl, width: 1600, height: 2200, placeholder });
    let releaseImage;
    const imageRelease = new Promise((resolve) => (releaseImage = resolve));
    await page.route(imageUrl, (route) => imageRelease.then(() => route.continue()));
    await startLesson({ textbookPageImage: imageUrl, printedPage: 7 });

    await page.getByTestId('textbook-button').click();
    await expect(page.getByTestId('textbook-page').locator(`img[src="${placeholder}"]`)).toBeVisible();
    await expect(page.getByTestId('textbook-loading')).toBeVisible();
    await expect(page.getByRole('dialog')).toContainText('صفحة نموذجية من سنبلة');
    await expect(page.getByTestId('textbook-printed-page')).toHaveText('افتح كتابك على صفحة ٧');
    releaseImage();
    await waitForPageImage(page);
    await expect(page.getByTestId('textbook-loading')).toHaveCount(0);
  });
});

test('a missing image offers a retry and does not block the lesson', async ({
  page,
  server,
  startLesson,
}) => {
  const fileName = `صفحة ${randomUUID()}.png`;
  await startLesson({ textbookPageImage: `/media/test/${fileName}` });

  await page.getByTestId('textbook-button').click();
  await expect(page.getByTestId('textbook-error')).toContainText('لم نستطع فتح الصفحة');
  await expect(page.getByTestId('textbook-zoom-in')).toBeDisabled();
  await page.getByTestId('textbook-close').click();
  await page.getByTestId('option-a').click();
  await expect(page.getByTestId('step-next')).toBeEnabled();

  await page.getByTestId('textbook-button').click();
  await expect(page.getByTestId('textbook-retry')).toBeVisible();
  await server.addMediaFile(fileName, await createImage(500));
  await page.getByTestId('textbook-retry').click();
  await expect(getPageImage(page)).toHaveJSProperty('naturalWidth', 500);
});

for (const source of ['opened', 'downloaded']) {
  test(`the page of a lesson that was ${source} online first opens offline`, async ({
    page,
    context,
    server,
    family,
    insertLesson,
  }) => {
    const textbookPageImage = await addPageImage(server);
    const lesson = await insertLesson({ textbookPageImage });
    await signIn(page, family, await family.createChild());
    if (source === 'opened') {
      await openLesson(page, lesson);
      await page.getByTestId('player-close').click();
    } else {
      await page.getByTestId('subject-mathematics').click();
      await page.getByTestId(`download-lesson-${lesson.id}`).click();
      await page.getByTestId('download-start').click();
      await page.getByTestId('download-complete').waitFor();
      await page.keyboard.press('Escape');
    }
    await expect(page.getByTestId(`lesson-${lesson.id}`)).toContainText('دون إنترنت');

    await context.setOffline(true);
    await page.getByTestId(`lesson-${lesson.id}`).click();
    await openTextbook(page);
    await expect(getPageImage(page)).toHaveAttribute('src', /^blob:/);
  });
}
