import { expect, type Page } from '@playwright/test';
import { hash } from 'bcryptjs';
import { buildAnswer, type TestFamily } from './api-client';
import { CORRECT_ANSWER, INCORRECT_ANSWER } from './lessons';
import { insertBankLesson } from './practice';

export const TEST_PIN = '0427';

export async function setPin(family: TestFamily, pin = TEST_PIN): Promise<void> {
  await family.api.put('/family/pin', { pinHash: await hash(pin, 4), password: family.password });
}

/** Opens the dashboard from the Profile picker. */
export async function openDashboard(page: Page, pin = TEST_PIN): Promise<void> {
  await page.getByTestId('profile-parent').tap();
  await page.getByTestId('pin-input').fill(pin);
  await expect(page.getByTestId('parent-dashboard')).toBeVisible();
}

export async function submitPinForm(
  page: Page,
  pin: string,
  password: string,
  repeatedPin = pin,
): Promise<void> {
  await page.getByTestId('pin-new').fill(pin);
  await page.getByTestId('pin-repeat').fill(repeatedPin);
  await page.getByTestId('pin-password').fill(password);
  await page.getByTestId('pin-submit').tap();
}

/** Taps `testIds` in order. Screens under the top one keep their elements in the DOM. */
export async function tapVisible(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).tap();
}

/** Goes back from the Result summary, through Subject, to Home. */
export async function leaveResult(page: Page): Promise<void> {
  await page.getByTestId('result-summary').getByTestId('back-button').tap();
  await expect(page.getByTestId('result-summary')).toHaveCount(0);
  await tapVisible(page, 'back-button');
}

/** Leaves `child` at 53% in a completed lesson whose last question was missed, and with a test result. */
export async function createStuckLesson(fixtures, { id: childId, grade }) {
  const lesson = await insertBankLesson(fixtures, { grade, title: 'الجمع ضمن ٩' });
  const nextLesson = await fixtures.insertLesson({ grade });
  const attempt = await fixtures.family.startAttempt(childId, lesson.id);
  const answers = [CORRECT_ANSWER, CORRECT_ANSWER, INCORRECT_ANSWER];
  await attempt.sendAnswers(answers.map((answer, index) => buildAnswer(lesson.steps[index].id, answer)));
  await attempt.complete({ minutes: 9 });
  await (await fixtures.family.startAttempt(childId, lesson.id, { kind: 'test' })).complete();
  return { lesson, nextLesson, attempt };
}
