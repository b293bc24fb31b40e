import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError, PROJECT_DIRECTORY, runCommand, waitForTerminationSignal } from '@sunbula/runtime';
import { checkLessonIntegrity } from '../../content/src/check/check-files';
import { formatFinding } from '../../content/src/finding';
import type { LessonFile } from '../../content/src/lesson-file/lesson-schema';
import { readValidLessonFiles } from '../../content/src/lesson-file/read-lesson-files';
import { readRelatedLessons, selectLessonPaths } from '../../content/src/lesson-file/select-lesson-files';
import { LESSON_DIRECTORY } from '../../content/src/paths';
import { TEST_LOGIN } from '../test-logins';
import { compileDrafts, writePreviewSheets } from './preview-lessons';
import { runWithPreviewServer } from './preview-server';

async function serveDrafts(files: LessonFile[], mediaDirectory: string): Promise<void> {
  const drafts = await compileDrafts(files, mediaDirectory);
  await runWithPreviewServer(mediaDirectory, async ({ appUrl, publishLessons }) => {
    await publishLessons(
      drafts.map(({ draft }) => ({
        ...draft,
        steps: draft.steps.map((step) => ({ ...step, skillId: null })),
      })),
    );
    console.log(
      `Open ${appUrl} and sign in as ${TEST_LOGIN.email} with the password ${TEST_LOGIN.password}.`,
    );
    await waitForTerminationSignal();
  });
}

function reportSheet(sheetPath: string, defects: string[]): void {
  console.log([...defects, `Wrote ${sheetPath}`].join('\n'));
  if (defects.length > 0) process.exitCode = 1;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { dark: { type: 'boolean' }, serve: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0)
    throw new CommandError('Usage: npm run content:preview -- [--dark] [--serve] <file or directory>...');
  const files = readValidLessonFiles(LESSON_DIRECTORY, selectLessonPaths(positionals));
  const findings = checkLessonIntegrity(files, readRelatedLessons(files));
  if (findings.length > 0) throw new CommandError(findings.map(formatFinding).join('\n'));

  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sunbula-preview-'));
  try {
    if (values.serve) return await serveDrafts(files, mediaDirectory);
    await writePreviewSheets(files, {
      mediaDirectory,
      outputDirectory: path.join(PROJECT_DIRECTORY, 'previews'),
      colorScheme: values.dark ? 'dark' : 'light',
      onSheet: reportSheet,
    });
  } finally {
    await rm(mediaDirectory, { recursive: true });
  }
});
