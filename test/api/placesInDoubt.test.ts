import { accountApi } from '../../core/contracts/accounts';
import { companyApi } from '../../core/contracts/companies';
import { inviteApi, memberApi } from '../../core/contracts/members';
import { projectApi } from '../../core/contracts/projects';
import { confirmAddress, requestCode } from '../../dev/mail';
import { newCompany, signedIn, signUp, visitor } from '../support/company';

const anyone = visitor();

const signInByCode = async ({ email }) =>
  signedIn(
    anyone,
    await anyone.call(accountApi.signIn, {
      email,
      code: await requestCode(anyone, email),
    }),
  );

async function takenByCode() {
  const [{ admin, companyId: id, addMember }, invited] = await Promise.all([
    newCompany(),
    signUp(),
  ]);
  await addMember('engineer');
  const invite = await admin.call(inviteApi.create, {
    email: invited.user.email,
    role: 'admin',
  });
  return { id, invite, invited, owner: await signInByCode(admin.user) };
}

test('an owner is told of a company made under their address, and can leave it as its only admin', async () => {
  const { id, invite, invited, owner } = await takenByCode();
  expect(owner.user).toMatchObject({ companyId: id, isPlaceInDoubt: true });

  expect((await owner.call(memberApi.leave, { id })).user).toMatchObject({
    companyId: null,
    isPlaceInDoubt: false,
  });
  expect((await owner.call(companyApi.list, {})).items).toEqual([]);
  expect(await invited.refused(inviteApi.accept, invite)).toMatchObject({
    code: 'unknownInvite',
  });
});

test('an owner who made the company keeps its data and their invites', async () => {
  const { id, invite, invited, owner } = await takenByCode();

  expect((await owner.call(memberApi.keep, { id })).user).toMatchObject({
    role: 'admin',
    isPlaceInDoubt: false,
  });
  expect((await owner.call(projectApi.list, {})).items).toHaveLength(1);
  expect(await owner.refused(memberApi.leave, { id })).toMatchObject({
    code: 'lastAdmin',
  });
  expect((await invited.call(inviteApi.accept, invite)).user.companyId).toBe(
    id,
  );
});

test('someone who confirmed their address while signed in is asked nothing', async () => {
  const { admin } = await newCompany();
  await confirmAddress(admin, admin.user.email);
  expect((await signInByCode(admin.user)).user.isPlaceInDoubt).toBe(false);
});
