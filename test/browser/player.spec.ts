import { expect, openLesson, signIn, test } from '../support/browser';
import { buildNarrationStep, buildQuestionStep, insertSkill } from '../support/lessons';
import {
  addTimings,
  createToneAudio,
  observeAudioElements,
  readAudioState,
} from '../support/listening-audio';
import {
  completeStep,
  getStep,
  passSteps,
  readItemIds,
  readStoredVerdicts,
  selectEnglish,
  tapItems,
} from '../support/player';
import { dragFingers } from '../support/touch';

const createAudio = (durationMs) => createToneAudio(addTimings(['tone'], durationMs));

test('narration opens the gate when it ends, fails or its transcript is opened, and stops on Back', async ({
  page,
  server,
  startLesson,
}) => {
  const longAudio = await server.addMediaFile('long-narration.wav', createAudio(100_000));
  const shortAudio = await server.addMediaFile('short-narration.wav', createAudio(300));
  await observeAudioElements(page);
  const { steps } = await startLesson({
    steps: [longAudio, shortAudio, '/media/absent.mp3', longAudio].map((narrationAudio) =>
      buildNarrationStep({ narrationAudio }),
    ),
  });
  const countPlaying = async () => (await readAudioState(page)).playingCount;

  await expect.poll(countPlaying).toBe(1);
  await expect(page.getByTestId('step-next')).toBeDisabled();
  await passSteps(page, steps.slice(0, 1));

  await expect(page.getByTestId('step-next')).toBeEnabled();
  await expect(getStep(page, steps[1]).getByTestId('transcript-text')).toHaveCount(0);
  await page.getByTestId('step-next').tap();

  await expect(getStep(page, steps[2]).getByTestId('transcript-text')).toBeVisible();
  await page.getByTestId('step-next').tap();

  await expect.poll(countPlaying).toBe(1);
  await expect(page.getByTestId('step-next')).toBeDisabled();
  await page.goBack();
  await expect(page.getByTestId(`lesson-${steps[0].lesson_id}`)).toBeVisible();
  expect(await countPlaying()).toBe(0);
});

test('a video that fails or stalls offers retry and skip', async ({ page, context, startLesson }) => {
  await startLesson({ steps: [{ kind: 'video', mediaUrl: '/media/absent.mp4', payload: {} }] });
  await expect(page.getByTestId('video-skip')).toBeVisible();
  await context.route('**/absent.mp4', () => undefined);
  await page.getByTestId('video-retry').tap();
  await expect(page.locator('video')).toBeVisible();
  await expect(page.getByTestId('step-next')).toBeDisabled();
  await page.getByTestId('video-skip').tap();
  await expect(page.getByTestId('result-summary')).toBeVisible();
});

for (const direction of ['rtl', 'ltr']) {
  test(`a swipe obeys the gate and moves one step, and going back is read-only, ${direction}`, async ({
    page,
    startLesson,
  }) => {
    if (direction === 'ltr') await selectEnglish(page);
    const { steps } = await startLesson({ steps: Array.from({ length: 3 }, () => buildQuestionStep()) });
    const rightwardPath = [
      { x: 80, y: 500 },
      { x: 310, y: 500 },
    ];
    const forwardPath = direction === 'rtl' ? rightwardPath : rightwardPath.toReversed();

    await dragFingers(page, forwardPath);
    await completeStep(page, steps[0]);
    await dragFingers(page, forwardPath);
    await expect(getStep(page, steps[1])).toBeVisible();
    await dragFingers(page, forwardPath.toReversed());
    await tapItems(getStep(page, steps[0]), 'b');
    await expect(page.getByTestId('feedback-correct')).toBeVisible();
  });
}

test('Continue resumes at step 4 with its tries and order, after a restart and on a second device', async ({
  page,
  browser,
  database,
  family,
  startLesson,
}) => {
  const { steps, child } = await startLesson({
    steps: Array.from({ length: 10 }, () => buildQuestionStep()),
  });
  await passSteps(page, steps.slice(0, 3));
  await tapItems(getStep(page, steps[3]), 'b');
  const expectedOrder = await readItemIds(getStep(page, steps[3]));

  await page.reload();
  await page.getByTestId(`profile-${child.id}`).tap();
  await expect.poll(() => readStoredVerdicts(database, steps[3])).toEqual([false]);
  const secondDevice = await browser.newPage();
  await signIn(secondDevice, family, child);

  for (const device of [page, secondDevice]) {
    await device.getByTestId('continue-card').click();
    expect(await readItemIds(getStep(device, steps[3]))).toEqual(expectedOrder);
    await expect(device.getByTestId('player-progress')).toHaveAttribute('aria-valuenow', '4');
    await expect(device.getByTestId('guidance-hint')).toBeVisible();
  }
  await secondDevice.close();
});

test('a pass unlocks the next lesson, and low mastery recommends its prerequisite', async ({
  page,
  database,
  family,
  insertLesson,
}) => {
  const prerequisiteSkill = await insertSkill(database);
  const skill = await insertSkill(database, { prerequisiteSkillId: prerequisiteSkill.id });
  const prerequisite = await insertLesson({ steps: [buildQuestionStep({ skillId: prerequisiteSkill.id })] });
  const lesson = await insertLesson({ steps: [buildQuestionStep({ skillId: skill.id })] });
  const child = await family.createChild();
  await signIn(page, family, child);
  await page.getByTestId('subject-mathematics').tap();
  await expect(page.getByTestId(`lesson-${lesson.id}`)).toContainText('مقفل');
  await page.goBack();

  await openLesson(page, prerequisite);
  await passSteps(page, prerequisite.steps);
  await expect(page.getByTestId('result-score')).toHaveText('١٠٠٪');
  await expect(page.getByTestId('result-points')).toHaveText('١٠');
  await expect
    .poll(() => database.query('SELECT status, score FROM attempts WHERE child_id = $1', [child.id]))
    .toEqual([{ status: 'completed', score: 1 }]);

  await page.getByTestId('next-recommended').tap();
  await tapItems(getStep(page, lesson.steps[0]), 'b');
  await passSteps(page, lesson.steps);
  await expect(page.getByTestId('skill-practise')).toContainText('٣٥٪');
  await page.getByTestId('next-recommended').tap();
  await expect(getStep(page, prerequisite.steps[0])).toBeVisible();
  await page.getByTestId('player-close').tap();
  await expect(page.getByTestId(/^lesson-/).first()).toContainText('ننصحك بهذا الدرس');
});
