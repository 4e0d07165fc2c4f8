import { expect, test } from '@playwright/test';
import { choose, fill, press, sheet, shown, signIn } from '../support/browser';
import { day, newPayroll } from '../support/payroll';

test.use({ viewport: { width: 320, height: 568 } });

test('a refused form shows its highest error whole, whatever the kind of field', async ({
  page,
}) => {
  const site = await newPayroll();
  await site.hire({ contractorId: (await site.addParty()).id });
  await signIn(page, site.admin, 'workforce/incentives');
  await press(page, 'Give incentive');
  const form = sheet(page, 'Give incentive');
  const firstChoice = form.getByRole('radio', { name: 'A gang' });
  const date = form.getByLabel('Date', { exact: true });
  async function expectRefusal(scrolledTo, message) {
    await scrolledTo.scrollIntoViewIfNeeded();
    await press(form, 'Give incentive');
    await expect(form.getByRole('alert').first()).toHaveText(message);
    await expect(shown(form, message)).toBeInViewport({ ratio: 1 });
  }

  // The gang's field comes after the amount in time, and before it on screen.
  await firstChoice.click();
  await form.getByRole('radio', { name: 'By days worked' }).click();
  await fill(form, { Amount: '0' });
  await expectRefusal(date, 'Fill this in.');
  await page.keyboard.press('Tab');
  await expect(form.getByRole('combobox')).toBeFocused();

  await choose(page, 'Contractor’s gang', 'Contractor A');
  await fill(form, { Amount: '1000' });
  await expectRefusal(firstChoice, 'Fill this in.');
  await expect(form.getByRole('textbox', { name: 'Reason' })).toBeFocused();

  await fill(form, {
    Reason: 'Slab cast early',
    Date: day(1),
    'Count days from': day(2),
  });
  await expectRefusal(firstChoice, /can’t be before the day in/);
});
