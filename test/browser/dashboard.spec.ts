import { expect, test } from '@playwright/test';
import { newBilling } from '../support/bills';
import {
  openTab,
  press,
  reloadOnceStored,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { newCompany } from '../support/company';

const pressWith = (within, name) =>
  within.getByRole('button', { name }).first().click();

/** 60% done at a cost of 750, against a budget of 1,000. */
async function overrunningSite() {
  const site = await newBilling({ budget: '1000' });
  await site.order({ rate: '12.5', measured: '60' });
  return site;
}

test('a new company gets first steps, and no alarm', async ({ page }) => {
  const { admin, addParty } = await newCompany();
  await addParty();
  await signIn(page, admin, 'dashboard');
  await expect(shown(page, '1 of 6 done')).toBeVisible();
  await expect(shown(page, 'Nothing needs your attention')).toBeVisible();
  await expect(shown(page, 'The plan is drawn once')).toBeVisible();
  await expect(shown(page, /NaN|undefined|Infinity/)).toBeHidden();

  await press(page, 'Enter or import the BOQ');
  await expect(page).toHaveURL(/site\/boq/);
  await openTab(page, 'Dashboard');
  await press(page, 'Hide this list');
  await reloadOnceStored(page);
  await expect(shown(page, 'Nothing needs your attention')).toBeVisible();
  await expect(shown(page, 'First steps')).toBeHidden();
});

test('an owner follows an overrun to its working and its records', async ({
  page,
}) => {
  const { admin } = await overrunningSite();
  await signIn(page, admin, 'projects');
  await expect(shown(page, '₹250 over budget')).toBeVisible();
  await pressWith(page, /^Lake View/);
  await pressWith(page, 'Heading ₹250 over budget');

  await press(page, 'Split the budget');
  await submit(page, 'Split the budget', {
    Contractors: '700',
    Materials: '200',
    Labour: '50',
  });
  await expect(shown(page, '₹550 over budget')).toBeVisible();

  await pressWith(page, '₹1,250.00');
  const working = sheet(page, 'Projected cost');
  await expect(working).toContainText('Cost of work done₹750.00');
  await pressWith(working, 'Unbilled work');
  await expect(page).toHaveURL(/finance\/orders/);
});

test('a client receipt is recorded, shows in the cash flow, and is corrected and deleted', async ({
  page,
}) => {
  const { admin } = await newCompany();
  await signIn(page, admin, 'dashboard');
  await press(page, 'Quick actions');
  await press(page, 'Record client receipt');
  await submit(page, 'Record client receipt', { Amount: '1,23,456.50' });
  await page.getByRole('radio', { name: 'Money' }).click();
  await expect(
    page.getByRole('img', { name: /^Cash flow.*Received ₹1,23,456.50/ }),
  ).toBeVisible();

  await press(page, 'Cost by category');
  await pressWith(page, 'Client receipts');
  await pressWith(page, '₹1,23,456.50');
  await submit(page, 'Edit client receipt', { Amount: '5000' });
  await pressWith(page, '₹5,000.00');
  await press(page, 'Delete receipt');
  await press(page, 'Delete');
  await expect(shown(page, 'Record the first receipt')).toBeVisible();
});

test('an engineer reads a chart, changes its period and opens its report, and sees no cost', async ({
  page,
}) => {
  const { engineer } = await overrunningSite();
  await signIn(page, engineer, 'dashboard');
  await press(page, 'Period of Production rate: 14 days');
  await page.getByRole('radio', { name: '12 months' }).click();
  const chart = page.getByRole('img', { name: /^Production rate\. \w+ \d{4}/ });
  await chart.click();
  await expect(chart).toContainText('Value a day₹0.00');
  await expect(shown(page, /budget|cost|^Money$/i)).toBeHidden();

  await press(page, 'Production rate');
  await expect(page).toHaveURL(/reports\/progress/);
});
