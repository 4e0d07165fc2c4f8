import { createPublicKey, verify } from 'node:crypto';
import canonicalize from 'canonicalize';
import {
  checkAgainstOlder,
  checkStatement,
  fingerprintOf,
  inOrderOfIssue,
  readStatement,
} from '../../core/domain/statement';
import { newLedger, tamper } from '../support/ledger';

const failed = checks =>
  checks.filter(check => !check.isPassed).map(check => check.name);

async function withRival() {
  const ledger = await newLedger();
  const rival = await ledger.addParty({ name: 'Rival Works' });
  await ledger.advance('1000', { recoveryPct: '10' });
  await ledger.advance('98765.43', { partyId: rival.id });
  await ledger.debit('250');
  return { ...ledger, rival, ours: `company_id = '${ledger.companyId}'` };
}

test('a statement passes, says nothing of other parties, and can be verified with other tools', async () => {
  const { statement, rival } = await withRival();
  const text = JSON.stringify(await statement());
  const read = readStatement(`\uFEFF${text}\r\n`);
  expect(failed(checkStatement(read))).toEqual([]);
  expect(read).toMatchObject({
    balance: '-250.00',
    advanceNotYetDue: '1000.00',
    entries: [{ seq: 1 }, { seq: 2 }, { seq: 4 }],
  });
  expect(text).not.toMatch(new RegExp(`${rival.id}|Rival|98765\\.43`));

  const { signature, ...signed } = read;
  const x = Buffer.from(read.publicKey, 'hex').toString('base64url');
  const key = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x },
  });
  expect(
    verify(
      null,
      Buffer.from(canonicalize(signed)),
      key,
      Buffer.from(signature, 'hex'),
    ),
  ).toBe(true);
});

test('an empty ledger has a sound statement, and each company its own fingerprint', async () => {
  const [one, other] = await Promise.all(
    [1, 2].map(async () => (await newLedger()).statement()),
  );
  expect(failed(checkStatement(one))).toEqual([]);
  expect(fingerprintOf(one.publicKey)).toMatch(
    /^([0-9A-F]{4} ){7}[0-9A-F]{4}$/,
  );
  expect(fingerprintOf(one.publicKey)).not.toBe(fingerprintOf(other.publicKey));
  expect(() => inOrderOfIssue(one, other)).toThrow('statementsUnrelated');
});

test('every edit of the file shows', async () => {
  const text = JSON.stringify(await (await withRival()).statement());
  const failedAfter = edit => {
    const copy = JSON.parse(text);
    edit(copy);
    return failed(checkStatement(readStatement(JSON.stringify(copy))));
  };
  expect(failedAfter(file => (file.party.name = 'Someone'))).toEqual([
    'signature',
  ]);
  expect(failedAfter(file => (file.remark = 'Paid in full'))).toEqual([
    'signature',
  ]);
  expect(failedAfter(file => (file.balance = '1.00'))).toEqual([
    'signature',
    'balance',
  ]);
  expect(failedAfter(file => file.entries.pop())).toEqual([
    'signature',
    'balance',
  ]);
  expect(failedAfter(file => file.entries.reverse())).toEqual([
    'signature',
    'hashes',
  ]);
  expect(failedAfter(file => (file.head.seq = 9))).toEqual([
    'signature',
    'seal',
  ]);
});

test.each(['', 'null', '{}', '%PDF-1.7'])(
  '%j is refused as not a statement',
  text => {
    expect(() => readStatement(text)).toThrow('notAStatement');
  },
);

test('a change in the database shows in a freshly signed statement', async () => {
  const { statement, ours } = await withRival();
  await tamper(
    `update ledger_entries set amount = 950.00 where ${ours} and seq = 4`,
  );
  const checks = checkStatement(await statement());
  expect(failed(checks)).toEqual(['hashes', 'balance']);
  expect(checks[1].entries).toMatchObject([{ seq: 4 }]);
});

test('an older statement shows an entry that has since gone', async () => {
  const { statement, advance, ours, partyId } = await withRival();
  const older = await statement();
  await advance('5');
  const newer = await statement();
  expect(inOrderOfIssue(newer, older)).toEqual([older, newer]);
  expect(failed(checkAgainstOlder(newer, older))).toEqual([]);

  await tamper(`
    delete from ledger_entries where ${ours} and seq = 4;
    update ledger_balances set balance = -5.00 where party_id = '${partyId}'`);
  const doctored = await statement();
  expect(failed(checkStatement(doctored))).toEqual([]);
  expect(checkAgainstOlder(doctored, older).at(-1)).toMatchObject({
    name: 'history',
    isPassed: false,
    entries: [{ seq: 4, amount: '250.00' }],
  });
});
