import { parseArgs } from 'node:util';
import { checkAuthoringRules } from '../check/authoring-rules';
import { checkDatabase } from '../check/check-database';
import { checkLessonIntegrity } from '../check/check-files';
import { checkGeneratedMedia } from '../check/check-media';
import { runWithDatabase } from '../database';
import { formatFinding, type Finding } from '../finding';
import { readLessonFiles } from '../lesson-file/read-lesson-files';
import { STARTER_MEDIA_DIRECTORY } from '../paths';
import { runCommand } from './run-command';
import { readDatabaseUrl, readMediaDirectory } from './settings';

function reportFindings(subject: string, findings: Finding[]): void {
  for (const finding of findings) console.log(formatFinding(finding));
  console.log(`Checked ${subject}. Findings: ${findings.length}.`);
  if (findings.length > 0) process.exitCode = 1;
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'files-only': { type: 'boolean' } } });
  const { lessons, findings } = readLessonFiles();
  findings.push(...checkLessonIntegrity(lessons), ...lessons.flatMap(checkAuthoringRules));
  reportFindings(`${lessons.length} lesson files`, findings);
  if (values['files-only']) return;

  reportFindings('their generated media', checkGeneratedMedia(lessons, STARTER_MEDIA_DIRECTORY));
  const result = await runWithDatabase(readDatabaseUrl(), (client) =>
    checkDatabase(client, readMediaDirectory()),
  );
  reportFindings(`${result.lessonCount} lessons in the database`, result.findings);
});
