import { normalizeText } from '@sunbula/core';
import { findSkillCode, type LessonFile } from '../../lesson-file/lesson-schema';
import { isQuestion } from '../../lesson-file/step-schema';
import type { SyllabusRow } from '../../syllabus/read-syllabus';
import type { LessonFinding } from '../locate-findings';

const MAX_STEP_COUNT = 15;
const SEQUENCE_QUESTION_RANGE = [5, 7] as const;
const MIN_SHORT_ACTIVITY_COUNT = 4;
/** Three correct first tries take a skill from no mastery to the pass threshold. */
const MIN_SEQUENCE_QUESTIONS_PER_SKILL = 3;
const MIN_POOL_SIZES = { skill: 8, lesson: 12, drill: 20, mathematics: 40 };
const MIN_MATHEMATICS_TEMPLATE_COUNT = 3;

function checkCount(
  field: string,
  name: string,
  actualCount: number,
  min: number,
  max = Infinity,
): LessonFinding[] {
  if (actualCount >= min && actualCount <= max) return [];
  const expectation = actualCount < min ? `at least ${min}` : `at most ${max}`;
  return [{ field, message: `expected ${expectation} ${name}, got ${actualCount}` }];
}

function countKind({ steps }: LessonFile, ...kinds: string[]): number {
  return steps.filter(({ kind }) => kinds.includes(kind)).length;
}

function checkSkillCounts(lesson: LessonFile, field: 'steps' | 'bank', min: number): LessonFinding[] {
  const questions = [...lesson.steps.filter(isQuestion), ...(field === 'bank' ? lesson.bank : [])];
  return lesson.skills.flatMap(({ code }) => {
    const questionCount = questions.filter((question) => findSkillCode(lesson, question) === code).length;
    return checkCount(field, `questions of skill "${code}"`, questionCount, min);
  });
}

/** What every lesson needs, whether or not it names a syllabus row. */
export function checkBasicComposition(lesson: LessonFile): LessonFinding[] {
  return [
    ...checkCount('steps', 'steps', lesson.steps.length, 1, MAX_STEP_COUNT),
    ...checkCount('steps', 'explain or video step', countKind(lesson, 'explain', 'video'), 1),
    ...checkSkillCounts(lesson, 'steps', MIN_SEQUENCE_QUESTIONS_PER_SKILL),
  ];
}

function getMinPoolSize(lesson: LessonFile): number {
  const { subjectId, grade, fewFacts } = lesson;
  if (subjectId === 'mathematics') return MIN_POOL_SIZES[fewFacts ? 'drill' : 'mathematics'];
  if (subjectId !== 'arabic' && subjectId !== 'english') return MIN_POOL_SIZES.lesson;
  // Below these grades, a lesson with a text also teaches phonics or vocabulary.
  const isReading = countKind(lesson, 'listen') > 0 && grade >= (subjectId === 'arabic' ? 2 : 5);
  return MIN_POOL_SIZES[isReading ? 'lesson' : 'drill'];
}

function checkTemplates({ bank }: LessonFile): LessonFinding[] {
  const variants = bank.flatMap(({ variant }) => variant ?? []);
  const templateCount = new Set(variants.map(({ templateName }) => templateName)).size;
  const wordProblemCount = variants.filter(({ isWordProblem }) => isWordProblem).length;
  return [
    ...checkCount('bank', 'templates', templateCount, MIN_MATHEMATICS_TEMPLATE_COUNT),
    ...checkCount('bank', 'template with "wordProblem: true"', wordProblemCount, 1),
  ];
}

export function checkRowComposition(lesson: LessonFile, row: SyllabusRow): LessonFinding[] {
  const { steps, bank, subjectId } = lesson;
  const questionCount = steps.filter(isQuestion).length;
  if (row.kind === 'short') {
    const activityCount = questionCount + countKind(lesson, 'simulation', 'homeTask', 'listen');
    return checkCount('steps', 'activities', activityCount, MIN_SHORT_ACTIVITY_COUNT);
  }
  const innerSteps = steps.slice(steps.findIndex(isQuestion), steps.findLastIndex(isQuestion));
  return [
    ...checkCount('steps', 'example steps', countKind(lesson, 'example'), 2),
    ...checkCount(
      'steps',
      'example between questions',
      countKind({ ...lesson, steps: innerSteps }, 'example'),
      1,
    ),
    ...checkCount('steps', 'questions', questionCount, ...SEQUENCE_QUESTION_RANGE),
    ...checkCount('bank', 'questions in the pool', questionCount + bank.length, getMinPoolSize(lesson)),
    ...checkSkillCounts(lesson, 'bank', MIN_POOL_SIZES.skill),
    ...(subjectId === 'mathematics' ? checkTemplates(lesson) : []),
  ];
}

/** A family finds a lesson by the book's title and page. */
export function checkRowReference(
  { title, unitTitle, unit, printedPage }: LessonFile,
  row: SyllabusRow,
): LessonFinding[] {
  const findings: LessonFinding[] = [];
  const toLetters = (text = '') => normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');
  if (![title, unitTitle].some((text) => toLetters(text).includes(toLetters(row.title))))
    findings.push({
      field: 'title',
      message: `title or unitTitle must contain the book's title "${row.title}"`,
    });
  if (unit !== row.unit) findings.push({ field: 'unit', message: `expected ${row.unit}, got ${unit}` });
  const isLaterPart = row.parts > 1 && row.page && printedPage && printedPage > row.page;
  if (printedPage !== row.page && !isLaterPart)
    findings.push({
      field: 'printedPage',
      message: `expected ${row.page ?? 'none'}, got ${printedPage ?? 'none'}`,
    });
  return findings;
}
