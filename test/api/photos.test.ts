import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { photosApi } from '../../core/contracts/photos';
import { drawPhoto, uploadPhoto } from '../../dev/sample/photos';
import { forgetAbandonedPhotos } from '../../src/shared/photos/forgetAbandoned';
import { createPhotos } from '../../src/shared/photos/photos';
import { runSql } from '../support/database';
import { noteInput, siteWithContractor } from '../support/fieldNotes';
import { runJob } from '../support/jobs';
import { memoryStores } from '../support/memoryStorage';

const site = await siteWithContractor();
const { admin } = site;

const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });
const asUpload = (bytes, id = randomUUID()) => ({
  id,
  file: new Blob([bytes]),
});
async function statusFor(client, id) {
  const response = await client.send(photosApi.read, { id });
  await response.arrayBuffer();
  return response.status;
}
const download = async (id, size = 'full') =>
  Buffer.from(
    await (await admin.send(photosApi.read, { id, size })).arrayBuffer(),
  );

test('a photo is turned upright, scaled down and stripped of its metadata', async () => {
  const sideways = await blank(4000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Asha Rao' } })
    .jpeg()
    .toBuffer();
  const upload = asUpload(sideways);
  await admin.call(photosApi.upload, upload);

  const full = await download(upload.id);
  expect([sideways.includes('Asha Rao'), full.includes('Asha Rao')]).toEqual([
    true,
    false,
  ]);
  const { width, height, exif } = await sharp(full).metadata();
  expect([width, height, exif]).toEqual([800, 1600, undefined]);
  expect(
    await sharp(await download(upload.id, 'thumbnail')).metadata(),
  ).toMatchObject({ width: 240, height: 240 });
});

test.each([
  ['an empty file', () => '', 'notAPhoto'],
  ['text', () => 'site diary', 'notAPhoto'],
  [
    'an SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'notAPhoto',
  ],
  [
    'half a JPEG',
    async () => (await drawPhoto()).subarray(0, 5000),
    'notAPhoto',
  ],
  [
    'too many pixels',
    () => blank(8200, 8200).jpeg().toBuffer(),
    'tooManyPixels',
  ],
  ['too many bytes', () => Buffer.alloc(15 * 1024 * 1024 + 1), 'tooLarge'],
])('%s is refused, and nothing is kept', async (_, make, code) => {
  const upload = asUpload(await make());
  expect(await admin.refused(photosApi.upload, upload)).toMatchObject({ code });
  expect(await statusFor(admin, upload.id)).toBe(404);
});

test('an upload can be repeated, also at once, but never swaps the picture', async () => {
  const upload = asUpload(await drawPhoto(1));
  await Promise.all([1, 2, 3].map(() => admin.call(photosApi.upload, upload)));
  const first = await download(upload.id);
  await admin.call(photosApi.upload, asUpload(await drawPhoto(2), upload.id));
  expect(first.equals(await download(upload.id))).toBe(true);
});

test('a photo is served only to those who may see its record', async () => {
  const others = await Promise.all([
    site.addMember('engineer'),
    site.addMember('contractor', site.partyId),
    site.addMember('contractor', (await site.addParty({ name: 'Rival' })).id),
    site.addMember('storekeeper'),
  ]);
  const id = await uploadPhoto(admin);
  const statuses = () =>
    Promise.all(others.map(member => statusFor(member, id)));
  expect(await statuses()).toEqual([404, 404, 404, 404]);
  const note = await site.addNote({ photoIds: [id] });
  expect(await statuses()).toEqual([200, 200, 404, 404]);
  await admin.call(fieldNoteApi.update, { id: note.id, photoIds: [] });
  expect(await statuses()).toEqual([404, 404, 404, 404]);
});

test('a record can’t take a photo that is missing, another’s, in use or named twice', async () => {
  const [used, spare] = [await uploadPhoto(admin), await uploadPhoto(admin)];
  await site.addNote({ photoIds: [used] });
  const colleagues = await uploadPhoto(await site.addMember('engineer'));
  for (const photoIds of [
    [randomUUID()],
    [colleagues],
    [used],
    [spare, spare],
  ]) {
    expect(
      await admin.refused(fieldNoteApi.create, noteInput(site, { photoIds })),
    ).toMatchObject({ code: 'photoMissing' });
  }
  const eleven = Array.from({ length: 11 }, () => randomUUID());
  const { errors } = await admin.refused(
    fieldNoteApi.create,
    noteInput(site, { photoIds: eleven }),
  );
  expect(errors.photoIds).toContain('10');
});

async function newCamera() {
  const picture = new Blob([await drawPhoto()]);
  const clock = { time: inDays(0) };
  const ports = {
    ...memoryStores(),
    photoPicker: { pick: async () => [picture] },
    device: { now: () => clock.time },
  };
  const api = {
    call: (operation, input) => admin.at(clock.time).call(operation, input),
  };
  return { ports, clock, photos: createPhotos(ports, api) };
}

test('photos left without a record are cleared, and a phone back after weeks sends its own again', async () => {
  const { photos, clock } = await newCamera();
  clock.time = inDays(-30);
  const [stranded] = await photos.add('camera', 1);
  await photos.upload(stranded);
  const attached = await uploadPhoto(admin.at(clock.time));
  await site.addNote({ photoIds: [attached] });
  const recent = await uploadPhoto(admin);

  await runJob('clearUnattachedPhotos');
  expect(
    await Promise.all(
      [stranded, attached, recent].map(id => statusFor(admin, id)),
    ),
  ).toEqual([404, 200, 200]);
  expect(
    await runSql('select from photo_files where id = $1', [stranded]),
  ).toEqual([]);

  clock.time = inDays(0);
  await photos.upload(stranded);
  await site.addNote({ photoIds: [stranded] });
  expect(await statusFor(admin, stranded)).toBe(200);
});

test('a device frees the photos of forms never saved, but not those that wait to be sent', async () => {
  const { photos, ports, clock } = await newCamera();
  const [abandoned] = await photos.add('camera', 1);
  const [waiting] = await photos.add('camera', 1);
  await ports.storage.setItem(
    'outbox:another user',
    JSON.stringify({ photoIds: [waiting] }),
  );

  await forgetAbandonedPhotos(ports);
  expect(await ports.photoStore.ids()).toEqual([abandoned, waiting]);
  clock.time = inDays(60);
  await forgetAbandonedPhotos(ports);
  expect(await ports.photoStore.ids()).toEqual([waiting]);
});
