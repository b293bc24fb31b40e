import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { CommandError, runWithConnection } from '@sunbula/runtime';
import type { CompiledLesson } from '../../content/src/compile/compile-lesson';
import { writeLessons } from '../../content/src/load/write-lessons';
import { WEB_APP_DIRECTORY } from '../../server/src/config/paths';
import { migrateDatabase } from '../../server/src/database/migrations';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/start-server';
import { consoleMailer } from '../console-mailer';
import { createDatabase, dropDatabase, readDevelopmentSettings, replaceDatabaseName } from '../database';
import { createTestLoginIfMissing } from '../test-logins';

export interface PreviewServer {
  appUrl: string;
  /** Makes `lessons`, which are of one book, the only published ones, and opens them to every test child. */
  publishLessons(lessons: CompiledLesson[]): Promise<void>;
}

function publishLessons(databaseUrl: string, lessons: CompiledLesson[]): Promise<void> {
  return runWithConnection(databaseUrl, async (client) => {
    await client.query(
      'BEGIN; DELETE FROM class_positions; UPDATE lessons SET published = false WHERE published',
    );
    await writeLessons(client, lessons);
    await client.query('UPDATE children SET grade = $1', [lessons[0]?.grade]);
    await client.query(
      `INSERT INTO class_positions (child_id, subject_id, lesson_id)
       SELECT children.id, subject_id, lesson.id FROM children, (
         SELECT id, subject_id FROM lessons WHERE published ORDER BY semester DESC, unit DESC, sort_order DESC LIMIT 1
       ) AS lesson; COMMIT`,
    );
  });
}

/** Runs `action` with the real server on a temporary database that has the test login. */
export async function runWithPreviewServer(
  mediaDirectory: string,
  action: (server: PreviewServer) => Promise<void>,
): Promise<void> {
  if (!existsSync(WEB_APP_DIRECTORY)) throw new CommandError('The app is not built. Run npm run build.');
  const databaseName = `sunbula_preview_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentSettings().DATABASE_URL, databaseName);
  await createDatabase(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    await createTestLoginIfMissing(databaseUrl);
    const server = await startServer({
      databaseUrl,
      poolSize: 2,
      host: '127.0.0.1',
      port: 0,
      logger: createLogger('warn'),
      mailer: consoleMailer,
      getCurrentTime: () => new Date(),
      mediaDirectory,
      webAppDirectory: WEB_APP_DIRECTORY,
    });
    await action({
      appUrl: `http://127.0.0.1:${server.port}/app/`,
      publishLessons: (lessons) => publishLessons(databaseUrl, lessons),
    }).finally(server.close);
  } finally {
    await dropDatabase(databaseUrl);
  }
}
