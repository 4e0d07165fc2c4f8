import { and, eq, isNull } from 'drizzle-orm';
import type { Tokens } from '../../../core/contracts/accounts';
import { Refusal } from '../../../core/domain/refusal';
import { recordActivity } from '../../shared/activity/recordActivity';
import type {
  AccountContext,
  CompanyContext,
  Context,
} from '../../shared/context';
import { one, owned, updateOwned } from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { insideCompany } from '../../shared/database/tenancy';
import { moveSession } from '../accounts';
import { readCompany } from '../companies';
import { hasMember } from './places';
import { invites } from './tables';

/** Only the owner knows whether they made this account themselves, so each company waits for their word. */
export async function doubtPlaces(
  { tx }: Context,
  { userId }: { userId: string },
): Promise<void> {
  await tx
    .update(members)
    .set({ isInDoubt: true })
    .where(and(eq(members.id, userId), isNull(members.removedAt)));
  await tx
    .update(invites)
    .set({ isHeld: true })
    .where(eq(invites.createdBy, userId));
}

async function changeOwnPlace(
  context: AccountContext,
  companyId: string,
  change: (inside: CompanyContext, wasInDoubt: boolean) => Promise<void>,
): Promise<Tokens> {
  const { tx, userId } = context;
  const { isInDoubt } = await one(
    tx
      .select()
      .from(members)
      .where(
        and(
          eq(members.companyId, companyId),
          eq(members.id, userId),
          isNull(members.removedAt),
        ),
      ),
  );
  await insideCompany(context, companyId, async inside => {
    await readCompany(inside, 'lock');
    await change(inside, isInDoubt);
  });
  return moveSession(context, context.companyId ?? companyId);
}

export function keepPlace(
  context: AccountContext,
  companyId: string,
): Promise<Tokens> {
  const { tx, userId } = context;
  return changeOwnPlace(context, companyId, async inside => {
    await updateOwned(inside, members, userId, { isInDoubt: false });
    await tx
      .update(invites)
      .set({ isHeld: false })
      .where(owned(inside, invites, eq(invites.createdBy, userId)));
  });
}

export function leavePlace(
  context: AccountContext,
  companyId: string,
): Promise<Tokens> {
  const { tx, now, userId } = context;
  return changeOwnPlace(context, companyId, async (inside, wasInDoubt) => {
    await tx
      .delete(invites)
      .where(owned(inside, invites, eq(invites.createdBy, userId)));
    const { role } = await updateOwned(inside, members, userId, {
      removedAt: now,
      // A firm that was never theirs keeps its name when they delete their data.
      partyId: wasInDoubt ? null : undefined,
    });
    if (
      role === 'admin' &&
      !wasInDoubt &&
      !(await hasMember(inside, eq(members.role, 'admin')))
    ) {
      throw new Refusal('lastAdmin');
    }
    await recordActivity(
      { ...inside, userId },
      { kind: 'removed', subjectId: userId, after: role },
    );
  });
}
