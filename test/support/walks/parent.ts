import { signIn } from '../chromium';
import { insertRow } from '../lessons';
import { createStuckLesson, openDashboard, setPin, tapVisible } from '../parent';
import { createActiveChild } from './pupil';

/** The dashboard, Child and Account settings, and their dialogs. */
export async function walkParentScreens(fixtures, inspectScreen) {
  const { page, family, database } = fixtures;
  const { child, lesson } = await createActiveChild(fixtures);
  const sibling = await family.createChild({ grade: 6, avatarId: 'avatar-2' });
  await database.query(
    `INSERT INTO attempts (child_id, lesson_id, status, score, minutes, started_at)
     SELECT $1, $2, 'completed', 0.8, 4 * day, now() - make_interval(days => day) FROM generate_series(1, 4) day`,
    [child.id, lesson.id],
  );
  await database.query(
    `INSERT INTO mastery (child_id, skill_id, value)
     SELECT $1, id, 0.9 FROM skills WHERE subject_id = 'arabic' AND grade = 1 LIMIT 3`,
    [child.id],
  );
  const { attempt } = await createStuckLesson(fixtures, child);
  await insertRow(database, 'game_results', {
    childId: child.id,
    gameId: 'letters',
    floor: 1,
    stars: 3,
    score: 50,
  });
  await setPin(family);
  await signIn(page, family);
  await openDashboard(page);
  await tapVisible(page, 'progress-mathematics');
  await inspectScreen('dashboard', 'dashboard-strengths');
  await tapVisible(page, `history-${attempt.id}`);
  await inspectScreen('attempt', 'answer-given');
  await tapVisible(page, 'report-question');
  await inspectScreen('report a mistake', 'report-sheet');
  await tapVisible(page, 'sheet-close', 'back-button', `child-tab-${sibling.id}`);
  await inspectScreen('dashboard without activity', 'dashboard-empty');

  await tapVisible(page, 'child-settings');
  await inspectScreen('child settings', 'child-submit');
  await tapVisible(page, 'delete-child');
  await inspectScreen('delete child dialog', 'confirm-dialog');

  await tapVisible(page, 'dialog-cancel', 'back-button', 'account-settings');
  await inspectScreen('account settings', 'settings-add-child');
  await tapVisible(page, 'change-pin');
  await inspectScreen('change PIN', 'pin-new');
  await tapVisible(page, 'back-button', 'sign-out');
  await inspectScreen('sign-out dialog', 'confirm-dialog');
  await tapVisible(page, 'dialog-cancel', 'delete-account');
  await inspectScreen('delete account dialog', 'confirm-dialog');
}
