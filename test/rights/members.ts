import { inviteApi, memberApi } from '../../core/contracts/members';
import { newEmail } from '../support/company';
import { right } from '../support/rights/right';

const invite = ({ admin }, email = newEmail()) =>
  admin.call(inviteApi.create, { email, role: 'engineer' });

const joined = async world => {
  const { code } = await invite(world, world.caller.user.email);
  const { user } = await world.caller.call(inviteApi.accept, { code });
  return { id: user.companyId };
};

export const rights = [
  right(memberApi.keep, 'signedIn', joined),
  right(memberApi.leave, 'signedIn', joined),
  right(memberApi.list, ['admin']),
  right(memberApi.update, ['admin'], async ({ addMember, addParty }) => ({
    id: (await addMember('engineer')).user.id,
    role: 'contractor',
    partyId: (await addParty()).id,
  })),
  right(memberApi.remove, ['admin'], async ({ addMember }) => ({
    id: (await addMember('engineer')).user.id,
  })),
  right(inviteApi.list, ['admin'], async world => {
    await invite(world);
    return {};
  }),
  right(inviteApi.create, ['admin'], ({ partyId }) => ({
    email: newEmail(),
    role: 'contractor',
    partyId,
  })),
  right(inviteApi.revoke, ['admin'], async world => ({
    id: (await invite(world)).id,
  })),
  right(inviteApi.accept, 'signedIn', async world => ({
    code: (await invite(world, world.caller.user.email)).code,
  })),
];
