import { expect, type Locator, type Page } from '@playwright/test';
import { solveSimulation } from './simulations';
import {
  createGlyphModel,
  findEntrySeparator,
  layOutColumns,
  listModelStrokes,
  compactStrokes,
} from '@sunbula/core';
import { touchPath } from './touch';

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

export async function tapKeys(stepView: Locator, keyIds: Iterable<string>): Promise<void> {
  for (const keyId of keyIds) await stepView.getByTestId(`key-${keyId}`).tap();
}

/** Draws `strokes`, in hundredths of the tracing board. */
export async function drawStrokes(stepView: Locator, strokes: number[][][]): Promise<void> {
  const surface = stepView.getByTestId('tracing-surface');
  for (const stroke of compactStrokes(strokes, 6)) {
    await surface.scrollIntoViewIfNeeded();
    const { x, y, width } = await surface.boundingBox();
    await touchPath(
      stepView.page(),
      stroke.map((point) => ({ x: x + (point[0] * width) / 100, y: y + (point[1] * width) / 100 })),
    );
  }
}

/** Enters the expected answer of a question by touch. */
const SOLVERS = {
  numericInput: (view, { correctValue }) => view.getByTestId('numeric-input').fill(correctValue),
  async tapMatch(view, { correctPairs, layout }) {
    if (layout !== 'diagram') return tapItems(view, correctPairs.flat());
    for (const [labelId, regionId] of correctPairs) {
      // A pin stands beside its region's point, which another pin may cover.
      await view
        .getByTestId(`option-${regionId}`)
        .getByText(/^\p{Nd}$/u)
        .tap();
      await tapItems(view, [labelId]);
    }
  },
  fillBlanks: (view, { correctTileIds }) => tapItems(view, correctTileIds),
  tapTargets: (view, { correctTargetIds }) => tapItems(view, correctTargetIds),
  async columnArithmetic(view, question) {
    const layout = layOutColumns(question);
    await tapKeys(
      view,
      layout.entryCells.map(({ text }) => text),
    );
    const separator = findEntrySeparator(layout);
    if (separator) await tapKeys(view, Array(layout.columnCount - 2 - separator.column).fill('separator'));
  },
  async tracing(view, { glyph }) {
    const strokes = listModelStrokes(createGlyphModel(glyph));
    await drawStrokes(view, strokes);
    await expect(view.getByTestId('tracing-phase-write')).toBeVisible();
    await drawStrokes(view, strokes);
  },
  async dragOrder(view, { correctOrder }) {
    for (const [index, expectedId] of correctOrder.entries()) {
      const actualId = (await readItemIds(view))[index];
      if (actualId !== expectedId) await tapItems(view, [actualId, expectedId]);
    }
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
  const buttonId = { narration: 'transcript-button', homeTask: 'home-task-add' }[step.kind];
  if (buttonId) await view.getByTestId(buttonId).tap();
  // A text of grade 1 starts by itself, and a tap would then pause it.
  if (step.kind === 'listening')
    await view
      .getByTestId('listening-play')
      .evaluate((button) => /إيقاف|Pause/.test(button.ariaLabel) || button.click());
  if (step.kind === 'simulation') await solveSimulation(view, step.payload);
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
