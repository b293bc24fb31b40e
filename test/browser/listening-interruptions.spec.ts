import { expect } from '../support/browser';
import { cycleVisibility } from '../support/chromium';
import { buildQuestionStep } from '../support/lessons';
import { ARABIC_SENTENCES, expectPlayedRange, test, waitForAudioPosition } from '../support/listening';
import { addTimings, readAudioState } from '../support/listening-audio';

// `page.route` does not see requests that pass through a service worker.
test.use({ serviceWorkers: 'block' });

const LONG_SENTENCES = addTimings(['قَطَفْنَا الزَّيْتُونَ.'], 20_000);

test('after backgrounding or a system pause, the text waits at the same position', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  await openSteps(await buildTextStep({ sentences: LONG_SENTENCES }));
  const playButton = page.getByTestId('listening-play');
  const interruptions = [
    () => cycleVisibility(page),
    () => page.evaluate(() => window.audioElements.at(-1).pause()),
  ];
  await playButton.tap();
  await waitForAudioPosition(page, 500);

  for (const interruptAudio of interruptions) {
    const { positionMs } = await readAudioState(page);
    await interruptAudio();
    await expect(playButton).toHaveAccessibleName('استمع');
    expect(await readAudioState(page)).toMatchObject({ playingCount: 0, loadedCount: 0 });
    await expect(page.getByTestId('spoken-word')).toHaveText('قَطَفْنَا');
    await playButton.tap();
    await expect
      .poll(async () => (await readAudioState(page)).playedRanges[0]?.startMs)
      .toBeGreaterThanOrEqual(positionMs);
  }
  await expect(page.getByTestId('step-next')).toBeDisabled();
});

test('Next silences a playing text, and one paused just before', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  await openSteps(await buildTextStep());
  await page.getByTestId('listening-sentence-2').tap();
  await expect(page.getByTestId('step-next')).toBeEnabled();

  for (const testIds of [['step-next'], ['listening-play', 'step-next']]) {
    await page.getByTestId('listening-sentence-0').tap();
    await waitForAudioPosition(page, 300);
    await page.evaluate(
      (ids) => ids.forEach((id) => document.querySelector(`[data-testid="${id}"]`).click()),
      testIds,
    );
    await expect(page.getByTestId('option-a')).toBeVisible();
    expect(await readAudioState(page)).toMatchObject({ playingCount: 0, loadedCount: 0 });
    await page.getByTestId('player-previous').tap();
  }
});

test('absent, missing and endlessly loading audio show the text and open Next', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  const [absentStep, endlessStep, missingStep] = await Promise.all(
    [null, '/media/endless.mp3', '/media/missing.mp3'].map(async (mediaUrl) => ({
      ...(await buildTextStep({ listenFirst: true })),
      mediaUrl,
    })),
  );
  const question = buildQuestionStep();
  question.payload.sourceSentence = { stepId: missingStep.id, sentenceIndex: 1 };
  await page.route('**/media/endless.mp3', () => {});
  await openSteps(absentStep, endlessStep, missingStep, question);

  for (const { mediaUrl } of [absentStep, endlessStep, missingStep]) {
    if (mediaUrl) {
      await expect(page.getByTestId('step-next')).toBeDisabled();
      await page.getByTestId('listening-play').tap();
    }
    await expect(page.getByTestId('listening-notice')).toBeVisible();
    await expect(page.getByTestId('listening-sentence-0')).toBeVisible();
    await page.getByTestId('step-next').tap();
  }
  await page.getByTestId('option-b').first().tap();
  await page.getByTestId('listen-again').tap();
  await expect(page.getByTestId('source-sentence')).toHaveText(ARABIC_SENTENCES[1].text);
});

test('offline, a cached text plays; an uncached one shows, and plays after reconnecting', async ({
  page,
  context,
  buildTextStep,
  openSteps,
}) => {
  const [cachedStep, uncachedStep] = [await buildTextStep(), await buildTextStep({ listenFirst: true })];
  await page.route(`**${uncachedStep.mediaUrl}`, (route) => route.fulfill({ status: 503 }));
  await openSteps(cachedStep, uncachedStep);
  await expect
    .poll(() =>
      page.evaluate(
        async (url) => Boolean(await caches.match(`/file-cache/${encodeURIComponent(url)}`)),
        cachedStep.mediaUrl,
      ),
    )
    .toBe(true);

  await context.setOffline(true);
  await page.getByTestId('listening-repeat').tap();
  await expectPlayedRange(page, ARABIC_SENTENCES[0]);
  await page.getByTestId('listening-sentence-2').tap();
  await expect(page.getByTestId('step-next')).toBeEnabled();
  await expect(page.getByTestId('listening-notice')).toBeHidden();
  await page.getByTestId('step-next').tap();

  await page.getByTestId('listening-play').tap();
  await expect(page.getByTestId('listening-sentence-0')).toBeVisible();
  await expect(page.getByTestId('step-next')).toBeEnabled();

  await page.unrouteAll();
  await context.setOffline(false);
  await page.getByTestId('listening-play').tap();
  await waitForAudioPosition(page, 100);
  await expect(page.getByTestId('listening-notice')).toBeHidden();
});
