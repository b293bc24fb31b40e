import { expect, test } from '../support/browser';
import { countLoadedImages, listLayoutDefects } from '../support/layout';
import { buildNarrationStep, buildQuestionStep } from '../support/lessons';
import { addTimings, createToneAudio, observeAudioElements } from '../support/listening-audio';
import { getStep, tapKeys } from '../support/player';
import { listAxeViolations } from '../support/screen-checks';

const APPLE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><circle r="9" fill="red"/></svg>';

test.use({ viewport: { width: 360, height: 640 } });

const buildNumberStep = (payload) =>
  buildQuestionStep({
    payload: { type: 'numericInput', prompt: 'كم؟', hint: 'نعدّ.', correctValue: '5', ...payload },
  });

/** Returns the centre of the first occurrence of `text` in `view`. */
function locateText(view, text) {
  return view.evaluate((root, text) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (!walker.nextNode().data.includes(text));
    const range = document.createRange();
    range.setStart(walker.currentNode, walker.currentNode.data.indexOf(text));
    range.setEnd(walker.currentNode, range.startOffset + text.length);
    const { x, y, width, height } = range.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  }, text);
}

test('a worked example builds up with the voice, and a solution steps through its stages', async ({
  page,
  startLesson,
}) => {
  const audio = createToneAudio(addTimings(['نجمع'], 200_000));
  await page.route('**/media/example.wav', (route) =>
    route.fulfill({ body: audio, contentType: 'audio/wav', headers: { 'Accept-Ranges': 'bytes' } }),
  );
  await observeAudioElements(page);
  const picture = { source: 'column 357 + 128 =' };
  const { steps } = await startLesson({
    steps: [
      buildNarrationStep({
        narrationAudio: '/media/example.wav',
        payload: { heading: 'مِثَالٌ', transcript: 'نجمع.', picture, cuesMs: [60_000, 120_000, 180_000] },
      }),
      buildNumberStep({ solution: 'خمسة.', solutionPicture: { source: 'text 2 + 3 | = 5' } }),
    ],
  });
  const example = getStep(page, steps[0]);
  const seekNarration = (seconds) =>
    page.evaluate((time) => (window.audioElements.at(-1).currentTime = time), seconds);
  await expect(example.getByRole('heading')).toHaveText('مِثَالٌ');
  await expect(example.getByRole('img', { name: '٣٥٧ + ١٢٨ = ٤٨٥' })).toHaveText('٣٥٧١٢٨');
  await page.waitForFunction(() => window.audioElements.at(-1)?.currentTime > 0);
  await seekNarration(61);
  await expect(example.getByTestId('picture')).toHaveText('٣٥٧١٢٨٥١');
  await seekNarration(200);
  await expect(example.getByTestId('picture')).toHaveText('٣٥٧١٢٨٥٨٤١');
  expect(await listAxeViolations(page)).toEqual([]);
  await page.getByTestId('step-next').tap();

  for (const digit of '12') {
    await tapKeys(getStep(page, steps[1]), digit);
    await page.getByTestId('answer-submit').tap();
  }
  const solution = page.getByRole('img', { name: '٢ + ٣، = ٥' });
  await expect(solution).toContainText('= ٥');
  for (const part of [solution, page.getByTestId('picture-next')])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  await page.getByTestId('picture-previous').tap();
  await expect(solution).toHaveText('٢ + ٣');
  await page.getByTestId('picture-next').tap();
  await expect(solution).toContainText('= ٥');
});

test('notation stands as in the books, and a picture whose file fails shows its label until it loads', async ({
  page,
  startLesson,
}) => {
  let isReachable = false;
  await page.route('**/media/apple.svg', (route) =>
    isReachable ? route.fulfill({ body: APPLE_SVG, contentType: 'image/svg+xml' }) : route.abort(),
  );
  const picture = { source: '🍎🍎', emoji: { '🍎': { image: '/media/apple.svg', name: 'تفاحة' } } };
  const { steps } = await startLesson({
    subjectId: 'mathematics',
    steps: [
      buildNumberStep({ prompt: 'اقرأ 12 500 و 7:9 و 48% و 63°', caption: '2 1/3 + √49 + 5^6', picture }),
    ],
  });
  const view = getStep(page, steps[0]);
  await expect(view.getByTestId('picture-failed')).toHaveText('تفاحة (٢)');
  isReachable = true;
  await expect(view.getByTestId('picture-failed')).toHaveCount(0, { timeout: 40_000 });
  await expect.poll(() => countLoadedImages(view)).toBe(2);

  const [prompt, caption] = [view.getByTestId('prompt-text'), view.getByRole('img', { name: /√/ })];
  for (const [container, leftText, rightText] of [
    [prompt, '١٢', '٥٠٠'],
    [prompt, '٩', '٧'],
    [prompt, '٪', '٤٨'],
    [prompt, '°', '٦٣'],
    [caption, '٢', '١'],
    [caption, '٦', '٥'],
  ])
    expect((await locateText(container, leftText)).x, leftText).toBeLessThan(
      (await locateText(container, rightText)).x,
    );
  expect((await caption.getByTestId('math-root').boundingBox()).x).toBeGreaterThan(
    (await locateText(caption, '٤٩')).x,
  );
  expect(await listLayoutDefects(view)).toEqual([]);
});
