import { expect, test } from '../support/browser';

test('two Back presses that precede the first popstate stay in the app', async ({ page, startLesson }) => {
  const lesson = await startLesson();
  // The browser merges such presses into one traversal.
  await page.evaluate(() => history.go(-2));
  await expect(page.getByTestId(`lesson-${lesson.id}`)).toBeVisible();
});

test('Back closes one screen a press, adds no history entry, and then leaves the app', async ({
  page,
  startLesson,
}) => {
  const lesson = await startLesson();
  const readEntryKeys = () => page.evaluate(() => navigation.entries().map(({ key }) => key));
  const entryKeys = await readEntryKeys();
  for (const testId of [`lesson-${lesson.id}`, 'switch-profile', 'profile-parent']) {
    await page.goBack();
    await expect(page.getByTestId(testId)).toBeVisible();
  }
  expect(await readEntryKeys()).toEqual(entryKeys);

  await page.goForward();
  await expect(page.getByTestId('profile-parent')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});
