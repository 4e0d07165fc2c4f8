import { expect, test } from '@playwright/test';
import { boqApi } from '../../core/contracts/boq';
import { partyApi } from '../../core/contracts/parties';
import { progressApi } from '../../core/contracts/progress';
import { drawPhoto } from '../../dev/sample/photos';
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
import { newCompany } from '../support/company';
import { goOffline } from '../support/offline';

async function offlineOnSite(page) {
  const company = await newCompany();
  const { admin, projectId } = company;
  const concrete = await company.addBoqItem();
  await company.addParty();
  await signIn(page, admin);
  await goOffline(page);
  const entries = async () =>
    (await admin.call(progressApi.list, { projectId })).items;
  return { ...company, concrete, entries };
}

async function startLogging(page) {
  await press(page, 'Quick actions');
  await press(page, 'Log progress');
  await page.getByRole('radio', { name: 'Concrete' }).click();
}

test('progress with a photo is logged offline, survives a reload and syncs', async ({
  page,
  context,
}) => {
  const { entries } = await offlineOnSite(page);
  await page.reload();

  await startLogging(page);
  await choose(page, 'Contractor', 'Contractor A');
  const picking = page.waitForEvent('filechooser');
  await press(page, 'Gallery');
  await (
    await picking
  ).setFiles({
    name: 'slab.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto(),
  });
  const photo = page.getByRole('button', { name: 'Photo 1 of 1' });
  await expect(photo).toBeVisible();
  await submit(page, 'Log progress', { 'Quantity installed': '25' });

  await page.reload();
  await expect(shown(page, /Offline · 1 waiting · data from/)).toBeVisible();
  await openTab(page, 'Site');
  await shown(page, 'Concrete').click();
  await expect(shown(page, /25 of 100/)).toBeVisible();
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await expect(photo.locator('img')).toHaveAttribute('src', /^data:image/);

  await context.setOffline(false);
  await expect(shown(page, 'Pending sync')).toBeHidden();
  await expect(shown(page, /25 of 100/)).toBeVisible();
  expect(await entries()).toMatchObject([
    { qty: '25', partyName: 'Contractor A', photoIds: [expect.any(String)] },
  ]);
});

test('refused entries are announced, then mended or discarded', async ({
  page,
  context,
}) => {
  const { admin, concrete, addBoqItem, entries } = await offlineOnSite(page);
  for (const qty of ['25', '7']) {
    await startLogging(page);
    await submit(page, 'Log progress', { 'Quantity installed': qty });
  }
  await admin.call(boqApi.remove, { id: concrete.id });
  const plaster = await addBoqItem({ description: 'Plaster' });

  await context.setOffline(false);
  await expect(shown(page, '2 entries were not accepted')).toBeVisible();
  await press(page, 'Review');
  await expect(shown(page, /has since been deleted/)).toBeVisible();
  await press(page, 'Edit');
  await choose(page, 'BOQ item', 'Plaster');
  await submit(page, 'Log progress', {});
  await press(page, 'Discard');
  await press(sheet(page, 'Discard this entry?'), 'Discard');

  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await entries()).toMatchObject([{ qty: '25', boqItemId: plaster.id }]);
});

test('two tabs send an entry once', async ({ page, context }) => {
  const { entries } = await offlineOnSite(page);
  await startLogging(page);
  await submit(page, 'Log progress', { 'Quantity installed': '25' });
  const otherTab = await context.newPage();
  await open(otherTab);
  await expect(shown(otherTab, /1 waiting/)).toBeVisible();
  const answered = [];
  context.on('response', response => answered.push(response.url()));

  await context.setOffline(false);

  for (const tab of [otherTab, page]) {
    await expect(shown(tab, /^25(\.0)?%/)).toBeVisible();
  }
  expect(answered.filter(url => url.endsWith('/sync'))).toHaveLength(1);
  expect(await entries()).toHaveLength(1);
});

test('an online-only action is refused offline, keeps its form and never fires later', async ({
  page,
  context,
}) => {
  const { admin } = await offlineOnSite(page);
  await open(page, 'site/parties');
  await page.getByRole('button', { name: /^Add/ }).first().click();
  await fill(page, { Name: 'Bhima Depot' });
  await press(page, 'Save');
  await expect(shown(page, /This needs a connection/)).toBeVisible();

  const isBack = page.waitForResponse(/\/parties/);
  await context.setOffline(false);
  await isBack;

  await expect(page.getByRole('textbox', { name: 'Name' }).first()).toHaveValue(
    'Bhima Depot',
  );
  expect((await admin.call(partyApi.list, {})).items).toHaveLength(1);
});

test('a double tap on Save makes one entry, and presses nothing under the sheet', async ({
  page,
}) => {
  await offlineOnSite(page);
  await openTab(page, 'Site');
  await shown(page, 'Concrete').click();
  await press(page, 'Log progress');
  await fill(sheet(page, 'Log progress'), { 'Quantity installed': '25' });

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
  await press(page, 'Save');
  await expect(shown(page, /25 of 100/)).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();

  await expect(shown(page, 'Progress logged')).toBeVisible();
  await expect(sheet(page, 'Log progress')).toBeHidden();
  await expect(shown(page, /25 of 100/)).toBeVisible();
});
