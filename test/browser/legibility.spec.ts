import { expect, signIn, test } from '../support/browser';
import { listLayoutDefects } from '../support/layout';
import { buildQuestionStep } from '../support/lessons';
import { tapVisible } from '../support/parent';
import { passSteps, selectEnglish } from '../support/player';
import { listHorizontalOverflows, waitForScreen } from '../support/screen-checks';
import { SCREEN_WALKS } from '../support/walks';

test.use({ viewport: { width: 320, height: 568 } });

/** Runs in the page. */
function doubleFontSize() {
  document.addEventListener('readystatechange', () => (document.documentElement.style.fontSize = '200%'));
}

for (const walkName of ['entry', 'pupil', 'parent']) {
  test(`${walkName} screens fit a small phone at 200% text`, async ({
    page,
    server,
    database,
    family,
    insertLesson,
  }) => {
    await page.addInitScript(doubleFontSize);
    await selectEnglish(page);
    await SCREEN_WALKS[walkName](
      { page, server, database, family, insertLesson },
      async (screenName, readyTestId) => {
        await waitForScreen(page, readyTestId);
        expect.soft(await listHorizontalOverflows(page), screenName).toEqual([]);
        expect.soft(await listLayoutDefects(page.locator('body')), screenName).toEqual([]);
      },
    );
  });
}

test('a game shows its choices on a small phone at 200% text', async ({ page, family }) => {
  await page.addInitScript(doubleFontSize);
  await signIn(page, family, await family.createChild({ grade: 1 }));
  await tapVisible(page, 'games-card', 'game-numbers', 'floor-1');
  await expect(page.getByTestId('option-0')).toBeInViewport({ ratio: 0.99 });
});

test('Home keeps a long name whole beside a five-digit total', async ({ page, family, database }) => {
  const child = await family.createChild({ firstName: 'Abdulrahman' });
  await database.query('UPDATE children SET points = 12345 WHERE id = $1', [child.id]);
  await signIn(page, family, child);
  await waitForScreen(page, 'points-total');
  expect(await listLayoutDefects(page.locator('body'))).toEqual([]);
});

test('badges mark the open, locked and passed lessons for a pupil who cannot read', async ({
  page,
  family,
  insertLesson,
}) => {
  const lessons = [await insertLesson({ steps: [buildQuestionStep()] }), await insertLesson()];
  const getBadge = (index, name) =>
    page.getByTestId(`lesson-${lessons[index].id}`).getByTestId(`badge-${name}`);
  await signIn(page, family, await family.createChild());
  await tapVisible(page, 'subject-mathematics');
  await expect(getBadge(1, 'locked')).toBeVisible();
  await getBadge(0, 'open').tap();
  await passSteps(page, lessons[0].steps);
  await expect(page.getByTestId('next-recommended')).toBeInViewport({ ratio: 0.99 });
  await tapVisible(page, 'back-button');
  await expect(getBadge(0, 'passed')).toBeVisible();
  await expect(getBadge(1, 'open')).toBeVisible();
});

test('a small phone shows the marked answer, the hint and Next together', async ({ page, startLesson }) => {
  await selectEnglish(page);
  await startLesson({ textbookPageImage: '/media/absent.png', steps: [buildQuestionStep()] });
  await page.getByTestId('option-b').tap();
  for (const testId of ['option-b', 'guidance-hint', 'step-next'])
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
  const readTop = async (testId) => (await page.getByTestId(testId).boundingBox()).y;
  expect(await readTop('see-in-book')).toBe(await readTop('step-next'));
});

test('a browser without content-visibility hides the prerendered parts', async ({ page, startLesson }) => {
  await page.route(/\.css$/, async (route) => {
    const css = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/css', body: css.replaceAll('content-visibility:', 'unknown:') });
  });
  const { steps } = await startLesson({
    textbookPageImage: '/media/absent.png',
    steps: [buildQuestionStep(), buildQuestionStep()],
  });
  const [firstStep, secondStep] = steps.map(({ id }) => page.getByTestId(`step-${id}`));
  await expect(page.getByTestId('see-in-book')).toBeHidden();
  await firstStep.getByTestId('option-b').tap();
  await expect(page.getByTestId('see-in-book')).toBeVisible();
  await expect(page.getByTestId('player-previous')).toBeHidden();

  await firstStep.getByTestId('option-a').tap();
  await page.getByTestId('step-next').tap();
  await page.getByTestId('player-previous').tap();
  await expect(secondStep).toBeAttached();
  await expect(secondStep).toBeHidden();
});

test('pupil screens wait for the Naskh font, and the Profile picker does not', async ({
  page,
  context,
  family,
}) => {
  let releaseFont;
  const fontRelease = new Promise((resolve) => (releaseFont = resolve));
  await context.route(/NotoNaskhArabic/, (route) => fontRelease.then(() => route.continue()));
  const child = await family.createChild();
  await signIn(page, family);
  await page.getByTestId(`profile-${child.id}`).tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByTestId('switch-profile')).toHaveCount(0);
  releaseFont();
  await expect(page.getByTestId('switch-profile')).toBeVisible();
});
