import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/shared/ports/mailer';

export interface ReceivedMail extends Mail {
  receivedAt: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  messages: ReceivedMail[];
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it gets and passes nothing on. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        messages.unshift({
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
          receivedAt: new Date().toISOString(),
          attachments: attachments.map(
            ({ filename = '', contentType, content }) => ({
              fileName: filename,
              mediaType: contentType,
              base64: content.toString('base64'),
            }),
          ),
        });
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtp.on('error', error => console.warn(`Mailbox: ${error.message}`));
  const listener = smtp.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
