import type { Page } from '@playwright/test';

/** Solves a floor's first `taskCount` tasks by trying every choice; taps after the correct one have no effect. */
export async function solveTasks(page: Page, taskCount: number): Promise<void> {
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    await page.getByTestId(`task-${taskIndex}`).waitFor();
    await page.getByTestId(/^option-/).evaluateAll(async (choices) => {
      for (const choice of choices) await choice.click();
    });
  }
}
