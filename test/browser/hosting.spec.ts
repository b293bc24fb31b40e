import { expect, openLesson, signIn, test } from '../support/browser';

test.use({ serviceWorkers: 'allow' });

test('the app stores an answer under its content security policy, using only its own origin', async ({
  page,
  context,
  server,
  database,
  family,
  insertLesson,
}) => {
  const origins = new Set<string>();
  const policyViolations: string[] = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
  });
  const lesson = await insertLesson();

  await signIn(page, family, await family.createChild());
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await openLesson(page, lesson);
  await page.getByTestId('option-a').tap();

  await expect
    .poll(() =>
      database.query('SELECT is_correct FROM step_answers WHERE step_id = $1', [lesson.steps[0].id]),
    )
    .toEqual([{ is_correct: true }]);
  expect(policyViolations).toEqual([]);
  expect([...origins]).toEqual([server.url]);
});
