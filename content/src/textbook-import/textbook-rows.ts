import type { TextbookPage } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import type { ClientBase } from 'pg';

export interface BookKey {
  subjectId: string;
  grade: number;
  semester: number;
}

export type PageRow = Omit<TextbookPage, 'isSample'> & { pageIndex: number; isUnreadable: boolean };

/** Checks that the subject is taught in the grade, and returns its name in the book's language. */
export async function readDefaultTitle(client: ClientBase, { subjectId, grade }: BookKey): Promise<string> {
  const { rows } = await client.query<{ id: string; name: string; minGrade: number; maxGrade: number }>(
    `SELECT id, CASE id WHEN 'english' THEN name_en ELSE name_ar END AS name,
            min_grade AS "minGrade", max_grade AS "maxGrade"
     FROM subjects ORDER BY sort_order`,
  );
  const subject = rows.find(({ id }) => id === subjectId);
  if (!subject) {
    throw new CommandError(
      `--subject is "${subjectId}" and must be one of: ${rows.map(({ id }) => id).join(', ')}.`,
    );
  }
  if (grade < subject.minGrade || grade > subject.maxGrade) {
    throw new CommandError(
      `--grade is ${grade} and must be from ${subject.minGrade} to ${subject.maxGrade} for ${subjectId}.`,
    );
  }
  return subject.name;
}

interface BookRow extends BookKey {
  /** Undefined keeps the stored title, or uses `defaultTitle` for a new book. */
  title?: string;
  defaultTitle: string;
  sourceHash: string;
}

export async function replaceBookRows(client: ClientBase, book: BookRow, pages: PageRow[]): Promise<void> {
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO textbooks (subject_id, grade, semester, title, source_hash)
     VALUES ($1, $2, $3, coalesce($4, $5), $6)
     ON CONFLICT (subject_id, grade, semester)
       DO UPDATE SET title = coalesce($4, textbooks.title), source_hash = excluded.source_hash
     RETURNING id`,
    [book.subjectId, book.grade, book.semester, book.title, book.defaultTitle, book.sourceHash],
  );
  const textbookId = rows[0]?.id;
  await client.query('DELETE FROM textbook_pages WHERE textbook_id = $1', [textbookId]);
  await client.query(
    `INSERT INTO textbook_pages (textbook_id, image_url, page_index, printed_page, width, height, placeholder)
     SELECT $1, page.* FROM jsonb_to_recordset($2)
       AS page ("imageUrl" text, "pageIndex" int, "printedPage" int, width int, height int, placeholder text)`,
    // Without its number, an unreadable page is no lesson's page.
    [
      textbookId,
      JSON.stringify(pages.map((page) => (page.isUnreadable ? { ...page, printedPage: null } : page))),
    ],
  );
}
