import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { CommandError, PROJECT_DIRECTORY, runCommand, waitForTerminationSignal } from '@sunbula/runtime';
import getPort, { portNumbers } from 'get-port';
import { WEB_APP_DIRECTORY } from '../server/src/config/paths';
import { createLogger } from '../server/src/logger';
import { createSmtpMailer } from '../server/src/mail/mailer';
import { migrateDatabase } from '../server/src/database/migrations';
import { startServer } from '../server/src/start-server';
import { consoleMailer } from './console-mailer';
import { loadIfChanged, loadStarterContent } from './content';
import { createDatabaseIfMissing, readDevelopmentSettings } from './database';
import { isExpoLoggedIn, startExpo } from './expo';
import { findLanAddress } from './network';
import { formatStartMessage } from './start-message';
import { createTestLoginIfMissing } from './test-logins';

await runCommand(async () => {
  const loginCheck = isExpoLoggedIn();
  const settings = readDevelopmentSettings();
  const { DATABASE_URL: databaseUrl, SMTP_URL, MAIL_FROM } = settings;
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const sourceDirectories = ['content', 'core'].map((name) => path.join(PROJECT_DIRECTORY, name));
  await loadIfChanged(databaseUrl, [...sourceDirectories, settings.MEDIA_DIRECTORY], async () => {
    console.log('Loading the starter lessons...');
    console.log(await loadStarterContent(databaseUrl, settings.MEDIA_DIRECTORY));
  });
  await createTestLoginIfMissing(databaseUrl);

  const server = await startServer({
    databaseUrl,
    poolSize: settings.DATABASE_POOL_SIZE,
    port: settings.PORT,
    logger: createLogger('warn'),
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : consoleMailer,
    getCurrentTime: () => new Date(),
    mediaDirectory: settings.MEDIA_DIRECTORY,
    webAppDirectory: WEB_APP_DIRECTORY,
  });

  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress(networkInterfaces());
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${host}:${server.port}`;
  const port = await getPort({ port: portNumbers(8081, 8181) });
  const expoOptions = { host, port, apiUrl, isLoggedIn: await loginCheck };
  console.log(formatStartMessage(expoOptions));

  const expo = startExpo(expoOptions);
  void waitForTerminationSignal().then((signal) => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  if (exitCode && !expo.killed) throw new CommandError(`Expo exited with code ${exitCode}.`);
});
