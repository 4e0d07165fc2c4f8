import { eq, isNull, type SQL } from 'drizzle-orm';
import type { Place } from '../../../core/contracts/members';
import { notAllowed, Refusal } from '../../../core/domain/refusal';
import { recordActivity } from '../../shared/activity/recordActivity';
import type { CompanyContext, MemberContext } from '../../shared/context';
import {
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { readCompany } from '../companies';
import { parties } from '../parties';
import { invites } from './tables';

type MemberRow = typeof members.$inferSelect;

export const currentMembers = (
  context: CompanyContext,
  ...conditions: SQL[]
): SQL | undefined =>
  owned(context, members, isNull(members.removedAt), ...conditions);

export const hasMember = async (
  context: CompanyContext,
  ...conditions: SQL[]
): Promise<boolean> =>
  (await context.tx.$count(members, currentMembers(context, ...conditions))) >
  0;

/** Admins take turns, and one who was demoted while waiting gets no turn. */
export async function takeTurnAsAdmin(context: MemberContext): Promise<void> {
  await readCompany(context, 'lock');
  if (
    !(await hasMember(
      context,
      eq(members.id, context.userId),
      eq(members.role, 'admin'),
    ))
  ) {
    throw notAllowed();
  }
}

export async function checkPlace(
  context: MemberContext,
  { role, partyId }: Place,
): Promise<Pick<MemberRow, 'role' | 'partyId'>> {
  const party = partyId
    ? await findOwned(context, parties, partyId, 'lock')
    : null;
  if (role !== 'contractor') {
    return { role, partyId: null };
  }
  if (!party || party.type === 'worker') {
    throw new Refusal('contractorNeedsFirm', { field: 'partyId' });
  }
  return { role, partyId: party.id };
}

/** Answers the member as they were. */
async function changeMember(
  context: MemberContext,
  id: string,
  changes: Partial<MemberRow>,
): Promise<MemberRow> {
  await takeTurnAsAdmin(context);
  const was = await one(
    context.tx
      .select()
      .from(members)
      .where(currentMembers(context, eq(members.id, id))),
  );
  await updateOwned(context, members, id, changes);
  if (!(await hasMember(context, eq(members.role, 'admin')))) {
    throw new Refusal('lastAdmin');
  }
  if (changes.role !== 'admin') {
    // They know the codes of the invites that they made, and could come back through one.
    await context.tx
      .delete(invites)
      .where(owned(context, invites, eq(invites.createdBy, id)));
  }
  return was;
}

export async function movePlace(
  context: MemberContext,
  subjectId: string,
  wanted: Place,
): Promise<void> {
  const place = await checkPlace(context, wanted);
  const was = await changeMember(context, subjectId, place);
  await recordActivity(context, {
    kind: 'role',
    subjectId,
    before: was.role,
    after: place.role,
  });
  if (was.role === place.role && was.partyId !== place.partyId) {
    await recordActivity(context, { kind: 'memberParty', subjectId });
  }
}

export async function removeMember(
  context: MemberContext,
  subjectId: string,
): Promise<void> {
  const { role } = await changeMember(context, subjectId, {
    removedAt: context.now,
  });
  await recordActivity(context, { kind: 'removed', subjectId, after: role });
}
