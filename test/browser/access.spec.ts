import { expect, test } from '@playwright/test';
import { accessFaults } from '../../dev/screenshots/access';
import {
  open,
  press,
  reloadOnceStored,
  see,
  sheet,
  signIn,
} from '../support/browser';
import { newCompany } from '../support/company';

const MAIN_SCREENS = {
  'dashboard/overview': 'Budget',
  'materials/stock': 'Add material',
  'workforce/attendance': 'Add worker',
  'finance/ledger': 'Patil Works',
  settings: 'Language',
  'site/boq': 'Raft concrete',
};

for (const [width, colorScheme] of [
  [390, 'light'],
  [1280, 'dark'],
] as const) {
  test(`axe finds nothing serious on the main screens, ${width} wide and ${colorScheme}`, async ({
    page,
  }) => {
    test.slow();
    const { admin, addBoqItem, addParty } = await newCompany();
    await addBoqItem({ description: 'Raft concrete' });
    await addParty({ name: 'Patil Works' });
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await signIn(page, admin);

    for (const [path, text] of Object.entries(MAIN_SCREENS)) {
      await open(page, path);
      await see(page, text);
      expect(await accessFaults(page), path).toEqual([]);
    }
    await press(page, 'Add item');
    await expect(sheet(page, 'Add item')).toBeVisible();
    expect(await accessFaults(page)).toEqual([]);
  });
}

test('the page declares the chosen language, also after a reload', async ({
  page,
}) => {
  await open(page);
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  await reloadOnceStored(page);
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
});

test('a date field names its month', async ({ page }) => {
  await signIn(page, (await newCompany()).admin, 'projects');
  await press(page, 'Create project');
  await page.getByRole('textbox', { name: 'Start date' }).fill('2026-01-08');
  await see(page, '8 Jan 2026');
});
