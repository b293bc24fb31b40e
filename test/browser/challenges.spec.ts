import { buildAnswer } from '../support/api-client';
import { test as base, expect, signIn } from '../support/browser';
import { listLayoutDefects } from '../support/layout';
import { CORRECT_ANSWER, insertRow } from '../support/lessons';

const GRADE = 4;
const HOUR_MS = 3_600_000;

const test = base.extend({
  challenge: async ({ database }, use) => {
    const challenge = await insertRow(database, 'challenges', {
      grade: GRADE,
      subjectId: 'mathematics',
      startsAt: new Date(Date.now() - HOUR_MS),
      endsAt: new Date(Date.now() + HOUR_MS),
    });
    await use(challenge);
    await database.query('DELETE FROM challenges WHERE id = $1', [challenge.id]);
  },
  child: async ({ family }, use) => use(await family.createChild({ firstName: 'ميسون', grade: GRADE })),
});

async function openChallenge(page, challenge): Promise<void> {
  await page.getByTestId('tab-Challenges').tap();
  await page.getByTestId(`challenge-${challenge.id}`).tap();
}

test('acceptance check 10: the live leaderboard shows nickname and avatar, never the first name', async ({
  page,
  context,
  family,
  child,
  challenge,
  insertLesson,
}) => {
  const lesson = await insertLesson({ grade: GRADE });
  const frames: string[] = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(String(payload))));
  await signIn(page, family, child);
  expect(await page.content()).toContain(child.firstName);
  await openChallenge(page, challenge);
  await expect(page.getByTestId(`challenge-${challenge.id}`)).toContainText(/تحدّي الرياضيات.*ينتهي/);
  await expect(page.getByTestId('leaderboard-empty')).toBeVisible();
  await expect.poll(() => frames.join()).toContain('{"data":null}');

  const attempt = await family.startAttempt(child.id, lesson.id);
  await attempt.sendAnswers([buildAnswer(lesson.steps[0].id, CORRECT_ANSWER)]);
  const podium = page.getByTestId('leaderboard-podium');
  await expect(podium).toContainText(child.nickname);
  await expect(podium.locator('img[src*="rabbit"]')).toBeVisible();
  await expect(page.getByTestId('leaderboard-own-entry')).toHaveAccessibleName(/المركز ١:.*النقاط: ١٠$/);
  await expect.poll(() => frames.join()).toContain('leaderboard:update');
  expect((await page.content()) + frames.join()).not.toContain(child.firstName);

  await context.setOffline(true);
  await expect(page.getByTestId('challenges-offline')).toBeVisible();
  await expect(page.getByTestId('leaderboard')).toHaveCount(0);
  await context.setOffline(false);
  await expect(podium).toContainText(child.nickname);
  await page.getByTestId('tab-Home').tap();
  await expect(page.getByRole('heading', { name: child.firstName })).toBeVisible();
});

test('a rank below the top 50 follows socket events, then polling while the socket is down', async ({
  page,
  server,
  family,
  child,
  challenge,
  database,
  insertLesson,
}) => {
  const lesson = await insertLesson({ grade: GRADE });
  await database.query(
    `WITH rivals AS (
       INSERT INTO children (family_id, first_name, grade, nickname, avatar_id, points)
       SELECT $1, 'منافس', $3, left(gen_random_uuid()::text, 13), 'avatar-2', 100 + 5 * rival_index
       FROM generate_series(1, 55) rival_index RETURNING id, points
     ) INSERT INTO challenge_entries (challenge_id, child_id, points) SELECT $2, id, points FROM rivals`,
    [(await server.createFamily()).id, challenge.id, GRADE],
  );
  await insertRow(database, 'challenge_entries', {
    challengeId: challenge.id,
    childId: child.id,
    points: 98,
  });
  const sockets = [];
  let isSocketDown = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isSocketDown) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await page.clock.install();
  await signIn(page, family, child);
  await openChallenge(page, challenge);
  const ownEntry = page.getByTestId('leaderboard-own-entry');
  await expect(page.getByTestId('leaderboard-entry')).toHaveCount(50);
  await expect(ownEntry).toHaveAccessibleName(/المركز ٥٦:/);

  const attempt = await family.startAttempt(child.id, lesson.id);
  await attempt.sendAnswers([buildAnswer(lesson.steps[0].id, CORRECT_ANSWER)]);
  await expect(ownEntry).toHaveAccessibleName(/المركز ٥٥:/);

  isSocketDown = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await database.query('UPDATE challenge_entries SET points = 900 WHERE child_id = $1', [child.id]);
  await expect(async () => {
    await page.clock.fastForward(30_000);
    await expect(ownEntry).toHaveAccessibleName(/المركز ١:/, { timeout: 3000 });
  }).toPass({ timeout: 20_000 });
  await expect(page.getByTestId('leaderboard-podium')).toContainText(child.nickname);
});

test('the rules show, and a challenge that ends while watched keeps the screen for its final result', async ({
  page,
  family,
  child,
  challenge,
  database,
}) => {
  await insertRow(database, 'challenge_entries', {
    challengeId: challenge.id,
    childId: child.id,
    points: 10,
  });
  await page.clock.install();
  await signIn(page, family, child);
  await page.getByTestId('tab-Challenges').tap();
  await expect(page.getByTestId('leaderboard-rules')).toContainText(/الصف الرابع.*قبل نهاية التحدّي/);

  await database.query('UPDATE challenge_entries SET points = 30 WHERE child_id = $1', [child.id]);
  await database.query('UPDATE challenges SET ends_at = now() WHERE id = $1', [challenge.id]);
  await page.clock.fastForward(HOUR_MS);
  await expect(page.getByTestId('leaderboard-final')).toBeVisible();
  await expect(page.getByTestId('leaderboard-own-entry')).toHaveAccessibleName(/النقاط: ٣٠$/);
});

test('the podium splits no long nickname on a small phone', async ({
  page,
  family,
  child,
  challenge,
  database,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  for (const [index, nickname] of ['صقر الجبل', 'SuperDolphin2020'].entries()) {
    const { id: childId } = await family.createChild({ grade: GRADE, nickname });
    await insertRow(database, 'challenge_entries', {
      challengeId: challenge.id,
      childId,
      points: 120 + index,
    });
  }
  await signIn(page, family, child);
  await openChallenge(page, challenge);
  await expect(page.getByTestId('leaderboard-podium')).toContainText('SuperDolphin2020');
  expect(await listLayoutDefects(page.getByTestId('leaderboard'))).toEqual([]);
});
