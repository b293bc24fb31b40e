import { drawPicture } from '@sunbula/core/pictures';
import { expect, openLesson, signIn, test } from '../support/browser';
import { countLoadedImages, listLayoutDefects } from '../support/layout';
import { completeStep, getStep, seekMediaToEnd } from '../support/player';

const CORE_SUBJECT_IDS = ['arabic', 'english', 'islamic', 'mathematics'];
const SUBJECT_IDS_BY_GRADE = {
  1: CORE_SUBJECT_IDS,
  2: CORE_SUBJECT_IDS,
  3: [...CORE_SUBJECT_IDS, 'science'],
  4: [...CORE_SUBJECT_IDS, 'science'],
  5: [...CORE_SUBJECT_IDS, 'science', 'social'],
  6: [...CORE_SUBJECT_IDS, 'science', 'social'],
};

test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

/** Lists the pictures that a step shows without a tap. */
function listImageUrls({ payload }) {
  const itemKeys = ['keyWords', 'options', 'items', 'sourceItems', 'targetItems', 'targets'];
  return [payload, ...itemKeys.flatMap((key) => payload[key] ?? [])].flatMap(({ picture, image }) =>
    picture ? drawPicture(picture).images.map(({ url }) => url) : (image ?? []),
  );
}

async function checkAndPassStep(page, step, label) {
  const view = getStep(page, step);
  if (step.kind === 'question')
    await expect(
      view.getByTestId(/^(option-|key-|tracing-surface$|scroll-down$)/).last(),
      `${label}: the last card or key, or the button that scrolls to it`,
    ).toBeInViewport();
  await completeStep(page, step);
  await expect.poll(() => countLoadedImages(view), `${label}: pictures`).toBe(listImageUrls(step).length);
  expect.soft(await listLayoutDefects(view), `${label}: layout`).toEqual([]);
  await page.getByTestId('step-next').tap();
}

for (const [grade, expectedSubjectIds] of Object.entries(SUBJECT_IDS_BY_GRADE)) {
  test(`a grade ${grade} pupil completes the first lesson of every subject on a small phone`, async ({
    page,
    database,
    family,
  }) => {
    test.slow();
    const lessons = await database.query(
      `SELECT DISTINCT ON (subject_id) * FROM lessons WHERE grade = $1 AND source_key IS NOT NULL
       ORDER BY subject_id, semester, unit, sort_order`,
      [grade],
    );
    expect(lessons.map((lesson) => lesson.subject_id)).toEqual(expectedSubjectIds);
    const child = await family.createChild({ grade: Number(grade) });
    await page.addInitScript(seekMediaToEnd);
    await signIn(page, family, child);

    for (const lesson of lessons) {
      const steps = await database.query(
        'SELECT * FROM steps WHERE lesson_id = $1 AND NOT is_bank_question ORDER BY sort_order',
        [lesson.id],
      );
      await openLesson(page, lesson);
      for (const [index, step] of steps.entries())
        await checkAndPassStep(page, step, `${lesson.source_key}, step ${index + 1}`);

      const summary = page.getByTestId('result-summary');
      expect.soft(await listLayoutDefects(summary), `${lesson.source_key}, result: layout`).toEqual([]);
      const questionCount = steps.filter(({ kind }) => kind === 'question').length;
      await expect
        .poll(() =>
          database.query(
            'SELECT status, correct, total, score FROM attempts WHERE child_id = $1 AND lesson_id = $2',
            [child.id, lesson.id],
          ),
        )
        .toEqual([{ status: 'completed', correct: questionCount, total: questionCount, score: 1 }]);

      const backButton = page.getByTestId('back-button').filter({ visible: true });
      await backButton.tap();
      await expect(summary).toBeHidden();
      await backButton.tap();
    }
  });
}
