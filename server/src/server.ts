import { readSettings, runCommand, waitForTerminationSignal } from '@sunbula/runtime';
import { WEB_APP_DIRECTORY } from './config/paths';
import { settingsSchema } from './config/settings';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommand(async () => {
  const settings = readSettings(settingsSchema);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    port: settings.PORT,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    getCurrentTime: () => new Date(),
    mediaDirectory: settings.MEDIA_DIRECTORY,
    webAppDirectory: WEB_APP_DIRECTORY,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const terminationSignal = waitForTerminationSignal();
  logger.info({ port: server.port }, 'Listening');

  logger.info({ signal: await terminationSignal }, 'Shutting down');
  // The process ends by itself once the mail in progress is sent.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
});
