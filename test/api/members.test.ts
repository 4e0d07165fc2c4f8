import { activityApi } from '../../core/contracts/activity';
import { boqApi } from '../../core/contracts/boq';
import { companyApi } from '../../core/contracts/companies';
import { inviteApi, memberApi } from '../../core/contracts/members';
import { partyApi } from '../../core/contracts/parties';
import { projectApi } from '../../core/contracts/projects';
import { waitForMail } from '../../dev/mail';
import { inMinutes } from '../support/accounts';
import { newCompany, newEmail, signUp } from '../support/company';

async function invited() {
  const [{ admin }, guest] = await Promise.all([newCompany(), signUp()]);
  const send = () =>
    admin.call(inviteApi.create, {
      email: ` ${guest.user.email.toUpperCase()}`,
      role: 'engineer',
    });
  return { admin, guest, send, invite: await send() };
}

describe('an invite', () => {
  test('is mailed, and works once for its own address however it is typed', async () => {
    const { admin, guest, invite } = await invited();
    expect((await waitForMail(guest, guest.user.email))[0].text).toContain(
      invite.code,
    );
    expect(
      await (await signUp()).refused(inviteApi.accept, invite),
    ).toMatchObject({ code: 'unknownInvite' });

    const { user } = await guest.call(inviteApi.accept, {
      code: invite.code.toLowerCase().replace('-', ' '),
    });
    expect(user).toMatchObject({
      companyId: admin.user.companyId,
      role: 'engineer',
    });
    await admin.call(memberApi.remove, user);
    expect(await guest.refused(inviteApi.accept, invite)).toMatchObject({
      code: 'unknownInvite',
    });
  });

  test('ends after a week, when it is sent again, and when it is revoked', async () => {
    const { admin, guest, invite, send } = await invited();
    const nextWeek = inMinutes(7 * 24 * 60);
    expect(
      await guest.at(nextWeek).refused(inviteApi.accept, invite),
    ).toMatchObject({ code: 'inviteExpired' });
    expect(
      (await admin.at(nextWeek).call(inviteApi.list, {})).items,
    ).toMatchObject([{ isExpired: true }]);
    const second = await send();
    await guest.refused(inviteApi.accept, invite);
    await admin.call(inviteApi.revoke, second);
    await guest.refused(inviteApi.accept, second);
  });

  test('for a contractor names their firm, and none goes to a member', async () => {
    const { admin } = await newCompany();
    expect(
      await admin.refused(inviteApi.create, {
        email: newEmail(),
        role: 'contractor',
      }),
    ).toMatchObject({ code: 'contractorNeedsFirm' });
    expect(
      await admin.refused(inviteApi.create, {
        email: admin.user.email,
        role: 'engineer',
      }),
    ).toMatchObject({ code: 'alreadyMember' });
  });

  test('brings a removed member back', async () => {
    const { admin, guest, invite, send } = await invited();
    const member = guest.as(await guest.call(inviteApi.accept, invite));
    await admin.call(memberApi.remove, guest.user);
    expect(await member.refused(projectApi.list, {})).toMatchObject({
      status: 403,
    });
    expect(
      await member.refused(companyApi.open, { id: admin.user.companyId }),
    ).toMatchObject({ status: 404 });
    await guest.call(inviteApi.accept, await send());
    await member.call(projectApi.list, {});
  });
});

test('a demoted admin loses their rights on the next call, and their invites', async () => {
  const { admin, addMember } = await newCompany();
  const second = await addMember('admin');
  await second.call(inviteApi.create, { email: newEmail(), role: 'admin' });
  await admin.call(memberApi.update, {
    id: second.user.id,
    role: 'storekeeper',
  });
  expect(await second.refused(memberApi.list, {})).toMatchObject({
    status: 403,
  });
  expect((await admin.call(inviteApi.list, {})).items).toEqual([]);
});

