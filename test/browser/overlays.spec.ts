import { expect, signIn, test } from '../support/browser';
import { buildNumericStep } from '../support/questions';
import { getCenter } from '../support/touch';

test('a tap on the scrim closes the sheet and activates nothing under it', async ({ page, family }) => {
  await signIn(page, family, await family.createChild({ grade: 1 }));
  await page.getByTestId('subject-arabic').tap();
  const downloadButton = page.getByTestId('download-unit-1-1');
  await downloadButton.tap();
  await expect(page.getByTestId('download-sheet')).toBeVisible();

  const { x, y } = await getCenter(page.getByTestId('back-button').last());
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('download-sheet')).toBeHidden();
  await downloadButton.tap();
  await expect(page.getByTestId('download-sheet')).toBeVisible();
});

test('typing continues after a modal returns the focus to a field', async ({ page, startLesson }) => {
  await startLesson({ textbookPageImage: '/media/absent.png', steps: [buildNumericStep()] });
  const input = page.getByTestId('numeric-input');
  await expect(input).toBeFocused();
  await page.keyboard.type('5');
  await page.getByTestId('textbook-button').dispatchEvent('click');
  await expect(input).not.toBeFocused();
  await page.keyboard.press('Escape');
  await expect(input).toBeFocused();
  await page.keyboard.type('6');
  await expect(input).toHaveValue('56');
});
