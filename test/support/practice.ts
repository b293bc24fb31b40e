import { expect, type Page } from '@playwright/test';
import { buildQuestionStep, insertSkill } from './lessons';
import { tapVisible } from './parent';

/** Adds a grade 2 child from the Profile picker, and stops at the step that asks for the class positions. */
export async function addChild(page: Page): Promise<void> {
  await page.getByTestId('add-child').tap();
  await page.getByTestId('child-first-name').fill('سلمى');
  await page.getByTestId('nickname-suggestion').first().tap();
  await tapVisible(page, 'choice-grade-2', 'child-submit');
}

/** Publishes a lesson with one skill, whose questions all have the correct option `a`. */
export async function insertBankLesson(
  { database, insertLesson },
  { questionCount = 3, bankSize = 12, ...lesson },
) {
  const { subjectId = 'mathematics', grade = 2, title } = lesson;
  const skill = await insertSkill(database, { subjectId, grade, title: `مهارة ${title}` });
  const steps = Array.from({ length: questionCount + bankSize }, (_, index) =>
    buildQuestionStep({ skillId: skill.id, isBankQuestion: index >= questionCount }),
  );
  return { ...(await insertLesson({ ...lesson, steps })), skill };
}

/** Plays the open attempt to its Result and returns the ids of its questions. */
export async function finishAttempt(page: Page, isMissed = (_stepId: string) => false): Promise<string[]> {
  const stepIds: string[] = [];
  const view = page.getByTestId(/^step-[\da-f]{8}-|^result-summary$/).filter({ visible: true });
  await page.getByTestId('step-next').waitFor();
  for (;;) {
    const testId = await view.first().getAttribute('data-testid');
    if (testId === 'result-summary') return stepIds;
    const step = page.getByTestId(testId);
    stepIds.push(testId.slice('step-'.length));
    if (isMissed(stepIds.at(-1))) await step.getByTestId('option-b').tap();
    await step.getByTestId('option-a').tap();
    await page.getByTestId('step-next').tap();
    await expect(step).not.toBeInViewport();
  }
}
