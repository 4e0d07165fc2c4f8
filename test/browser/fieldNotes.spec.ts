import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { photosApi } from '../../core/contracts/photos';
import { drawPhoto } from '../../dev/sample/photos';
import {
  choose,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { daysAgo } from '../support/company';
import { siteWithContractor } from '../support/fieldNotes';
import { goOffline } from '../support/offline';

const HERE = { latitude: 18.5204, longitude: 73.8503 };

const notesOf = async ({ admin }) =>
  (await admin.call(fieldNoteApi.list, {})).items;
const pick = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

async function standOnSite(context) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(HERE);
}

async function addPhotos(page, source, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, source);
  await (
    await chooser
  ).setFiles(
    buffers.map(buffer => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

const photo = (page, position) =>
  page.getByRole('button', { name: `Photo ${position}`, exact: true });

test('acceptance: with location denied, a note is saved with a badge', async ({
  page,
}) => {
  const site = await siteWithContractor();
  await signIn(page, site.admin, 'site/notes');
  await press(page, 'New note');
  await submit(page, 'New note', { Description: 'Crack over the lintel' });

  await expect(shown(page, 'Crack over the lintel')).toBeVisible();
  await expect(shown(page, 'Location unavailable')).toBeVisible();
  await expect
    .poll(() => notesOf(site))
    .toMatchObject([{ text: 'Crack over the lintel', lat: null, lng: null }]);
});

test('acceptance: charging a note lowers the balance and fixes the penalty', async ({
  page,
}) => {
  const site = await siteWithContractor();
  await signIn(page, site.admin, 'site/notes');
  await press(page, 'New note');
  await choose(page, 'Contractor', 'Contractor A');
  await submit(page, 'New note', {
    Description: 'Honeycombing',
    Penalty: '5,000',
  });
  await shown(page, 'Honeycombing').click();
  await press(page, 'Charge to ledger');
  await expect(sheet(page, 'Charge to ledger')).toContainText(
    'New balance−₹5,000.00',
  );
  await submit(page, 'Charge to ledger', {}, 'Charge');

  await expect(shown(page, '₹5,000.00 charged to Contractor A')).toBeVisible();
  expect(await site.balance()).toBe('-5000.00');
  await expect(
    page.getByRole('button', { name: 'Charge to ledger' }),
  ).toBeHidden();
  await press(page, 'Edit');
  await expect(sheet(page, 'Edit note')).toContainText(
    'This note has been charged',
  );
  await expect(page.getByRole('textbox', { name: 'Penalty' })).toBeHidden();
});

test('a note with a photo takes five taps from the Dashboard, besides the camera’s own', async ({
  page,
  context,
}) => {
  const site = await siteWithContractor();
  await standOnSite(context);
  await signIn(page, await site.addMember('engineer'), 'dashboard');
  const sideways = await sharp(await drawPhoto())
    .resize(4000)
    .withMetadata({ orientation: 6 })
    .toBuffer();

  await press(page, 'Quick actions');
  await press(page, 'New note');
  await addPhotos(page, 'Camera', [sideways]);
  await expect(photo(page, '1 of 1')).toBeVisible();
  await submit(page, 'New note', { Description: 'Crack' });

  await expect.poll(() => notesOf(site)).toHaveLength(1);
  const [{ photos }] = await notesOf(site);
  const stored = await site.admin.send(photosApi.read, { id: photos[0] });
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('an offline note outlives a reload and a failed upload, with its photos, time and place', async ({
  page,
  context,
}) => {
  const site = await siteWithContractor();
  await standOnSite(context);
  await signIn(page, site.admin, 'site/notes');
  await goOffline(page);
  await press(page, 'New note');
  await addPhotos(page, 'Gallery', [Buffer.from('not a picture')]);
  await expect(shown(page, 'can’t be read as a photo')).toBeVisible();
  await addPhotos(page, 'Gallery', await Promise.all([1, 2, 3].map(drawPhoto)));
  await addPhotos(page, 'Camera', [await drawPhoto()]);
  await press(page, 'Remove photo 4');
  await expect(photo(page, '3 of 3')).toBeVisible();
  await submit(page, 'New note', { Description: 'Crack' });
  const savedBy = new Date().toISOString();

  await context.setGeolocation({ latitude: 19, longitude: 72 });
  await page.reload();
  await shown(page, 'Crack').click();
  await photo(page, '3 of 3').click();
  await expect(page.getByRole('img', { name: 'Photo 3 of 3' })).toBeAttached();
  await press(page, 'Close');

  let uploads = 0;
  let lastUpload;
  await context.route('**/photos/*', route => {
    uploads += route.request().method() === 'PUT' ? 1 : 0;
    if (uploads === 4 && !lastUpload) {
      lastUpload = route;
      return undefined;
    }
    return uploads === 2 ? route.abort() : route.continue();
  });
  await context.setOffline(false);
  await expect.poll(() => uploads).toBe(4);
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await lastUpload.continue();

  await expect(page.getByRole('button', { name: 'Assign' })).toBeVisible();
  const notes = await notesOf(site);
  expect(notes).toMatchObject([{ lat: HERE.latitude, lng: HERE.longitude }]);
  expect(notes[0].photos).toHaveLength(3);
  expect(notes[0].capturedAt < savedBy).toBe(true);
});

test('a contractor starts on their own notes, and disputes one or reports a fix', async ({
  page,
}) => {
  const site = await siteWithContractor();
  await site.addNote();
  await site.addNote({
    text: 'Another firm’s wall',
    partyId: (await site.addParty({ name: 'Rival' })).id,
  });
  await signIn(page, await site.addMember('contractor', site.partyId));
  await expect(shown(page, 'Honeycombing')).toBeVisible();
  await expect(page.getByText('Another firm’s wall')).toBeHidden();

  await shown(page, 'Honeycombing').click();
  await press(page, 'Dispute');
  await submit(
    page,
    'Dispute',
    { 'Why do you disagree?': 'The pump failed' },
    'Send',
  );
  await expect(shown(page, 'The pump failed')).toBeVisible();
  await press(page, 'Report a fix');
  await addPhotos(page, 'Camera', [await drawPhoto()]);
  await expect(photo(page, '1 of 1')).toBeVisible();
  await submit(page, 'Report a fix', {}, 'Send');

  await page.reload();
  await expect(photo(page, '1 of 1').locator('img')).toBeAttached();
  await expect(
    page.getByRole('button', { name: /Resolve|Close note|Edit/ }),
  ).toHaveCount(0);
});

test('an engineer assigns, resolves, reopens and waives a note, then finds it again', async ({
  page,
}) => {
  const site = await siteWithContractor();
  await site.addNote({ partyId: null, dueDate: daysAgo(2) });
  await site.addNote({ text: 'Open shaft', type: 'safety' });
  await signIn(page, await site.addMember('engineer'), 'site/notes');
  await pick(page, 'Overdue');
  await expect(shown(page, 'Overdue by 2 days')).toBeVisible();
  await expect(page.getByText('Open shaft')).toBeHidden();

  await shown(page, 'Honeycombing').click();
  await press(page, 'Assign');
  await choose(page, 'Contractor', 'Contractor A');
  await submit(page, 'Assign', {}, 'Assign');
  for (const step of ['Resolve', 'Reopen']) {
    await press(page, step);
    await submit(page, step, {}, step);
  }
  await expect(shown(page, 'Reopened')).toBeVisible();
  await press(page, 'Close note');
  await pick(page, 'Waived');
  await press(sheet(page, 'Close note'), 'Close note');
  await expect(shown(page, 'Say why it is waived.')).toBeVisible();
  await submit(page, 'Close note', { Reason: 'Our drawing' }, 'Close note');

  await press(page, 'Back');
  await pick(page, 'All');
  await expect(shown(page, 'Open shaft')).toBeVisible();
  await page.getByRole('searchbox').fill('column');
  await expect(page.getByText('Open shaft')).toBeHidden();
  await expect(shown(page, 'Waived')).toBeVisible();
});

test('the map pans, zooms from the grid out to the tiles, and opens a note', async ({
  page,
}) => {
  const site = await siteWithContractor();
  await site.addNote();
  await signIn(page, site.admin, 'site/notes');
  await press(page, 'Map');
  await expect(shown(page, 'Each square is 50 m')).toBeVisible();
  const pin = page.getByRole('button', { name: 'Open: Honeycombing' });
  const start = await pin.boundingBox();

  await page.mouse.move(100, 600);
  await page.mouse.down();
  await page.mouse.move(60, 650, { steps: 3 });
  await page.mouse.up();
  await expect
    .poll(() => pin.boundingBox())
    .toMatchObject({
      x: expect.closeTo(start.x - 40, 0),
      y: expect.closeTo(start.y + 50, 0),
    });
  await press(page, 'Zoom in');
  await expect(shown(page, 'Each square is 20 m')).toBeVisible();
  await page.mouse.move(100, 600);
  await page.mouse.wheel(0, 2800);
  await expect(page.locator('path[fill-rule=evenodd]').first()).toBeAttached();

  await press(page, 'Back to the site');
  await pin.click();
  await shown(sheet(page, 'Notes here'), 'Honeycombing').click();
  await expect(page.getByRole('heading', { name: 'Field note' })).toBeVisible();
});
