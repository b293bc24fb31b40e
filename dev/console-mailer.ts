import type { Mailer } from '../server/src/mail/mailer';

export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
