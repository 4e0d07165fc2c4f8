import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { advanceApi } from '../../core/contracts/advances';
import { beneficiaryApi } from '../../core/contracts/beneficiaries';
import { companyExportApi } from '../../core/contracts/companyExport';
import { inviteApi, memberApi } from '../../core/contracts/members';
import { photosApi } from '../../core/contracts/photos';
import { securityApi } from '../../core/contracts/security';
import { uploadPhoto } from '../../dev/sample/photos';
import {
  newCompany,
  newEmail,
  PASSWORD as password,
  today,
} from '../support/company';
import { runSql } from '../support/database';

const linkFor = async admin =>
  admin.url + (await admin.call(companyExportApi.create, { password })).path;

async function exportOf(admin) {
  const files = unzipSync(
    new Uint8Array(await (await fetch(await linkFor(admin))).arrayBuffer()),
  );
  return {
    files,
    text: Object.values(files)
      .map(file => strFromU8(file))
      .join(),
    rowsOf: table =>
      Papa.parse(strFromU8(files[`records/${table}.csv`]), {
        header: true,
        skipEmptyLines: true,
      }).data,
  };
}

test('the archive holds every record and photo of the company, and nothing of another', async () => {
  const [ours, theirs] = await Promise.all([newCompany(), newCompany()]);
  const { admin, projectId, companyId } = ours;
  const party = await ours.addParty({ name: '=राव, "Sons"' });
  await admin.call(advanceApi.give, {
    projectId,
    partyId: party.id,
    amount: '1200.50',
    date: today(),
  });
  await runSql(
    `insert into parties (company_id, id, type, name)
     select $1, gen_random_uuid(), 'vendor', 'Vendor' from generate_series(1, 2500)`,
    [companyId],
  );
  const [id] = await Promise.all([
    uploadPhoto(admin),
    uploadPhoto(theirs.admin),
  ]);

  const { files, text, rowsOf } = await exportOf(admin);

  expect(rowsOf('parties')).toHaveLength(2501);
  expect(rowsOf('parties').find(row => row.id === party.id).name).toBe(
    `'${party.name}`,
  );
  expect(rowsOf('ledger_balances')).toMatchObject([{ balance: '-1200.50' }]);
  expect(rowsOf('users')).toMatchObject([{ email: admin.user.email }]);
  expect(text).not.toContain(theirs.companyId);
  const photo = await admin.send(photosApi.read, { id, size: 'full' });
  expect(Object.keys(files).filter(name => name.startsWith('photos/'))).toEqual(
    [`photos/${id}.jpg`],
  );
  expect(
    Buffer.from(await photo.arrayBuffer()).equals(files[`photos/${id}.jpg`]),
  ).toBe(true);
});

test('it holds no secret, not even a sealed one', async () => {
  const { admin, addParty, companyId } = await newCompany();
  const pin = '482913';
  await admin.call(securityApi.setPin, { pin, password });
  await admin.call(inviteApi.create, { email: newEmail(), role: 'engineer' });
  const accountNumber = '50100234567891';
  await admin.call(beneficiaryApi.set, {
    id: (await addParty()).id,
    accountName: 'Contractor A',
    accountNumber,
    bankCode: 'HDFC0001234',
    pin,
  });
  const stored = await runSql(
    `select code_digest as secret from invites where company_id = $1
     union select sealed_account from beneficiaries where company_id = $1
     union select unnest(array[password_hash, pin_hash]) from credentials where user_id = $2`,
    [companyId, admin.user.id],
  );
  const secrets = [accountNumber, ...stored.map(({ secret }) => secret)];
  expect(secrets).toHaveLength(5);

  const { text } = await exportOf(admin);
  expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
});

test('a link needs the password, works once, and dies with the admin’s role', async () => {
  const { admin, addMember } = await newCompany();
  const statusOf = async link => {
    const response = await fetch(link);
    await response.body.cancel();
    return response.status;
  };
  expect(
    await admin.refused(companyExportApi.create, { password: 'a guess' }),
  ).toMatchObject({ code: 'wrongPassword' });

  const link = await linkFor(admin);
  expect([await statusOf(link), await statusOf(link)]).toEqual([200, 403]);
  expect(await statusOf(link.replace(/[=].*/, `=${admin.accessToken}`))).toBe(
    403,
  );
  expect(await statusOf(link.replace(/\?.*/, ''))).toBe(403);

  const partner = await addMember('admin');
  const partnersLink = await linkFor(partner);
  await admin.call(memberApi.update, { id: partner.user.id, role: 'engineer' });
  expect(await statusOf(partnersLink)).toBe(403);
});

test('downloads that are broken off leave room for the next', async () => {
  const { admin } = await newCompany();
  for (let count = 0; count < 4; count++) {
    await (await fetch(await linkFor(admin))).body.cancel();
  }
  expect((await exportOf(admin)).rowsOf('projects')).toHaveLength(1);
});
