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

const refusal = (responseCode: number): Error =>
  Object.assign(new Error('Not taken'), { responseCode });

/**
 * An SMTP server on loopback that keeps what it gets and passes nothing on.
 * An address at busy.example is put off once, and one at gone.example is refused for good.
 */
export async function startMailbox(): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const putOff = new Set<string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      if (address.endsWith('@busy.example') && !putOff.has(address)) {
        putOff.add(address);
        return done(refusal(451));
      }
      return done(address.endsWith('@gone.example') ? refusal(550) : null);
    },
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
