import { parseArgs } from 'node:util';
import {
  readDatabaseUrl,
  readMediaDirectory,
  runCommand,
  runWithConnection,
  STARTER_MEDIA_DIRECTORY,
} from '@sunbula/runtime';
import { checkAuthoringRules } from '../check/authoring-rules';
import { checkBookRules } from '../check/book-rules';
import { checkDatabase } from '../check/check-database';
import { checkLessonIntegrity } from '../check/check-files';
import { checkGeneratedMedia } from '../check/check-media';
import { formatFinding, type Finding } from '../finding';
import { readLessonFiles } from '../lesson-file/read-lesson-files';
import { readRelatedLessons, selectLessonPaths } from '../lesson-file/select-lesson-files';
import { LESSON_DIRECTORY } from '../paths';
import { formatCoverage } from '../syllabus/coverage';
import { readSyllabus } from '../syllabus/read-syllabus';

function reportFindings(subject: string, findings: Finding[]): void {
  for (const finding of findings) console.log(formatFinding(finding));
  console.log(`Checked ${subject}. Findings: ${findings.length}.`);
  if (findings.length > 0) process.exitCode = 1;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { 'files-only': { type: 'boolean' } },
    allowPositionals: true,
  });
  const { lessons, findings } = readLessonFiles(LESSON_DIRECTORY, selectLessonPaths(positionals));
  const isSelection = positionals.length > 0;
  const books = isSelection
    ? readSyllabus(lessons.flatMap((lesson) => [{ ...lesson, semester: 1 }, lesson]))
    : readSyllabus();
  findings.push(
    ...checkLessonIntegrity(lessons, isSelection ? readRelatedLessons(lessons) : []),
    ...lessons.flatMap((lesson) => checkAuthoringRules(lesson, books)),
  );
  // A book's rules and coverage need all of its lessons, which only a directory selects.
  if (!positionals.some((argument) => argument.endsWith('.yaml'))) {
    findings.push(...books.flatMap((book) => checkBookRules(book, lessons)));
    for (const line of formatCoverage(books, lessons)) console.log(line);
  }
  reportFindings(`${lessons.length} lesson files`, findings);
  if (values['files-only'] || isSelection) return;

  reportFindings('their generated media', checkGeneratedMedia(lessons, STARTER_MEDIA_DIRECTORY));
  const result = await runWithConnection(readDatabaseUrl(), (client) =>
    checkDatabase(client, readMediaDirectory()),
  );
  reportFindings(`${result.lessonCount} lessons in the database`, result.findings);
});
