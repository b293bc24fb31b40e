import { expect, type Locator, type Page } from '@playwright/test';

export function getStep(page: Page, step: { id: string }): Locator {
  return page.getByTestId(`step-${step.id}`);
}

export async function readItemIds(stepView: Locator): Promise<string[]> {
  await expect(stepView.getByTestId(/^option-/).first()).toBeVisible();
  return stepView
    .getByTestId(/^option-/)
    .evaluateAll((items) => items.map((item) => item.dataset.testid.slice('option-'.length)));
}

export async function tapItems(stepView: Locator, itemIds: Iterable<string>): Promise<void> {
  for (const itemId of itemIds) await stepView.getByTestId(`option-${itemId}`).tap();
}

async function tapRepeatedly(control: Locator, tapCount: number): Promise<void> {
  for (let index = 0; index < tapCount; index++) await control.tap();
}

/** Enters the expected answer of a question, or reaches the goal of a simulation, by touch. */
const SOLVERS = {
  numericInput: (view, { correctValue }) => view.getByTestId('numeric-input').fill(correctValue),
  tapMatch: (view, { correctPairs }) => tapItems(view, correctPairs.flat()),
  async dragOrder(view, { correctOrder }) {
    for (const [index, expectedId] of correctOrder.entries()) {
      const actualId = (await readItemIds(view))[index];
      if (actualId !== expectedId) await tapItems(view, [actualId, expectedId]);
    }
  },
  async microscope(view, { config }) {
    for (const control of ['slide', 'light', `objective-${config.targetObjective}`])
      await view.getByTestId(`microscope-${control}`).tap();
    while (await view.getByTestId('simulation-goal').isHidden())
      await view.getByTestId('microscope-focus-increase').tap();
  },
  async plantWater(view, { config }) {
    await tapRepeatedly(view.getByTestId('plant-sunlight-increase'), 2);
    await tapRepeatedly(view.getByTestId('plant-water'), config.targetDropCount);
  },
  async barChart(view, { config: { categories, tickInterval = 1 } }) {
    for (const [index, { value }] of categories.entries())
      await tapRepeatedly(view.getByTestId(`bar-${index}-increase`), value / tickInterval);
  },
  numberLine(
    view,
    {
      config: {
        start,
        target,
        jumpSizes: [size],
      },
    },
  ) {
    return tapRepeatedly(
      view.getByTestId(`jump-${target > start ? 'forward' : 'back'}-${size}`),
      Math.abs(target - start) / size,
    );
  },
};

/** Completes the displayed step, given its row of the `steps` table, and waits until Next is enabled. */
export async function completeStep(
  page: Page,
  step,
  submitAnswer = (control: Locator): Promise<unknown> => control.tap(),
): Promise<void> {
  const view = getStep(page, step);
  await expect(view).toBeVisible();
  const buttonId = { narration: 'transcript-button', listening: 'listening-play', homeTask: 'home-task-add' }[
    step.kind
  ];
  if (buttonId) await view.getByTestId(buttonId).tap();
  await SOLVERS[step.payload.type]?.(view, step.payload);
  const { correctOptionId } = step.payload;
  if (step.kind === 'question')
    await submitAnswer(
      correctOptionId ? view.getByTestId(`option-${correctOptionId}`) : page.getByTestId('answer-submit'),
    );
  await expect(page.getByTestId('step-next')).toBeEnabled();
}

export async function passSteps(page: Page, steps): Promise<void> {
  for (const step of steps) {
    await completeStep(page, step);
    await page.getByTestId('step-next').tap();
  }
}

/** Runs in the page. Each clip and video loads and starts, then jumps to just before its end. */
export function seekMediaToEnd() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener(
      'playing',
      () => (this.currentTime = Math.max(this.currentTime, this.duration - 0.05)),
      { once: true },
    );
    return play.call(this);
  };
}

export async function selectEnglish(page: Page): Promise<void> {
  await page.goto('/app/');
  await page.getByTestId('language-switch').tap();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
}

export async function readStoredVerdicts(database, step: { id: string }): Promise<boolean[]> {
  const rows = await database.query(
    'SELECT is_correct FROM step_answers WHERE step_id = $1 ORDER BY answered_at',
    [step.id],
  );
  return rows.map((row) => row.is_correct);
}
