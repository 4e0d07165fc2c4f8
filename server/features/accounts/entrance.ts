import { eq } from 'drizzle-orm';
import type { accountApi, Tokens } from '../../../core/contracts/accounts';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { Refusal } from '../../../core/domain/refusal';
import type { Context } from '../../shared/context';
import { users } from '../../shared/database/tables';
import { defineEvent, emit } from '../../shared/events';
import { redeemCode } from './codes';
import { isRightPassword, setPassword } from './passwords';
import { endSessionsOf, startSession } from './sessions';
import { credentials } from './tables';
import { lockUser, updateUser, type UserRow } from './users';

type Input<Name extends keyof typeof accountApi> = ParsedInputOf<
  (typeof accountApi)[Name]
>;

/** An address's owner took over an account that anyone could have made. Undo whatever lets its maker back in. */
export const accountReclaimed = defineEvent<{ userId: string }, void, Context>(
  'accountReclaimed',
);

async function reclaim(context: Context, userId: string): Promise<void> {
  await endSessionsOf(context, userId);
  await context.tx
    .update(credentials)
    .set({ passwordHash: null, pinHash: null, wrongPins: 0 })
    .where(eq(credentials.userId, userId));
  await updateUser(context, userId, { confirmedAt: context.now });
  await emit(context, accountReclaimed, { userId });
}

/** The account, if any, of an address that the code shows to be the caller's. */
async function claimAddress(
  context: Context,
  email: string,
  code: string,
): Promise<UserRow | undefined> {
  const [user] = await lockUser(context, eq(users.email, email));
  if (!(await redeemCode(context, email, code))) {
    throw new Refusal('wrongCode', {
      status: 401,
      field: 'code',
      shouldCommit: true,
    });
  }
  if (user && !user.confirmedAt) {
    await reclaim(context, user.id);
  }
  return user;
}

async function userByCode(
  context: Context,
  email: string,
  code: string,
): Promise<UserRow> {
  const user = await claimAddress(context, email, code);
  if (!user) {
    // Only the address's owner hears this, and the rollback keeps their code good for signing up.
    throw new Refusal('noAccount', { status: 401 });
  }
  return user;
}

async function userByPassword(
  context: Context,
  email: string,
  password: string,
): Promise<UserRow> {
  const [user] = await lockUser(context, eq(users.email, email));
  if (!(await isRightPassword(context, user ?? { email }, password)) || !user) {
    throw new Refusal('wrongCredentials', { status: 401, shouldCommit: true });
  }
  return user;
}

export async function signUp(
  context: Context,
  { email, name, password, code, ...device }: Input<'signUp'>,
): Promise<Tokens> {
  const { tx, now } = context;
  const existing = code ? await claimAddress(context, email, code) : undefined;
  const [user] = existing
    ? [existing]
    : await tx
        .insert(users)
        .values({ email, name, createdAt: now, confirmedAt: code ? now : null })
        .onConflictDoNothing()
        .returning();
  if (!user || existing?.confirmedAt) {
    throw new Refusal('emailTaken', { field: 'email' });
  }
  if (existing) {
    await updateUser(context, user.id, { name });
  } else {
    await tx.insert(credentials).values({ userId: user.id });
  }
  if (password) {
    await setPassword(context, user, password);
  }
  return startSession(context, user.id, device);
}

export async function signIn(
  context: Context,
  { email, password, code, ...device }: Input<'signIn'>,
): Promise<Tokens> {
  const user = await (code
    ? userByCode(context, email, code)
    : userByPassword(context, email, password ?? ''));
  return startSession(context, user.id, device);
}

export async function resetPassword(
  context: Context,
  { email, code, newPassword, ...device }: Input<'resetPassword'>,
): Promise<Tokens> {
  const user = await userByCode(context, email, code);
  await setPassword(context, user, newPassword);
  await endSessionsOf(context, user.id);
  return startSession(context, user.id, device);
}
