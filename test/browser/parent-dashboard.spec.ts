import { expect, openLesson, signIn, test } from '../support/browser';
import { buildHomeTaskStep, buildQuestionStep, insertRow, insertSkill } from '../support/lessons';
import { restartOffline } from '../support/offline';
import { createStuckLesson, leaveResult, openDashboard, setPin, tapVisible } from '../support/parent';
import { getStep, passSteps, tapItems } from '../support/player';

test.beforeEach(({ family }) => setPin(family));

test.use({ serviceWorkers: 'allow' });

test('acceptance check 7: a finished lesson shows its result and enters the parent history', async ({
  page,
  database,
  startLesson,
}) => {
  const { steps, child, title } = await startLesson({ steps: [buildQuestionStep(), buildQuestionStep()] });
  await tapItems(getStep(page, steps[0]), ['b']);
  await passSteps(page, steps);
  await expect(page.getByTestId('result-score')).toContainText('٥٠٪');
  await expect(page.getByTestId('result-points')).toContainText('١٥');
  const readAttempts = () =>
    database.query('SELECT id, status FROM attempts WHERE child_id = $1', [child.id]);
  await expect.poll(readAttempts).toMatchObject([{ status: 'completed' }]);

  await leaveResult(page);
  await page.getByTestId('switch-profile').tap();
  await openDashboard(page);
  const [attempt] = await readAttempts();
  await expect(page.getByTestId(`history-${attempt.id}`)).toContainText(new RegExp(`${title}.*دقيق.*٥٠٪`));
});

test('acceptance check 8: low mastery recommends the prerequisite lesson to pupil and parent', async ({
  page,
  family,
  database,
  insertLesson,
}) => {
  const child = await family.createChild();
  const prerequisite = await insertSkill(database, { title: 'العدّ' });
  const skill = await insertSkill(database, {
    title: 'الجمع ضمن ٩',
    prerequisiteSkillId: prerequisite.id,
    parentTip: 'اجمعوا حبّات الزيتون معاً.',
  });
  const prerequisiteLesson = await insertLesson({
    title: 'الأعداد حتى ٩',
    steps: [buildQuestionStep({ skillId: prerequisite.id })],
  });
  const lesson = await insertLesson({ semester: 2, steps: [buildQuestionStep({ skillId: skill.id })] });
  await signIn(page, family, child);
  await openLesson(page, lesson);
  await tapItems(getStep(page, lesson.steps[0]), ['b']);
  await page.getByTestId('player-close').tap();
  await expect(page.getByTestId(`lesson-${prerequisiteLesson.id}`)).toContainText('ننصحك بهذا الدرس');
  const readRecommendations = () =>
    database.query('SELECT id, dismissed FROM recommendations WHERE child_id = $1', [child.id]);
  await expect.poll(readRecommendations).toHaveLength(1);

  await tapVisible(page, 'back-button');
  await page.getByTestId('switch-profile').tap();
  await openDashboard(page);
  const [{ id }] = await readRecommendations();
  const card = page.getByTestId(`recommendation-${id}`);
  for (const text of [prerequisiteLesson.title, skill.title, skill.parent_tip])
    await expect(card).toContainText(text);
  await expect(page.getByTestId('dashboard-needs')).toContainText(`${skill.title}٣٥٪`);
  await expect(page.getByTestId('dashboard-strengths')).not.toContainText(skill.title);

  await card.getByRole('button', { name: 'إخفاء التوصية' }).tap();
  await expect(card).toHaveCount(0);
  expect(await readRecommendations()).toEqual([{ id, dismissed: true }]);
});

test('the dashboard pages the history, separates siblings and shows dated data offline', async ({
  page,
  family,
  database,
  insertLesson,
}) => {
  const child = await family.createChild();
  const sibling = await family.createChild({ firstName: 'يوسف' });
  const lesson = await insertLesson();
  await database.query(
    `INSERT INTO attempts (child_id, lesson_id, status, score, minutes, started_at)
     SELECT $1, $2, 'completed', 0.8, 8, make_timestamptz(2024, 1, day, 11, 0, 0, 'UTC') FROM generate_series(1, 25) day`,
    [child.id, lesson.id],
  );
  for (const value of [0.6, 0.9, 0.7, 0.8, 0.499]) {
    const skill = await insertSkill(database, { title: 'مهارة' });
    await insertRow(database, 'mastery', { childId: child.id, skillId: skill.id, value });
  }
  const historyRows = page.getByTestId(/^history-/);
  await signIn(page, family);
  await openDashboard(page);
  await expect(page.getByTestId('dashboard-strengths')).toHaveText(
    /^نقاط القوةمهارة٩٠٪الرياضياتمهارة٨٠٪.*٧٠٪الرياضيات$/,
  );
  await expect(page.getByTestId('dashboard-needs')).toContainText('٤٩٪');
  await expect(page.getByTestId('weekly-chart').getByRole('img').first()).toHaveAccessibleName('السبت: ٠');
  await expect(historyRows).toHaveCount(20);
  await expect(historyRows.first()).toContainText('٢٥ كانون الثاني ٢٠٢٤، ٨ دقائق');
  await historyRows.last().scrollIntoViewIfNeeded();
  await expect(historyRows).toHaveCount(25);

  await page.getByRole('tab', { name: sibling.firstName }).tap();
  await expect(page.getByTestId('dashboard-empty')).toContainText(sibling.firstName);
  await expect(historyRows).toHaveCount(0);
  await page.getByTestId('open-lessons').tap();
  await page.getByTestId('switch-profile').tap();

  const offlinePage = await restartOffline(page);
  await openDashboard(offlinePage);
  await offlinePage.getByRole('tab', { name: child.firstName }).tap();
  await expect(offlinePage.getByTestId('dashboard-last-updated')).toContainText(
    /آخر تحديث: .*[٠-٩]:[٠-٩]{2}/,
  );
  await expect(offlinePage.getByTestId('dashboard-strengths')).toContainText('٩٠٪');
  await expect(offlinePage.getByTestId(/^history-/).first()).toContainText('٨٠٪');
});

