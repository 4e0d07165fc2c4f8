import { createHmac, timingSafeEqual } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import type { Tokens } from '../../../core/contracts/accounts';
import { notSignedIn, Refusal } from '../../../core/domain/refusal';
import type { Language } from '../../../core/locales/catalogue';
import type { AccountContext, Context } from '../../shared/context';
import { one } from '../../shared/database/records';
import { sessions } from '../../shared/database/tables';
import { signAccessToken } from '../../shared/http/accessTokens';
import { readUser, updateUser } from './users';

type Session = typeof sessions.$inferSelect;

const LOST_ANSWER_GRACE_MS = 60_000;
const IDLE_LIFETIME_MS = 60 * 24 * 3_600_000;
const REFRESH_TOKEN =
  /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(0|[1-9]\d{0,8})\.[\w-]{43}$/;

// Derived, never stored: a copy of the database signs nobody in.
function refreshTokenOf(
  { services }: Context,
  { id, salt }: Session,
  generation: number,
): string {
  const proof = createHmac('sha256', services.settings.TOKEN_SECRET)
    .update(`refresh ${salt} ${generation}`)
    .digest('base64url');
  return `${id}.${generation}.${proof}`;
}

async function issueTokens(
  context: Context,
  session: Session,
): Promise<Tokens> {
  const user = await readUser(context, session.userId, session.companyId);
  const { companyId } = user;
  const { generation, refreshedAt } = session;
  await context.tx
    .update(sessions)
    .set({ companyId, generation, refreshedAt })
    .where(eq(sessions.id, session.id));
  return {
    accessToken: await signAccessToken(context.services.settings, {
      userId: user.id,
      sessionId: session.id,
      companyId,
    }),
    refreshToken: refreshTokenOf(context, session, generation),
    user,
  };
}

const lockSession = ({ tx }: Context, id: string): Promise<Session[]> =>
  tx.select().from(sessions).where(eq(sessions.id, id)).for('update');

export async function startSession(
  context: Context,
  userId: string,
  { deviceLabel, language }: { deviceLabel?: string; language?: Language },
): Promise<Tokens> {
  const { tx, now } = context;
  await updateUser(context, userId, { language });
  const session = await one(
    tx
      .insert(sessions)
      .values({ userId, deviceLabel, createdAt: now, refreshedAt: now })
      .returning(),
  );
  return issueTokens(context, session);
}

/** Tokens for the same sign-in that name another company. */
export async function moveSession(
  context: AccountContext,
  companyId: string,
): Promise<Tokens> {
  return issueTokens(context, {
    ...(await one(lockSession(context, context.sessionId))),
    companyId,
  });
}

export async function endSession({ tx }: Context, id: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.id, id));
}

export async function endSessionsOf(
  { tx }: Context,
  userId: string,
  keptId?: string,
): Promise<void> {
  await tx
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        keptId ? ne(sessions.id, keptId) : undefined,
      ),
    );
}

/** Each token works once. An old one means a copy is about, so the sign-in ends, unless its answer was just lost. */
export async function refreshSession(
  context: Context,
  token: string,
): Promise<Tokens> {
  const [, id, generationText] = REFRESH_TOKEN.exec(token) ?? [];
  const generation = Number(generationText);
  const [session] = id ? await lockSession(context, id) : [];
  if (
    !session ||
    !timingSafeEqual(
      Buffer.from(token),
      Buffer.from(refreshTokenOf(context, session, generation)),
    )
  ) {
    throw notSignedIn();
  }
  const idleMs = Date.parse(context.now) - Date.parse(session.refreshedAt);
  if (generation === session.generation && idleMs < IDLE_LIFETIME_MS) {
    return issueTokens(context, {
      ...session,
      generation: generation + 1,
      refreshedAt: context.now,
    });
  }
  if (generation === session.generation - 1 && idleMs < LOST_ANSWER_GRACE_MS) {
    return issueTokens(context, session);
  }
  await endSession(context, session.id);
  throw new Refusal('notSignedIn', { status: 401, shouldCommit: true });
}
