import { expect, test } from '@playwright/test';
import { progressApi } from '../../core/contracts/progress';
import {
  choose,
  open,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { today } from '../support/company';
import { newStore } from '../support/stock';

test('a low-stock alert drafts an indent, which is approved, filled and closed', async ({
  page,
  browser,
}) => {
  const store = await newStore({ reorderLevel: '50' });
  const storekeeper = await store.addMember('storekeeper');
  await store.move('receive', '40');
  await signIn(page, storekeeper, 'alerts');
  await press(page, 'Draft indent');
  await expect(shown(page, /^60 bags$/)).toBeVisible();
  await press(page, 'Submit');
  await expect(shown(page, /^Submitted$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toHaveCount(0);

  const office = await browser.newPage();
  await signIn(office, store.admin, 'alerts');
  await shown(office, 'Indent to approve').click();
  await press(office, 'Approve');
  await expect(shown(office, '0 of 60 received')).toBeVisible();
  await office.close();

  await store.move('receive', '45');
  await page.reload();
  await expect(shown(page, '45 of 60 received')).toBeVisible();
  await press(page, 'Close short');
  await submit(
    page,
    'Close short',
    { Reason: 'The depot has no more' },
    'Close short',
  );
  await expect(shown(page, /^Closed short$/)).toBeVisible();
});

test('a count is posted when an admin approves it', async ({ page }) => {
  const store = await newStore();
  await store.move('receive', '100');
  await signIn(page, store.admin, 'materials/counts');
  await press(page, 'Count stock');
  await choose(page, 'Material', 'Cement');
  await submit(page, 'Count stock', { Counted: '92' }, 'Send for approval');
  await expect(shown(page, '8 bags short')).toBeVisible();
  await press(page, 'Approve');
  await press(sheet(page, 'Stock count'), 'Approve');
  await expect(shown(page, /^Posted$/)).toBeVisible();
  expect(await store.stock()).toMatchObject({ onHand: '92' });
});

test('an engineer sets a norm, fails a check and drafts a debit note for the excess', async ({
  page,
}) => {
  const { admin, move, addBoqItem, addMember, contractor } = await newStore();
  const boqItemId = (await addBoqItem()).id;
  await move('receive', '100', { qualityGrade: 'B' });
  await move('issue', '80', { boqItemId });
  await admin.call(progressApi.log, {
    boqItemId,
    qty: '10',
    date: today(),
    partyId: contractor.id,
  });
  await signIn(page, await addMember('engineer'), `boq/${boqItemId}`);
  await expect(shown(page, '80 bags grade B')).toBeVisible();

  await press(page, 'Add norm');
  await choose(page, 'Material', 'Cement');
  await submit(page, 'Add norm', { 'Quantity for 1 m³': '7' });
  await press(page, 'Record check');
  await page.getByRole('radio', { name: 'Failed' }).click();
  await submit(page, 'Record check', { 'What is wrong': 'Honeycombing' });
  await shown(page, /^Installation$/).click();
  await expect(
    shown(page, 'Failed the installation check on C1 Concrete'),
  ).toBeVisible();

  await open(page, 'materials/reconciliation');
  await shown(page, '14.29% over norm').click();
  await press(page, 'Draft debit note for ₹4,000.00');
  await expect(
    shown(page, 'Cement used above the norm: 10 bags'),
  ).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, '10 bags is already on debit notes')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Draft debit note' }),
  ).toHaveCount(0);
});
