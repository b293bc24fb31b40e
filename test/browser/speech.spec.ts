import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PHRASE_INDEX_PATH } from '@sunbula/runtime';
import { readInterfaceAreas } from '../../content/src/audio/interface-clips';
import { formatQuranQuotation } from '../../content/src/lesson-file/quran';
import { expect, signIn, test } from '../support/browser';
import { buildNarrationStep, buildQuestionStep } from '../support/lessons';
import { addTimings, createToneAudio } from '../support/listening-audio';
import { restartOffline } from '../support/offline';
import { getStep, passSteps, tapItems } from '../support/player';

const VERSES = formatQuranQuotation('112:1-2', { hasCitation: true });
const TONE = createToneAudio(addTimings(['tone'], 200));

test.use({ serviceWorkers: 'allow' });

/** Returns a function that lists the URL of each clip that has started to sound. */
async function observePlayedUrls(page) {
  await page.context().addInitScript(`
    window.playedUrls = [];
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        this.addEventListener('playing', () => playedUrls.push(source), { once: true });
      }
    };`);
  return (currentPage = page) => currentPage.evaluate('playedUrls');
}

test("an unspoken prompt and its feedback are read by the device's local voice, without the verse", async ({
  page,
  startLesson,
}) => {
  await page.addInitScript(`
    window.utterances = [];
    window.SpeechSynthesisUtterance = class {};
    Object.assign(speechSynthesis, {
      getVoices: () => [
        { voiceURI: 'remote Arabic', lang: 'ar-SA', localService: false },
        { voiceURI: 'local Arabic', lang: 'ar-001', localService: true },
        { voiceURI: 'remote English', lang: 'en-US', localService: false },
      ],
      speak: (utterance) => utterances.push(utterance),
      cancel: () => Object.assign(utterances.at(-1), { isCancelled: true }).onerror({}),
    });`);
  const prompts = [`ما معنى ${VERSES}`, 'What is this?'];
  const { steps } = await startLesson({
    grade: 3,
    steps: prompts.map((prompt) =>
      buildQuestionStep({ payload: { ...buildQuestionStep().payload, prompt } }),
    ),
  });
  const readUtterances = () =>
    page.evaluate('utterances.map((item) => [item.voice.voiceURI, item.text, !!item.isCancelled])');

  await getStep(page, steps[0]).getByTestId('prompt-read-aloud').tap();
  await expect.poll(readUtterances).toEqual([['local Arabic', 'ما معنى', false]]);
  await expect(getStep(page, steps[0]).getByTestId('verse-frame').getByRole('button')).toHaveCount(0);
  await tapItems(getStep(page, steps[0]), ['b']);
  await page.getByTestId('feedback-read-aloud').tap();
  await expect.poll(readUtterances).toEqual([
    ['local Arabic', 'ما معنى', true],
    ['local Arabic', expect.stringContaining('طرحنا'), expect.any(Boolean)],
  ]);

  await tapItems(getStep(page, steps[0]), ['a']);
  await page.getByTestId('step-next').tap();
  await expect(getStep(page, steps[1]).getByTestId('prompt-text')).toBeVisible();
  await expect(getStep(page, steps[1]).getByTestId('prompt-read-aloud')).toHaveCount(0);
  expect((await readUtterances())[1][2]).toBe(true);
});

test('a recitation plays verse by verse and repeats; without one, no button is under a verse', async ({
  page,
  server,
  startLesson,
}) => {
  const readPlayedUrls = await observePlayedUrls(page);
  // Without a file cache, clips keep their URLs.
  await page.addInitScript('delete window.caches');
  const [first, second, narrationAudio] = await Promise.all(
    ['verse-1', 'verse-2', 'explanation'].map((name) => server.addMediaFile(`${name}.wav`, TONE)),
  );
  const recitations = [
    { citation: /\[(.*)\]/.exec(VERSES)[1], verses: [{ audio: first }, { audio: second }] },
  ];
  const { steps } = await startLesson({
    steps: [
      { caption: formatQuranQuotation('1:2', { hasCitation: true }) },
      { caption: VERSES, recitations },
    ].map((payload) => buildNarrationStep({ narrationAudio, payload: { transcript: 'نتلو.', ...payload } })),
  });
  const readVerseNumbers = async () =>
    (await readPlayedUrls()).map((url) => /verse-(\d)/.exec(url)?.[1]).join('');

  const frameBox = await getStep(page, steps[0]).getByTestId('verse-frame').boundingBox();
  for (const button of await getStep(page, steps[0]).getByRole('button').all())
    expect((await button.boundingBox()).y).toBeLessThan(frameBox.y);
  await passSteps(page, steps.slice(0, 1));

  await page.getByTestId('recitation-play').tap();
  await expect.poll(readVerseNumbers).toBe('12');
  await expect(page.getByTestId('recitation-play')).toHaveText(/التلاوة/);
  await page.getByTestId('recitation-repeat').tap();
  await page.getByTestId('verse-1').tap();
  await expect.poll(readVerseNumbers).toMatch(/^1222+$/);
});

test("an operator's letter recordings play in the game, also offline after a restart", async ({
  page,
  server,
  family,
}) => {
  const readPlayedUrls = await observePlayedUrls(page);
  const file = { url: await server.addMediaFile('letter.wav', TONE), byteSize: TONE.length };
  const { phrases } = readInterfaceAreas().find(({ name }) => name === 'letters');
  const indexPath = path.join(server.mediaDirectory, PHRASE_INDEX_PATH);
  mkdirSync(path.dirname(indexPath), { recursive: true });
  writeFileSync(
    indexPath,
    JSON.stringify(Object.fromEntries(phrases.map(({ key }) => [`letters/${key}`, file]))),
  );
  try {
    const child = await family.createChild({ grade: 1 });
    await signIn(page, family, child);
    await expect
      .poll(() => page.evaluate("caches.match('/file-cache/phrase-recordings.json').then(Boolean)"))
      .toBe(true);
    const offlinePage = await restartOffline(page);
    for (const testId of [`profile-${child.id}`, 'games-card', 'game-letters', 'floor-1'])
      await offlinePage.getByTestId(testId).tap();
    await expect
      .poll(() => readPlayedUrls(offlinePage), { timeout: 30_000 })
      .toContainEqual(expect.stringMatching(/^blob:/));
  } finally {
    rmSync(indexPath);
  }
});
