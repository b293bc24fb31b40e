import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { CommandError, runWithMediaLock } from '@sunbula/runtime';
import type { ClientBase } from 'pg';

export const TEXTBOOK_DIRECTORY_NAME = 'textbooks';
/** The media path of a page that release 1.1.0 imported. PostgreSQL reads this syntax too. */
const NUMBERED_PATH_PATTERN = /textbooks\/[^/"]+\/[0-9a-f]{16}\/\d{4}\.webp/g;
const URL_COLUMNS = [
  ['textbook_pages', 'image_url', 'text'],
  ['lessons', 'textbook_page_image', 'text'],
  ['lessons', 'image_url', 'text'],
  ['steps', 'payload', 'jsonb'],
  ['question_revisions', 'payload', 'jsonb'],
];

/**
 * Returns the function that replaces the file name in a media path by a keyed hash of the path. Media
 * needs no token, so no page's URL may follow from another's.
 */
export async function createPathObscurer(client: ClientBase): Promise<(numberedPath: string) => string> {
  const {
    rows: [row],
  } = await client.query<{ secret: string }>('SELECT secret FROM textbook_secret');
  if (!row)
    throw new CommandError('textbook_secret has no row. Run: INSERT INTO textbook_secret DEFAULT VALUES');
  return (numberedPath) => {
    const name = createHmac('sha256', row.secret).update(numberedPath).digest('hex').slice(0, 32);
    return `${path.posix.dirname(numberedPath)}/${name}.webp`;
  };
}

async function renameNumberedPages(client: ClientBase, mediaDirectory: string): Promise<void> {
  const obscurePath = await createPathObscurer(client);
  const obscurePaths = (text: string) => text.replace(NUMBERED_PATH_PATTERN, obscurePath);
  for (const [table, column, type] of URL_COLUMNS) {
    const { rows } = await client.query<{ text: string }>(
      `SELECT DISTINCT ${column}::text AS text FROM ${table} WHERE ${column}::text ~ $1`,
      [NUMBERED_PATH_PATTERN.source],
    );
    if (rows.length === 0) continue;
    await client.query(
      `UPDATE ${table} SET ${column} = new_value FROM unnest($1::${type}[], $2::${type}[]) AS change (old_value, new_value)
       WHERE ${column} = old_value`,
      [rows.map(({ text }) => text), rows.map(({ text }) => obscurePaths(text))],
    );
  }

  const directory = path.join(mediaDirectory, TEXTBOOK_DIRECTORY_NAME);
  for (const relativePath of existsSync(directory) ? await readdir(directory, { recursive: true }) : []) {
    const oldPath = [TEXTBOOK_DIRECTORY_NAME, ...relativePath.split(path.sep)].join('/');
    const newPath = obscurePaths(oldPath);
    if (newPath !== oldPath)
      await rename(path.join(mediaDirectory, oldPath), path.join(mediaDirectory, newPath));
  }
}

/** Renames the pages that release 1.1.0 imported, on disk and in every row. A second run completes an interrupted one. */
export function obscureNumberedPages(client: ClientBase, mediaDirectory: string): Promise<void> {
  return runWithMediaLock(client, () => renameNumberedPages(client, mediaDirectory));
}
