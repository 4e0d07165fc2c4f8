import { accountApi } from '../../core/contracts/accounts';
import { activityApi } from '../../core/contracts/activity';
import { alertApi } from '../../core/contracts/alerts';
import { beneficiaryApi } from '../../core/contracts/beneficiaries';
import { memberApi } from '../../core/contracts/members';
import { payoutApi } from '../../core/contracts/payouts';
import { PASSWORD } from '../support/company';
import { runSql } from '../support/database';
import { ACCOUNT, newPayer, PIN } from '../support/payouts';
import { tablesHolding } from '../support/searchTables';

const countSealed = async ({ companyId }) =>
  (
    await runSql(
      ['beneficiaries', 'paying_accounts', 'payouts']
        .map(
          table =>
            `select id from ${table} where company_id = $1 and sealed_account is not null`,
        )
        .join(' union all '),
      [companyId],
    )
  ).length;

it('checks the form of bank details, and neither stores nor shows the number', async () => {
  const { admin, partyId, setBankDetails, send } = await newPayer();
  for (const fields of [
    { accountNumber: 'DE89 3704 0044 0532 0130 01' },
    { accountNumber: '5.01E+13' },
    { bankCode: 'HDFC1234' },
    { accountName: 'Two\nlines' },
    { pin: '000000' },
  ]) {
    const { errors } = await admin.refused(beneficiaryApi.set, {
      ...ACCOUNT,
      id: partyId,
      pin: PIN,
      ...fields,
    });
    expect(Object.keys(errors)).toEqual(Object.keys(fields));
  }
  await setBankDetails({
    accountNumber: 'de89 3704 0044 0532 0130 00',
    bankCode: 'cobadeff',
  });
  const masked = { accountNumber: '•••• 3000', bankCode: 'COBADEFF' };
  expect(
    (await admin.call(beneficiaryApi.read, { id: partyId })).account,
  ).toMatchObject(masked);
  expect((await send('100')).beneficiary).toMatchObject(masked);
  expect(await tablesHolding(['370400440532013000'])).toEqual([]);
});

it('voids open quotes on a change, tells every admin, and leaves confirmed payouts as they were', async () => {
  const world = await newPayer();
  const partner = await world.addMember('admin');
  const [payout, quote] = [await world.send('100'), await world.quote('200')];
  await world.setBankDetails({ accountNumber: '999988887777' });

  expect(
    (
      await world.admin.refused(payoutApi.confirm, {
        quoteId: quote.id,
        pin: PIN,
      })
    ).code,
  ).toBe('quoteVoid');
  expect(await world.bankFile(await world.batch(payout))).toContain(
    ACCOUNT.accountNumber,
  );
  for (const admin of [world.admin, partner]) {
    expect((await admin.call(alertApi.list, {})).items[0]).toMatchObject({
      kind: 'bankDetailsChanged',
      isRead: false,
    });
  }
  expect((await partner.call(activityApi.list, {})).items[0]).toMatchObject({
    kind: 'bankDetails',
    subjectId: world.partyId,
  });
});

it('erases bank details, though a payout in flight keeps its own until it settles', async () => {
  const world = await newPayer();
  const contractor = await world.addMember('contractor', world.partyId);
  await world.settle(await world.send('100'));
  const inFlight = await world.send('200');
  await contractor.call(accountApi.erase, { password: PASSWORD });

  expect(await countSealed(world)).toBe(1);
  expect(await world.bankFile(await world.batch(inFlight))).toContain(
    ACCOUNT.accountNumber,
  );
  expect((await world.settle(inFlight)).beneficiary).toBeNull();
  expect(await countSealed(world)).toBe(0);
  expect(
    (
      await world.admin.refused(payoutApi.quote, {
        ...world.account,
        amount: '1',
      })
    ).code,
  ).toBe('noBankDetails');
  await world.setBankDetails();
  expect((await world.send('9700')).state).toBe('pending');
});

it('keeps no bank details of a company that closes', async () => {
  const world = await newPayer();
  await world.admin.call(beneficiaryApi.setPayingAccount, {
    ...ACCOUNT,
    pin: PIN,
  });
  await world.send('100');
  await world.admin.call(memberApi.remove, { id: world.engineer.user.id });
  expect(await countSealed(world)).toBe(3);
  await world.admin.call(accountApi.erase, { password: PASSWORD });
  expect(await countSealed(world)).toBe(0);
});
