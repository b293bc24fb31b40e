import type { ClientBase } from 'pg';
import type { BookKey, PageRow } from './textbook-rows';

interface LessonRow {
  id: string;
  title: string;
  printedPage: number | null;
  /** The image that the lesson opens before this import. */
  imageUrl: string | null;
  /** `custom` is an editor's own image. A lesson without an image has `book`. */
  imageSource: 'book' | 'sample' | 'custom';
}

export interface LinkReport {
  linkedCount: number;
  unlinkedLessons: { id: string; title: string; reason: string }[];
  /** The steps whose region was measured on an image that this import replaced. */
  hiddenRegionStepIds: string[];
}

export async function readLessons(
  client: ClientBase,
  { subjectId, grade, semester }: BookKey,
): Promise<LessonRow[]> {
  const { rows } = await client.query<LessonRow>(
    `SELECT lessons.id, lessons.title, coalesce(listed_page, lessons.printed_page) AS "printedPage",
            coalesce(image.url, numbered_page.image_url) AS "imageUrl",
            CASE WHEN image.url IS NULL OR linked_page.textbook_id = textbooks.id THEN 'book'
                 WHEN linked_page.image_url IS NOT NULL AND linked_page.textbook_id IS NULL THEN 'sample'
                 ELSE 'custom' END AS "imageSource"
     FROM lessons
     LEFT JOIN textbooks USING (subject_id, grade, semester)
     LEFT JOIN textbook_pages AS numbered_page
       ON numbered_page.textbook_id = textbooks.id AND numbered_page.printed_page = lessons.printed_page
     CROSS JOIN nullif(btrim(lessons.textbook_page_image), '') AS image (url)
     LEFT JOIN textbook_pages AS linked_page ON linked_page.image_url = image.url
     WHERE subject_id = $1 AND grade = $2 AND semester = $3
     ORDER BY unit, sort_order`,
    [subjectId, grade, semester],
  );
  return rows;
}

/** Returns the lesson's new image, with the reason if it is not a page of this book. */
function selectImage(lesson: LessonRow, pages: PageRow[]): { imageUrl: string | null; reason?: string } {
  const { imageUrl, printedPage } = lesson;
  const isInBook = pages.some((page) => page.imageUrl === imageUrl);
  if (lesson.imageSource === 'custom' && !isInBook)
    return { imageUrl, reason: `it keeps its own textbook_page_image ${imageUrl}` };
  if (printedPage === null)
    return isInBook
      ? { imageUrl }
      : { imageUrl: null, reason: 'it has no printed_page; add it to a --page-list' };
  const page = pages.find((candidate) => candidate.printedPage === printedPage);
  if (page?.isUnreadable)
    return { imageUrl: null, reason: `printed page ${printedPage} is blank or lacks its text` };
  return page ?? { imageUrl: null, reason: `the PDF has no printed page ${printedPage}` };
}

/** Ties the regions that rely on the lesson's image to that image, before another replaces it. */
async function pinRegions(client: ClientBase, { id, imageUrl }: LessonRow): Promise<string[]> {
  if (imageUrl === null) return [];
  const { rows } = await client.query<{ id: string }>(
    `UPDATE steps SET payload = jsonb_set(payload, '{textbook,regionSource}', to_jsonb($2::text))
     WHERE lesson_id = $1 AND payload #>> '{textbook,region}' IS NOT NULL
       AND payload #>> '{textbook,pageImage}' IS NULL AND payload #>> '{textbook,regionSource}' IS NULL
     RETURNING id`,
    [id, imageUrl],
  );
  return rows.map((row) => row.id);
}

/** They stay out of `printed_page`, a change to which would make content:load skip the lesson. */
export async function storeListedPages(
  client: ClientBase,
  pageByLessonId: Map<string, number>,
): Promise<void> {
  await client.query(
    `UPDATE lessons SET listed_page = page FROM unnest($1::uuid[], $2::integer[]) AS entry (id, page)
     WHERE lessons.id = entry.id`,
    [[...pageByLessonId.keys()], [...pageByLessonId.values()]],
  );
}

/** Points each lesson of the book at its printed page. Call it before the old page rows are replaced. */
export async function linkLessons(client: ClientBase, book: BookKey, pages: PageRow[]): Promise<LinkReport> {
  const report: LinkReport = { linkedCount: 0, unlinkedLessons: [], hiddenRegionStepIds: [] };
  for (const lesson of await readLessons(client, book)) {
    const { imageUrl, reason } = selectImage(lesson, pages);
    if (reason) report.unlinkedLessons.push({ id: lesson.id, title: lesson.title, reason });
    else report.linkedCount += 1;
    if (imageUrl === null && lesson.imageSource === 'sample') continue;
    if (imageUrl !== lesson.imageUrl) report.hiddenRegionStepIds.push(...(await pinRegions(client, lesson)));
    await client.query('UPDATE lessons SET textbook_page_image = $2 WHERE id = $1', [lesson.id, imageUrl]);
  }
  return report;
}
