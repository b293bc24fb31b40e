import { createTransport } from 'nodemailer';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(smtpUrl, { from });
}
