import { randomInt } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import moment from 'moment';
import type { Tokens } from '../../../core/contracts/accounts';
import type { Place } from '../../../core/contracts/members';
import { Refusal } from '../../../core/domain/refusal';
import { recordActivity } from '../../shared/activity/recordActivity';
import type {
  AccountContext,
  Context,
  MemberContext,
} from '../../shared/context';
import { lookUp, one, owned } from '../../shared/database/records';
import { members, users } from '../../shared/database/tables';
import { outsideCompany } from '../../shared/database/tenancy';
import { digestOf } from '../../shared/digest';
import { moveSession, spendAttempt, type Limit } from '../accounts';
import { readCompany } from '../companies';
import { queueMailToAddress } from '../mail';
import { checkPlace, hasMember, takeTurnAsAdmin } from './places';
import { invites } from './tables';

const LIFETIME_DAYS = 7;
// No 0, O, 1, I or L: a code may be read out over the phone.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITES_SENT: Limit = { name: 'invites sent by', most: 200, minutes: 60 };
const INVITES_TRIED: Limit = {
  name: 'invites tried by',
  most: 20,
  minutes: 15,
};

const randomGroup = (): string =>
  Array.from({ length: 5 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    '',
  );

const digestOfCode = ({ services }: Context, code: string): string =>
  digestOf(services, 'invite', code.toUpperCase().replace(/[\s-]/g, ''));

export async function createInvite(
  context: MemberContext,
  { email, ...wanted }: Place & { email: string },
): Promise<{ id: string; code: string }> {
  const { tx, now, t, userId, services } = context;
  const place = await checkPlace(context, wanted);
  await takeTurnAsAdmin(context);
  if (await hasMember(context, eq(lookUp(users.email, members.id), email))) {
    throw new Refusal('alreadyMember', { field: 'email' });
  }
  await outsideCompany(context, () =>
    spendAttempt(context, INVITES_SENT, userId),
  );
  const code = `${randomGroup()}-${randomGroup()}`;
  await tx
    .delete(invites)
    .where(owned(context, invites, eq(invites.email, email)));
  const { id } = await one(
    tx
      .insert(invites)
      .values({
        ...place,
        email,
        codeDigest: digestOfCode(context, code),
        createdBy: userId,
        expiresAt: moment.utc(now).add(LIFETIME_DAYS, 'days').toISOString(),
      })
      .returning(),
  );
  const words = {
    company: (await readCompany(context)).name,
    role: t(`common.roles.${place.role}`),
    url: `${services.settings.PUBLIC_URL}/app/`,
    email,
    code,
  };
  await queueMailToAddress(context, email, {
    subject: t('members.inviteMail.subject', words),
    text: t('members.inviteMail.text', words),
  });
  await recordActivity(context, { kind: 'invited', after: place.role });
  return { id, code };
}

/** The inviter knows the code too, so using it proves nothing about the address and confirms none. */
export async function acceptInvite(
  context: AccountContext,
  code: string,
): Promise<Tokens> {
  const { tx, now, userId } = context;
  await spendAttempt(context, INVITES_TRIED, userId);
  const { email } = await one(
    tx.select().from(users).where(eq(users.id, userId)),
  );
  const [invite] = await tx
    .delete(invites)
    .where(
      and(
        eq(invites.email, email),
        eq(invites.isHeld, false),
        eq(invites.codeDigest, digestOfCode(context, code)),
      ),
    )
    .returning();
  if (!invite) {
    throw new Refusal('unknownInvite', {
      field: 'code',
      params: { email },
      shouldCommit: true,
    });
  }
  if (invite.expiresAt <= now) {
    throw new Refusal('inviteExpired', { field: 'code' });
  }
  const { companyId, role, partyId } = invite;
  const place = {
    role,
    partyId,
    joinedAt: now,
    removedAt: null,
    isInDoubt: false,
  };
  await tx
    .insert(members)
    .values({ ...place, companyId, id: userId })
    .onConflictDoUpdate({
      target: [members.companyId, members.id],
      set: place,
    });
  await recordActivity(
    { ...context, companyId },
    { kind: 'joined', after: role },
  );
  return moveSession(context, companyId);
}
