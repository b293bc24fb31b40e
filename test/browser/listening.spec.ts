import AxeBuilder from '@axe-core/playwright';
import { splitWords, stripTashkeel } from '@sunbula/core';
import { expect } from '../support/browser';
import { buildQuestionStep } from '../support/lessons';
import {
  ARABIC_SENTENCES,
  expectPlayedRange,
  pauseAtPosition,
  recordSpokenWords,
  test,
  waitForAudioPosition,
} from '../support/listening';
import { addTimings, readAudioState, TONE_FREQUENCY_HZ } from '../support/listening-audio';

const IMAGE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"><circle cx="32" cy="32" r="30"/></svg>';

const getSentence = (page, index) => page.getByTestId(`listening-sentence-${index}`);
const getWordX = async (sentence, word) => (await sentence.getByText(word).boundingBox()).x;

test('each word is highlighted in turn, and the end of the audio opens Next', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  await openSteps(await buildTextStep(), await buildTextStep({ sentences: addTimings(['زَيْتُونٌ']) }));
  const texts = ARABIC_SENTENCES.map(({ text }) => text);
  await expect(page.getByTestId(/^listening-sentence-/)).toHaveText(texts);
  expect(await getWordX(getSentence(page, 0), 'ذَهَبْنَا')).toBeGreaterThan(
    await getWordX(getSentence(page, 0), 'إِلَى'),
  );
  await expect(page.getByTestId('step-next')).toBeDisabled();
  expect((await readAudioState(page)).playingCount).toBe(0);

  const getSpokenWords = await recordSpokenWords(page);
  await page.getByTestId('listening-play').tap();
  await page.getByTestId('step-next').tap();
  expect(await getSpokenWords()).toEqual(texts.flatMap(splitWords));

  await test.step('the next text is gated, and its one word is highlighted on each replay', async () => {
    await expect(getSentence(page, 0)).toHaveText('زَيْتُونٌ');
    await expect(page.getByTestId('step-next')).toBeDisabled();
    const getReplayedWords = await recordSpokenWords(page);
    for (const playCount of [1, 2]) {
      await page.getByTestId('listening-play').tap();
      await expect.poll(getReplayedWords).toHaveLength(playCount);
      await expect.poll(() => readAudioState(page)).toMatchObject({ loadedCount: 0 });
    }
  });
});

