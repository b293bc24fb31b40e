import { cp } from 'node:fs/promises';
import path from 'node:path';
import { CommandError, runWithConnection, STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import type { ClientBase } from 'pg';
import { readClipStore } from '../audio/clip-store';
import { writePhraseIndex } from '../audio/recording/phrase-index';
import { linkRecitations } from '../audio/recording/recitations';
import { checkLessonIntegrity } from '../check/check-files';
import { compileLesson, type CompiledLesson, type SkillRow } from '../compile/compile-lesson';
import { createMediaResolver } from '../compile/generated-media';
import { getSkillId } from '../compile/ids';
import type { MediaResolver } from '../compile/media-resolver';
import { formatFinding } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { LESSON_DIRECTORY } from '../paths';
import { copyLegacyRecordings, readLegacyManifest } from './legacy-recordings';
import { obscureNumberedPages } from '../textbook-import/page-urls';
import { matchStepIds, readStoredSteps, type StoredStep } from './match-step-ids';
import { relinkClips } from './relink-clips';
import { hashLessonRows, readStoredLessons, readStoredSkills } from './stored-lessons';
import { toLessonRows, unpublishLesson, upsertSkills, writeLessons } from './write-lessons';

export interface LoadOptions {
  lessonDirectory?: string;
  /** The server's MEDIA_DIRECTORY. It receives the starter media files that it lacks. */
  mediaDirectory?: string;
}

/** Lesson file paths by outcome. */
export interface LoadReport {
  written: string[];
  unchanged: string[];
  /** An editor changed these lessons in the database. */
  skipped: string[];
  /** These files no longer exist. */
  unpublished: string[];
}

/** Uses the id of a skill that an editor created with the same subject, grade and code. */
function resolveStoredSkillIds(lessons: CompiledLesson[], storedSkills: SkillRow[]): CompiledLesson[] {
  const storedIds = new Map(
    storedSkills.map(({ id, subjectId, grade, code }) => [getSkillId(subjectId, `${grade}/${code}`), id]),
  );
  const resolveId = (id: string) => storedIds.get(id) ?? id;
  return lessons.map((lesson) => ({
    ...lesson,
    steps: lesson.steps.map((step) => ({ ...step, skillId: step.skillId && resolveId(step.skillId) })),
    skills: lesson.skills.map((skill) => ({
      ...skill,
      id: resolveId(skill.id),
      prerequisiteSkillId: skill.prerequisiteSkillId && resolveId(skill.prerequisiteSkillId),
    })),
  }));
}

function compileWithStoredIds(
  lesson: LessonFile,
  media: MediaResolver,
  storedSteps: Map<string, StoredStep>,
): CompiledLesson {
  const compiledLesson = compileLesson(lesson, media);
  const stepIds = matchStepIds(lesson, compiledLesson.steps, storedSteps);
  const hasInitialIds = compiledLesson.steps.every(({ id }, index) => id === stepIds[index]);
  return hasInitialIds ? compiledLesson : compileLesson(lesson, media, stepIds);
}

async function synchronizeLessons(
  client: ClientBase,
  lessonFiles: LessonFile[],
  mediaDirectory: string,
): Promise<LoadReport> {
  // Every write to the curriculum updates this row first, so no edit lands between comparison and write.
  await client.query('SELECT FROM catalog_version FOR UPDATE');
  const storedSkills = await readStoredSkills(client);
  const storedLessons = await readStoredLessons(client);
  const storedSteps = await readStoredSteps(client);
  const manifest = readLegacyManifest(mediaDirectory, storedLessons, lessonFiles);
  copyLegacyRecordings(mediaDirectory, manifest);
  writePhraseIndex(mediaDirectory);
  const media = createMediaResolver(STARTER_MEDIA_DIRECTORY, mediaDirectory);
  const compiledLessons = lessonFiles.map((lesson) => compileWithStoredIds(lesson, media, storedSteps));
  const lessons = resolveStoredSkillIds(compiledLessons, storedSkills);
  const store = readClipStore(STARTER_MEDIA_DIRECTORY, mediaDirectory);
  for (const { payload } of lessons.flatMap(({ steps }) => steps)) linkRecitations(payload, store.recited);
  const report: LoadReport = { written: [], unchanged: [], skipped: [], unpublished: [] };

  for (const lesson of lessons) {
    const storedLesson = storedLessons.find(({ rows }) => rows.id === lesson.id);
    const newHash = hashLessonRows(toLessonRows(lesson));
    const currentHash = storedLesson && hashLessonRows(storedLesson.rows);
    if (currentHash === newHash && storedLesson?.sourceHash === newHash) report.unchanged.push(lesson.path);
    else if (storedLesson?.sourceHash && ![storedLesson.sourceHash, newHash].includes(currentHash ?? ''))
      report.skipped.push(lesson.path);
    else report.written.push(lesson.path);
  }

  if (report.written.length > 0) {
    const isWritten = (lesson: CompiledLesson) => report.written.includes(lesson.path);
    // A skipped lesson's new skill is still inserted: another lesson may name it as a prerequisite.
    const skills = lessons.flatMap((lesson) =>
      lesson.skills.filter((skill) => isWritten(lesson) || !storedSkills.some(({ id }) => id === skill.id)),
    );
    await upsertSkills(client, skills);
    await writeLessons(client, lessons.filter(isWritten));
  }

  for (const { rows, sourceKey, sourceHash } of storedLessons) {
    if (!sourceKey || !rows.published || lessons.some(({ id }) => id === rows.id)) continue;
    const isEdited = hashLessonRows(rows) !== sourceHash;
    report[isEdited ? 'skipped' : 'unpublished'].push(sourceKey);
    if (!isEdited) await unpublishLesson(client, rows);
  }

  const skippedPaths = new Set(report.skipped);
  const editedSteps = storedLessons
    .filter(({ sourceKey }) => !sourceKey || skippedPaths.has(sourceKey))
    .flatMap(({ rows }) => rows.steps);
  await relinkClips(client, editedSteps, lessons, { store, manifest });
  return report;
}

/** Publishes the lesson files in one transaction. It is repeatable, and keeps editors' changes. */
export async function loadContent(
  databaseUrl: string,
  { lessonDirectory = LESSON_DIRECTORY, mediaDirectory = STARTER_MEDIA_DIRECTORY }: LoadOptions = {},
): Promise<LoadReport> {
  const lessonFiles = readValidLessonFiles(lessonDirectory);
  const findings = checkLessonIntegrity(lessonFiles);
  if (findings.length > 0) throw new CommandError(findings.map(formatFinding).join('\n'));

  if (path.relative(STARTER_MEDIA_DIRECTORY, mediaDirectory) !== '') {
    await cp(STARTER_MEDIA_DIRECTORY, mediaDirectory, { recursive: true, force: false });
  }
  return runWithConnection(databaseUrl, async (client) => {
    await obscureNumberedPages(client, mediaDirectory);
    await client.query('BEGIN');
    const report = await synchronizeLessons(client, lessonFiles, mediaDirectory);
    await client.query('COMMIT');
    return report;
  });
}
