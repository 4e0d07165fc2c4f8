import { expect, test } from '@playwright/test';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { confirmAddress, waitForMail } from '../../dev/mail';
import { choose, open, press, sheet, shown, signIn } from '../support/browser';
import { newCompany } from '../support/company';
import { newPayer } from '../support/payouts';
import { payrollOf } from '../support/payroll';

test('each record’s screen gives its document', async ({ page }) => {
  const world = await newPayer();
  const { hire, mark, run } = payrollOf(world);
  await mark(await hire(), 1);
  const note = await world.admin.call(debitNoteApi.create, {
    ...world.account,
    amount: '900',
    reason: 'Crane hire',
  });
  const screens = [
    [`bills/${world.bill.id}`, 'Bill 1 and payment certificate'],
    [`work-orders/${(await world.order()).workOrderId}`, 'Work order 1'],
    [`debit-notes/${note.id}`, 'Debit note'],
    [`payouts/${(await world.payCash('100')).id}`, 'Payout advice'],
    [`movements/${(await world.receive('10')).id}`, 'Goods received note'],
    [`payroll-runs/${(await run(1, 7)).id}`, 'Wage slip', 'Wage slips'],
  ];
  const fileFrom = async button => {
    const download = page.waitForEvent('download');
    await press(page, button);
    return (await download).suggestedFilename();
  };
  await signIn(page, world.admin);

  for (const [path, name, button = 'PDF'] of screens) {
    await open(page, path);
    expect(await fileFrom(button)).toMatch(new RegExp(`^${name} .*\\.pdf$`));
  }
  await shown(page, 'Ramesh Jadhav').click();
  expect(await fileFrom('Wage slip')).toContain('Ramesh Jadhav');
});

test('an engineer schedules a report, sees why it did not go, and gets it by mail', async ({
  page,
}) => {
  const engineer = await (await newCompany()).addMember('engineer');
  const { email } = engineer.user;
  await signIn(page, engineer, 'dashboard/reports');
  await shown(page, 'Schedules').click();
  await press(page, 'New schedule');
  await choose(page, 'Report', 'Attendance');
  await press(sheet(page, 'New schedule'), 'Save');
  await expect(shown(page, /need to confirm their e-mail/)).toBeVisible();

  await confirmAddress(engineer, email);
  await press(page, 'Try again');
  const [mail] = await waitForMail(engineer, email, 1, /is attached/);
  expect(mail.attachments[0].fileName).toMatch(/Lake View.*\.pdf$/);
  await expect(shown(page, /^Sent$/)).toBeVisible();

  await press(page, 'Delete schedule');
  await press(page, 'Delete');
  await expect(shown(page, 'No schedules yet')).toBeVisible();
});
