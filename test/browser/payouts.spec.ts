import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { dropDatabase } from '../../dev/localDatabase';
import { startBank } from '../support/bank';
import { newBilling } from '../support/bills';
import {
  choose,
  fill,
  openTab,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { PASSWORD } from '../support/company';
import { ACCOUNT, newPayer, PIN } from '../support/payouts';
import { payrollOf } from '../support/payroll';
import { chooseFile, csv } from '../support/sheetFiles';
import { forkServer, newDatabaseUrl } from '../support/testServer';

const WITH_PIN = { 'Payout PIN': PIN };

async function startPayout(page, admin) {
  await signIn(page, admin);
  await openTab(page, 'Finance');
  await openTab(page, 'Payouts');
  await press(page, 'New payout');
  await choose(page, 'Party', 'Contractor A');
}

async function review(page, Amount) {
  await fill(sheet(page, 'New payout'), { Amount });
  await press(page, 'Review');
}

async function payEightThousand(page) {
  await review(page, '12000');
  await expect(
    shown(page, 'Only ₹10,000.00 is available to pay.'),
  ).toBeVisible();
  await review(page, '8000');
  await expect(sheet(page, 'Confirm payout')).toContainText(
    /Fee₹25\.00Total you pay₹8,025\.00/,
  );
  await submit(page, 'Confirm payout', WITH_PIN, 'Pay');
}

test('acceptance: a first payout is capped, shows its fee, and is paid through a bank file', async ({
  page,
}) => {
  const world = await newBilling();
  await world.post({ amount: '10000' });
  await startPayout(page, world.admin);
  await press(page, 'Set fees');
  await submit(page, 'Fee for each bank payout', { 'Flat fee': '25' });
  await press(page, 'Add bank details');
  await press(page, 'Set PIN');
  await submit(page, 'Payout PIN', { 'New PIN': PIN, Password: PASSWORD });
  await submit(page, 'Bank details', {
    'Account holder': ACCOUNT.accountName,
    'Account number': ACCOUNT.accountNumber,
    'Type the number again': ACCOUNT.accountNumber,
    'Bank code': ACCOUNT.bankCode,
    ...WITH_PIN,
  });
  await payEightThousand(page);

  await press(page, 'New batch');
  await press(page, 'Make batch');
  await press(
    page.getByRole('alertdialog').or(page.getByRole('dialog')),
    'Make batch',
  );
  const download = page.waitForEvent('download');
  await press(page, 'Save CSV');
  const [reference] = (
    await readFile(await (await download).path(), 'utf8')
  ).match(/^PB\w+/m);
  await press(page, 'Import result sheet');
  await chooseFile(
    page,
    csv('Customer Ref No,UTR No,Status', `${reference},HDFCN0042,Success`),
  );
  await page.getByRole('button', { name: /^Import 1/ }).click();
  await submit(page, 'Settle payouts', WITH_PIN, 'Settle payouts');

  await page.getByRole('button', { name: /Contractor A.*Paid/ }).click();
  await expect(shown(page, 'HDFCN0042')).toBeVisible();
  expect((await world.balance()).balance).toBe('2000.00');
});

test('acceptance: a payout is capped, shows its fee, and is paid by a linked bank', async ({
  page,
}) => {
  const [databaseUrl, bank, sharedUrl] = [
    newDatabaseUrl(),
    await startBank(),
    process.env.TEST_SERVER_URL,
  ];
  const server = await forkServer(databaseUrl, { BANK_URL: bank.url });
  process.env.TEST_SERVER_URL = server.url;
  try {
    const answer = new Promise(
      resolve => (bank.beforeAnswer = () => new Promise(resolve)),
    );
    const world = await newPayer();
    await startPayout(page, world.admin);
    await payEightThousand(page);
    await expect(shown(page, 'Waiting for the bank')).toBeVisible();
    (await answer)();
    await expect(
      page.getByRole('listitem').filter({ hasText: 'Paid' }),
    ).toBeVisible();
    expect((await world.balance()).balance).toBe('2000.00');
  } finally {
    process.env.TEST_SERVER_URL = sharedUrl;
    await Promise.all([server.kill(), bank.stop()]);
    await dropDatabase(databaseUrl);
  }
});

test('a payout tapped offline never goes out, and one whose answer is lost goes once', async ({
  page,
  context,
}) => {
  const world = await newPayer();
  const sent = [];
  page.on(
    'request',
    request =>
      request.method() === 'POST' &&
      request.url().endsWith('/payouts') &&
      sent.push(request),
  );
  const pay = async () => {
    await fill(page, WITH_PIN);
    await press(page, 'Pay');
  };
  const reviewAgain = async () => {
    await press(page, 'Cancel');
    await press(page, 'Discard');
    await review(page, '3000');
    await expect(sheet(page, 'Confirm payout')).toBeVisible();
  };
  await startPayout(page, world.admin);
  await review(page, '3000');
  await expect(sheet(page, 'Confirm payout')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Nothing is kept to send later')).toBeAttached();
  await pay();
  await expect(sheet(page, 'Confirm payout')).toContainText('connection');
  await context.setOffline(false);
  await expect(
    page.getByText('Nothing is kept to send later'),
  ).not.toBeAttached();
  await reviewAgain();
  expect([sent, await world.listPayouts()]).toEqual([[], []]);

  await context.route(
    '**/payouts',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await pay();
  await expect(
    sheet(page, 'Confirm payout').getByRole('button', { name: 'Retry' }),
  ).toBeVisible();
  await reviewAgain();
  await pay();
  await press(page, 'Record bank’s answer');
  await page.getByRole('radio', { name: 'Paid' }).click();
  await submit(page, 'Record bank’s answer', {
    'Bank’s reference': 'UTR9',
    ...WITH_PIN,
  });
  expect(await world.listPayouts()).toMatchObject([
    { state: 'paid', amount: '3000.00' },
  ]);
});

test('a whole payroll run is paid in cash with one confirmation', async ({
  page,
}) => {
  const world = await newPayer({ owed: null });
  const site = payrollOf(world);
  await site.present(await site.hire(), 1, 2);
  await site.present(await site.hire({ name: 'Zubin Shah' }), 1, 3);
  await site.run(1, 7);
  await signIn(page, world.admin);
  await openTab(page, 'Workforce');
  await openTab(page, 'Payroll');
  await page.getByRole('button', { name: /₹4,000\.00/ }).click();
  await press(page, 'Pay this run');
  await expect(shown(page, '2 workers have no bank details')).toBeVisible();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await expect(sheet(page, 'Pay this run')).toContainText(
    'Total you pay₹4,000.00',
  );
  await submit(
    page,
    'Pay this run',
    { 'Voucher number': 'WV-12', ...WITH_PIN },
    'Record payment',
  );
  await expect(shown(page, /^Paid$/)).toBeVisible();
  await press(page, 'See payouts');
  await expect(
    page.getByRole('button', { name: /Zubin Shah Cash.*₹2,400\.00/ }),
  ).toBeVisible();
});
