import { expect, test } from '@playwright/test';
import { stockApi } from '../../core/contracts/stock';
import { drawPhoto } from '../../dev/sample/photos';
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
import { csv } from '../support/sheetFiles';
import { newStore } from '../support/stock';

async function openCement(page, store) {
  await signIn(page, await store.addMember('storekeeper'));
  await shown(page, /^Cement$/).click();
}

async function startIssue(page, Quantity) {
  await press(page, 'Issue');
  await choose(page, 'Contractor', 'Contractor A');
  await fill(sheet(page, 'Issue material'), { Quantity });
}

async function pickFile(page, button, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(file);
}

test('acceptance: issuing 12 of 10 bags is blocked', async ({ page }) => {
  const store = await newStore();
  await store.move('receive', '10');
  await openCement(page, store);
  await startIssue(page, '12');
  await press(page, 'Save');
  await expect(
    shown(sheet(page, 'Issue material'), 'Insufficient stock'),
  ).toBeVisible();
  expect(await store.stock()).toMatchObject({ onHand: '10' });

  await submit(page, 'Issue material', { Quantity: '4' });
  await expect(shown(page, /^6 bags$/)).toBeVisible();
  await expect.poll(() => store.stock()).toMatchObject({ onHand: '6' });
});

test('movements made offline survive a restart and are sent once, in order', async ({
  page,
  context,
}) => {
  const store = await newStore();
  await openCement(page, store);
  await press(page, 'Receive');
  await choose(page, 'Vendor', 'Bhima Depot');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await pickFile(page, 'Gallery', {
    name: 'load.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await drawPhoto(1)),
  });
  await submit(page, 'Receive material', { Quantity: '50', Rate: '400' });
  await startIssue(page, '20');
  await submit(page, 'Issue material', {});

  await page.reload();
  await expect(shown(page, /^30 bags$/)).toBeVisible();
  await expect(
    page.getByText('Pending sync').filter({ visible: true }),
  ).toHaveCount(2);
  await startIssue(page, '31');
  await press(page, 'Save');
  await expect(shown(page, 'Insufficient stock')).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Discard');

  const sent = [];
  page.on('request', request => {
    if (request.url().endsWith('/sync')) {
      sent.push(
        ...request.postDataJSON().items.map(({ op }) => op.payload.kind),
      );
    }
  });
  await context.setOffline(false);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(page.getByText('Pending sync')).toHaveCount(0);
  await expect(shown(page, /^30 bags$/)).toBeVisible();
  expect(sent).toEqual(['receive', 'issue']);
  expect(await store.stock()).toMatchObject({ onHand: '30' });
  expect(
    (await store.admin.call(stockApi.list, { kind: 'receive' })).items[0]
      .photoIds,
  ).toHaveLength(1);
});

test('a storekeeper puts right a mistyped receipt', async ({ page }) => {
  const store = await newStore();
  await store.move('receive', '500');
  await store.move('issue', '20');
  await openCement(page, store);
  await shown(page, '+500 bags').click();
  await press(page, 'Correct');
  await fill(page, { Quantity: '5', Reason: 'One zero too many' });
  await press(page, 'Save');
  await expect(shown(page, '15 bags short')).toBeVisible();

  await submit(page, 'Correct movement', { Quantity: '50' });
  await expect(
    shown(page, 'takes the place of a mistyped movement'),
  ).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, /^30 bags$/)).toBeVisible();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
});

test('a storekeeper imports materials with their opening stock', async ({
  page,
}) => {
  const store = await newStore();
  await signIn(page, await store.addMember('storekeeper'));
  await press(page, 'Quick actions');
  await press(page, 'Import materials');
  const buffer = Buffer.from(
    csv('Material,Unit,Opening stock,Rate', 'Sand,m3,18,1250'),
  );
  await pickFile(page, /^Choose/, {
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await expect(shown(page, '₹22,500.00')).toBeVisible();
  await page.getByRole('button', { name: /^Import 1/ }).click();
  await openTab(page, 'Movements');
  await expect(shown(page, '+18 m3')).toBeVisible();
});

test('an offline issue whose stock someone else took is set aside and mended', async ({
  page,
  context,
}) => {
  const store = await newStore();
  await store.move('receive', '10');
  await openCement(page, store);
  await startIssue(page, '9');
  await context.setOffline(true);
  await submit(page, 'Issue material', {});
  await store.move('issue', '4');

  await context.setOffline(false);
  await press(page, 'Review');
  await expect(shown(page, 'Insufficient stock: at most 6 bags')).toBeVisible();
  await press(page, 'Edit');
  await submit(page, 'Issue material', { Quantity: '5' });
  await expect.poll(() => store.stock()).toMatchObject({ onHand: '1' });
});

test('a return comes back into stock, and wastage after issue leaves it alone', async ({
  page,
}) => {
  const store = await newStore();
  await store.move('receive', '30');
  await store.move('issue', '20');
  await openCement(page, store);
  await press(page, 'Return');
  await submit(page, 'Return to store', { Quantity: '3' });
  await press(page, 'Wastage');
  await page.getByRole('radio', { name: 'After issue' }).click();
  await submit(page, 'Record wastage', { Quantity: '2' });
  await expect(shown(page, 'Wasted on site')).toBeVisible();
  await expect(shown(page, /^13 bags$/)).toBeVisible();
  await expect
    .poll(() => store.stock())
    .toMatchObject({ onHand: '13', wastagePct: '10' });
});
