import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../server/src/logger';
import { createSmtpMailer, type Mailer } from '../../server/src/mail/mailer';
import { MAIL_FROM } from '../support/server';
import { startSmtpServer } from '../support/smtp';
import { startFileServer } from './fixture';

const SMTP_PASSWORD = 'p@ss/word#1';
const keyPair = execFileSync(
  'openssl',
  'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' '),
  { encoding: 'utf8', stdio: 'pipe' },
);
const certificate = keyPair.slice(keyPair.indexOf('-----BEGIN CERTIFICATE'));

let mailer: Mailer;
let logLines: string[];
const { server } = await startFileServer({
  logger: createLogger('error', { write: (line) => logLines.push(line) }),
  mailer: { sendMail: (mail) => mailer.sendMail(mail) },
});

const createRefusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** Requests a reset code through a new SMTP server that demands TLS and a password. */
async function requestReset({ scheme = 'smtps', password = SMTP_PASSWORD, parameters = {}, ...smtpOptions }) {
  const smtp = await startSmtpServer({
    secure: scheme === 'smtps',
    key: keyPair,
    cert: certificate,
    authOptional: false,
    disabledCommands: [],
    onAuth: (login, _session, callback) =>
      login.password === SMTP_PASSWORD
        ? callback(null, { user: login.username })
        : callback(createRefusal(535, 'No')),
    ...smtpOptions,
  });
  onTestFinished(smtp.close);
  const query = new URLSearchParams({ requireTLS: 'true', 'tls.ca': certificate, ...parameters });
  const smtpUrl = smtp.url.replace('smtp://', `${scheme}://sunbula:${encodeURIComponent(password)}@`);
  mailer = createSmtpMailer(`${smtpUrl}?${query}`, MAIL_FROM);
  logLines = [];
  const { email } = await server.createFamily();
  expect(await server.api.post('/auth/reset', { email })).toBeNull();
  return { smtp, email };
}

test.each(['smtps', 'smtp'])('the code arrives over %s:// with TLS and authentication', async (scheme) => {
  const { smtp, email } = await requestReset({ scheme });
  const [code] = (await smtp.takeMail(email)).text.match(/\d{6}/);
  expect(await server.api.post('/auth/reset/confirm', { email, code, password: 'new-password' })).toBeNull();
});

test.each([
  ['refuses the password', { password: 'incorrect' }, { errorCode: 'EAUTH', responseCode: 535 }],
  [
    'refuses the recipient',
    { onRcptTo: ({ address }, _session, callback) => callback(createRefusal(550, `Unknown ${address}`)) },
    { errorCode: 'EENVELOPE', responseCode: 550 },
  ],
  ['has an untrusted certificate', { parameters: { 'tls.ca': '' } }, { errorCode: 'ESOCKET' }],
  ['offers no TLS', { scheme: 'smtp', disabledCommands: ['STARTTLS'] }, { errorCode: 'ETLS' }],
  ['hangs', { onMailFrom() {}, parameters: { socketTimeout: '500' } }, { errorCode: 'ETIMEDOUT' }],
])('an SMTP server that %s is logged without the address', async (_name, options, expectedFields) => {
  const { smtp, email } = await requestReset(options);
  await expect.poll(() => logLines, { timeout: 30_000 }).toHaveLength(1);
  expect(JSON.parse(logLines[0])).toMatchObject({ msg: 'Sending the reset mail failed', ...expectedFields });
  expect(logLines[0]).not.toContain(email);
  expect(smtp.messages).toEqual([]);
});
