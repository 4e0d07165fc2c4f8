import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openingBalanceApi } from '../../core/contracts/openingBalances';
import {
  choose,
  confirm,
  open,
  openTab,
  dismiss,
  press,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { newLedger, tamper } from '../support/ledger';

const FINGERPRINT = /^([0-9A-F]{4} ){7}[0-9A-F]{4}$/;

async function pickFile(page, button, content) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (
    await chooser
  ).setFiles({
    name: 'statement.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

test('acceptance: the audit reports a tampered amount', async ({ page }) => {
  const { admin, advance, statement } = await newLedger();
  await advance('100');
  const { ledgerEntryId } = await advance('5000');
  await signIn(page, admin, 'finance/ledger');
  await press(page, 'Audit');
  await pickFile(
    page,
    'Audit against a statement',
    JSON.stringify(await statement()),
  );
  await expect(shown(page, 'The ledger is intact')).toBeVisible();

  await tamper(
    `update ledger_entries set amount = 50.00 where id = '${ledgerEntryId}'`,
  );
  await press(page, 'Run audit');
  await expect(shown(page, 'The chain is broken')).toBeVisible();
  await expect(shown(page, 'Changed after it was posted')).toBeVisible();
  await press(page, 'Entry 2');
  await expect(shown(page, '−₹50.00')).toBeVisible();
});

test('an admin gives an advance, posts a debit note and offsets part of it', async ({
  page,
}) => {
  const { admin, balance } = await newLedger();
  await signIn(page, admin, 'finance/ledger');
  await shown(page, 'Contractor A').click();
  await press(page, 'Give advance');
  await submit(page, 'Give advance', { Amount: '1,000' }, 'Give advance');
  await expect(shown(page, 'Balance −₹1,000.00')).toBeVisible();

  await press(page, 'Debit note');
  await submit(page, 'New debit note', { Amount: '9', Reason: 'A slip' });
  await press(page, 'Delete debit note');
  await press(page, 'Delete');
  await press(page, 'Debit note');
  await submit(page, 'New debit note', { Amount: '500', Reason: 'Crane hire' });
  await confirm(page, 'Approve');
  await shown(page, 'See the entry').click();
  await press(page, 'Offset');
  await submit(
    page,
    'Offset this entry',
    { Amount: '200', Reason: 'Half a day' },
    'Post offset',
  );
  await expect(shown(page, '₹200.00 offset')).toBeVisible();
  await page.getByRole('button', { name: 'Source' }).click();
  await expect(shown(page, 'Timeline')).toBeVisible();
  expect((await balance()).balance).toBe('-1300.00');
});

test('an opening amount owed takes two people', async ({ page }) => {
  const { admin, addMember, balance } = await newLedger();
  const engineer = await addMember('engineer');
  await signIn(page, admin, 'finance/adjustments');
  await page.getByRole('radio', { name: 'Opening balances' }).click();
  await press(page, 'New opening balance');
  await choose(page, 'Party', 'Contractor A');
  await submit(page, 'New opening balance', { 'You owe them': '10000' });
  await shown(page, 'Contractor A').click();
  await confirm(page, 'Verify');
  await confirm(page, 'Approve');
  await dismiss(page, 'You verified this');
  await press(page, 'Reject');
  await submit(page, 'Reject', { Reason: 'For the engineer' }, 'Reject');

  const [{ id }] = (await admin.call(openingBalanceApi.list, {})).items;
  await engineer.call(openingBalanceApi.verify, { id });
  await page.reload();
  await expect(shown(page, /^The engineer$/)).toBeVisible();
  await confirm(page, 'Approve');
  await expect(shown(page, /^Posted$/)).toBeVisible();
  expect((await balance()).balance).toBe('10000.00');
});

test('a contractor downloads a statement, and anyone checks it with no account and no server', async ({
  page,
  browser,
}) => {
  const ledger = await newLedger();
  const { ledgerEntryId } = await ledger.debit('250');
  await ledger.advance('77', {
    partyId: (await ledger.addParty({ name: 'Rival' })).id,
  });
  await signIn(page, await ledger.addMember('contractor', ledger.partyId));
  await openTab(page, 'Finance');
  await expect(shown(page, 'Broken shuttering')).toBeVisible();
  await expect(page.getByText(/Rival|Give advance/)).toHaveCount(0);
  await press(page, 'Statement');
  const fingerprint = await shown(page, FINGERPRINT).textContent();
  const download = page.waitForEvent('download');
  await press(page, 'Download statement');
  const kept = await readFile(await (await download).path());

  const visitor = await browser.newPage();
  await open(visitor, 'check');
  await pickFile(visitor, 'Choose a statement', kept);
  await expect(shown(visitor, 'passes every check')).toBeVisible();
  await expect(shown(visitor, fingerprint)).toBeVisible();

  await tamper(`
    delete from ledger_entries where id = '${ledgerEntryId}';
    delete from ledger_balances where party_id = '${ledger.partyId}'`);
  await visitor.context().setOffline(true);
  await pickFile(
    visitor,
    'Compare with an older one',
    JSON.stringify(await ledger.statement()),
  );
  await expect(shown(visitor, 'fails a check')).toBeVisible();
  await expect(shown(visitor, 'Entry 1 · Debit note')).toBeVisible();
  await visitor.close();
});
