import { expect, signIn, test } from '../support/browser';
import { setPin, tapVisible, TEST_PIN } from '../support/parent';
import { selectEnglish } from '../support/player';
import { addChild, finishAttempt, insertBankLesson } from '../support/practice';

test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

async function readResult(page) {
  const [percent, points] = await Promise.all(
    ['result-score', 'result-points'].map(async (testId) =>
      parseInt(await page.getByTestId(testId).innerText()),
    ),
  );
  return { percent, points };
}

test('offline, a pupil reaches the class’s lesson, practises on new questions and takes the unit test', async ({
  page,
  context,
  database,
  family,
  insertLesson,
}) => {
  test.slow();
  const lessons = [];
  for (const printedPage of [200, 204, 208])
    lessons.push(
      await insertBankLesson({ database, insertLesson }, { title: `Lesson ${printedPage}`, printedPage }),
    );
  const [weakLesson, , lesson] = lessons;
  const child = await family.createChild();
  await setPin(family);
  await selectEnglish(page);
  await signIn(page, family, child);
  await tapVisible(page, 'subject-mathematics', 'download-unit-1-0', 'download-start');
  await page.getByTestId('download-complete').waitFor();
  await tapVisible(page, 'sheet-close');
  await context.setOffline(true);

  await page.getByTestId('search-input').fill('ص ٢٠٩');
  await expect(page.getByTestId(/^lesson-/)).toHaveText([/Lesson 208.*Locked.*p\. 208/]);
  await tapVisible(page, `lesson-${lesson.id}`, 'class-position-here');
  await page.getByTestId('pin-input').fill('9999');
  await expect(page.getByTestId('pin-error')).toBeVisible();
  await page.getByTestId('pin-input').fill(TEST_PIN);

  const attempts = [];
  async function playAttempt(kind, isMissed) {
    attempts.push({ kind, stepIds: await finishAttempt(page, isMissed), ...(await readResult(page)) });
  }
  await playAttempt('lesson', (stepId) => stepId === lesson.steps[0].id);
  const [firstId, secondId, thirdId, ...bankIds] = lesson.steps.map(({ id }) => id);
  expect(attempts[0]).toMatchObject({
    stepIds: [firstId, expect.anything(), secondId, thirdId],
    percent: 75,
  });
  expect(bankIds).toContain(attempts[0].stepIds[1]);
  for (let count = 0; count < 2; count++) {
    await page.getByTestId('practise-again').tap();
    await playAttempt('practice');
  }
  expect(new Set(attempts.flatMap(({ stepIds }) => stepIds)).size).toBe(4 + 5 + 5);

  await tapVisible(page, 'back-button', 'search-clear', 'unit-test-1-0');
  await playAttempt('test', (stepId) => weakLesson.steps.some(({ id }) => id === stepId));
  await expect(page.getByTestId(/^skill-result-/)).toHaveText([
    /Lesson 2000 of \d/,
    /(\d) of \1/,
    /(\d) of \1/,
  ]);
  await tapVisible(page, `skill-result-${weakLesson.skill.id}`, 'player-close');
  await expect(page.getByTestId('unit-test-1-0')).toContainText(`${attempts[3].percent}%`);

  await context.setOffline(false);
  await expect
    .poll(() =>
      database.query(
        `SELECT kind, lesson_id, step_ids AS "stepIds", round(100 * score)::integer AS percent
         FROM attempts WHERE child_id = $1 ORDER BY started_at`,
        [child.id],
      ),
    )
    .toMatchObject([...attempts.map(({ points, ...attempt }) => attempt), { lesson_id: weakLesson.id }]);
  const progress = await family.api.get(`/children/${child.id}/progress`);
  expect(progress).toMatchObject({
    points: attempts.reduce((sum, { points }) => sum + points, 0),
    classPositions: { mathematics: lesson.id },
    passedLessonIds: [lesson.id],
    recommendations: [{ lessonId: weakLesson.id }],
  });
  const formatMastery = ({ skill }) => `${Math.round(100 * progress.mastery[skill.id])}%`;
  for (const [index, status] of ['Recommended', 'Keep practising', 'Mastered'].entries())
    await expect(page.getByTestId(`lesson-${lessons[index].id}`)).toContainText(
      formatMastery(lessons[index]) + status,
    );
  await expect(page.getByTestId(`lesson-${lesson.id}`)).toContainText('Our class is here');
  await tapVisible(page, 'back-button');
  await expect(page.getByTestId('points-total')).toHaveText(String(progress.points));
});

test('a parent sets the position of a new child, and a long subject opens at that unit', async ({
  page,
  family,
  insertLesson,
}) => {
  const lessons = [];
  for (let index = 0; index < 150; index++)
    lessons.push(await insertLesson({ unit: 100 + Math.floor(index / 10), printedPage: 300 + 2 * index }));
  await signIn(page, family);
  await addChild(page);
  await tapVisible(page, 'class-position-mathematics');
  await page.getByTestId('search-input').fill('۵۰۳');
  await tapVisible(page, `position-option-${lessons[101].id}`, 'positions-close');
  const [child] = await family.api.get('/children');

  await tapVisible(page, `profile-${child.id}`, 'subject-mathematics');
  const getRow = (index) => page.getByTestId(`lesson-${lessons[index].id}`);
  await expect(getRow(0).getByTestId('badge-open')).toBeAttached();
  await expect(getRow(149).getByTestId('badge-locked')).toBeAttached();
  await expect(page.getByTestId('download-unit-1-110')).toBeInViewport({ ratio: 1 });
  await expect(getRow(101)).toBeInViewport({ ratio: 1 });

  await getRow(118).tap();
  await tapVisible(page, 'class-position-here', 'class-position-confirm', 'player-close', 'back-button');
  await tapVisible(page, 'subject-mathematics');
  await expect(getRow(0)).toBeAttached();
  await expect(getRow(118)).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => (await family.api.get(`/children/${child.id}/progress`)).classPositions)
    .toEqual({ mathematics: lessons[118].id });
});