test('a parent sees what went wrong, shares the week, starts practice, and mistakes are reported offline', async ({
  page,
  context,
  family,
  database,
  insertLesson,
}) => {
  const child = await family.createChild();
  const { lesson, nextLesson, attempt } = await createStuckLesson({ family, database, insertLesson }, child);
  const player = await family.createChild({ firstName: 'يوسف', grade: 1 });
  await insertRow(database, 'game_results', {
    childId: player.id,
    gameId: 'letters',
    floor: 1,
    stars: 3,
    score: 50,
  });
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  await signIn(page, family);
  await openDashboard(page);
  await expect(page.getByTestId(`stuck-${lesson.id}`)).toContainText('٥٣٪');
  await expect(page.getByTestId('dashboard-strengths')).not.toContainText('٥٣٪');
  await page.getByTestId('share-week').tap();
  await expect
    .poll(() => page.evaluate(() => window.sharedText))
    .toMatch(/سلمى.*٩ دقائق.*الدروس: ١.*الاختبارات: ١.*الرياضيات، .*٥٣٪/s);

  await tapVisible(page, `child-tab-${player.id}`);
  await expect(page.getByTestId('week-counts')).toHaveText('طوابق الألعاب: ١');

  await tapVisible(page, `child-tab-${child.id}`, `history-${attempt.id}`);
  const missedStep = lesson.steps[2];
  const card = page.getByTestId(`missed-${missedStep.id}`);
  await expect(card.getByTestId('answer-given')).toContainText('١');
  await expect(card.getByTestId('answer-expected')).toContainText('٥');
  await expect(card.getByTestId('answer-explanation')).toContainText(missedStep.payload.options[1].feedback);
  await context.setOffline(true);
  await card.getByTestId('report-question').tap();
  await tapVisible(page, 'report-reason-answer', 'report-done', 'back-button');
  await tapVisible(
    page,
    'progress-mathematics',
    'class-position-mathematics',
    `position-option-${nextLesson.id}`,
  );
  await expect(page.getByTestId('progress-mathematics')).toContainText(/٠ من ٢.*آخر اختبار: ٠٪/);
  await expect(page.getByTestId(`stuck-${lesson.id}`)).toHaveCount(0);
  await tapVisible(page, 'class-position-mathematics', 'position-clear');
  await context.setOffline(false);

  await tapVisible(page, 'start-practice', 'report-step', 'report-reason-audio', 'report-done');
  const readRows = (sql) => () => database.query(sql, [child.id]);
  await expect
    .poll(readRows('SELECT * FROM step_reports WHERE child_id = $1 ORDER BY reason'))
    .toMatchObject([
      { step_id: missedStep.id, reason: 'answer', is_from_parent: true },
      { reason: 'audio', is_from_parent: false },
    ]);
  await expect
    .poll(readRows("SELECT kind, lesson_id FROM attempts WHERE child_id = $1 AND status = 'inProgress'"))
    .toEqual([{ kind: 'practice', lesson_id: lesson.id }]);
  await tapVisible(page, 'player-close', 'switch-profile', 'profile-parent');
  await expect(page.getByTestId('pin-input')).toBeVisible();
});

test('a pupil completes a home task offline and the parent confirms it', async ({
  page,
  context,
  database,
  startLesson,
}) => {
  const note = '<b>١٢٠ سم</b>';
  const { steps, child } = await startLesson({ steps: [buildHomeTaskStep()] });
  const readEntries = () =>
    database.query('SELECT state, note FROM home_task_entries WHERE child_id = $1', [child.id]);
  const card = page.getByTestId(`task-card-${steps[0].id}`);
  await context.setOffline(true);
  await passSteps(page, steps);
  await leaveResult(page);
  await page.getByTestId('tab-HomeTasks').tap();
  await expect(card).toContainText(steps[0].payload.instruction);
  await card.getByTestId('task-note-input').fill('م'.repeat(301));
  await card.getByTestId('task-submit').tap();
  await expect(card.getByRole('alert')).toHaveText('الملاحظة لا تزيد على ٣٠٠ حرف');
  await card.getByTestId('task-note-input').fill(note);
  await page.getByTestId('tab-Home').tap();
  await page.getByTestId('switch-profile').tap();
  await page.getByTestId('dialog-cancel').tap();
  await page.getByTestId('tab-HomeTasks').tap();
  await card.getByTestId('task-submit').tap();
  await expect(card.getByTestId('task-state-done')).toBeVisible();
  expect(await readEntries()).toEqual([]);
  await context.setOffline(false);
  await expect.poll(readEntries).toEqual([{ state: 'done', note }]);

  await page.getByTestId('tab-Home').tap();
  await page.getByTestId('switch-profile').tap();
  await openDashboard(page);
  await expect(page.getByTestId('task-note')).toHaveText(note);
  await page.getByTestId('task-confirm').tap();
  await expect.poll(readEntries).toEqual([{ state: 'confirmed', note }]);

  await tapVisible(page, 'back-button');
  await page.getByTestId(`profile-${child.id}`).tap();
  await page.getByTestId('tab-HomeTasks').tap();
  await expect(card.getByTestId('task-state-confirmed')).toBeVisible();
});
