import type { Finding } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { isQuestion } from '../lesson-file/step-schema';
import { isSameBook, type Book } from '../syllabus/read-syllabus';
import { locateFindings, type LessonFinding } from './locate-findings';
import { checkBasicComposition, checkRowComposition, checkRowReference } from './rules/composition';
import { checkPictureLegibility } from './rules/picture-legibility';
import { checkQuestionForm } from './rules/question-form';
import { checkSpeech } from './rules/speech';

/** Returns the letters that grade 1 Arabic has taught up to the lesson's row; undefined for other lessons. */
function findTaughtLetters(
  { subjectId, grade, semester, syllabus }: LessonFile,
  books: Book[],
): string | undefined {
  if (subjectId !== 'arabic' || grade !== 1) return undefined;
  return books
    .filter((book) => book.subjectId === subjectId && book.grade === grade && book.semester <= semester)
    .flatMap(({ rows, ...book }) =>
      book.semester < semester ? rows : rows.slice(0, rows.findIndex(({ id }) => id === syllabus) + 1),
    )
    .map(({ letters }) => letters)
    .join('');
}

function checkSyllabusLesson(lesson: LessonFile, books: Book[]): LessonFinding[] {
  const row = books.find((book) => isSameBook(book, lesson))?.rows.find(({ id }) => id === lesson.syllabus);
  if (!row || row.kind === 'review')
    return [
      { field: 'syllabus', message: `"${lesson.syllabus}" is not a lesson row of this book's syllabus` },
    ];
  const taughtLetters = findTaughtLetters(lesson, books);
  return [
    ...checkRowReference(lesson, row),
    ...checkRowComposition(lesson, row),
    ...checkPictureLegibility(lesson),
    ...[...lesson.steps, ...lesson.bank].flatMap((step, index) =>
      (isQuestion(step) ? checkQuestionForm(step, lesson, taughtLetters) : []).map((finding) => ({
        ...finding,
        stepNumber: index + 1,
      })),
    ),
  ];
}

/** Applies the authoring standard. A lesson that names no syllabus row gets only its basic rules. */
export function checkAuthoringRules(lesson: LessonFile, books: Book[]): Finding[] {
  return locateFindings(lesson, [
    ...checkBasicComposition(lesson),
    ...checkSpeech(lesson),
    ...(lesson.syllabus ? checkSyllabusLesson(lesson, books) : []),
  ]);
}
