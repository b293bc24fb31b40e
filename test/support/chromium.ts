import type { Page } from '@playwright/test';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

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

/** Backgrounds the app and returns to it. A headless page never changes its visibility itself. */
export async function cycleVisibility(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, visibilityState);
  }
}
