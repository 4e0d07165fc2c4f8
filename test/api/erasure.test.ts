import { randomUUID } from 'node:crypto';
import { accountApi } from '../../core/contracts/accounts';
import { advanceApi } from '../../core/contracts/advances';
import { companyApi } from '../../core/contracts/companies';
import { ledgerApi } from '../../core/contracts/ledger';
import { ledgerAuditApi } from '../../core/contracts/ledgerAudit';
import { inviteApi, memberApi } from '../../core/contracts/members';
import { partyApi } from '../../core/contracts/parties';
import { progressApi } from '../../core/contracts/progress';
import {
  newCompany,
  PASSWORD as password,
  today,
  visitor,
} from '../support/company';
import { runSql } from '../support/database';
import { tablesHolding } from '../support/searchTables';

const newName = () => `Person ${randomUUID()}`;
const withKey = client => client.with({ 'idempotency-key': randomUUID() });
const erase = client => client.call(accountApi.erase, { password });

test('a member’s name and address go from every table, and their work stays', async () => {
  const [{ admin, addMember, addBoqItem }, elsewhere] = await Promise.all([
    newCompany(),
    newCompany(),
  ]);
  const engineer = await addMember('engineer');
  const { name, email } = await engineer.call(accountApi.update, {
    name: newName(),
  });
  const entry = await withKey(engineer).call(progressApi.log, {
    boqItemId: (await addBoqItem()).id,
    qty: '5',
    date: today(),
  });
  await elsewhere.admin.call(inviteApi.create, { email, role: 'engineer' });
  await engineer.call(accountApi.requestCode, { email });
  expect(await tablesHolding([name, email])).toEqual([
    'public.idempotency_keys',
    'public.invites',
    'public.users',
  ]);

  expect(
    await engineer.refused(accountApi.erase, { password: 'a slip' }),
  ).toMatchObject({ status: 422 });
  await erase(engineer);

  expect(await tablesHolding([name, email])).toEqual([]);
  expect(await admin.call(progressApi.read, { id: entry.id })).toMatchObject({
    qty: '5',
    createdByName: null,
  });
  expect(
    await visitor().refused(accountApi.refresh, {
      refreshToken: engineer.refreshToken,
    }),
  ).toMatchObject({ status: 401 });
  expect(
    (await visitor().call(accountApi.signUp, { email, name, password })).user
      .companyId,
  ).toBeNull();
});

test('a party turns anonymous with its last login, and its ledger stays whole', async () => {
  const { admin, projectId, addMember, addParty } = await newCompany();
  const { id, name, phone } = await addParty({
    name: newName(),
    phone: randomUUID(),
  });
  const [first, last] = await Promise.all([
    addMember('contractor', id),
    addMember('contractor', id),
  ]);
  const keyed = withKey(admin);
  const advance = { projectId, partyId: id, amount: '500', date: today() };
  await keyed.call(advanceApi.give, advance);

  await erase(first);
  expect(await admin.call(partyApi.read, { id })).toMatchObject({ name });
  await erase(last);

  expect(await tablesHolding([name, phone])).toEqual([]);
  expect(await keyed.refused(advanceApi.give, advance)).toMatchObject({
    code: 'answerErased',
  });
  expect(await admin.call(ledgerApi.balance, { id })).toMatchObject({
    balance: '-500.00',
  });
  expect(await admin.call(ledgerAuditApi.run, {})).toMatchObject({
    ok: true,
    checked: 1,
  });
});

test('a party turns anonymous with a last login that was removed earlier', async () => {
  const { admin, addMember, addParty } = await newCompany();
  const { id, name } = await addParty({ name: newName() });
  const [first, last] = await Promise.all([
    addMember('contractor', id),
    addMember('contractor', id),
  ]);
  await admin.call(memberApi.remove, { id: first.user.id });
  await admin.call(memberApi.remove, { id: last.user.id });

  await erase(first);
  expect(await admin.call(partyApi.read, { id })).toMatchObject({ name });
  await erase(last);
  expect(await tablesHolding([name])).toEqual([]);
});

test('a party can be deleted once its login is removed, who can still delete their data', async () => {
  const { admin, addMember, addParty } = await newCompany();
  const { id } = await addParty();
  const login = await addMember('contractor', id);
  expect(await admin.refused(partyApi.remove, { id })).toMatchObject({
    code: 'inUse',
  });
  expect(await login.call(accountApi.me, {})).toMatchObject({ partyId: id });
  await admin.call(memberApi.remove, { id: login.user.id });
  await admin.call(partyApi.remove, { id });
  await erase(login);
});

test('the last admin has to hand over, and nothing is lost meanwhile', async () => {
  const { admin, addMember } = await newCompany();
  await addMember('engineer');
  const alone = admin.as(
    await admin.call(companyApi.create, { name: 'Side Firm', currency: 'INR' }),
  );
  expect(await admin.refused(accountApi.erase, { password })).toMatchObject({
    code: 'handOverFirst',
  });
  expect(await alone.call(companyApi.read, {})).toMatchObject({
    name: 'Side Firm',
  });
});

test('an admin who is alone closes the company, which keeps its posted entries', async () => {
  const name = newName();
  const { admin, projectId, companyId, addParty, addBoqItem } =
    await newCompany({ name: `${name}’s house` });
  await admin.call(accountApi.update, { name });
  await admin.call(companyApi.update, { name: `${name} Builders` });
  await addBoqItem({ description: `Name plate for ${name}`, section: name });
  const party = await addParty({ name: `${name} & Sons` });
  await withKey(admin).call(advanceApi.give, {
    projectId,
    partyId: party.id,
    amount: '500',
    date: today(),
  });

  await erase(admin);

  expect(await tablesHolding([name, admin.user.email])).toEqual([]);
  expect(
    await runSql('select amount from ledger_entries where company_id = $1', [
      companyId,
    ]),
  ).toEqual([{ amount: '500.00' }]);
});
