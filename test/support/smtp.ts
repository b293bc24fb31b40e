import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;

export interface ReceivedMail {
  from: string;
  to: string;
  subject: string;
  text: string;
}

export async function startSmtpServer(options = {}) {
  const messages: ReceivedMail[] = [];
  const emitter = new EventEmitter();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    async onData(stream, { envelope }, callback) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      messages.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, subject, text });
      emitter.emit('message');
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate resets the connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    /** The messages that `takeMail` has not returned yet. */
    messages,
    /** Waits for the oldest message to `recipient` and removes it. */
    async takeMail(recipient: string): Promise<ReceivedMail> {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      const findIndex = () => messages.findIndex(({ to }) => to === recipient);
      while (findIndex() === -1) await once(emitter, 'message', { signal });
      return messages.splice(findIndex(), 1)[0];
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
