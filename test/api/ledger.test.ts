import { randomUUID } from 'node:crypto';
import { accountApi } from '../../core/contracts/accounts';
import { advanceApi } from '../../core/contracts/advances';
import { alertApi } from '../../core/contracts/alerts';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { ledgerApi } from '../../core/contracts/ledger';
import { partyApi } from '../../core/contracts/parties';
import { projectApi } from '../../core/contracts/projects';
import { workerApi } from '../../core/contracts/workers';
import { daysAgo, PASSWORD, today } from '../support/company';
import { runSql } from '../support/database';
import { hashOf, newLedger } from '../support/ledger';
import { addWorker } from '../support/workforce';

const addProject = ({ admin, project }) =>
  admin.call(projectApi.create, { ...project, name: 'Hill View' });

describe('posting', () => {
  test.each([
    ['JPY', '1500'],
    ['INR', '1500.00'],
    ['KWD', '1500.000'],
  ])(
    'anyone can recompute a %s chain from the API',
    async (currency, amount) => {
      const ledger = await newLedger({ currency });
      await ledger.advance('1500', { recoveryPct: '10' });
      await ledger.offset((await ledger.debit('200')).ledgerEntryId);
      const entries = await ledger.entries();
      expect(entries.map(entry => entry.seq)).toEqual([1, 2, 3, 4]);
      expect(entries[0].amount).toBe(amount);
      let prevHash = '0'.repeat(64);
      for (const entry of entries) {
        expect(entry).toMatchObject({
          prevHash,
          hash: hashOf(prevHash, entry),
        });
        prevHash = entry.hash;
      }
    },
  );

  test('sixteen posters at once leave one unbroken chain', async () => {
    const ledger = await newLedger();
    await Promise.all(
      Array.from({ length: 16 }, async () => {
        for (let round = 0; round < 5; round++) {
          await ledger.advance('10');
        }
      }),
    );
    expect(await ledger.audit()).toMatchObject({ ok: true, checked: 80 });
    expect((await ledger.balance()).balance).toBe('-800.00');
  });

  test('a repeat with the same key posts once', async () => {
    const { admin, projectId, partyId, entries } = await newLedger();
    const once = admin.with({ 'idempotency-key': randomUUID() });
    const input = { projectId, partyId, amount: '10', date: today() };
    await Promise.all([1, 2, 3].map(() => once.call(advanceApi.give, input)));
    expect(await entries()).toHaveLength(1);
  });

  test('the database refuses to change, delete or truncate entries', async () => {
    const { advance, admin, partyId } = await newLedger();
    const { ledgerEntryId } = await advance('10');
    for (const statement of [
      `update ledger_entries set amount = 1 where id = '${ledgerEntryId}'`,
      `delete from ledger_entries where id = '${ledgerEntryId}'`,
      'begin; truncate ledger_entries cascade; rollback',
    ]) {
      await expect(runSql(statement)).rejects.toThrow('never changed');
    }
    expect((await admin.refused(partyApi.remove, { id: partyId })).code).toBe(
      'inUse',
    );
  });
});

describe('balances', () => {
  test('they are kept by project, add up for the company, and run down a filtered, paged list', async () => {
    const ledger = await newLedger();
    const { admin, projectId, partyId } = ledger;
    const other = await addProject(ledger);
    const idle = await ledger.addParty({ name: 'Idle Vendor', type: 'vendor' });
    await ledger.advance('100');
    await ledger.advance('1000', { projectId: other.id });
    await ledger.debit('20');
    await ledger.advance('3');

    expect((await ledger.balance({ projectId })).balance).toBe('-123.00');
    expect((await admin.call(ledgerApi.balances, {})).items).toMatchObject([
      { id: partyId, balance: '-1123.00', available: '-1123.00' },
      { id: idle.id, balance: '0.00' },
    ]);
    expect(await admin.call(ledgerApi.totals, { projectId })).toMatchObject({
      owedToParties: '0.00',
      owedByParties: '123.00',
    });
    const running = async filter =>
      (await ledger.entries({ partyId, ...filter })).map(
        entry => entry.balanceAfter,
      );
    expect(await running({})).toEqual([
      '-100.00',
      '-1100.00',
      '-1120.00',
      '-1123.00',
    ]);
    expect(await running({ projectId, kind: 'advance' })).toEqual([
      '-100.00',
      '-123.00',
    ]);
    const { nextCursor: cursor } = await admin.call(ledgerApi.entries, {
      partyId,
      limit: 2,
    });
    expect(await running({ cursor })).toEqual(['-100.00', '-1100.00']);
  });
});