test('sentences, words and glossary words play their own audio', async ({
  page,
  server,
  buildTextStep,
  openSteps,
}) => {
  const image = await server.addMediaFile('olive.svg', IMAGE);
  const glossary = [{ word: 'قطفنا', meaning: 'جَمَعْنَا الثِّمَارَ', image }];
  await openSteps(await buildTextStep({ title: 'مَوْسِمُ الزَّيْتُونِ', image, glossary }));

  await Promise.all([
    pauseAtPosition(page, ARABIC_SENTENCES[1].startMs + 20),
    getSentence(page, 1).getByText('الْبِسَاطَ').tap(),
  ]);
  await expect(getSentence(page, 1)).toHaveAttribute('aria-current', 'true');
  expect((await readAudioState(page)).playedRanges[0].startMs).toBe(ARABIC_SENTENCES[1].startMs);

  await getSentence(page, 1).getByText('الْبِسَاطَ').tap();
  await expectPlayedRange(page, ARABIC_SENTENCES[1].words[2]);
  await expect(page.getByTestId('spoken-word')).toHaveText('الْبِسَاطَ');

  await page.getByTestId('listening-repeat').tap();
  await expectPlayedRange(page, ARABIC_SENTENCES[1]);

  await getSentence(page, 2).getByText('قَطَفْنَا').tap();
  await expect(page.getByTestId('glossary-card')).toContainText(glossary[0].meaning);
  await expect(page.getByTestId('glossary-image').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expectPlayedRange(page, ARABIC_SENTENCES[2].words[0]);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await page.getByTestId('word-mode-toggle').press('Enter');
  await page.getByRole('button', { name: 'إِلَى', exact: true }).press('Enter');
  await expect(page.getByTestId('spoken-word')).toHaveText('إِلَى');
  await expect
    .poll(async () => (await readAudioState(page)).playedRanges[0].startMs)
    .toBe(ARABIC_SENTENCES[0].words[1].startMs);
  await expect(page.getByTestId('step-next')).toBeDisabled();

  await page.getByTestId('tashkeel-toggle').tap();
  await expect(getSentence(page, 1)).toHaveText(stripTashkeel(ARABIC_SENTENCES[1].text));
});

test('the seek bar follows the reading direction, and the spoken word stays in view', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  await openSteps(await buildTextStep({ sentences: addTimings(Array(50).fill('قَطَفْنَا الزَّيْتُونَ.')) }));
  const seekBar = page.getByTestId('listening-seek');
  const { x, y, width } = await seekBar.boundingBox();

  await seekBar.tap({ position: { x: width * 0.25, y: 20 } });
  await expect(getSentence(page, 37)).toHaveAttribute('aria-current', 'true');
  await expect(getSentence(page, 37)).toBeInViewport({ ratio: 0.9 });

  await page.mouse.move(x + width * 0.25, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.75, y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(getSentence(page, 12)).toHaveAttribute('aria-current', 'true');
  await expect(getSentence(page, 12)).toBeInViewport({ ratio: 0.9 });

  await page.getByTestId('listening-play').tap();
  await waitForAudioPosition(page, 13_600);
  await seekBar.press('ArrowLeft');
  await expect(getSentence(page, 22)).toBeInViewport();
  expect(await readAudioState(page)).toMatchObject({ playingCount: 1, playedRanges: [{}, {}] });
});

test('slow speed keeps the pitch', async ({ page, buildTextStep, openSteps }) => {
  await openSteps(await buildTextStep({ sentences: addTimings(['زَيْتُونٌ'], 20_000) }));
  await page.getByTestId('listening-slow').tap();
  await page.getByTestId('listening-play').tap();
  await waitForAudioPosition(page, 300);
  expect((await readAudioState(page)).rate).toBe(0.7);

  const analyserHandle = await page.evaluateHandle(() => {
    const context = new AudioContext();
    return context
      .createMediaElementSource(window.audioElements.at(-1))
      .connect(new AnalyserNode(context, { fftSize: 16_384 }));
  });
  const getPeakFrequency = () =>
    analyserHandle.evaluate((analyser) => {
      const levels = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(levels);
      return (levels.indexOf(Math.max(...levels)) * analyser.context.sampleRate) / analyser.fftSize;
    });
  await expect.poll(getPeakFrequency).toBeCloseTo(TONE_FREQUENCY_HZ, -1);
});

test('a listen-first English dialogue appears after one hearing or on request', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  const sentences = addTimings([
    { speaker: 'Nour', text: 'Hello, Sami!', translation: 'مَرْحَبًا يَا سَامِي!' },
    { speaker: 'Sami', text: 'Good morning.', translation: 'صَبَاحُ الْخَيْرِ.' },
  ]);
  const payload = { sentences, listenFirst: true };
  await openSteps(await buildTextStep(payload), await buildTextStep(payload));
  await expect(getSentence(page, 0)).toBeHidden();
  await page.getByTestId('listening-play').tap();
  await expect(getSentence(page, 0)).toHaveText('Hello, Sami!');

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await getWordX(getSentence(page, 1), 'Good')).toBeLessThan(
    await getWordX(getSentence(page, 1), 'morning'),
  );
  await expect(page.getByTestId('sentence-speaker')).toHaveText(['Nour', 'Sami']);
  await page.getByTestId('translation-toggle-1').tap();
  await expect(page.getByTestId('translation-1')).toHaveText(sentences[1].translation);
  await expect(page.getByTestId('translation-0')).toBeHidden();

  await page.getByTestId('step-next').tap();
  await expect(getSentence(page, 0)).toBeHidden();
  await page.getByTestId('transcript-button').tap();
  await expect(getSentence(page, 0)).toBeVisible();
  await expect(page.getByTestId('step-next')).toBeDisabled();
});

