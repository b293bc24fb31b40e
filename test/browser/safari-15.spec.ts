import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { WEB_APP_DIRECTORY } from '../../server/src/config/paths';
import { expect, test } from '../support/browser';
import { buildNarrationStep, buildQuestionStep } from '../support/lessons';
import { passSteps } from '../support/player';
import { buildMatchStep, buildNumericStep, buildOrderStep } from '../support/questions';

/** A lookbehind or a static class block. */
const UNSUPPORTED_SYNTAX_PATTERN = /\(\?<[=!].{20}|\bstatic\{.{20}/g;

/** Runs in the page. Removes the functions that Safari 15.0 lacks. */
function deleteNewerFunctions() {
  const namesByOwner = [
    [Array.prototype, 'at findLast findLastIndex toReversed toSorted toSpliced with'],
    [String.prototype, 'at isWellFormed toWellFormed'],
    [Set.prototype, 'difference intersection isSubsetOf union'],
    [Object, 'groupBy hasOwn'],
    [Map, 'groupBy'],
    [Promise, 'try withResolvers'],
    [AbortSignal, 'any timeout'],
    [AbortSignal.prototype, 'throwIfAborted'],
    [Crypto.prototype, 'randomUUID'],
    [Navigator.prototype, 'connection locks storage wakeLock'],
    [URL, 'canParse parse'],
    [window, 'BroadcastChannel requestIdleCallback structuredClone'],
  ];
  for (const [owner, names] of namesByOwner) for (const name of names.split(' ')) delete owner[name];
}

test('the build needs neither syntax nor functions that Safari 15 lacks', async ({ page, startLesson }) => {
  const scriptNames = (await readdir(WEB_APP_DIRECTORY, { recursive: true })).filter((name) =>
    name.endsWith('.js'),
  );
  expect(scriptNames.length).toBeGreaterThan(1);
  for (const name of scriptNames)
    expect(
      (await readFile(path.join(WEB_APP_DIRECTORY, name), 'utf8')).match(UNSUPPORTED_SYNTAX_PATTERN),
      name,
    ).toBeNull();

  await page.addInitScript(deleteNewerFunctions);
  const { steps } = await startLesson({
    steps: [
      buildNarrationStep(),
      buildQuestionStep(),
      buildNumericStep(),
      buildOrderStep(),
      buildMatchStep(),
    ],
  });
  await passSteps(page, steps);
  await expect(page.getByTestId('result-summary')).toBeVisible();
});
