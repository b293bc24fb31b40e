import { GAME_FLOORS } from '@sunbula/core';
import { expect, signIn, test } from '../support/browser';
import { solveTasks } from '../support/games';
import { insertRow } from '../support/lessons';
import { tapVisible } from '../support/parent';

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

test('only grade 1 has games, and a finished floor is saved and unlocks the next', async ({
  page,
  family,
}) => {
  const [child, sibling] = [await family.createChild({ grade: 1 }), await family.createChild({ grade: 3 })];
  await signIn(page, family, sibling);
  await expect(page.getByTestId('games-card')).toHaveCount(0);
  for (const testId of ['switch-profile', `profile-${child.id}`, 'games-card', 'game-numbers', 'floor-2'])
    await page.getByTestId(testId).tap();
  await expect(page.getByTestId('floor-2')).toHaveAccessibleName(/يُفتح بعد/);

  await page.getByTestId('floor-1').tap();
  for (let taskIndex = 0; taskIndex < 5; taskIndex++) {
    await page.getByTestId(`task-${taskIndex}`).waitFor();
    const objectCount = await page.getByTestId('countable-object').count();
    await page
      .getByTestId(/^option-/)
      .filter({ hasText: ARABIC_DIGITS[objectCount] })
      .tap();
  }
  await expect
    .poll(() => family.api.get(`/game-results?childId=${child.id}`))
    .toMatchObject([{ gameId: 'numbers', floor: 1, stars: 3, score: 50 }]);
  await page.getByTestId('back-to-tower').tap();
  await page.getByTestId('floor-2').tap();
  await expect(page.getByTestId('task-0')).toContainText('الأكبر');
});

test('a letters floor is played offline and its result is sent on reconnect', async ({
  page,
  context,
  family,
}) => {
  const child = await family.createChild({ grade: 1 });
  await signIn(page, family, child);
  for (const testId of ['games-card', 'game-letters', 'floor-1']) await page.getByTestId(testId).tap();
  await context.setOffline(true);

  await solveTasks(page, 8);
  await expect(page.getByTestId('stars-summary')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => family.api.get(`/game-results?childId=${child.id}`))
    .toMatchObject([{ gameId: 'letters', floor: 1 }]);
});

test('the top floor ends with a trophy, which stays on the tower', async ({ page, family, database }) => {
  const child = await family.createChild({ grade: 1 });
  const floors = GAME_FLOORS.numbers;
  for (let floor = 1; floor < floors.length; floor++)
    await insertRow(database, 'game_results', {
      childId: child.id,
      gameId: 'numbers',
      floor,
      stars: 2,
      score: 30,
    });
  await signIn(page, family, child);
  await tapVisible(page, 'games-card', 'game-numbers', `floor-${floors.length}`);
  await expect(page.getByTestId('tower-trophy')).toHaveCount(0);
  await solveTasks(page, floors.at(-1).generateTasks(Math.random).length);
  await expect(page.getByTestId('stars-summary').getByTestId('tower-trophy')).toBeVisible();
  await tapVisible(page, 'back-to-tower');
  await expect(page.getByTestId('tower-trophy')).toBeInViewport({ ratio: 0.99 });
});
