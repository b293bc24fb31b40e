import { expect, signIn, test } from '../support/browser';
import { buildQuestionStep } from '../support/lessons';
import { NEEDS_INTERNET } from '../support/offline';
import { getStep, passSteps, readItemIds, readStoredVerdicts, tapItems } from '../support/player';
import { buildNumericStep } from '../support/questions';

test.use({ viewport: { width: 360, height: 640 } });

function buildChoiceStep(createOption: (id: string) => object) {
  const options = [...'abcdef'].map((id) => ({ id, ...createOption(id) }));
  return buildQuestionStep({ payload: { ...buildQuestionStep().payload, options } });
}

test('a pupil can answer again after an incorrect try', async ({ page, database, startLesson }) => {
  const {
    steps: [numericStep, audioStep, tallStep],
  } = await startLesson({
    steps: [
      buildNumericStep(),
      buildChoiceStep((id) => ({ audio: `/media/${id}.mp3` })),
      buildChoiceStep((id) => ({ text: `جملة تملأ السطر ${id}` })),
    ],
  });

  await test.step('the keypad enters a number that starts with the incorrect one', async () => {
    for (const testId of ['key-5', 'answer-submit', 'key-5', 'key-6']) await page.getByTestId(testId).tap();
    await expect(page.getByTestId('numeric-input')).toHaveValue('٥٦');
    await passSteps(page, [numericStep]);
  });

  await test.step('the solution numbers an audio-only card as the question does', async () => {
    const correctIndex = (await readItemIds(getStep(page, audioStep))).indexOf('a');
    await tapItems(getStep(page, audioStep), 'bc');
    await expect(page.getByTestId('expected-answer')).toContainText('١٢٣٤٥٦'[correctIndex]);
    await passSteps(page, [audioStep]);
  });

  await test.step('the feedback moves no other option under a double tap', async () => {
    const view = getStep(page, tallStep);
    const incorrectId = (await readItemIds(view)).find((id) => id !== 'a');
    const isSameOption = await view.getByTestId(`option-${incorrectId}`).evaluate(async (option) => {
      const { x, y, width, height } = option.getBoundingClientRect();
      option.click();
      // The page's timers fire in order, so a loaded machine cannot stretch this interval past the app's.
      await new Promise((resolve) => setTimeout(resolve, 200));
      return option.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
    expect(isSameOption).toBe(true);
    await expect.poll(() => readStoredVerdicts(database, tallStep)).toEqual([false]);
  });
});

test('Retry downloads the signed-in chunk again after a failure', async ({ page, family }) => {
  await page.route(/FamilyNavigator/, (route) => route.abort(), { times: 1 });
  const retryButton = page.getByTestId('error-state').filter({ hasText: NEEDS_INTERNET }).getByRole('button');
  await Promise.all([signIn(page, family), retryButton.tap()]);
  await expect(page.getByTestId('profile-parent')).toBeVisible();
});

test('a key pressed before the marks of an incorrect try render starts a new answer', async ({
  page,
  startLesson,
}) => {
  await startLesson({ steps: [buildNumericStep()] });
  await page.getByTestId('key-1').tap();
  await page.evaluate(async () => {
    for (const testId of ['answer-submit', 'key-5']) {
      document.querySelector(`[data-testid="${testId}"]`).click();
      // React renders the urgent update in a microtask, and the deferred one in a later task.
      await Promise.resolve();
    }
  });
  await expect(page.getByTestId('numeric-input')).toHaveValue('٥');
});
