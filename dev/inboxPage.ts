import type { FastifyInstance } from 'fastify';
import type { Mailbox, ReceivedMail } from './mailbox';

const asText = (text: string): string =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

const drawAttachment = ({
  fileName,
  base64,
}: ReceivedMail['attachments'][number]): string =>
  `<a download="${asText(fileName)}" href="data:application/octet-stream;base64,${base64}">${asText(fileName)}</a>`;

const drawMail = ({
  to,
  subject,
  text,
  receivedAt,
  attachments,
}: ReceivedMail): string => `
  <article>
    <h2>${asText(subject)}</h2>
    <small>To ${asText(to)} · ${new Date(receivedAt).toLocaleTimeString()}</small>
    <p>${asText(text)}</p>
    ${attachments.map(drawAttachment).join(' ')}
  </article>`;

const drawInbox = (messages: ReceivedMail[]): string => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width">
  <title>Local inbox</title>
  <style>
    html { color-scheme: light dark; font: 16px/1.5 system-ui; max-width: 44rem; margin: auto }
    article { border: 1px solid GrayText; border-radius: 12px; padding: 16px; margin: 12px 0 }
    h2 { font-size: 1.1rem; margin: 0 }
    p { white-space: pre-wrap }
  </style>
  <h1>Local inbox</h1>
  <p>Mail sent since the server started, newest first. <a href="/inbox">Reload</a></p>
  ${messages.map(drawMail).join('')}`;

/** Shows the mailbox at /inbox, and as JSON at /inbox/messages?to=. */
export const withInbox = (
  app: FastifyInstance,
  { messages }: Mailbox,
): FastifyInstance =>
  app
    .get('/inbox', (_, reply) =>
      reply.type('text/html; charset=utf-8').send(drawInbox(messages)),
    )
    .get<{ Querystring: { to: string } }>(
      '/inbox/messages',
      async ({ query }) => messages.filter(({ to }) => to === query.to),
    );
