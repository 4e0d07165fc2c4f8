import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { accountApi } from '../../../core/contracts/accounts';
import { Refusal } from '../../../core/domain/refusal';
import { users } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { readUser } from './readUser';
import { endSession, refreshSession, startSession } from './sessions';
import { credentials } from './tables';

export const routes: Route[] = [
  handle(
    accountApi.signUp,
    async (context, { email, name, password, deviceLabel }) => {
      const { tx, now } = context;
      const [user] = await tx
        .insert(users)
        .values({ email, name, createdAt: now })
        .onConflictDoNothing()
        .returning();
      if (!user) {
        throw new Refusal('emailTaken', { field: 'email' });
      }
      await tx
        .insert(credentials)
        .values({ userId: user.id, passwordHash: await hash(password) });
      return startSession(context, user.id, deviceLabel);
    },
  ),

  handle(
    accountApi.signIn,
    async (context, { email, password, deviceLabel }) => {
      const [account] = await context.tx
        .select({ id: users.id, passwordHash: credentials.passwordHash })
        .from(users)
        .innerJoin(credentials, eq(credentials.userId, users.id))
        .where(eq(users.email, email));
      // An unknown address costs one hash too, so that timing tells nothing.
      const isRight = account?.passwordHash
        ? await verify(account.passwordHash, password)
        : !(await hash(password));
      if (!account || !isRight) {
        throw new Refusal('wrongCredentials', { status: 401 });
      }
      return startSession(context, account.id, deviceLabel);
    },
  ),

  handle(accountApi.refresh, (context, { refreshToken }) =>
    refreshSession(context, refreshToken),
  ),

  handle(accountApi.signOut, context => endSession(context, context.sessionId)),

  handle(accountApi.me, context =>
    readUser(context, context.userId, context.companyId),
  ),
];
