import { expect, test } from '@playwright/test';
import { billApi } from '../../core/contracts/bills';
import { companyApi } from '../../core/contracts/companies';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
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
import { noteInput } from '../support/fieldNotes';

test('acceptance: whoever verified a bill cannot approve it', async ({
  page,
}) => {
  const { admin, balance } = await newBilling();
  await signIn(page, admin, 'finance/bills');
  await press(page, 'New bill');
  await press(page, 'Amount-only bill');
  await choose(page, 'Firm', 'Contractor A');
  await submit(page, 'Amount-only bill', { Amount: '10,000' });
  await see(page, 'Not backed by measurement');
  await confirm(page, 'Verify');
  await confirm(page, 'Approve');
  await see(page, 'You verified this, so you can’t also approve it.');
  expect((await balance()).balance).toBe('0.00');
});

test('an order is claimed, certified at less, approved, and its retention released', async ({
  browser,
  page,
}) => {
  test.slow();
  const site = await newBilling({ retentionPct: '10' });
  const item = await site.addBoqItem();
  await site.log(item.id, '60');
  await site.admin.call(fieldNoteApi.create, noteInput(site));
  await signIn(page, site.admin, 'finance/orders');
  await press(page, 'New order');
  await choose(page, 'Contractor', 'Contractor A');
  await page.getByRole('combobox', { name: 'BOQ items' }).click();
  await page.getByRole('checkbox', { name: 'C1 Concrete' }).click();
  await press(page, 'Done');
  await fill(page, { Quantity: '110', Rate: '40' });
  await see(page, 'Orders exceed the BOQ by 10 m³');
  await press(page, 'Place order');
  await see(page, 'More is ordered than the BOQ holds');

  const theirs = await browser.newPage();
  const contractor = await site.addMember('contractor', site.partyId);
  await signIn(theirs, contractor, 'finance/bills');
  await press(theirs, 'New bill');
  await press(theirs, 'Send claim');
  await openTab(theirs, 'Items');
  await shown(theirs, 'C1 Concrete').click();
  await press(theirs, 'Change claim');
  await fill(theirs, { Claimed: '61' });
  await press(theirs, 'Save');
  await see(theirs, 'At most 60 m³');
  await submit(theirs, 'Change claim', { Claimed: '50' });
  const path = theirs.url().split('/app/')[1];
  await theirs.close();

  const engineers = await browser.newPage();
  await signIn(engineers, site.engineer, path);
  await see(engineers, 'Penalty not charged');
  await openTab(engineers, 'Items');
  await shown(engineers, 'C1 Concrete').click();
  await see(sheet(engineers, 'BOQ item'), 'The engineer');
  await press(engineers, 'Certify less');
  const cut = { Certified: '40', Reason: 'Not cured' };
  await submit(engineers, 'Certify less', cut, 'Certify');
  await see(sheet(engineers, 'BOQ item'), 'Not cured');
  await press(engineers, 'Close');
  await confirm(engineers, 'Verify');
  await openTab(engineers, 'Summary');
  await see(engineers, 'Verified');
  await engineers.close();

  await open(page, path);
  await see(page, 'Net payable ₹1,440.00');
  await confirm(page, 'Approve');
  await see(page, 'Posted');
  await open(page, `ledger/parties/${site.partyId}`);
  await press(page, 'Release retention');
  await submit(page, 'Release retention', {}, 'Release');
  expect((await site.balance()).balance).toBe('1600.00');
});

test('a vendor’s invoice is matched to its deliveries, edited and deleted', async ({
  page,
}) => {
  const site = await newBilling();
  await site.admin.call(companyApi.update, { taxName: 'GST' });
  await site.receive('10');
  await site.receive('5');
  await signIn(page, site.engineer, 'new-bill');
  await press(page, 'Match invoice');
  await page.getByRole('combobox', { name: 'Deliveries' }).click();
  await page.getByRole('checkbox', { name: '₹2,000.00' }).click();
  await press(page, 'Done');
  await submit(page, 'Vendor bill', { GST: '18', 'Invoice number': 'B/7' });
  await see(page, 'Net payable ₹4,720.00');
  await press(page, 'Edit');
  await submit(page, 'Edit bill', { GST: '' });
  await see(page, 'Net payable ₹4,000.00');
  await confirm(page, 'Delete bill');
  await see(page, 'No bills yet');
  expect((await site.admin.call(billApi.list, {})).items).toEqual([]);
});
