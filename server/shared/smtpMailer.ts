import { createTransport } from 'nodemailer';
import type { Mailer } from './ports/mailer';
import type { Settings } from './settings';

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function smtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    async send({ attachments, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from: MAIL_FROM,
          attachments: attachments.map(({ fileName, mediaType, base64 }) => ({
            filename: fileName,
            contentType: mediaType,
            content: base64,
            encoding: 'base64',
          })),
        });
        return 'sent';
      } catch (error) {
        const { code, command, responseCode = 0 } = error as SmtpFailure;
        if (
          responseCode >= 500 &&
          (command === 'RCPT TO' || command === 'DATA')
        ) {
          return 'rejected';
        }
        // A mail server's own words often quote the address.
        throw new Error(`SMTP failed: ${code} ${responseCode || ''}`.trim());
      }
    },
  };
}
