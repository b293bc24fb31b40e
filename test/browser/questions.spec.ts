import { expect, test } from '../support/browser';
import { buildQuestionStep } from '../support/lessons';
import {
  completeStep,
  getStep,
  passSteps,
  readItemIds,
  readStoredVerdicts,
  selectEnglish,
  tapItems,
} from '../support/player';
import { buildMatchStep, buildNumericStep, buildOrderStep } from '../support/questions';
import { dragFingers, getCenter } from '../support/touch';

test('an incorrect option shows its feedback and the hint, then the solution; a double tap is one answer', async ({
  page,
  database,
  startLesson,
}) => {
  const payload = { ...buildQuestionStep().payload, solution: 'اثنان وثلاثة خمسة.' };
  payload.options.push({ id: 'c', text: '٦' });
  const {
    steps: [step],
  } = await startLesson({ steps: [buildQuestionStep({ payload })] });

  await page.getByTestId('option-b').dblclick();
  await expect(page.getByTestId('feedback-incorrect')).toContainText('طرحنا، والمطلوب أن نجمع.');
  await expect(page.getByTestId('guidance-hint')).toHaveText(payload.hint);
  await expect(page.getByTestId('option-b').getByTestId('mark-incorrect')).toBeVisible();
  await expect(page.getByTestId('step-next')).toBeDisabled();
  await expect.poll(() => readStoredVerdicts(database, step)).toEqual([false]);

  await page.getByTestId('option-c').tap();
  await expect(page.getByTestId('guidance-solution')).toHaveText(payload.solution);
  await tapItems(getStep(page, step), 'ab');
  await expect(page.getByTestId('feedback-correct')).toContainText('٥');
  await expect.poll(() => readStoredVerdicts(database, step)).toEqual([false, false, true]);
});

test('invalid numbers prompt without costing the first try, from a hardware keyboard', async ({
  page,
  database,
  startLesson,
}) => {
  const {
    steps: [step],
  } = await startLesson({
    steps: [buildNumericStep({ prompt: 'نبسّط 4/8', correctValue: '1/2', requiredFormat: 'reducedFraction' })],
  });
  await expect(page.getByTestId('prompt-text').getByTestId('stacked-fraction')).toHaveText('٤٨');
  await expect(page.getByTestId('numeric-input')).toBeFocused();
  for (const [value, expectedPrompt] of [
    ['-', 'أكمل كتابته'],
    ['25%', 'العدد فقط'],
    ['2/4', 'أبسط صورة'],
  ]) {
    await page.keyboard.type(`${value}\n`);
    await expect(page.getByTestId('answer-prompt')).toContainText(expectedPrompt);
    await page.getByTestId('numeric-input').clear();
  }
  await page.keyboard.type('۱/2\n');
  await expect.poll(() => readStoredVerdicts(database, step)).toEqual([true]);
});

test('an Arabic prompt with an English word stays right to left in the English interface', async ({
  page,
  startLesson,
}) => {
  await selectEnglish(page);
  await startLesson({ subjectId: 'arabic', steps: [buildNumericStep({ prompt: 'خصم 25% على Apple!' })] });
  const x = await page.getByTestId('prompt-text').evaluate(({ firstChild: textNode }) => {
    const range = document.createRange();
    return Object.fromEntries(
      [...textNode.data].map((character, index) => {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + 1);
        return [character, range.getBoundingClientRect().x];
      }),
    );
  });
  expect([...'خ25Ae!'].sort((left, right) => x[left] - x[right]).join('')).toBe('!Ae25خ');
  expect(x['خ']).toBeGreaterThan(320);
});

for (const [direction, overrides] of [
  ['rtl', {}],
  ['ltr', { prompt: 'Solve this.' }],
]) {
  test(`every question type is corrected and completed by touch, ${direction}`, async ({
    page,
    startLesson,
  }) => {
    if (direction === 'ltr') await selectEnglish(page);
    const { steps } = await startLesson({
      steps: [
        buildQuestionStep({ payload: { ...buildQuestionStep().payload, ...overrides } }),
        buildNumericStep({ ...overrides, commonErrors: [{ value: '15', feedback: 'جمعنا.' }] }),
        buildOrderStep(overrides),
        buildMatchStep(overrides),
      ],
    });
    const [, numericView, orderView, matchView] = steps.map((step) => getStep(page, step));
    const checkAnswer = () => page.getByTestId('answer-submit').tap();
    await passSteps(page, steps.slice(0, 1));

    for (const digit of '15') await numericView.getByTestId(`key-${digit}`).tap();
    await checkAnswer();
    await expect(page.getByTestId('feedback-incorrect')).toContainText('جمعنا.');
    for (const key of ['5', '9', 'backspace', '6']) await numericView.getByTestId(`key-${key}`).tap();
    await expect(page.getByTestId('numeric-input')).toHaveValue(direction === 'rtl' ? '٥٦' : '56');
    await checkAnswer();
    await page.getByTestId('step-next').tap();

    const [first, second, third] = await readItemIds(orderView);
    const [from, to] = await Promise.all(
      [first, third].map((id) => getCenter(orderView.getByTestId(`option-${id}`))),
    );
    expect(from.x > to.x).toBe(direction === 'rtl');
    await dragFingers(page, [from, to]);
    await expect.poll(() => readItemIds(orderView)).toEqual([second, third, first]);
    for (const id of 'ccaa')
      await orderView.getByTestId(`option-${id}`).press(direction === 'rtl' ? 'ArrowRight' : 'ArrowLeft');
    expect(await readItemIds(orderView)).toEqual([...'acb']);
    await checkAnswer();
    await expect(orderView.getByTestId('mark-incorrect')).toHaveCount(2);
    await expect(orderView.getByTestId('option-a').getByTestId('mark-correct')).toBeVisible();
    await passSteps(page, [steps[2]]);

    await tapItems(matchView, 'ay');
    await matchView.getByTestId('match-undo').tap();
    await checkAnswer();
    await expect(page.getByTestId('answer-prompt')).toBeVisible();
    await tapItems(matchView, 'axbzyc');
    await checkAnswer();
    await expect(matchView.getByTestId('link-incorrect')).toHaveCount(2);
    await expect(matchView.getByTestId('link-correct')).toHaveCount(1);
    await completeStep(page, {
      ...steps[3],
      payload: { ...steps[3].payload, correctPairs: [[...'by'], [...'cz']] },
    });

    await page.getByTestId('step-next').tap();
    await expect(page.getByTestId('result-points')).toHaveText(direction === 'rtl' ? '٢٥' : '25');
    await expect(page.getByTestId('missed-question')).toHaveCount(3);
  });
}
