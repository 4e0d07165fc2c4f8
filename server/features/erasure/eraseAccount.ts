import { eq, gt, isNull, or } from 'drizzle-orm';
import type { Proof } from '../../../core/contracts/accounts';
import type { Instant } from '../../../core/domain/calendar';
import { Refusal } from '../../../core/domain/refusal';
import type { AccountContext, CompanyContext } from '../../shared/context';
import { findOwned, owned, updateOwned } from '../../shared/database/records';
import { idempotencyKeys, members, users } from '../../shared/database/tables';
import { insideCompany } from '../../shared/database/tenancy';
import { emit } from '../../shared/events';
import { eraseAnswersMentioning } from '../../shared/http/idempotency';
import { proveOwner } from '../accounts';
import { readCompany } from '../companies';
import { dropMailTo } from '../mail';
import { hasMember, invites } from '../members';
import { anonymiseParty, closeCompany } from './anonymise';
import { accountErased } from './events';

const hadLoginSince = async (
  context: CompanyContext,
  partyId: string,
  time: Instant,
): Promise<boolean> =>
  (await context.tx.$count(
    members,
    owned(
      context,
      members,
      eq(members.partyId, partyId),
      or(isNull(members.removedAt), gt(members.removedAt, time)),
    ),
  )) > 0;

async function giveUpPlace(
  context: CompanyContext,
  userId: string,
): Promise<void> {
  const company = await readCompany(context, 'lock');
  // Before counting who is left: this waits for anyone who is joining by one of them.
  await context.tx
    .delete(invites)
    .where(owned(context, invites, eq(invites.createdBy, userId)));
  const { removedAt, role, partyId } = await findOwned(
    context,
    members,
    userId,
  );
  if (!removedAt) {
    await updateOwned(context, members, userId, { removedAt: context.now });
    if (!(await hasMember(context))) {
      return closeCompany(context);
    }
    if (
      role === 'admin' &&
      !(await hasMember(context, eq(members.role, 'admin')))
    ) {
      throw new Refusal('handOverFirst', { params: { company: company.name } });
    }
  }
  if (
    partyId &&
    !(await hadLoginSince(context, partyId, removedAt ?? context.now))
  ) {
    await anonymiseParty(context, partyId);
  }
}

export async function eraseAccount(
  context: AccountContext,
  proof: Proof,
): Promise<void> {
  const { tx, userId } = context;
  const { email, name } = await proveOwner(context, proof);
  const places = await tx
    .select()
    .from(members)
    .where(eq(members.id, userId))
    .orderBy(members.companyId);
  for (const { companyId } of places) {
    await insideCompany(context, companyId, async inside => {
      await giveUpPlace(inside, userId);
      await emit(inside, accountErased, { userId });
      await tx
        .delete(idempotencyKeys)
        .where(
          owned(inside, idempotencyKeys, eq(idempotencyKeys.userId, userId)),
        );
      await eraseAnswersMentioning(inside, [userId, email, name]);
    });
  }
  await tx.delete(invites).where(eq(invites.email, email));
  await dropMailTo(context, email);
  await tx.delete(users).where(eq(users.id, userId));
}