describe('offsets', () => {
  test('a debit note is offset in parts, never beyond its amount, also at once', async () => {
    const { admin, debit, offset, balance } = await newLedger();
    const note = await debit('1000');
    const id = note.ledgerEntryId;
    const first = await offset(id, '100');
    expect(first).toMatchObject({
      kind: 'debitNote',
      amount: '-100.00',
      reversesId: id,
      refId: note.id,
      reason: 'A mistake',
    });
    const answers = await Promise.all(
      Array.from({ length: 6 }, () =>
        admin.send(ledgerApi.offset, { id, amount: '400', reason: 'Agreed' }),
      ),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([
      200, 200, 422, 422, 422, 422,
    ]);
    await offset(id);
    expect((await balance()).balance).toBe('0.00');
    expect(await admin.call(debitNoteApi.read, { id: note.id })).toMatchObject({
      state: 'offset',
      offsetAmount: '1000.00',
    });
    expect(
      await admin.refused(ledgerApi.offset, { id, reason: 'Again' }),
    ).toMatchObject({ status: 409, current: { id, offsetAmount: '1000.00' } });
    expect(
      (await admin.refused(ledgerApi.offset, { id: first.id, reason: 'Undo' }))
        .code,
    ).toBe('offsetIsFinal');
  });

  test('an advance is offset only whole, and its deferral with it', async () => {
    const { admin, advance, offset, balance, entries } = await newLedger();
    const { id, ledgerEntryId } = await advance('1000', { recoveryPct: '10' });
    expect(await balance()).toMatchObject({
      balance: '0.00',
      advanceNotYetDue: '1000.00',
    });
    expect(
      (
        await admin.refused(ledgerApi.offset, {
          id: ledgerEntryId,
          amount: '1',
          reason: 'Part',
        })
      ).code,
    ).toBe('offsetMustBeWhole');
    await offset(ledgerEntryId, '1000');
    expect(
      (await entries()).map(entry => [entry.purpose, entry.amount]),
    ).toEqual([
      [null, '1000.00'],
      ['deferral', '-1000.00'],
      [null, '-1000.00'],
      ['deferral', '1000.00'],
    ]);
    expect(await admin.call(advanceApi.read, { id })).toMatchObject({
      isOffset: true,
      outstanding: '0.00',
      notYetDue: '0.00',
    });
  });
});

describe('advances', () => {
  test('a supervisor gives to, and sees, this site’s workers only', async () => {
    const ledger = await newLedger();
    const { admin, projectId } = ledger;
    const supervisor = await ledger.addMember('supervisor');
    const { partyId } = await addWorker(admin, projectId);
    const input = { projectId, partyId, amount: '500', date: today() };
    const codeOf = async fields =>
      (await supervisor.refused(advanceApi.give, { ...input, ...fields })).code;
    expect(await codeOf({ partyId: ledger.partyId })).toBe('notAllowed');
    expect(await codeOf({ recoveryPct: '10' })).toBe('notAllowed');
    expect(await codeOf({ projectId: (await addProject(ledger)).id })).toBe(
      'advanceToOtherSite',
    );
    expect(await codeOf({ date: daysAgo(-1) })).toBe('futureDate');
    expect(await codeOf({ amount: '1.005' })).toBe('tooPreciseForCurrency');
    const toFirm = await ledger.advance('9000');
    const { id } = await supervisor.call(advanceApi.give, input);
    expect((await supervisor.call(advanceApi.list, {})).items).toMatchObject([
      { id, outstanding: '500.00' },
    ]);
    expect(
      (await supervisor.refused(advanceApi.read, { id: toFirm.id })).status,
    ).toBe(404);
  });

  test('what is left falls due when the worker leaves', async () => {
    const { admin, projectId, advance, balance } = await newLedger();
    const { id, partyId } = await addWorker(admin, projectId);
    await advance('3000', { partyId, recoveryPct: '25' });
    await admin.call(workerApi.leave, { id, leftAt: today() });
    expect(await balance({ id: partyId })).toMatchObject({
      balance: '-3000.00',
      advanceNotYetDue: '0.00',
    });
  });
});

describe('a contractor', () => {
  test('reads their own entries, and a debit note only once it is posted', async () => {
    const ledger = await newLedger();
    const { admin, projectId, partyId } = ledger;
    const contractor = await ledger.addMember('contractor', partyId);
    await ledger.advance('77', {
      partyId: (await ledger.addParty({ name: 'Rival' })).id,
    });
    const { id } = await ledger.debit('50');
    await admin.call(debitNoteApi.create, {
      projectId,
      partyId,
      amount: '9',
      reason: 'Not sure yet',
    });
    expect((await contractor.call(ledgerApi.entries, {})).items).toMatchObject([
      { refId: id },
    ]);
    expect((await contractor.call(debitNoteApi.list, {})).items).toMatchObject([
      { id },
    ]);
  });

  test('deletes their data: the balance stays under no name, admins are told, and the audit is green', async () => {
    const ledger = await newLedger();
    const contractor = await ledger.addMember('contractor', ledger.partyId);
    await ledger.advance('700');
    await contractor.call(accountApi.erase, { password: PASSWORD });
    expect(await ledger.audit()).toMatchObject({ ok: true, checked: 1 });
    expect((await ledger.balance()).balance).toBe('-700.00');
    expect(
      JSON.stringify([await ledger.entries(), await ledger.statement()]),
    ).not.toContain('Contractor A');
    expect((await ledger.admin.call(alertApi.list, {})).items).toMatchObject([
      { kind: 'sumOpenAfterErasure', text: expect.stringContaining('700.00') },
    ]);
  });
});

test('closing the company keeps its entries and erases people’s words', async () => {
  const { admin, companyId, advance, debit, offset } = await newLedger();
  await advance('10', { note: 'For Ramesh' });
  await offset((await debit('5', { reason: 'Ramesh broke it' })).ledgerEntryId);
  await admin.call(accountApi.erase, { password: PASSWORD });
  const rowsOf = table =>
    runSql(`select * from ${table} where company_id = $1`, [companyId]);
  const rows = await Promise.all(
    ['ledger_entries', 'ledger_reasons', 'advances', 'debit_notes'].map(rowsOf),
  );
  expect(rows[0]).toHaveLength(3);
  expect(JSON.stringify(rows)).not.toMatch(/Ramesh|A mistake/);
});
