import { expect, test } from '@playwright/test';
import {
  choose,
  fill,
  open,
  openTab,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { day, newPayroll, ON_PIECE_RATE } from '../support/payroll';

async function approve(page) {
  await press(page, 'Approve');
  await press(sheet(page, 'Approve this run?'), 'Approve');
}

test('acceptance: 5 present days, a half and 4 overtime hours at 800 preview as 5,000', async ({
  page,
}) => {
  const { admin, worker, ...site } = await newPayroll();
  await site.present(worker, 1, 4);
  await site.mark(worker, 5, { otHours: '4' });
  await site.mark(worker, 6, { status: 'half' });

  await signIn(page, admin, 'workforce/payroll');
  await expect(shown(page, 'Not yet run')).toBeVisible();
  await press(page, 'Run payroll');
  await submit(page, 'Run payroll', {}, 'Preview');
  await shown(page, '5.5 days · 4 h OT').click();
  await expect(sheet(page, worker.name)).toContainText(
    /Days worked₹4,400.00.*Overtime₹600.00.*Gross₹5,000.00/,
  );
  await press(sheet(page, worker.name), 'Close');

  await approve(page);
  await expect(shown(page, 'Approved by')).toBeVisible();
  expect(await site.standing(worker)).toMatchObject({ balance: '5000.00' });
});

test('a preview that has gone stale is refused, and previews again', async ({
  page,
}) => {
  const { admin, worker, ...site } = await newPayroll();
  await site.present(worker, 1, 10);
  await signIn(page, admin, `payroll-runs/${(await site.preview(5, 10)).id}`);
  await expect(
    shown(page, 'before this period, is in no run yet'),
  ).toBeVisible();
  await site.run(1, 7);

  await approve(page);
  const refusal = sheet(page, 'That didn’t go through');
  await expect(refusal).toContainText('The figures have changed');
  await press(refusal, 'Close');
  await press(page, 'Preview again');
  await expect(shown(page, '₹2,400.00')).toBeVisible();

  await press(page, 'Discard');
  await press(sheet(page, 'Discard this draft?'), 'Discard');
  await expect(shown(page, '₹5,600.00')).toBeVisible();
  await expect(shown(page, 'Draft')).toBeHidden();
});

test('a supervisor logs piece work offline, is warned, and corrects it later', async ({
  page,
  context,
}) => {
  const site = await newPayroll();
  const plasterer = await site.hire(ON_PIECE_RATE);
  await site.addBoqItem();
  await signIn(page, await site.addMember('supervisor'), 'workforce/pieceWork');
  await press(page, 'Log piece work');
  await choose(page, 'Worker', plasterer.name);
  await choose(page, 'BOQ item', 'Concrete');

  await context.setOffline(true);
  await fill(page, { Quantity: '120' });
  await expect(shown(page, 'only 0 m³ is measured')).toBeVisible();
  await submit(page, 'Log piece work', {});
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await context.setOffline(false);

  await expect(shown(page, 'Above measured progress')).toBeVisible();
  await shown(page, plasterer.name).click();
  await submit(page, 'Correct piece work', {
    'Right quantity': '12',
    Reason: 'One zero too many',
  });
  await expect(shown(page, '12 m³')).toBeVisible();
  expect(await site.earnings(plasterer)).toMatchObject({ earned: '840.00' });
});

test('an incentive dated in an earlier month is split by that month’s days', async ({
  page,
}) => {
  const site = await newPayroll();
  const contractorId = (await site.addParty()).id;
  const anil = await site.hire({ name: 'Anil', contractorId });
  await site.hire({ name: 'Bala', contractorId });
  await site.mark(anil, 1);
  await signIn(page, site.admin, 'workforce/incentives');
  await press(page, 'Give incentive');
  await page.getByRole('radio', { name: 'A gang' }).click();
  await choose(page, 'Contractor’s gang', 'Contractor A');
  await page.getByRole('radio', { name: 'By days worked' }).click();
  await submit(
    page,
    'Give incentive',
    { Amount: '1000', Reason: 'Slab cast early', Date: day(1) },
    'Give incentive',
  );
  expect(await site.earnings(anil)).toMatchObject({ earned: '1800.00' });
});

test('an advance and a gang’s incentive show on the worker’s page', async ({
  page,
}) => {
  const site = await newPayroll();
  const contractorId = (await site.addParty()).id;
  const anil = await site.hire({ name: 'Anil', contractorId });
  await site.hire({ name: 'Bala', contractorId });
  await signIn(page, await site.addMember('supervisor'), 'workforce/advances');
  await press(page, 'Give advance');
  await choose(page, 'Worker', 'Anil');
  await submit(page, 'Give advance', { Amount: '300' }, 'Give advance');

  await openTab(page, 'Incentives');
  await press(page, 'Give incentive');
  await page.getByRole('radio', { name: 'A gang' }).click();
  await choose(page, 'Contractor’s gang', 'Contractor A');
  await submit(
    page,
    'Give incentive',
    { Amount: '1000', Reason: 'Slab cast early' },
    'Give incentive',
  );
  await expect(shown(page, 'Team of 2')).toBeVisible();

  await open(page, `workers/${anil.id}`);
  await expect(
    page.getByRole('group', { name: 'Earned so far' }),
  ).toContainText('₹500.00');
  await expect(
    page.getByRole('group', { name: 'Advance outstanding' }),
  ).toContainText('₹300.00');
});
