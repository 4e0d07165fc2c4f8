import { setTimeout as wait } from 'node:timers/promises';
import { alertApi } from '../../core/contracts/alerts';
import { ledgerAuditApi } from '../../core/contracts/ledgerAudit';
import { projectApi } from '../../core/contracts/projects';
import { localServices } from '../../dev/localServices';
import { postEntries } from '../../server/features/ledger';
import { nightlyAudit } from '../../server/features/ledgerAudit/recordedAudits';
import { inCompany } from '../../server/shared/database/tenancy';
import { hashOf, newLedger, tamper } from '../support/ledger';

const services = localServices(process.env.TEST_DATABASE_URL);
afterAll(() => services.database.pool.end());

/** Five advances of 100, and the party's statement as it stood after the third. */
async function newChain() {
  const ledger = await newLedger();
  const post = count =>
    Promise.all(Array.from({ length: count }, () => ledger.advance('100')));
  await post(3);
  const earlier = await ledger.statement();
  await post(2);
  const ours = `company_id = '${ledger.companyId}'`;
  return {
    ...ledger,
    earlier,
    ours,
    setBalance: balance =>
      `update ledger_balances set balance = ${balance}, paid_out = -(${balance}) where ${ours};
       update ledger_sums set amount = -(${balance}) where ${ours}`,
    breaks: async keptHead =>
      (await ledger.audit(keptHead)).breaks.map(({ seq, reason }) => [
        seq,
        reason,
      ]),
  };
}

test.each([
  ['amount', () => '1.00'],
  ['amount', () => '100.001'],
  ['amount', () => `'NaN'`],
  ['kind', () => `'payout'`],
  ['purpose', () => `'opening'`],
  ['id', () => 'gen_random_uuid()'],
  ['ref_id', () => 'null'],
  ['reverses_id', () => 'id'],
  ['posted_at', () => `posted_at + interval '1 millisecond'`],
  ['prev_hash', () => `repeat('a', 64)`],
  ['hash', () => `repeat('a', 64)`],
  ['party_id', async ({ addParty }) => `'${(await addParty()).id}'`],
  [
    'project_id',
    async ({ admin, project }) =>
      `'${(await admin.call(projectApi.create, project)).id}'`,
  ],
])('a change to %s is named at its entry (%#)', async (column, valueOf) => {
  const chain = await newChain();
  await tamper(
    `update ledger_entries set ${column} = ${await valueOf(chain)} where ${chain.ours} and seq = 2`,
  );
  const { ok, checked, breaks } = await chain.audit();
  expect({ ok, checked }).toEqual({ ok: false, checked: 5 });
  expect(breaks[0]).toMatchObject({
    seq: 2,
    entryId: (await chain.entries())[1].id,
    reason: 'entryChanged',
  });
});

test.each([0, 9])('an entry renumbered to %i is named', async seq => {
  const { ours, breaks } = await newChain();
  await tamper(
    `update ledger_entries set seq = ${seq} where ${ours} and seq = 2`,
  );
  expect(await breaks()).toEqual(
    expect.arrayContaining([
      [seq, 'entryChanged'],
      [3, 'entriesMissing'],
    ]),
  );
});

test('an entry moved to another company breaks both chains', async () => {
  const { ours, breaks } = await newChain();
  const other = await newLedger();
  await tamper(
    `update ledger_entries set company_id = '${other.companyId}', project_id = '${other.projectId}', party_id = '${other.partyId}' where ${ours} and seq = 1`,
  );
  expect(await breaks()).toContainEqual([2, 'entriesMissing']);
  expect((await other.audit()).breaks[0].reason).toBe('entryChanged');
});

test('a missing middle row', async () => {
  const { ours, breaks, setBalance } = await newChain();
  await tamper(
    `delete from ledger_entries where ${ours} and seq = 3; ${setBalance('-400.00')}`,
  );
  expect(await breaks()).toEqual([[4, 'entriesMissing']]);
});

test('a removed tail, and then a head forged to match, on which nothing more is signed', async () => {
  const { ours, breaks, setBalance, entries, advance } = await newChain();
  await tamper(
    `delete from ledger_entries where ${ours} and seq = 5; ${setBalance('-400.00')}`,
  );
  expect(await breaks()).toEqual([[5, 'tailMissing']]);
  await tamper(
    `update ledger_heads set seq = 4, hash = '${(await entries())[3].hash}' where ${ours}`,
  );
  await expect(advance('1')).rejects.toThrow('ledgerSealBroken');
  expect(await breaks()).toEqual([[4, 'headForged']]);
});

