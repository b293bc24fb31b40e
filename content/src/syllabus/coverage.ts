import type { LessonFile } from '../lesson-file/lesson-schema';
import { isSameBook, type Book } from './read-syllabus';

/** A row is covered once as many lessons name it as it has parts. A review row needs none. */
export function computeCoverage(book: Book, allLessons: LessonFile[]) {
  const lessons = allLessons.filter((lesson) => isSameBook(lesson, book));
  const rows = book.rows.filter(({ kind }) => kind !== 'review');
  const missingRows = rows.filter(
    ({ id, parts }) => lessons.filter(({ syllabus }) => syllabus === id).length < parts,
  );
  return { lessons, rows, missingRows };
}

/** Returns one line per book, then the total. */
export function formatCoverage(books: Book[], allLessons: LessonFile[]): string[] {
  function formatLine(name: string, coverages: ReturnType<typeof computeCoverage>[]): string {
    const rowCount = coverages.flatMap(({ rows }) => rows).length;
    const missingCount = coverages.flatMap(({ missingRows }) => missingRows).length;
    const lessons = coverages.flatMap(({ lessons }) => lessons);
    const unlinkedCount = lessons.filter(({ syllabus }) => !syllabus).length;
    const note = unlinkedCount > 0 ? `, ${unlinkedCount} of them without a syllabus row` : '';
    return `${name}: ${rowCount - missingCount} of ${rowCount} rows covered; ${lessons.length} lessons${note}`;
  }
  const coverages = books.map((book) => ({ book, ...computeCoverage(book, allLessons) }));
  return [
    ...coverages.map((coverage) => {
      const { subjectId, grade, semester } = coverage.book;
      return formatLine(`${subjectId} grade ${grade} semester ${semester}`, [coverage]);
    }),
    ...(books.length > 1 ? [formatLine(`${books.length} books`, coverages)] : []),
  ];
}
