import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/browser';
import { selectEnglish } from '../support/player';

async function addChild(page, firstName, grade) {
  await page.getByTestId('child-first-name').fill(firstName);
  await page.getByTestId(`choice-grade-${grade}`).tap();
  await page.getByTestId('nickname-suggestion').first().tap();
  await page.getByTestId('child-submit').tap();
  await page.getByTestId('positions-close').tap();
  await page
    .getByTestId(/^profile-/)
    .filter({ hasText: firstName })
    .tap();
  await page.getByTestId('subject-arabic').waitFor();
}

const readSubjectIds = (page) =>
  page
    .getByTestId(/^subject-/)
    .evaluateAll((tiles) => tiles.map((tile) => tile.dataset.testid.slice('subject-'.length)));

test('a new family adds two children, and each Home shows the subjects of its grade', async ({ page }) => {
  await page.goto('/app/');
  await page.getByTestId('sign-up-link').tap();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.getByTestId('sign-up-name').fill('أم يوسف');
  await page.getByTestId('sign-up-email').fill(` ${randomUUID()}@Example.test `);
  await page.getByTestId('sign-up-password').fill('short');
  await page.getByTestId('sign-up-submit').tap();
  await expect(page.getByRole('alert')).toContainText('٨ أحرف');
  await page.getByTestId('sign-up-password').fill('long-enough');
  await page.getByTestId('sign-up-submit').tap();

  await addChild(page, 'سلمى', 2);
  expect(await readSubjectIds(page)).toEqual(['arabic', 'mathematics', 'english', 'islamic']);

  await page.getByTestId('switch-profile').tap();
  await page.getByTestId('add-child').tap();
  await addChild(page, 'يوسف', 5);
  expect(await readSubjectIds(page)).toEqual([
    'arabic',
    'mathematics',
    'english',
    'islamic',
    'science',
    'social',
  ]);
});

test('sign-in keeps what was typed after a 401, no connection and the timeout', async ({ page, family }) => {
  await selectEnglish(page);
  await page.getByTestId('sign-in-email').fill(family.email);
  await page.getByTestId('sign-in-password').fill('incorrect-password');
  const failures = [
    [(route) => route.abort(), 'Could not connect'],
    [(route) => route.continue(), 'Wrong email or password'],
    [() => undefined, 'Could not connect'],
  ];
  for (const [handleRoute, expectedMessage] of failures) {
    await page.route('**/auth/signin', handleRoute);
    await page.getByTestId('sign-in-submit').tap();
    await expect(page.getByTestId('form-error')).toContainText(expectedMessage);
    await expect(page.getByTestId('sign-in-email')).toHaveValue(family.email);
    await expect(page.getByTestId('sign-in-password')).toHaveValue('incorrect-password');
  }
});
