import { expect, test } from '@playwright/test';
import {
  choose,
  dismiss,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { newCompany } from '../support/company';
import { chooseFile, csv, workbook } from '../support/sheetFiles';

test('an engineer previews a workbook, adjusts it, imports it, and is asked about a repeat', async ({
  page,
}) => {
  const file = await workbook({
    Civil: [
      ['Description', 'Unit', 'Qty', 'Rate'],
      ['Brick walls', 'm2', 10, 50],
    ],
    Ducts: [
      ['Description', 'Unit', 'Qty', 'Rate', 'Freight'],
      ['Steel duct', 'm2', 30, 80, 20],
      ['Grilles', 'nos', '#REF!', 10, 5],
    ],
  });
  await signIn(
    page,
    await (await newCompany()).addMember('engineer'),
    'site/boq',
  );
  await press(page, 'Import a file');

  await chooseFile(page, csv('%PDF-1.7'));
  await dismiss(page, 'can’t be read as a table');

  await chooseFile(page, file);
  await expect(shown(page, 'Brick walls')).toBeVisible();
  await choose(page, 'Sheet', 'Ducts');
  await expect(
    shown(page, 'Column C holds the spreadsheet error #REF!'),
  ).toBeVisible();

  await press(page, 'Adjust columns');
  await page.getByRole('combobox', { name: 'Rate' }).click();
  await page.getByRole('checkbox', { name: 'Freight' }).click();
  await press(sheet(page, 'Rate'), 'Done');
  await submit(page, 'Adjust columns', {}, 'Read again');
  await expect(shown(page, '₹3,000.00')).toBeVisible();

  await press(page, 'Import 1 row');
  await press(page, 'Skip and import');
  await expect(page).toHaveURL(/site\/boq/);
  await expect(shown(page, 'Steel duct')).toBeVisible();

  await press(page, 'Import');
  await chooseFile(
    page,
    csv('Description,Unit,Qty,Rate', 'Steel duct,m2,30,100'),
  );
  await expect(shown(page, 'was already imported on')).toBeVisible();
  await press(page, 'Import 1 row');
  await press(page, 'Import again');
  await expect(
    page.getByText('Steel duct').filter({ visible: true }),
  ).toHaveCount(2);
});
