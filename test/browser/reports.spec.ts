import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { attendanceApi } from '../../core/contracts/attendance';
import { lastFullPeriod } from '../../core/domain/reportPeriods';
import {
  choose,
  fill,
  openTab,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { newCompany, today } from '../support/company';
import { newLedger } from '../support/ledger';
import { readPdf } from '../support/reports';
import { addWorker, markOf } from '../support/workforce';

test('acceptance: last week’s Attendance report opens in the share sheet as a PDF', async ({
  page,
}) => {
  const { admin, projectId } = await newCompany();
  const { from, to } = lastFullPeriod(today(), 'isoWeek');
  const worker = await addWorker(admin, projectId);
  await admin.call(attendanceApi.mark, markOf(worker, from));
  await admin.call(attendanceApi.mark, markOf(worker, to, { status: 'half' }));
  await admin.call(attendanceApi.mark, markOf(worker, today()));
  // Headless Chromium has no share sheet of its own.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      window.shared = {
        name: file.name,
        bytes: [...new Uint8Array(await file.arrayBuffer())],
      };
    };
  });

  await signIn(page, admin);
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: /^Attendance/ }).click();
  await page.getByRole('radio', { name: 'Last week' }).click();
  await expect(
    page.getByRole('row', { name: 'Ramesh Jadhav P H 1 1 0 1.5 0' }),
  ).toBeVisible();
  await press(page, 'Share PDF');

  const { name, bytes } = await (
    await page.waitForFunction(() => window.shared)
  ).jsonValue();
  expect(name).toBe(`Attendance Lake View ${from} ${to}.pdf`);
  expect((await readPdf(bytes)).text).toContain(
    'Ramesh Jadhav P H 1 1 0 1.5 0',
  );
});

test('a template is saved, downloaded, changed and deleted', async ({
  page,
}) => {
  const site = await newLedger({ name: 'भवन 2' });
  await site.debit('700');
  await site.debit('40');
  await site.advance('5000');
  await signIn(page, site.admin);
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: /^New template/ }).click();
  await choose(page, 'Made from', 'Ledger');
  await press(page, 'Change their order');
  await press(page, 'Move No. up');
  await press(page, 'Done');
  await press(page, 'Add a filter');
  await page.getByRole('combobox', { name: 'Column', exact: true }).click();
  await page.getByRole('radio', { name: 'Debit' }).click();
  await fill(page, { Value: '100' });
  await choose(page, 'Group by', 'Entry');
  await submit(page, 'New template', { Name: 'Large debits' });

  await expect(
    page.getByRole('row', { name: 'Total: Debit note ₹0.00 ₹700.00' }),
  ).toBeVisible();
  const downloading = page.waitForEvent('download');
  await press(page, 'CSV');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Large debits भवन 2 .*\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /No\.,Date,.*Total,,,,,0\.00,5700\.00/s,
  );

  await press(page, 'Edit');
  await submit(page, 'Edit template', { Value: '10' });
  await expect(
    page.getByRole('row', { name: 'Total ₹0.00 ₹5,740.00' }),
  ).toBeVisible();

  await press(page, 'Edit');
  await press(page, 'Delete template');
  await press(sheet(page, 'Delete template'), 'Delete');
  await expect(shown(page, 'New template')).toBeVisible();
  await expect(page.getByText('Large debits')).toHaveCount(0);
});
