import { expect } from '../support/browser';
import { buildNarrationStep, buildQuestionStep } from '../support/lessons';
import { test } from '../support/listening';
import { getStep, passSteps } from '../support/player';
import { buildNumericStep } from '../support/questions';

const LONG_PROMPT = 'نقرأ المسألة بتمهّل ثم نفكّر في الحلّ. '.repeat(10);

test.use({ viewport: { width: 360, height: 640 } });

test('a question taller than the screen opens at its start and offers to scroll to the keypad', async ({
  page,
  startLesson,
}) => {
  const payload = { type: 'numericInput', prompt: LONG_PROMPT, hint: 'نعدّ.', correctValue: '5' };
  const { steps } = await startLesson({ steps: [buildQuestionStep(), buildQuestionStep({ payload })] });
  await expect(getStep(page, steps[0]).getByTestId('option-a')).toBeInViewport();
  await expect(getStep(page, steps[0]).getByTestId('scroll-down')).toHaveCount(0);
  await passSteps(page, [steps[0]]);

  const view = getStep(page, steps[1]);
  await expect(view.getByTestId('numeric-input')).toBeFocused();
  await expect(view.getByTestId('key-0')).not.toBeInViewport();
  await view.getByTestId('scroll-down').tap();
  await expect(view.getByTestId('key-0')).toBeInViewport({ ratio: 1 });
  await expect(view.getByTestId('scroll-down')).toHaveCount(0);

  await view.getByTestId('key-0').tap();
  await page.getByTestId('answer-submit').tap();
  await expect(page.getByTestId('feedback-incorrect')).toBeVisible();
  await expect(view.getByTestId('key-0')).toBeInViewport({ ratio: 1 });
  await expect(view.getByTestId('mark-incorrect')).toBeInViewport({ ratio: 1 });
});

test('a mistake shows together with its feedback, and a failed narration with its transcript', async ({
  page,
  startLesson,
}) => {
  const { steps } = await startLesson({
    steps: [
      buildNumericStep({ prompt: LONG_PROMPT, hint: LONG_PROMPT, correctValue: '19/4' }),
      buildNarrationStep({
        narrationAudio: '/media/absent.mp3',
        payload: { transcript: 'نتعلّم اليوم الجمع.', caption: LONG_PROMPT.slice(0, 80) },
      }),
    ],
  });
  const view = getStep(page, steps[0]);
  await view.getByTestId('numeric-input').fill('3/8');
  await view.getByTestId('prompt-text').evaluate((prompt) => prompt.scrollIntoView());
  await page.getByTestId('answer-submit').tap();
  for (const testId of ['feedback-incorrect', 'mark-incorrect', 'key-0'])
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });

  await page.setViewportSize({ width: 320, height: 568 });
  await passSteps(page, [steps[0]]);
  await expect(page.getByTestId('transcript-text')).toBeInViewport({ ratio: 0.99 });
  expect(await page.getByTestId('transcript-text').evaluate((text) => text.translate)).toBe(false);
});

test('a low, wide window shows the step at full height beside the feedback', async ({
  page,
  startLesson,
  buildTextStep,
}) => {
  await page.setViewportSize({ width: 640, height: 360 });
  const { steps } = await startLesson({
    textbookPageImage: '/media/absent.png',
    steps: [buildNumericStep({ hint: LONG_PROMPT }), await buildTextStep()],
  });
  for (const testId of ['key-1', 'answer-submit']) await page.getByTestId(testId).tap();
  for (const testId of ['feedback-incorrect', 'prompt-text', 'key-0', 'player-close', 'step-next'])
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
  await passSteps(page, [steps[0]]);
  for (const testId of [
    'listening-sentence-0',
    'listening-sentence-1',
    'listening-sentence-2',
    'listening-play',
  ])
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.5 });
});
