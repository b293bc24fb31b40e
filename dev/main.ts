import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import getPort, { portNumbers } from 'get-port';
import { renderUnicodeCompact } from 'uqr';
import { PROJECT_DIRECTORY, WEB_APP_DIRECTORY } from '../server/src/config/paths';
import { CommandError, runCommand, waitForTerminationSignal } from '../server/src/lib/command';
import { createLogger } from '../server/src/lib/logger';
import { createSmtpMailer } from '../server/src/lib/mailer';
import { migrateDatabase } from '../server/src/lib/migrations';
import { startServer } from '../server/src/start-server';
import { consoleMailer } from './console-mailer';
import { loadStarterContent } from './content';
import { createDatabaseIfMissing, readDevelopmentSettings } from './database';
import { findLanAddress } from './network';
import { createTestLoginIfMissing, TEST_LOGIN } from './test-logins';

const MOBILE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'mobile');

function startExpo(host: string, port: number, apiUrl: string) {
  const cliPath = createRequire(path.join(MOBILE_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', '--go', '--port', String(port)], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

await runCommand(async () => {
  const settings = readDevelopmentSettings();
  const { DATABASE_URL: databaseUrl, SMTP_URL, MAIL_FROM } = settings;
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  console.log('Loading the starter lessons...');
  console.log(await loadStarterContent(databaseUrl, settings.MEDIA_DIRECTORY));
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
  const expoPort = await getPort({ port: portNumbers(8081, 8181) });
  const phoneUrl = `exp://${host}:${expoPort}`;
  // Expo prints the QR code only on a terminal.
  if (!process.stdout.isTTY) console.log(renderUnicodeCompact(phoneUrl));
  console.log(`
Browser:     http://localhost:${expoPort}
Phone:       ${phoneUrl} (scan the QR code with Expo Go)
API:         ${apiUrl}
Test login:  ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}, parent PIN ${TEST_LOGIN.pin}
`);

  const expo = startExpo(host, expoPort, apiUrl);
  void waitForTerminationSignal().then((signal) => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  if (exitCode && !expo.killed) throw new CommandError(`Expo exited with code ${exitCode}.`);
});
