import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { fill, press, signIn } from '../support/browser';
import { newCompany, PASSWORD } from '../support/company';

test('an admin downloads all of the company’s data from Settings', async ({
  page,
}) => {
  await signIn(page, (await newCompany()).admin, 'settings');
  await press(page, 'Export all data');
  await fill(page, { 'Your current password': PASSWORD });
  await press(page, 'Continue');
  const download = page.waitForEvent('download');
  await press(page, 'Download the archive');

  const files = unzipSync(readFileSync(await (await download).path()));
  expect(strFromU8(files['records/projects.csv'])).toContain('Lake View');
});