test('a question reopens the text, keeps its draft, and replays the source sentence', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  const textStep = await buildTextStep();
  const payload = {
    type: 'numericInput',
    prompt: 'كم بساطاً فرشت الجدة؟',
    hint: 'نستمع إلى الجملة الثانية.',
    correctValue: '1',
    sourceSentence: { stepId: textStep.id, sentenceIndex: 1 },
  };
  await openSteps(textStep, buildQuestionStep({ payload }));
  await getSentence(page, 2).tap();
  await page.getByTestId('step-next').tap();

  const reopenButton = page.getByTestId('reopen-text').filter({ visible: true });
  await page.getByTestId('numeric-input').fill('٧');
  await reopenButton.tap();
  await page.getByTestId('listening-play').tap();
  await waitForAudioPosition(page, 50);
  await page.getByTestId('reopened-text-close').tap();
  await expect(page.getByTestId('reopened-text')).toBeHidden();
  expect((await readAudioState(page)).playingCount).toBe(0);
  await expect(page.getByTestId('numeric-input')).toHaveValue('٧');

  await page.getByTestId('answer-submit').tap();
  await page.getByTestId('listen-again').tap();
  await expectPlayedRange(page, ARABIC_SENTENCES[1]);
  await reopenButton.tap();
  await expect(getSentence(page, 1)).toHaveAttribute('aria-current', 'true');
});

test('texts with sentence timings only, or none, play to their end', async ({
  page,
  buildTextStep,
  openSteps,
}) => {
  const sentences = addTimings(['ذَهَبْنَا مَعًا.', 'قَطَفْنَا الزَّيْتُونَ.']);
  const glossary = [{ word: 'ذَهَبْنَا', meaning: 'مَشَيْنَا' }];
  await openSteps(
    await buildTextStep(
      { glossary, sentences: sentences.map(({ words, ...sentence }) => sentence) },
      sentences,
    ),
    await buildTextStep({ glossary, sentences: sentences.map(({ text }) => ({ text })) }, sentences),
  );
  const getSpokenWords = await recordSpokenWords(page);
  await getSentence(page, 0).getByText('ذَهَبْنَا').tap();
  await expectPlayedRange(page, sentences[0]);
  await expect(getSentence(page, 0)).toHaveAttribute('aria-current', 'true');
  await getSentence(page, 1).tap();
  await page.getByTestId('step-next').tap();

  await expect(page.getByTestId('step-next')).toBeDisabled();
  await getSentence(page, 0).getByText('ذَهَبْنَا').tap();
  await expect(page.getByTestId('glossary-card')).toContainText('مَشَيْنَا');
  await getSentence(page, 1).tap();
  await expect(page.getByTestId('step-next')).toBeEnabled();
  expect(await getSpokenWords(), 'only the tapped words').toEqual(['ذَهَبْنَا', 'ذَهَبْنَا']);
});

test("the starter lessons' Arabic and English speech plays from a sentence to its end", async ({
  page,
  database,
  openSteps,
}) => {
  const steps = await database.query(`
    SELECT DISTINCT ON (language) kind, language, media_url, payload - 'listenFirst' - 'textbook' AS payload
    FROM steps JOIN lessons ON lessons.id = steps.lesson_id
    WHERE kind = 'listening' AND source_key IS NOT NULL
    ORDER BY language, grade, source_key`);
  expect(steps.map(({ language }) => language)).toEqual(['ar', 'en']);
  await openSteps(...steps);

  for (const { payload } of steps) {
    const { text } = payload.sentences.at(-1);
    const lastSentence = getSentence(page, payload.sentences.length - 1);
    await expect(lastSentence).toHaveText(text);
    const getSpokenWords = await recordSpokenWords(page);
    await lastSentence.press('Enter');
    await expect(page.getByTestId('step-next')).toBeEnabled();
    await expect(page.getByTestId('listening-notice')).toBeHidden();
    const spokenWords = await getSpokenWords();
    expect(spokenWords[0]).toBe(splitWords(text)[0]);
    expect(spokenWords.at(-1)).toBe(splitWords(text).at(-1));
    await page.getByTestId('step-next').tap();
  }
});
