import type { Page } from '@playwright/test';
import which from 'which';
import { z } from 'zod';
import { readSettings } from '../../server/src/config/settings';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

export function findChromiumPath(): string {
  const { CHROMIUM_PATH } = readSettings(z.object({ CHROMIUM_PATH: z.string().default('chromium') }));
  const executablePath = which.sync(CHROMIUM_PATH, { nothrow: true });
  if (!executablePath)
    throw new Error(`"${CHROMIUM_PATH}" is not an executable. Set CHROMIUM_PATH to Chromium or Chrome.`);
  return executablePath;
}

/** Signs in through the UI and stops at the Profile picker or, given `child`, at that child's Home. */
export async function signIn(
  page: Page,
  family: { email: string; password: string },
  child?: { id: string },
) {
  await page.goto('/app/');
  await page.getByTestId('sign-in-email').fill(family.email);
  await page.getByTestId('sign-in-password').fill(family.password);
  await page.getByTestId('sign-in-submit').click();
  await page.getByTestId('add-child').waitFor();
  if (!child) return;
  await page.getByTestId(`profile-${child.id}`).click();
  await page.getByTestId('subject-arabic').waitFor();
}

/** Opens a lesson from Home, given its row of the `lessons` table. */
export async function openLesson(page: Page, lesson: { id: string; subject_id: string }) {
  await page.getByTestId(`subject-${lesson.subject_id}`).click();
  await page.getByTestId(`lesson-${lesson.id}`).click();
  await page.getByTestId('step-next').waitFor();
}
