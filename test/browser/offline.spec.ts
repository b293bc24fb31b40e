import type { Page } from '@playwright/test';
import { expect, openLesson, signIn, test } from '../support/browser';
import { buildNarrationStep, buildQuestionStep, insertSkill } from '../support/lessons';
import { addLessonMedia, NEEDS_INTERNET, restartOffline } from '../support/offline';
import { getStep, tapItems } from '../support/player';

test.use({ serviceWorkers: 'allow' });

async function answerStep(page: Page, step: { id: string }, optionIds = ['a']): Promise<void> {
  for (const optionId of optionIds) {
    await tapItems(getStep(page, step), [optionId]);
    await expect(
      page.getByTestId(optionId === 'a' ? 'feedback-correct' : 'feedback-incorrect'),
    ).toBeVisible();
  }
  await page.getByTestId('step-next').tap();
}

async function listAnsweredStepIds(database, child: { id: string }): Promise<string[]> {
  const rows = await database.query(
    `SELECT step_id FROM step_answers JOIN attempts ON attempts.id = attempt_id
     WHERE child_id = $1 ORDER BY sequence_number`,
    [child.id],
  );
  return rows.map((row) => row.step_id);
}

const buildQuestionSteps = (length: number, overrides = {}) =>
  Array.from({ length }, () => buildQuestionStep(overrides));

