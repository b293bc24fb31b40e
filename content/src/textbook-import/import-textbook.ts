import { existsSync } from 'node:fs';
import { readdir, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';
import type { ClientBase } from 'pg';
import { ContentError } from '../finding';
import { linkLessons, type LinkReport } from './link-lessons';
import { writePageImages } from './page-images';
import { openPdfFile, type PdfFile } from './pdf-file';
import { listReferencedUrls, readDefaultTitle, replaceBookRows, type BookKey } from './textbook-rows';

const TEXTBOOK_DIRECTORY_NAME = 'textbooks';
const HASH_PREFIX_LENGTH = 16;

export interface ImportOptions extends BookKey {
  filePath: string;
  mediaDirectory: string;
  /** The number of PDF pages before printed page 1; negative if the PDF starts after that page. */
  pageOffset: number;
  title?: string;
  onProgress(completedCount: number, pageCount: number): void;
}

export type ImportReport = LinkReport & { pageCount: number };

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

/** Writes the images under URLs that no other PDF has, then switches to them in one transaction. */
async function publishPages(
  client: ClientBase,
  pdfFile: PdfFile,
  editionPath: string,
  options: ImportOptions & { defaultTitle: string },
): Promise<ImportReport> {
  const { pageOffset, mediaDirectory, onProgress } = options;
  const { pageCount, hash } = pdfFile;
  if (pageOffset >= pageCount) {
    throw new ContentError(
      `--page-offset is ${pageOffset} and must be less than the PDF's page count, ${pageCount}.`,
    );
  }
  const images = await writePageImages(pdfFile, path.join(mediaDirectory, editionPath), onProgress).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.syscall ? new ContentError(`Cannot write to MEDIA_DIRECTORY: ${error.message}.`) : error;
    },
  );
  const pages = images.map(({ fileName, ...image }, pageIndex) => ({
    ...image,
    imageUrl: `/media/${editionPath}/${fileName}`,
    pageIndex,
    printedPage: pageIndex < pageOffset ? null : pageIndex + 1 - pageOffset,
  }));

  await client.query('BEGIN');
  try {
    const report = await linkLessons(client, options, pages);
    await replaceBookRows(client, { ...options, sourceHash: hash }, pages);
    await client.query('COMMIT');
    return { ...report, pageCount };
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
  const editionPath = `${bookPath}/${pdfFile.hash.slice(0, HASH_PREFIX_LENGTH)}`;
  // A concurrent import of the same book would delete this one's files as unreferenced.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [bookPath]);
  let report: ImportReport | undefined;
  try {
    report = await publishPages(client, pdfFile, editionPath, { ...options, defaultTitle });
    return report;
  } finally {
    pdfFile.close();
    // After a success this deletes the previous editions; after a failure, only the new one.
    await deleteUnreferencedFiles(client, mediaDirectory, report ? bookPath : editionPath);
    await client.query('SELECT pg_advisory_unlock(hashtext($1))', [bookPath]);
  }
}
