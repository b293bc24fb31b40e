import { createTransport } from 'nodemailer';

/** By default, nodemailer holds a silent connection for 10 minutes. */
const TIMEOUT_MS = 30_000;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

/** Query parameters of `smtpUrl` override the timeouts. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    { url: smtpUrl, connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
}
