import { and, eq, isNotNull } from 'drizzle-orm';
import type { TFunction } from 'i18next';
import { v7 as newId } from 'uuid';
import type { Language } from '../../../core/locales/catalogue';
import type { Context } from '../../shared/context';
import { users } from '../../shared/database/tables';
import { digestOf } from '../../shared/digest';
import { enqueue } from '../../shared/jobs';
import { sendLetter } from './jobs';
import { seal } from './seal';
import { letters } from './tables';

interface Message {
  subject: string;
  text: string;
  attachments?: {
    fileName: string;
    mediaType: string;
    content: Uint8Array | string;
  }[];
}

const digestOfAddress = ({ services }: Context, address: string): string =>
  digestOf(services, 'letter to', address);

/** For codes and invites only, which have to reach an address before it is confirmed. */
export async function queueMailToAddress(
  context: Context,
  to: string,
  { subject, text, attachments = [] }: Message,
): Promise<void> {
  const id = newId();
  const sealed = await seal(context.services, {
    to,
    subject,
    text,
    attachments: attachments.map(({ fileName, mediaType, content }) => ({
      fileName,
      mediaType,
      base64: Buffer.from(content).toString('base64'),
    })),
  });
  await context.tx
    .insert(letters)
    .values({ id, addressDigest: digestOfAddress(context, to), sealed });
  await enqueue(context, sendLetter, { id });
}

/** Mails a user in their language. It answers false, and sends nothing, unless their address is confirmed. */
export async function queueMail(
  context: Context,
  userId: string,
  write: (t: TFunction, language: Language) => Message | Promise<Message>,
): Promise<boolean> {
  const [user] = await context.tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.confirmedAt)));
  if (user) {
    const t = context.services.translator.getFixedT(user.language);
    await queueMailToAddress(
      context,
      user.email,
      await write(t, user.language),
    );
  }
  return user !== undefined;
}

export async function dropMailTo(
  context: Context,
  address: string,
): Promise<void> {
  await context.tx
    .delete(letters)
    .where(eq(letters.addressDigest, digestOfAddress(context, address)));
}
