import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Context } from '../../shared/context';
import { clearAttempts, spendAttempt, type Limit } from './limits';
import { credentials } from './tables';

const PASSWORDS_TRIED: Limit = {
  name: 'passwords tried for',
  most: 10,
  minutes: 15,
};

/** Counts a wrong password, for a known and an unknown address alike. The caller's refusal must commit. */
export async function isRightPassword(
  context: Context,
  { id, email }: { id?: string; email: string },
  password: string,
): Promise<boolean> {
  await spendAttempt(context, PASSWORDS_TRIED, email);
  const [kept] = id
    ? await context.tx
        .select()
        .from(credentials)
        .where(eq(credentials.userId, id))
    : [];
  // An unknown address costs one hash too, so that timing tells nothing.
  const isRight = kept?.passwordHash
    ? await verify(kept.passwordHash, password)
    : !(await hash(password));
  if (isRight) {
    await clearAttempts(context, PASSWORDS_TRIED, email);
  }
  return isRight;
}

export async function setPassword(
  context: Context,
  { id, email }: { id: string; email: string },
  password: string,
): Promise<void> {
  await context.tx
    .update(credentials)
    .set({ passwordHash: await hash(password) })
    .where(eq(credentials.userId, id));
  await clearAttempts(context, PASSWORDS_TRIED, email);
}
