import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  choose,
  confirm,
  fill,
  openTab,
  press,
  see,
  sheet,
  submit,
} from '../../support/browser';
import { PASSWORD } from '../../support/company';
import { ACCOUNT, PIN } from '../../support/payouts';
import { readPdf } from '../../support/reports';
import { goTo, openRow, pick } from './moves';

const WITH_PIN = { 'Payout PIN': PIN };

async function download(page, button) {
  const saving = page.waitForEvent('download');
  await press(page, button);
  return readFile(await (await saving).path());
}

async function passHandover(page, item) {
  await goTo(page, 'Site', 'BOQ');
  await openRow(page, item);
  for (const stage of [/^Installation$/, /^Handover$/]) {
    await press(page, 'Record check');
    await pick(page, 'Passed');
    await submit(page, 'Record check', {});
    await see(page, stage);
  }
}

async function startPayout(page, party) {
  await goTo(page, 'Finance', 'Payouts');
  await press(page, 'New payout');
  await choose(page, 'Party', party);
}

async function payByCheque(page, party, Amount, cheque) {
  await startPayout(page, party);
  await pick(page, 'Cheque');
  await fill(page, { Amount, 'Cheque number': cheque });
  await press(page, 'Review');
  await submit(page, 'Confirm payout', WITH_PIN, 'Record payment');
}

export async function payWages({ admin }) {
  await press(admin, 'Pay this run');
  await pick(admin, 'Cash');
  await press(admin, 'Set PIN');
  await submit(admin, 'Payout PIN', { 'New PIN': PIN, Password: PASSWORD });
  await submit(
    admin,
    'Pay this run',
    { 'Voucher number': 'WV-1', ...WITH_PIN },
    'Record payment',
  );
  await see(admin, /^Paid$/);
}

export async function handOver({ admin, engineer }) {
  await passHandover(engineer, 'Concrete');
  await passHandover(engineer, 'Masonry');

  await goTo(admin, 'Finance', 'Close-out');
  await see(admin, '8 of 10');
  await openRow(admin, 'Held from 1 party');
  await openRow(admin, 'Patil Works');
  await press(admin, 'Release retention');
  await submit(admin, 'Release retention', {}, 'Release');
}

export async function payFirms({ admin }) {
  await startPayout(admin, 'Patil Works');
  await press(admin, 'Set fees');
  await submit(admin, 'Fee for each bank payout', { 'Flat fee': '25' });
  await press(admin, 'Add bank details');
  await submit(admin, 'Bank details', {
    'Account holder': 'Patil Works',
    'Account number': ACCOUNT.accountNumber,
    'Type the number again': ACCOUNT.accountNumber,
    'Bank code': ACCOUNT.bankCode,
    ...WITH_PIN,
  });
  await fill(sheet(admin, 'New payout'), { Amount: '4,25,000' });
  await press(admin, 'Review');
  await submit(admin, 'Confirm payout', WITH_PIN, 'Pay');
  await press(admin, 'New batch');
  await press(admin, 'Make batch');
  await press(admin.getByRole('dialog'), 'Make batch');
  expect(String(await download(admin, 'Save CSV'))).toContain('425000.00');
  await openRow(admin, 'Patil Works');
  await press(admin, 'Record bank’s answer');
  await pick(admin, 'Paid');
  await submit(admin, 'Record bank’s answer', {
    'Bank’s reference': 'UTR9',
    ...WITH_PIN,
  });

  await payByCheque(admin, 'Deccan Civil', '1,33,000', '000101');
  await payByCheque(admin, 'Bhima Depot', '47,200', '000102');
}

export async function closeProject({ admin, contractor }) {
  await goTo(admin, 'Close-out');
  await see(admin, '10 of 10');
  await confirm(admin, 'Close project');
  await see(admin, 'This project is closed.');
  await openTab(admin, 'Ledger');
  await press(admin, 'Audit');
  await press(admin, 'Run audit');
  await see(admin, 'The ledger is intact');

  // Bills 5,93,000, the incentive 10,000, wages 1,300 and the fee 25, less the penalty.
  await goTo(admin, 'Budget');
  await openRow(admin, 'Spent');
  await see(sheet(admin, 'Spent'), '₹5,99,325.00');
  await press(admin, 'Close');
  await openTab(admin, 'Dashboard');
  await see(admin, /^98\.\d+%$/);

  await goTo(contractor, 'Reports');
  await openRow(contractor, /^Ledger/);
  expect(
    (await readPdf(await download(contractor, 'Share PDF'))).text,
  ).toContain('4,25,000.00');
}
