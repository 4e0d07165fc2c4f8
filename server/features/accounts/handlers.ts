import { and, eq } from 'drizzle-orm';
import { accountApi, type User } from '../../../core/contracts/accounts';
import { securityApi } from '../../../core/contracts/security';
import type { AccountContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import { one } from '../../shared/database/records';
import { sessions } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { sendCode } from './codes';
import { resetPassword, signIn, signUp } from './entrance';
import { setPassword } from './passwords';
import { enrolDevice, setPin } from './pin';
import { proveOwner } from './proveOwner';
import { endSession, endSessionsOf, refreshSession } from './sessions';
import { readUser, updateUser } from './users';

const readCaller = (context: AccountContext): Promise<User> =>
  readUser(context, context.userId, context.companyId);

export const routes: Route[] = [
  handle(accountApi.requestCode, async (context, { email }) => {
    await sendCode(context, email);
    return {};
  }),

  handle(accountApi.signUp, signUp),
  handle(accountApi.signIn, signIn),
  handle(accountApi.resetPassword, resetPassword),

  handle(accountApi.refresh, (context, { refreshToken }) =>
    refreshSession(context, refreshToken),
  ),

  handle(accountApi.signOut, context => endSession(context, context.sessionId)),
  handle(accountApi.me, readCaller),

  handle(accountApi.update, async (context, changes) => {
    await updateUser(context, context.userId, changes);
    return readCaller(context);
  }),

  handle(securityApi.confirmAddress, async (context, proof) => {
    await proveOwner(context, proof);
    return readCaller(context);
  }),

  handle(
    securityApi.setPassword,
    async (context, { newPassword, ...proof }) => {
      await setPassword(context, await proveOwner(context, proof), newPassword);
      await endSessionsOf(context, context.userId, context.sessionId);
      return readCaller(context);
    },
  ),

  handle(securityApi.setPin, async (context, { pin, ...proof }) => {
    await proveOwner(context, proof);
    await setPin(context, pin);
    return readCaller(context);
  }),

  handle(securityApi.enrolDevice, async (context, { pin }) => ({
    deviceSecret: await enrolDevice(context, pin),
  })),

  handle(securityApi.listDevices, ({ tx, userId, sessionId }, page) =>
    readPage(
      tx
        .select({
          id: sessions.id,
          label: sessions.deviceLabel,
          isCurrent: eq(sessions.id, sessionId).mapWith(Boolean),
          signedInAt: sessions.createdAt,
          lastSeenAt: sessions.refreshedAt,
        })
        .from(sessions),
      {
        where: eq(sessions.userId, userId),
        by: { signedInAt: sessions.createdAt, id: sessions.id },
        isDescending: true,
        page,
      },
    ),
  ),

  handle(securityApi.signOutDevice, async ({ tx, userId }, { id }) => {
    await one(
      tx
        .delete(sessions)
        .where(and(eq(sessions.id, id), eq(sessions.userId, userId)))
        .returning(),
    );
  }),
];