test('the last admin stays, also when two remove each other at once', async () => {
  const { admin, addMember } = await newCompany();
  expect(await admin.refused(memberApi.remove, admin.user)).toMatchObject({
    code: 'lastAdmin',
  });
  expect(
    await admin.refused(memberApi.update, {
      id: admin.user.id,
      role: 'engineer',
    }),
  ).toMatchObject({ code: 'lastAdmin' });
  const second = await addMember('admin');
  const responses = await Promise.all([
    admin.send(memberApi.remove, second.user),
    second.send(memberApi.remove, admin.user),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
});

test('one account has its own role in each company, and a token names one', async () => {
  const [{ admin, companyId }, other] = await Promise.all([
    newCompany(),
    newCompany(),
  ]);
  const invite = await other.admin.call(inviteApi.create, {
    email: admin.user.email,
    role: 'supervisor',
  });
  const away = admin.as(await admin.call(inviteApi.accept, invite));
  expect((await away.call(projectApi.list, {})).items).toMatchObject([
    { id: other.projectId, budget: null },
  ]);
  expect((await away.call(companyApi.list, {})).items).toHaveLength(2);
  expect(
    (await away.call(companyApi.open, { id: companyId })).user,
  ).toMatchObject({ companyId, role: 'admin' });
});

test('company settings have defaults, and only admins see the payout fee', async () => {
  const { admin, addMember } = await newCompany();
  expect(await admin.call(companyApi.update, {})).toMatchObject({
    overtimeFactor: '1.5',
    dayHours: '8',
    recoveryCapPct: '100',
    payoutFee: null,
  });
  await admin.call(companyApi.update, {
    payoutFee: { flat: '5', pct: '0.25' },
  });
  expect(await admin.call(companyApi.update, { taxName: 'GST' })).toMatchObject(
    { payoutFee: { flat: '5.00', pct: '0.25', cap: null } },
  );
  expect(
    await (await addMember('engineer')).call(companyApi.read, {}),
  ).toMatchObject({ taxName: 'GST', payoutFee: null });
  expect(
    Object.keys(
      (
        await admin.refused(companyApi.update, {
          dayHours: '0',
          overtimeFactor: 'two',
        })
      ).errors,
    ),
  ).toEqual(['overtimeFactor', 'dayHours']);
});

test('the currency locks at the first project', async () => {
  const { admin } = await newCompany();
  expect(
    await admin.refused(companyApi.update, { currency: 'USD' }),
  ).toMatchObject({ code: 'currencyLocked' });
  const empty = admin.as(
    await admin.call(companyApi.create, {
      name: 'Second Firm',
      currency: 'INR',
    }),
  );
  expect(
    await empty.call(companyApi.update, { currency: 'usd' }),
  ).toMatchObject({ currency: 'USD', isCurrencyLocked: false });
});

test('the activity log tells who changed what, and skips what stayed the same', async () => {
  const { admin, projectId, addBoqItem, addParty, addMember } =
    await newCompany();
  const [item, party, engineer] = await Promise.all([
    addBoqItem(),
    addParty(),
    addMember('engineer'),
  ]);
  await engineer.call(boqApi.update, {
    id: item.id,
    rate: '50.00',
    code: 'C2',
  });
  await engineer.call(boqApi.update, { id: item.id, rate: '55' });
  await admin.call(projectApi.update, { id: projectId, budget: '5' });
  await admin.call(partyApi.update, { id: party.id, retentionPct: '10' });
  await admin.call(companyApi.update, {
    dayHours: '9',
    overtimeFactor: '1.50',
  });
  await admin.call(memberApi.update, { id: engineer.user.id, role: 'admin' });

  const { items } = await admin.call(activityApi.list, {});
  expect(
    items.map(line => [
      line.actorName,
      line.kind,
      line.subjectName,
      line.before,
      line.after,
    ]),
  ).toEqual([
    ['Asha Rao', 'role', 'The engineer', 'engineer', 'admin'],
    ['Asha Rao', 'dayHours', null, '8', '9'],
    ['Asha Rao', 'retention', 'Contractor A', '0', '10'],
    ['Asha Rao', 'budget', 'Lake View', '1000000.00', '5.00'],
    ['The engineer', 'boqRate', 'Concrete', '50.00', '55'],
    ['The engineer', 'joined', null, null, 'engineer'],
    ['Asha Rao', 'invited', null, null, 'engineer'],
  ]);
});
