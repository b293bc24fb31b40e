import { parseArgs } from 'node:util';
import { checkAuthoringRules } from '../check/authoring-rules';
import { checkLessonIntegrity } from '../check/check-files';
import { formatFinding } from '../finding';
import { readLessonFiles } from '../lesson-file/read-lesson-files';
import { runCommand } from './run-command';

await runCommand(() => {
  parseArgs({ options: { 'files-only': { type: 'boolean' } } });
  const { lessons, findings } = readLessonFiles();
  findings.push(...checkLessonIntegrity(lessons), ...lessons.flatMap(checkAuthoringRules));
  for (const finding of findings) console.log(formatFinding(finding));
  console.log(`Checked ${lessons.length} lesson files. Findings: ${findings.length}.`);
  if (findings.length > 0) process.exitCode = 1;
});
