import { normalizeText } from '@sunbula/core';
import type { Finding } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { isQuestion } from '../lesson-file/step-schema';
import type { SourceQuestion } from '../questions/registry';
import { computeCoverage } from '../syllabus/coverage';
import { getBookPath, type Book } from '../syllabus/read-syllabus';

const MAX_MULTIPLE_CHOICE_SHARE = 0.45;
const MAX_STANDARD_DEVIATIONS = 3;

function checkMultipleChoiceShare(questions: SourceQuestion[]): string[] {
  const choiceCount = questions.filter(({ kind }) => kind === 'choose').length;
  if (choiceCount <= MAX_MULTIPLE_CHOICE_SHARE * questions.length) return [];
  return [
    `${choiceCount} of ${questions.length} questions are multiple choice; the limit is ${100 * MAX_MULTIPLE_CHOICE_SHARE}%`,
  ];
}

/** Compares with chance the score of a pupil who always chooses the longest, or the shortest, option. */
function checkLengthCue(questions: SourceQuestion[]): string[] {
  const optionLists = questions.flatMap((question) => {
    if (question.kind !== 'choose') return [];
    const texts = [question.correct, ...question.incorrect.map(([item]) => item)].map(({ text }) =>
      normalizeText(text.display),
    );
    return texts.every((text) => /\p{L}/u.test(text)) ? [texts] : [];
  });
  const distinctLists = [...new Map(optionLists.map((texts) => [texts.join(), texts])).values()];
  return Object.entries({ longest: Math.max, shortest: Math.min }).flatMap(([name, selectLength]) => {
    let [score, expectedScore, variance] = [0, 0, 0];
    for (const texts of distinctLists) {
      const lengths = texts.map(({ length }) => length);
      const selectedLength = selectLength(...lengths);
      if (lengths[0] === selectedLength)
        score += 1 / lengths.filter((length) => length === selectedLength).length;
      expectedScore += 1 / texts.length;
      variance += (texts.length - 1) / texts.length ** 2;
    }
    if (Math.abs(score - expectedScore) <= MAX_STANDARD_DEVIATIONS * Math.sqrt(variance)) return [];
    return `the correct option is the ${name} in ${Math.round(score)} of ${distinctLists.length} questions; chance gives ${Math.round(expectedScore)}`;
  });
}

function checkUnit(lessons: LessonFile[], isCovered: boolean): string[] {
  const messages = lessons.flatMap((lesson) => {
    const firstLesson = lessons.find(({ order }) => order === lesson.order);
    return firstLesson === lesson ? [] : `${firstLesson?.path} and ${lesson.path} have the same order`;
  });
  if (!isCovered) return messages;
  const steps = lessons.flatMap(({ steps }) => steps);
  if (!steps.some(({ kind }) => kind === 'homeTask')) messages.push('no lesson has a home task');
  if (lessons.some(({ subjectId }) => subjectId === 'arabic' || subjectId === 'english')) {
    const hasText = steps.some((step) => step.kind === 'listen' && step.glossary?.length);
    if (!hasText || !steps.some((step) => isQuestion(step) && step.sentence))
      messages.push('needs a listen step with a glossary, and a question with a sentence key');
  }
  return messages;
}

/** Applies the rules that hold for a book as a whole. `allLessons` must include all of its lessons. */
export function checkBookRules(book: Book, allLessons: LessonFile[]): Finding[] {
  const coverage = computeCoverage(book, allLessons);
  const lessons = coverage.lessons.filter(({ syllabus }) => syllabus);
  const questions = lessons.flatMap(({ steps, bank }) => [...steps.filter(isQuestion), ...bank]);
  const unitMessages = [...new Set(lessons.map(({ unit }) => unit))].flatMap((unit) => {
    const isInUnit = (entry: { unit: number }) => entry.unit === unit;
    return checkUnit(lessons.filter(isInUnit), !coverage.missingRows.some(isInUnit)).map(
      (message) => `unit ${unit}: ${message}`,
    );
  });
  return [...unitMessages, ...checkMultipleChoiceShare(questions), ...checkLengthCue(questions)].map(
    (message) => ({
      location: `syllabus/${getBookPath(book)}`,
      message,
    }),
  );
}
