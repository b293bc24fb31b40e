import { expect, test } from '../support/browser';
import { buildQuestionStep } from '../support/lessons';
import { getStep, passSteps } from '../support/player';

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
