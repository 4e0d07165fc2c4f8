import { expect, test } from '@playwright/test';
import {
  fill,
  open,
  openTab,
  press,
  see,
  sheet,
  signIn,
} from '../support/browser';
import { newCompany, PASSWORD } from '../support/company';

test.use({ viewport: { width: 1280, height: 800 } });

const chosenTab = (page, name) =>
  page.getByRole('tab', { name, selected: true });

async function tabTo(page, target) {
  await target.waitFor();
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    if (await target.evaluate(control => control.matches(':focus'))) {
      return;
    }
  }
  throw new Error(`The Tab key never reached ${target}`);
}

test('addresses survive a reload, Back and Forward', async ({ page }) => {
  const { admin, addBoqItem } = await newCompany();
  const item = await addBoqItem({ description: 'Raft concrete' });
  await signIn(page, admin);

  await openTab(page.getByRole('navigation'), 'Finance');
  await openTab(page, 'Bills');
  await expect(page).toHaveURL(/finance\/bills$/);
  await page.reload();
  await expect(chosenTab(page, 'Finance')).toBeVisible();
  await expect(chosenTab(page, 'Bills')).toBeVisible();

  await openTab(page.getByRole('navigation'), 'Site');
  await page.getByText('Raft concrete').click();
  await expect(page).toHaveURL(new RegExp(`boq/${item.id}$`));
  await page.reload();
  await see(page, 'Raft concrete');

  await page.goBack();
  await expect(chosenTab(page, 'BOQ')).toBeVisible();
  await page.goBack();
  await expect(chosenTab(page, 'Bills')).toBeVisible();
  await page.goForward();
  await expect(chosenTab(page, 'BOQ')).toBeVisible();
});

test('a link opened while signed out leads to its screen after signing in', async ({
  page,
}) => {
  const { admin, addBoqItem } = await newCompany();
  const item = await addBoqItem({ description: 'Raft concrete' });

  await open(page, `boq/${item.id}`);
  await fill(page, { 'E-mail': admin.user.email, Password: PASSWORD });
  await press(page, 'Sign in');

  await expect(page).toHaveURL(new RegExp(`boq/${item.id}$`));
  await see(page, 'Raft concrete');
  await press(page, 'Back');
  await expect(chosenTab(page, 'Dashboard')).toBeVisible();
});

test('the keyboard alone opens a dialog, leaves it and saves a form', async ({
  page,
}) => {
  const { admin } = await newCompany();
  await signIn(page, admin, 'materials/stock');
  const add = page.getByRole('button', { name: 'Add material' }).first();
  const dialog = sheet(page, 'Add material');

  await tabTo(page, add);
  await page.keyboard.press('Enter');
  await expect(dialog).toBeVisible();
  // A dialog hears Escape only a moment after it shows.
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expect(add).toBeFocused();

  await page.keyboard.press('Space');
  await tabTo(page, dialog.getByRole('textbox', { name: 'Name' }));
  await page.keyboard.type('Cement');
  await tabTo(page, dialog.getByRole('textbox', { name: 'Unit' }));
  await page.keyboard.type('bag');
  await tabTo(page, dialog.getByRole('textbox', { name: 'Reorder level' }));
  await page.keyboard.type('50');
  await page.keyboard.press('Enter');
  await expect(dialog).toBeHidden();

  await tabTo(
    page,
    page.locator('[tabindex="0"]', { hasText: 'Cement' }).last(),
  );
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/app\/stock\/./);
});
