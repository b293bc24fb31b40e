import { expect, signIn, test } from '../support/browser';
import { buildQuestionStep } from '../support/lessons';
import { selectEnglish } from '../support/player';
import { listHorizontalOverflows, waitForScreen } from '../support/screen-checks';
import { SCREEN_WALKS } from '../support/walks';

test.use({ viewport: { width: 320, height: 568 } });

for (const walkName of ['pupil', 'parent']) {
  test(`${walkName} screens fit a small phone at 200% text`, async ({
    page,
    server,
    database,
    family,
    insertLesson,
  }) => {
    await page.addInitScript(() =>
      document.addEventListener('readystatechange', () => (document.documentElement.style.fontSize = '200%')),
    );
    await selectEnglish(page);
    await SCREEN_WALKS[walkName](
      { page, server, database, family, insertLesson },
      async (screenName, readyTestId) => {
        await waitForScreen(page, readyTestId);
        expect.soft(await listHorizontalOverflows(page), screenName).toEqual([]);
      },
    );
  });
}

test('a small phone shows the marked answer, the hint and Next together', async ({ page, startLesson }) => {
  await selectEnglish(page);
  await startLesson({ textbookPageImage: '/media/absent.png', steps: [buildQuestionStep()] });
  await page.getByTestId('option-b').tap();
  for (const testId of ['option-b', 'guidance-hint', 'step-next'])
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
  const readTop = async (testId) => (await page.getByTestId(testId).boundingBox()).y;
  expect(await readTop('see-in-book')).toBe(await readTop('step-next'));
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
