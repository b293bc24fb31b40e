import { existsSync } from 'node:fs';
import { readdir, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { getBookDirection } from '@sunbula/core';
import { CommandError, runWithMediaLock } from '@sunbula/runtime';
import type { ClientBase } from 'pg';
import { linkLessons, readLessons, storeListedPages, type LinkReport } from './link-lessons';
import { writePageImages } from './page-images';
import { listBookPages, numberPages, type LandscapeMode } from './page-layout';
import { readPageList } from './page-list';
import { createPathObscurer, obscureNumberedPages, TEXTBOOK_DIRECTORY_NAME } from './page-urls';
import { openPdfFile, type PdfFile } from './pdf-file';
import { listReferencedUrls } from '../referenced-media';
import { readDefaultTitle, replaceBookRows, type BookKey } from './textbook-rows';

const HASH_PREFIX_LENGTH = 16;
/** A page that lacks only a running header or a caption is still worth opening. */
const MAX_MISSING_CHARACTER_COUNT = 40;

export interface ImportOptions extends BookKey {
  filePath: string;
  mediaDirectory: string;
  /** The number of pages before printed page 1; negative if the PDF starts after that page. */
  pageOffset?: number;
  landscapeMode?: LandscapeMode;
  /** A file of lesson titles and printed pages. */
  pageListPath?: string;
  title?: string;
  onProgress(completedCount: number, pageCount: number): void;
}

export interface ImportReport extends LinkReport {
  pages: Awaited<ReturnType<typeof writePages>>;
  unmatchedLines: string[];
}

/** Deletes the files below `mediaPath` that no row refers to, and the directories left empty. */
async function deleteUnreferencedFiles(
  client: ClientBase,
  mediaDirectory: string,
  mediaPath: string,
): Promise<void> {
  const referencedUrls = await listReferencedUrls(client, `/media/${mediaPath}/`);
  async function cleanDirectory(directoryPath: string): Promise<void> {
    for (const entry of await readdir(path.join(mediaDirectory, directoryPath), { withFileTypes: true })) {
      const entryPath = `${directoryPath}/${entry.name}`;
      if (entry.isDirectory()) await cleanDirectory(entryPath);
      else if (!referencedUrls.has(`/media/${entryPath}`)) await rm(path.join(mediaDirectory, entryPath));
    }
    await deleteDirectoryIfEmpty(path.join(mediaDirectory, directoryPath));
  }

  if (!existsSync(path.join(mediaDirectory, mediaPath))) return;
  await cleanDirectory(mediaPath);
  for (let parentPath = path.dirname(mediaPath); parentPath !== '.'; parentPath = path.dirname(parentPath)) {
    await deleteDirectoryIfEmpty(path.join(mediaDirectory, parentPath));
  }
}

async function deleteDirectoryIfEmpty(directory: string): Promise<void> {
  if ((await readdir(directory)).length === 0) await rmdir(directory);
}

async function writePages(client: ClientBase, pdfFile: PdfFile, editionPath: string, options: ImportOptions) {
  const bookPages = listBookPages(pdfFile.pages, getBookDirection(options.subjectId), options.landscapeMode);
  const printedPages = numberPages(bookPages, options.pageOffset);
  const obscurePath = await createPathObscurer(client);
  const pageFiles = bookPages.map((page, pageIndex) => {
    const pageName = String(page.pdfPageIndex + 1).padStart(4, '0') + (page.side ?? '');
    const mediaPath = obscurePath(`${editionPath}/${pageName}.webp`);
    return {
      ...page,
      pageIndex,
      printedPage: printedPages[pageIndex] ?? null,
      imageUrl: `/media/${mediaPath}`,
      filePath: path.join(options.mediaDirectory, mediaPath),
    };
  });
  const images = await writePageImages(pdfFile, pageFiles, options.onProgress).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.syscall ? new CommandError(`Cannot write to MEDIA_DIRECTORY: ${error.message}.`) : error;
    },
  );
  return images.map((page) => ({
    ...page,
    isUnreadable: page.isBlank || page.missingCharacterCount > MAX_MISSING_CHARACTER_COUNT,
  }));
}

/** Writes the images under URLs that no other PDF has, then switches to them in one transaction. */
async function publishPages(
  client: ClientBase,
  pdfFile: PdfFile,
  editionPath: string,
  options: ImportOptions & { defaultTitle: string },
): Promise<ImportReport> {
  const { filePath, pageListPath } = options;
  const pageList = pageListPath
    ? await readPageList(pageListPath, await readLessons(client, options))
    : undefined;
  const pages = await writePages(client, pdfFile, editionPath, options);
  if (pages.every(({ isUnreadable }) => isUnreadable))
    throw new CommandError(
      `Every page of ${filePath} is blank or lacks its text. Import a copy that embeds its fonts.`,
    );

  await client.query('BEGIN');
  try {
    if (pageList) await storeListedPages(client, pageList.pageByLessonId);
    const report = await linkLessons(client, options, pages);
    await replaceBookRows(client, { ...options, sourceHash: pdfFile.hash }, pages);
    await client.query('COMMIT');
    return { ...report, pages, unmatchedLines: pageList?.unmatchedLines ?? [] };
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  }
}

/** Imports a PDF as the book of a subject, grade and semester, in place of any earlier one. */
export async function importTextbook(client: ClientBase, options: ImportOptions): Promise<ImportReport> {
  const { subjectId, grade, semester, filePath, mediaDirectory } = options;
  const bookPath = `${TEXTBOOK_DIRECTORY_NAME}/${subjectId}-${grade}-${semester}`;
  const defaultTitle = await readDefaultTitle(client, options);
  const pdfFile = await openPdfFile(filePath);
  await obscureNumberedPages(client, mediaDirectory);
  const editionPath = `${bookPath}/${pdfFile.hash.slice(0, HASH_PREFIX_LENGTH)}`;
  // A concurrent import of the same book would delete this one's files as unreferenced.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [bookPath]);
  let report: ImportReport | undefined;
  try {
    report = await publishPages(client, pdfFile, editionPath, { ...options, defaultTitle });
    return report;
  } finally {
    // After a success this deletes the previous editions; after a failure, only the new one.
    await runWithMediaLock(client, () =>
      deleteUnreferencedFiles(client, mediaDirectory, report ? bookPath : editionPath),
    );
    await client.query('SELECT pg_advisory_unlock(hashtext($1))', [bookPath]);
  }
}
