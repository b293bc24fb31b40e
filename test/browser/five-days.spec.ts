import { test as base, expect, signIn } from '../support/browser';
import { openDashboard, setPin, tapVisible } from '../support/parent';
import { passSteps, selectEnglish } from '../support/player';
import { finishAttempt, insertBankLesson } from '../support/practice';
import { startTestServer } from '../support/server';

const SUBJECT_IDS = ['arabic', 'mathematics', 'english', 'islamic'];
/** Saturday to Wednesday. */
const DATES = ['2027-02-06', '2027-02-07', '2027-02-08', '2027-02-09', '2027-02-10'];

let clockOffsetMs = 0;
const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ getCurrentTime: () => new Date(Date.now() + clockOffsetMs) });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});
test.use({ serviceWorkers: 'allow', contextOptions: { reducedMotion: 'reduce' } });

async function setClocks(context, date) {
  const time = new Date(`${date}T16:00:00Z`);
  clockOffsetMs = time.getTime() - Date.now();
  await context.clock.setSystemTime(time);
}

const getTodayItems = (page) => page.getByTestId(/^today-(lesson|review)-/);

/** `items` are the ends of the labels of Today's items. */
async function expectHome(page, { items, earCount, activeDayIndexes }) {
  await expect
    .poll(() =>
      getTodayItems(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel.replace(/^.*?, /, ''))),
    )
    .toEqual(items);
  await expect(page.getByTestId('today-complete')).toHaveCount(
    Number(items.every((item) => item.endsWith('Done'))),
  );
  await expect(page.getByTestId('field-strip').getByTestId('wheat-ear')).toHaveCount(earCount);
  expect(
    await page.getByTestId(/^active-day-/).evaluateAll((days) => days.map((day) => day.dataset.testid)),
  ).toEqual(activeDayIndexes.map((index) => `active-day-${DATES[index]}`));
}

async function playItems(page, indexes, isMissed?) {
  for (const index of indexes) {
    await getTodayItems(page).nth(index).tap();
    await finishAttempt(page, isMissed);
    await tapVisible(page, 'back-home');
  }
}

/** `attemptCounts` are by day. Offline, they are those of the last visit online. */
async function expectDashboard(page, attemptCounts, { isOffline = false } = {}) {
  await tapVisible(page, 'switch-profile');
  await openDashboard(page);
  await expect(page.getByTestId(/^history-/)).toHaveCount(attemptCounts.reduce((sum, count) => sum + count));
  const bars = page.getByTestId('weekly-chart').locator('[role=img][aria-label]');
  await expect
    .poll(() => bars.evaluateAll((days) => days.map((day) => !day.ariaLabel.endsWith(': 0'))))
    .toEqual(Array.from({ length: 7 }, (_, index) => attemptCounts[index] > 0));
  await expect(page.getByTestId('dashboard-last-updated')).toHaveCount(Number(isOffline));
}

