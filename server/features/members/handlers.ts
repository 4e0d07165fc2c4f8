import { eq, getTableColumns, isNotNull, lte } from 'drizzle-orm';
import { inviteApi, memberApi } from '../../../core/contracts/members';
import { recordActivity } from '../../shared/activity/recordActivity';
import { readPage } from '../../shared/database/paging';
import { lookUp, one, owned, ownedById } from '../../shared/database/records';
import { members, users } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { parties } from '../parties';
import { acceptInvite, createInvite } from './invites';
import { keepPlace, leavePlace } from './ownPlaces';
import { currentMembers, movePlace, removeMember } from './places';
import { invites } from './tables';

const MEMBER = {
  ...getTableColumns(members),
  name: users.name,
  email: users.email,
  isConfirmed: isNotNull(users.confirmedAt).mapWith(Boolean),
  partyName: lookUp(parties.name, members.partyId),
};
const IS_THE_MEMBER = eq(users.id, members.id);

const INVITE = {
  ...getTableColumns(invites),
  partyName: lookUp(parties.name, invites.partyId),
};

export const routes: Route[] = [
  handle(memberApi.list, (context, page) =>
    readPage(
      context.tx.select(MEMBER).from(members).innerJoin(users, IS_THE_MEMBER),
      {
        where: currentMembers(context),
        by: { name: users.name, id: members.id },
        page,
      },
    ),
  ),

  handle(memberApi.update, async (context, { id, ...place }) => {
    await movePlace(context, id, place);
    return one(
      context.tx
        .select(MEMBER)
        .from(members)
        .innerJoin(users, IS_THE_MEMBER)
        .where(ownedById(context, members, id)),
    );
  }),

  handle(memberApi.remove, (context, { id }) => removeMember(context, id)),
  handle(memberApi.keep, (context, { id }) => keepPlace(context, id)),
  handle(memberApi.leave, (context, { id }) => leavePlace(context, id)),

  handle(inviteApi.list, (context, page) =>
    readPage(
      context.tx
        .select({
          ...INVITE,
          isExpired: lte(invites.expiresAt, context.now).mapWith(Boolean),
        })
        .from(invites),
      {
        where: owned(context, invites),
        by: { id: invites.id },
        isDescending: true,
        page,
      },
    ),
  ),

  handle(inviteApi.create, async (context, input) => {
    const { id, code } = await createInvite(context, input);
    const invite = await one(
      context.tx
        .select(INVITE)
        .from(invites)
        .where(ownedById(context, invites, id)),
    );
    return { ...invite, isExpired: false, code };
  }),

  handle(inviteApi.revoke, async (context, { id }) => {
    const { role } = await one(
      context.tx
        .delete(invites)
        .where(ownedById(context, invites, id))
        .returning(),
    );
    await recordActivity(context, { kind: 'inviteRevoked', after: role });
  }),

  handle(inviteApi.accept, (context, { code }) => acceptInvite(context, code)),
];
