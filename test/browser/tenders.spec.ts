import { expect, test } from '@playwright/test';
import { newBilling } from '../support/bills';
import {
  choose,
  confirm,
  fill,
  open,
  openTab,
  press,
  see,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { chooseFile, csv } from '../support/sheetFiles';

test('a tender takes a typed and an imported bid, and its award makes the order', async ({
  page,
}) => {
  const site = await newBilling();
  await site.addBoqItem();
  await site.addParty({ name: 'Contractor B' });
  await signIn(page, site.admin, 'finance/tenders');
  await press(page, 'New tender');
  await page.getByRole('combobox', { name: 'BOQ items' }).click();
  await page.getByRole('checkbox', { name: 'C1 Concrete' }).click();
  await press(page, 'Done');
  await submit(page, 'New tender', { Title: 'Structure' });

  await press(page, 'Enter a bid');
  await choose(page, 'Bidder', 'Contractor A');
  await submit(page, 'Enter a bid', { 'C1 Concrete': '47' });
  await press(page, 'Import a bid');
  await choose(page, 'Bidder', 'Contractor B');
  await press(page, 'Continue');
  await chooseFile(page, csv('Code,Description,Rate', 'C1,Concrete,44'));
  await see(page, 'Every item is priced');
  await page.getByRole('button', { name: /^Import 1/ }).click();

  await see(page, 'Rank 2');
  await openTab(page, 'Side by side');
  await see(page, 'Lowest · ₹44.00');
  await openTab(page, 'Bids');
  await press(page, 'Award');
  await submit(page, 'Award to Contractor B', {}, 'Award');
  await press(page, 'Open the work order');
  await see(page, 'In force');
  await see(page, '₹4,400.00');
});

test('a variation and a lump sum reach the admin through Approvals', async ({
  page,
  browser,
}) => {
  const site = await newBilling();
  const order = await site.order();
  await signIn(page, site.engineer, `work-orders/${order.workOrderId}`);
  await press(page, 'Raise a variation');
  await choose(page, 'BOQ item', 'C1 Concrete');
  await fill(page, { Change: '-10', Reason: 'Ramp omitted' });
  await see(page, '−₹400.00');
  await submit(page, 'Raise a variation', {});
  await confirm(page, 'Verify');
  await see(page, 'Verified');
  await open(page, 'finance/changes');
  await press(page, 'New change order');
  await choose(page, 'Firm', 'Contractor A');
  await submit(page, 'New change order', {
    Amount: '1500',
    Reason: 'Dewatering',
    'Days added': '4',
  });
  await confirm(page, 'Verify');
  await expect(page.getByRole('button', { name: 'Reject' })).toBeVisible();

  const office = await (await browser.newContext()).newPage();
  await signIn(office, site.admin, 'finance/approvals');
  for (const change of ['Change 1', 'Change 2']) {
    await shown(office, change).click();
    await confirm(office, 'Approve');
    await see(office, 'Approved');
    await press(office, 'Back');
  }
  await see(office, 'Nothing waits for you');
  await openTab(office, 'Changes');
  await see(office, '+₹1,100.00');
  await see(office, '+4 days');
  expect((await order.read()).amount).toBe('3600.00');
});

test('a project is closed over its checklist, settled and reopened', async ({
  page,
}) => {
  const site = await newBilling({ retentionPct: '10' });
  await site.post({ amount: '1000' });
  await signIn(page, site.admin, 'finance/closeOut');
  await see(page, '8 of 10');
  await press(page, 'Close project');
  await see(page, 'Still open: Retention, Balances.');
  await press(sheet(page, 'Close project'), 'Close project');
  await see(page, 'This project is closed.');

  await shown(page, 'Final accounts').click();
  await shown(page, 'Contractor A').click();
  await press(page, 'Release retention');
  await submit(page, 'Release retention', { Amount: '100' }, 'Release');
  await open(page, 'finance/closeOut');
  await see(page, '9 of 10');
  await confirm(page, 'Reopen project');
  await see(page, 'This project is active.');
});
