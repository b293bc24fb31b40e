import { signIn } from '../chromium';
import { tapVisible } from '../parent';
import { addChild, finishAttempt, insertBankLesson } from '../practice';

/** The class position, the search, a test offline with its Result, and the field. */
export async function walkPracticeScreens(fixtures, inspectScreen) {
  const { page, family } = fixtures;
  const lessons = [];
  for (const printedPage of [200, 204, 208])
    lessons.push(await insertBankLesson(fixtures, { title: 'الجمع ضمن ٩٩', printedPage, bankSize: 0 }));
  await signIn(page, family);
  await addChild(page);
  await inspectScreen('class positions', 'class-position-mathematics');
  await tapVisible(page, 'class-position-mathematics');
  await inspectScreen('lesson picker', 'position-picker');
  const [child] = await family.api.get('/children');
  await tapVisible(page, `position-option-${lessons[1].id}`, 'positions-close', `profile-${child.id}`);

  await tapVisible(page, 'subject-mathematics', `lesson-${lessons[2].id}`);
  await inspectScreen('locked lesson', 'class-position-here');
  await tapVisible(page, 'sheet-close', `download-lesson-${lessons[0].id}`, 'download-start');
  await page.getByTestId('download-complete').waitFor();
  await page.context().setOffline(true);
  await tapVisible(page, 'sheet-close', 'unit-test-1-0');
  await inspectScreen('omitted lessons', 'omitted-lessons');
  await tapVisible(page, 'activity-start');
  await finishAttempt(page);
  await inspectScreen('test result', `skill-result-${lessons[0].skill.id}`);
  await tapVisible(page, 'field-growth');
  await inspectScreen('field', 'field-scene');
}