test('acceptance check 11: three answers given offline reach the database once each', async ({
  page,
  context,
  database,
  family,
  insertLesson,
}) => {
  const lesson = await insertLesson({ steps: buildQuestionSteps(4) });
  const answeredSteps = lesson.steps.slice(0, 3);
  const child = await family.createChild();
  await signIn(page, family, child);
  await openLesson(page, lesson);

  await context.setOffline(true);
  for (const step of answeredSteps) await answerStep(page, step);
  await expect(page.getByTestId('offline-banner')).toHaveText('محفوظ على هذا الجهاز');
  expect(await listAnsweredStepIds(database, child)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  expect(await listAnsweredStepIds(database, child)).toEqual(answeredSteps.map(({ id }) => id));
});

test('two siblings learn for a whole day offline, and everything reaches the server once', async ({
  page: onlinePage,
  context,
  server,
  database,
  family,
  insertLesson,
}) => {
  const lessons = [];
  let skill;
  for (const baseName of ['first', 'الدرس الثاني']) {
    const { audioUrl, imageUrl } = await addLessonMedia(server, baseName);
    skill = await insertSkill(database, { prerequisiteSkillId: skill?.id });
    const narration = buildNarrationStep({
      narrationAudio: audioUrl,
      payload: { transcript: 'نجمع.', image: imageUrl },
    });
    lessons.push(await insertLesson({ steps: [narration, ...buildQuestionSteps(2, { skillId: skill.id })] }));
  }
  const uncachedLesson = await insertLesson({ subjectId: 'arabic' });
  const [sister, brother] = [await family.createChild(), await family.createChild({ firstName: 'يوسف' })];

  await signIn(onlinePage, family, sister);
  await onlinePage.getByTestId('subject-mathematics').tap();
  await onlinePage.getByTestId('download-unit-1-0').tap();
  await onlinePage.getByTestId('download-start').tap();
  await expect(onlinePage.getByTestId('download-complete')).toBeVisible();
  let page = await restartOffline(onlinePage);

  // Next opens without the transcript only if the clip played to its end.
  async function listenToNarration(step: { id: string }): Promise<void> {
    const stepView = page.getByTestId(`step-${step.id}`);
    await expect(stepView.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 120);
    await expect(page.getByTestId('step-next')).toBeEnabled();
    await expect(stepView.getByTestId('transcript-text')).toBeHidden();
    await page.getByTestId('step-next').tap();
  }

  await test.step('the sister passes a lesson, which unlocks the next, and makes a mistake there', async () => {
    await page.getByTestId(`profile-${sister.id}`).tap();
    await openLesson(page, lessons[0]);
    await listenToNarration(lessons[0].steps[0]);
    for (const step of lessons[0].steps.slice(1)) await answerStep(page, step);
    await page.getByTestId('next-recommended').tap();
    await listenToNarration(lessons[1].steps[0]);
    await answerStep(page, lessons[1].steps[1], ['b', 'a']);
  });

  await test.step('after a restart she has her points, her step and a recommendation', async () => {
    page = await restartOffline(page);
    await page.getByTestId(`profile-${sister.id}`).tap();
    await expect(page.getByTestId('points-total')).toContainText('٢٥');
    await page.getByTestId('continue-card').tap();
    await expect(page.getByTestId(`step-${lessons[1].steps[2].id}`)).toBeInViewport();
    await page.getByTestId('player-close').tap();
    await page.getByTestId('subject-mathematics').tap();
    await expect(page.getByTestId(`lesson-${lessons[0].id}`)).toContainText('ننصحك');
    await page.getByTestId('back-button').tap();
  });

  await test.step('her brother, who never used the phone online, can open only the downloads', async () => {
    await page.getByTestId('switch-profile').tap();
    await page.getByTestId(`profile-${brother.id}`).tap();
    await page.getByTestId('subject-arabic').tap();
    await expect(page.getByTestId(`lesson-${uncachedLesson.id}`)).toContainText(NEEDS_INTERNET);
    await page.getByTestId('back-button').tap();
    await openLesson(page, lessons[0]);
    await listenToNarration(lessons[0].steps[0]);
    await answerStep(page, lessons[0].steps[1]);
  });

  expect(await listAnsweredStepIds(database, sister)).toEqual([]);
  await context.setOffline(false);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  const [first, second, third] = [...lessons[0].steps.slice(1), lessons[1].steps[1]].map(({ id }) => id);
  expect(await listAnsweredStepIds(database, sister)).toEqual([first, second, third, third]);
  expect(await listAnsweredStepIds(database, brother)).toEqual([first]);
  expect(await family.api.get(`/children/${sister.id}/progress`)).toMatchObject({
    points: 25,
    passedLessonIds: [lessons[0].id],
    recommendations: [{ lessonId: lessons[0].id }],
    unfinishedAttempts: [{ currentStep: 3 }],
  });
});

test('after a 401 the app returns to Welcome, and the next sign-in sends the answer', async ({
  page,
  database,
  family,
  insertLesson,
}) => {
  const lesson = await insertLesson({ steps: buildQuestionSteps(2) });
  const child = await family.createChild();
  await signIn(page, family, child);
  await openLesson(page, lesson);
  await page.context().setOffline(true);
  await answerStep(page, lesson.steps[0]);
  await database.query('DELETE FROM sessions WHERE family_id = $1', [family.id]);
  await page.context().setOffline(false);
  await expect(page.getByTestId('sign-in-email')).toBeVisible();

  await signIn(page, family);
  await expect.poll(() => listAnsweredStepIds(database, child)).toEqual([lesson.steps[0].id]);
});

test('with full storage the app does not claim that an answer is saved, and still sends it', async ({
  page,
  context,
  database,
  family,
  insertLesson,
}) => {
  const lesson = await insertLesson({ steps: buildQuestionSteps(2) });
  const child = await family.createChild();
  await signIn(page, family, child);
  await openLesson(page, lesson);
  await context.setOffline(true);
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(`filler-${length}`, 'x'.repeat(length));
      } catch {
        // The next, shorter value may still fit.
      }
    }
  });
  await answerStep(page, lesson.steps[0]);
  await expect(page.getByTestId('unsaved-banner')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeHidden();

  await context.setOffline(false);
  await expect.poll(() => listAnsweredStepIds(database, child)).toEqual([lesson.steps[0].id]);
});

test('without the APIs of a secure context, lessons work online and downloads are hidden', async ({
  page,
  database,
  server,
  family,
  insertLesson,
}) => {
  await page.addInitScript(() => {
    delete window.caches;
    delete Navigator.prototype.serviceWorker;
    delete Navigator.prototype.storage;
    delete Crypto.prototype.randomUUID;
  });
  const { audioUrl } = await addLessonMedia(server, 'plain-http');
  const lesson = await insertLesson({ steps: buildQuestionSteps(2, { narrationAudio: audioUrl }) });
  const child = await family.createChild();
  await signIn(page, family, child);
  await openLesson(page, lesson);
  await answerStep(page, lesson.steps[0]);
  await expect.poll(() => listAnsweredStepIds(database, child)).toEqual([lesson.steps[0].id]);
  await expect(page.getByTestId(/^download-/)).toHaveCount(0);
});
