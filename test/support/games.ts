import type { Page } from '@playwright/test';

/** Solves a floor's first `taskCount` tasks by trying every choice; taps after the correct one have no effect. */
export async function solveTasks(page: Page, taskCount: number): Promise<void> {
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    // A locator would poll only twice a second by the time that the next task appears.
    await page.waitForFunction(
      (index) => document.querySelector(`[data-testid="task-${index}"]`),
      taskIndex,
      { polling: 50 },
    );
    await page.getByTestId(/^option-/).evaluateAll(async (choices) => {
      for (const choice of choices) await choice.click();
    });
  }
}
