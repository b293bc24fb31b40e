import type { Lesson, TextbookPage } from '@sunbula/core';
import { queryRows, type Database } from '../database/pool';

/** The number of pages on each side of a referenced page that a lesson includes. */
const NEIGHBOUR_PAGE_COUNT = 2;

/**
 * Lists the pages at `imageUrls` and at the lesson's printed page, with their neighbours, in book order.
 * If all of them are samples, the neighbours are the samples of the previous and the next lesson.
 */
export function listTextbookPages(database: Database, lesson: Lesson, imageUrls: string[]) {
  return queryRows<TextbookPage & { textbookTitle: string | null }>(
    database,
    `WITH referenced AS (
       SELECT image_url, textbook_id, page_index FROM textbook_pages WHERE image_url = ANY($1)
       UNION
       SELECT image_url, textbook_id, page_index
       FROM textbook_pages JOIN textbooks ON textbooks.id = textbook_id
       WHERE (subject_id, grade, semester, printed_page)
         = ($2, $3, $4, coalesce((SELECT listed_page FROM lessons WHERE id = $7), $5))
     ), book_lessons AS (
       SELECT id, textbook_page_image AS image_url, printed_page AS lesson_page,
         row_number() OVER (ORDER BY unit, sort_order) AS lesson_index
       FROM lessons WHERE (subject_id, grade, semester) = ($2, $3, $4) AND published
     ), samples AS (
       SELECT DISTINCT ON (image_url) image_url, lesson_page, lesson_index
       FROM book_lessons JOIN textbook_pages USING (image_url)
       WHERE textbook_id IS NULL AND (SELECT bool_and(textbook_id IS NULL) FROM referenced)
         AND abs(lesson_index - (SELECT lesson_index FROM book_lessons WHERE id = $7)) <= 1
     ), included AS (
       SELECT image_url FROM referenced
       UNION
       SELECT image_url FROM samples
       UNION
       SELECT page.image_url FROM referenced JOIN textbook_pages page USING (textbook_id)
       WHERE page.page_index BETWEEN referenced.page_index - $6 AND referenced.page_index + $6
     )
     SELECT image_url AS "imageUrl", coalesce(printed_page, lesson_page) AS "printedPage", width, height,
       placeholder, textbook_id IS NULL AS "isSample", textbooks.title AS "textbookTitle"
     FROM included JOIN textbook_pages USING (image_url)
     LEFT JOIN samples USING (image_url) LEFT JOIN textbooks ON textbooks.id = textbook_id
     ORDER BY textbook_id, page_index, lesson_index, array_position($1, image_url)`,
    [
      imageUrls,
      lesson.subjectId,
      lesson.grade,
      lesson.semester,
      lesson.printedPage,
      NEIGHBOUR_PAGE_COUNT,
      lesson.id,
    ],
  );
}
