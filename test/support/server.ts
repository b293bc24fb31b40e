import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import { loadStarterContent } from '../../dev/content';
import { WEB_APP_DIRECTORY } from '../../server/src/config/paths';
import { createLogger } from '../../server/src/logger';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { startServer, type ServerOptions } from '../../server/src/start-server';
import { createApiClient, createFamily } from './api-client';
import { createTemporaryDatabase } from './database';
import { startSmtpServer } from './smtp';

export const MAIL_FROM = 'no-reply@example.test';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Links the committed media. Imported files are left out, so that a test's import stays temporary. */
async function linkStarterMedia(mediaDirectory: string): Promise<void> {
  for (const name of await readdir(STARTER_MEDIA_DIRECTORY)) {
    if (!['textbooks', 'recordings', 'recitations'].includes(name))
      await symlink(path.join(STARTER_MEDIA_DIRECTORY, name), path.join(mediaDirectory, name));
  }
}

/** Starts the real server in this process, with a temporary database, media directory and SMTP server. */
export async function startTestServer({
  hasStarterContent = false,
  createDatabase = createTemporaryDatabase,
  ...overrides
}: Partial<ServerOptions> & {
  hasStarterContent?: boolean;
  createDatabase?: typeof createTemporaryDatabase;
} = {}) {
  const database = await createDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sunbula-media-'));
  await mkdir(path.join(mediaDirectory, 'test'));
  const smtp = await startSmtpServer();
  const releaseResources = () =>
    Promise.all([database.drop(), smtp.close(), rm(mediaDirectory, { recursive: true })]);

  let server;
  try {
    if (hasStarterContent) {
      await loadStarterContent(database.url, STARTER_MEDIA_DIRECTORY);
      await linkStarterMedia(mediaDirectory);
    }
    server = await startServer({
      databaseUrl: database.url,
      poolSize: 4,
      host: '127.0.0.1',
      port: 0,
      logger: createLogger('warn'),
      mailer: createSmtpMailer(smtp.url, MAIL_FROM),
      getCurrentTime: () => new Date(),
      mediaDirectory,
      webAppDirectory: WEB_APP_DIRECTORY,
      ...overrides,
    });
  } catch (error) {
    await releaseResources();
    throw error;
  }

  const url = `http://127.0.0.1:${server.port}`;
  return {
    url,
    database,
    smtp,
    mediaDirectory,
    /** A client without a token. */
    api: createApiClient(url),
    createFamily: (familyOverrides = {}) => createFamily(url, familyOverrides),

    /** Writes a temporary media file and returns its URL path. */
    async addMediaFile(fileName: string, content: Uint8Array | string): Promise<string> {
      const filePath = path.join(mediaDirectory, 'test', fileName);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return `/media/test/${fileName}`;
    },

    async close() {
      await server.close();
      await releaseResources();
    },
  };
}