test('Today, the field and the dashboard are right on five days, two of them offline', async ({
  page,
  context,
  server,
  database,
  insertLesson,
}) => {
  test.slow();
  await setClocks(context, DATES[0]);
  const lessons = {};
  for (const subjectId of SUBJECT_IDS) {
    for (let number = 1; number <= 6; number++) {
      const title = `${subjectId} ${number}`;
      lessons[title] = await insertBankLesson({ database, insertLesson }, { subjectId, title, bankSize: 3 });
    }
  }
  const family = await server.createFamily();
  const child = await family.createChild();
  await family.api.put(`/children/${child.id}/class-position`, { lessonId: lessons['mathematics 3'].id });
  await setPin(family);
  const waitForCompletions = (count) =>
    expect
      .poll(() => database.query(`SELECT id FROM attempts WHERE status = 'completed'`))
      .toHaveLength(count);

  async function startDay(dayIndex, { isOffline = false } = {}) {
    await page.goto('about:blank');
    await context.setOffline(isOffline);
    await setClocks(context, DATES[dayIndex]);
    await page.goto('/app/');
    await tapVisible(page, `profile-${child.id}`);
  }

  await test.step('Saturday: the week is downloaded and all three lessons are done', async () => {
    await selectEnglish(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await signIn(page, family, child);
    const titles = ['mathematics 3', 'islamic 1', 'arabic 1'];
    await expectHome(page, {
      items: titles.map((title) => `${title}, Next lesson`),
      earCount: 0,
      activeDayIndexes: [],
    });
    await tapVisible(page, 'download-week');
    await expect(page.getByTestId('download-size')).toContainText('kB');
    await tapVisible(page, 'download-start');
    await page.getByTestId('download-complete').waitFor();
    await tapVisible(page, 'sheet-close');
    await playItems(page, [0, 1, 2]);
    await expectHome(page, {
      items: titles.map((title) => `${title}, Done`),
      earCount: 3,
      activeDayIndexes: [0],
    });
    await waitForCompletions(3);
    await expectDashboard(page, [3]);
  });

  await test.step('Sunday, offline: one lesson with a mistake, and one left unfinished', async () => {
    await startDay(1, { isOffline: true });
    await playItems(page, [0], (stepId) => stepId === lessons['mathematics 4'].steps[0].id);
    await getTodayItems(page).last().tap();
    await passSteps(page, lessons['english 1'].steps.slice(0, 1));
    await tapVisible(page, 'player-close');
    const items = ['mathematics 4, Done', 'arabic 2, Next lesson', 'english 1, Next lesson'];
    await expectHome(page, { items, earCount: 3, activeDayIndexes: [0, 1] });
    await expectDashboard(page, [3], { isOffline: true });
  });

  await test.step('Monday, offline: the unfinished lesson, a review and a new avatar', async () => {
    await startDay(2, { isOffline: true });
    const items = ['english 1, Finish it', 'mathematics 5, Next lesson', 'Review, To remember'];
    await expectHome(page, { items, earCount: 3, activeDayIndexes: [0, 1] });
    await playItems(page, [2, 0, 1]);
    const doneItems = items.map((item) => item.replace(/, .*/, ', Done'));
    await expectHome(page, { items: doneItems, earCount: 6, activeDayIndexes: [0, 1, 2] });
    await tapVisible(page, 'field-strip', 'field-avatar-15');
    await expect(page.getByTestId('field-scene').getByTestId('wheat-ear')).toHaveCount(6);
    await expect(page.getByTestId('field-avatar-15')).toBeChecked();
    await expect(page.getByTestId('field-avatar-16')).toBeDisabled();
    await tapVisible(page, 'back-button');
    await expectDashboard(page, [3], { isOffline: true });
  });

  await test.step('Tuesday: nothing is played, and the offline work arrives on its own days', async () => {
    await startDay(3);
    await expect
      .poll(() => family.api.get('/children'))
      .toMatchObject([{ avatarId: 'avatar-15', points: 235 }]);
    const items = ['mathematics 6', 'islamic 2', 'arabic 2'].map((title) => `${title}, Next lesson`);
    await expectHome(page, { items, earCount: 6, activeDayIndexes: [0, 1, 2] });
    await expectDashboard(page, [3, 1, 3]);
  });

  await test.step('Wednesday: the missed day has cost nothing', async () => {
    await startDay(4);
    await playItems(page, [1]);
    const items = ['mathematics 6, Next lesson', 'arabic 2, Done', 'english 2, Next lesson'];
    await expectHome(page, { items, earCount: 7, activeDayIndexes: [0, 1, 2, 4] });
    await expect(page.getByTestId('tile-progress')).toHaveText(['2 of 6', '3 of 6', '1 of 6', '1 of 6']);
    await waitForCompletions(8);
    await expectDashboard(page, [3, 1, 3, 0, 1]);
  });
});
