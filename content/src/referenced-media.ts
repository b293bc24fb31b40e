import { rmSync } from 'node:fs';
import path from 'node:path';
import { CommandError, readDatabaseUrl, runWithConnection } from '@sunbula/runtime';
import type { ClientBase } from 'pg';

/** Searches whole rows, archived and unpublished ones too, so that no column or payload key is missed. */
export async function listReferencedUrls(client: ClientBase, urlPrefix: string): Promise<Set<string>> {
  const { rows } = await client.query<{ url: string }>(
    `SELECT DISTINCT url FROM (
       SELECT image_url FROM textbook_pages WHERE textbook_id IS NOT NULL
       UNION ALL SELECT lessons::text FROM lessons
       UNION ALL SELECT steps::text FROM steps
     ) AS reference (text), regexp_matches(text, '/media/[\\w./-]+', 'g') AS match, unnest(match) AS url
     WHERE strpos(text, $1) > 0 AND starts_with(url, $1)`,
    [urlPrefix],
  );
  return new Set(rows.map(({ url }) => url));
}

/**
 * Deletes those of `filePaths` that no database row refers to, and returns their count. A lesson that
 * an editor changed keeps URLs that its file no longer has, so nothing is deleted without the database.
 */
export async function deleteUnreferencedFiles(filePaths: string[]): Promise<number> {
  if (filePaths.length === 0) return 0;
  try {
    const urls = await runWithConnection(readDatabaseUrl(), (client) =>
      listReferencedUrls(client, '/media/'),
    );
    const referencedNames = new Set([...urls].map((url) => path.posix.basename(url)));
    const unreferencedPaths = filePaths.filter((filePath) => !referencedNames.has(path.basename(filePath)));
    for (const filePath of unreferencedPaths) rmSync(filePath);
    return unreferencedPaths.length;
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.log(`Kept ${filePaths.length} unused files, which the database may refer to. ${error.message}`);
    return 0;
  }
}
