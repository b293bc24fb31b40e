import { buildAnswer } from '../api-client';
import { signIn } from '../chromium';
import { solveTasks } from '../games';
import { buildHomeTaskStep, buildQuestionStep, INCORRECT_ANSWER, insertRow, insertSkill } from '../lessons';
import { tapVisible } from '../parent';

/** Gives a new grade 1 child an unfinished lesson, a recommendation and a home task in each state. */
export async function createActiveChild({ family, database, insertLesson }) {
  const child = await family.createChild({ firstName: 'عبد الرحمن', grade: 1 });
  const skill = await insertSkill(database, { grade: 1 });
  const taskStates = ['todo', 'done', 'confirmed'];
  const lesson = await insertLesson({
    grade: 1,
    steps: [buildQuestionStep({ skillId: skill.id }), ...taskStates.map(() => buildHomeTaskStep())],
  });
  const [questionStep, ...taskSteps] = lesson.steps;
  const attempt = await family.startAttempt(child.id, lesson.id, { minutes: 6 });
  await attempt.sendAnswers([buildAnswer(questionStep.id, INCORRECT_ANSWER)]);
  for (const [index, state] of taskStates.entries())
    await insertRow(database, 'home_task_entries', { childId: child.id, stepId: taskSteps[index].id, state });
  return { child, lesson };
}

/** The picker, Home, Subject, downloads, Challenges and Home tasks, online and offline. */
export async function walkPupilScreens(fixtures, inspectScreen) {
  const { page, server, family, database } = fixtures;
  const { child, lesson } = await createActiveChild(fixtures);
  const sibling = await family.createChild({ grade: 6, avatarId: 'avatar-2' });
  const [challenge] = await family.api.get(`/challenges?childId=${sibling.id}`);
  await database.query(
    `WITH rivals AS (
       INSERT INTO children (family_id, first_name, grade, nickname, avatar_id, points)
       SELECT $1, 'منافس', 6, 'صقر الجبل ' || left(gen_random_uuid()::text, 6), 'avatar-' || rival_index, 35 * rival_index
       FROM generate_series(3, 7) rival_index RETURNING id, points
     ) INSERT INTO challenge_entries (challenge_id, child_id, points)
       SELECT $2::uuid, id, points FROM rivals UNION SELECT $2, $3, 20`,
    [(await server.createFamily()).id, challenge.id, sibling.id],
  );

  await signIn(page, family);
  await inspectScreen('profile picker', `profile-${child.id}`);
  await tapVisible(page, `profile-${sibling.id}`);
  await inspectScreen('grade 6 home', 'subject-arabic');
  await tapVisible(page, 'tab-Challenges');
  await inspectScreen('leaderboard', 'leaderboard-own-entry');
  await tapVisible(page, 'tab-HomeTasks');
  await inspectScreen('no home tasks', 'home-tasks-empty');

  await tapVisible(page, 'tab-Home', 'switch-profile', `profile-${child.id}`);
  await inspectScreen('grade 1 home', 'continue-card');
  await tapVisible(page, 'tab-HomeTasks');
  await inspectScreen('home tasks', 'task-note-input');
  await tapVisible(page, 'tab-Home', 'subject-mathematics');
  await inspectScreen('subject', `lesson-${lesson.id}`);
  await tapVisible(page, `download-lesson-${lesson.id}`);
  await inspectScreen('download', 'download-size');
  await tapVisible(page, 'download-start');
  await inspectScreen('download complete', 'download-complete');

  await page.context().setOffline(true);
  await tapVisible(page, 'sheet-close', 'back-button', 'tab-Challenges');
  await inspectScreen('offline challenges', 'challenges-offline');
}

/** Both towers, each task layout and a floor's result. */
export async function walkGames({ page, family, database }, inspectScreen) {
  const child = await family.createChild({ grade: 1 });
  for (const floor of [1, 2, 3])
    await insertRow(database, 'game_results', {
      childId: child.id,
      gameId: 'numbers',
      floor,
      stars: floor,
      score: 30,
    });
  await signIn(page, family, child);
  await tapVisible(page, 'games-card');
  await inspectScreen('games', 'game-letters');

  await tapVisible(page, 'game-letters');
  await inspectScreen('letter tower', 'floor-1');
  await tapVisible(page, 'floor-1');
  await inspectScreen('letter catching task', 'task-0');
  await solveTasks(page, 4);
  await inspectScreen('letter form task', 'task-4');

  await tapVisible(page, 'back-button', 'back-button', 'game-numbers');
  await inspectScreen('number tower', 'floor-4');
  await tapVisible(page, 'floor-3');
  await inspectScreen('ordering task', 'task-0');
  await tapVisible(page, 'back-button', 'floor-4');
  await inspectScreen('addition task', 'task-0');
  await solveTasks(page, 5);
  await inspectScreen('floor result', 'stars-summary');
}