test('a chain rehashed from the changed row on, also after more is posted', async () => {
  const { ours, breaks, setBalance, entries, advance } = await newChain();
  const [first, ...rest] = await entries();
  rest[0].amount = '1.00';
  let hash = first.hash;
  const rewrites = rest.map(entry => {
    const prevHash = hash;
    hash = hashOf(prevHash, entry);
    return `update ledger_entries set amount = ${entry.amount}, prev_hash = '${prevHash}', hash = '${hash}' where id = '${entry.id}'`;
  });
  await tamper([...rewrites, setBalance('-401.00')].join(';'));
  expect(await breaks()).toEqual([[5, 'chainRewritten']]);
  await advance('1');
  expect(await breaks()).toEqual([[6, 'linkBroken']]);
  const last = hashOf(hash, (await entries())[5]);
  await tamper(`
    update ledger_entries set prev_hash = '${hash}', hash = '${last}' where ${ours} and seq = 6;
    update ledger_heads set hash = '${last}' where ${ours}`);
  expect(await breaks()).toEqual([[6, 'headForged']]);
});

test('a rollback to a genuine head shows only against a later statement', async () => {
  const { ours, breaks, setBalance, earlier, statement, advance } =
    await newChain();
  const { seq, hash } = (await statement()).head;
  expect(await breaks({ seq, hash })).toEqual([]);
  await tamper(`
    delete from ledger_entries where ${ours} and seq > 3; ${setBalance('-300.00')};
    update ledger_heads set seq = 3, hash = '${earlier.head.hash}', signature = '${earlier.head.signature}' where ${ours}`);
  expect(await breaks()).toEqual([]);
  expect(await breaks({ seq, hash })).toEqual([[5, 'keptHeadMissing']]);
  await Promise.all(['1', '2', '3'].map(amount => advance(amount)));
  expect(await breaks({ seq, hash })).toEqual([[5, 'keptHeadMissing']]);
});

test('a removed head leaves every entry unsealed, and stops posting', async () => {
  const { ours, breaks, advance } = await newChain();
  await tamper(`delete from ledger_heads where ${ours}`);
  await expect(advance('1')).rejects.toThrow('ledgerSealBroken');
  expect(await breaks()).toEqual(
    [1, 2, 3, 4, 5].map(seq => [seq, 'entryUnsealed']),
  );
});

test.each([
  'update ledger_balances set balance = 0',
  'update ledger_balances set retention_held = 50',
  'update ledger_balances set advance_not_yet_due = 50',
  'update ledger_balances set cost = 50',
  'update ledger_balances set paid_out = 50',
  'delete from ledger_balances',
  'update ledger_sums set amount = amount + 1',
  'delete from ledger_sums',
])('a stored balance is checked against the entries: %s', async change => {
  const { ours, audit, partyId } = await newChain();
  await tamper(`${change} where ${ours}`);
  expect((await audit()).breaks).toEqual([
    { reason: 'balanceDiffers', partyId, seq: null, entryId: null },
  ]);
});

test('an empty ledger is intact, and so is one that is being posted to', async () => {
  const { advance, audit } = await newLedger();
  expect(await audit()).toMatchObject({ ok: true, checked: 0, breaks: [] });
  const rounds = await Promise.all(
    Array.from({ length: 20 }, () => Promise.all([advance('1'), audit()])),
  );
  expect(rounds.flatMap(([, findings]) => findings.breaks)).toEqual([]);
});

test('a long chain is audited by a job, across its pages', async () => {
  const { admin, companyId, projectId, partyId } = await newLedger();
  const entry = {
    projectId,
    partyId,
    kind: 'bill',
    amount: '1',
    source: null,
    refId: null,
  };
  await inCompany(services, companyId, context =>
    postEntries(context, Array(4100).fill(entry)),
  );
  await tamper(
    `update ledger_entries set kind = 'payroll' where company_id = '${companyId}' and seq between 2001 and 2150`,
  );
  let audit = await admin.call(ledgerAuditApi.start, {});
  expect(audit).toMatchObject({ total: 4100, checked: 0, findings: null });
  while (!audit.findings) {
    await wait(50);
    [audit] = (await admin.call(ledgerAuditApi.list, {})).items;
  }
  expect(audit).toMatchObject({
    checked: 4100,
    // The changed entries, and their account's sums by kind.
    findings: { ok: false, breakCount: 151 },
  });
  expect(audit.findings.breaks).toHaveLength(100);
});

test('a nightly audit alerts the admins only when it fails', async () => {
  const { admin, companyId, ours } = await newChain();
  const alertsAfterANight = async () => {
    await nightlyAudit.run(services, { companyId });
    return (await admin.call(alertApi.list, {})).items.map(alert => alert.kind);
  };
  expect(await alertsAfterANight()).toEqual([]);
  await tamper(
    `update ledger_entries set amount = 1 where ${ours} and seq = 1`,
  );
  expect(await alertsAfterANight()).toEqual(['auditFailed']);
});
