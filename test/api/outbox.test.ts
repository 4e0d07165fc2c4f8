import { afterEach, expect, it } from '@jest/globals';
import { drawPhoto } from '../../dev/sample/photos';
import { runSql } from '../support/database';
import {
  goodSignal,
  itemsIn,
  newPhone,
  noSignal,
  switchOffPhones,
} from '../support/outbox/phone';
import { newSite, problemAnswer } from '../support/outbox/site';

afterEach(switchOffPhones);

async function offlineOnSite(limits = {}) {
  const site = await newSite();
  const phone = await newPhone(site.admin, site.projectId, limits);
  phone.signal = noSignal;
  const reconnect = (signal = goodSignal) => {
    phone.signal = signal;
    return phone.sendAll();
  };
  return { site, phone, reconnect };
}

/** The first call that matches reaches the server, but its answer never comes back. */
function losingOneAnswer(isMatch) {
  let isLost = false;
  return async (url, init) => {
    const response = await fetch(url, init);
    const shouldLose = !isLost && isMatch(url, init);
    isLost ||= shouldLose;
    return shouldLose ? noSignal() : response;
  };
}

it('sets a refused item aside after a lost answer, syncs the rest, and takes it once mended', async () => {
  const { site, phone, reconnect } = await offlineOnSite();
  await site.move('receive', '10');
  await phone.queue(
    'stockTxn',
    site.entry('issue', '4'),
    site.entry('issue', '9'),
  );
  await phone.queue('progress', site.progress('25'));

  await reconnect(losingOneAnswer(url => url.endsWith('/sync')));
  await phone.start();

  expect((await site.stock()).onHand).toBe('6');
  expect(await site.installed()).toBe('25');
  const [refused, ...others] = phone.setAside();
  expect(others).toEqual([]);
  expect(refused.op.payload.qty).toBe('9');
  expect(refused.verdict.problem.detail).toContain('Insufficient stock');

  const mended = { kind: 'stockTxn', payload: site.entry('issue', '5') };
  await phone.outbox.add(site.projectId, [mended], refused);
  await phone.sendAll();
  expect(phone.setAside()).toEqual([]);
  expect((await site.stock()).onHand).toBe('1');
});

it('outlives a kill in mid-send and an expired sign-in', async () => {
  const { site, phone, reconnect } = await offlineOnSite();
  const marks = await site.marks(30);
  await phone.queue('attendance', ...marks.slice(0, 10));
  await reconnect();
  phone.signal = noSignal;
  await phone.queue('attendance', ...marks.slice(10));
  await reconnect((url, init) => fetch(url, init).finally(phone.kill));
  await runSql('delete from sessions where user_id = $1', [site.admin.user.id]);

  phone.signal = goodSignal;
  await phone.start();
  await phone.sendAll();
  expect(phone.session.state.getState().user).toBeNull();
  await phone.signIn();
  await phone.sendAll();

  expect(await site.rowsOf('attendance')).toHaveLength(30);
  expect([...phone.waiting(), ...phone.setAside()]).toEqual([]);
});

it('sends in order and once, after a restart offline and with two tabs woken together', async () => {
  const { site, phone } = await offlineOnSite();
  const ids = await phone.queue(
    'stockTxn',
    site.entry('receive', '50'),
    site.entry('issue', '20'),
  );
  const otherTab = await newPhone(site.admin, site.projectId);
  const { storage, secrets, signal } = phone;
  const tabs = [phone, Object.assign(otherTab, { storage, secrets, signal })];
  for (const tab of tabs) {
    await tab.start(site.companyId);
    await tab.backedOff();
  }
  expect(otherTab.waiting()[0].attempts).toBeGreaterThanOrEqual(2);

  const sent = [];
  phone.signal = otherTab.signal = (url, init) => {
    sent.push(...itemsIn(url, init).map(({ id }) => id));
    return fetch(url, init);
  };
  await Promise.all(tabs.map(tab => tab.sendAll()));

  expect(sent).toEqual(ids);
  expect((await site.stock()).onHand).toBe('30');
});

it('holds a fortnight of marks and photos in a small store', async () => {
  const { site, phone, reconnect } = await offlineOnSite();
  const largePhoto = Buffer.concat([await drawPhoto()], 3e6);
  await phone.queue('attendance', ...(await site.marks(2800)));
  for (let count = 0; count < 20; count++) {
    const photoIds = [await phone.takePhoto(largePhoto)];
    await phone.queue('fieldNote', site.note({ photoIds }));
  }

  await phone.start();
  expect(phone.waiting()).toHaveLength(2820);
  await reconnect();

  expect(phone.setAside()).toEqual([]);
  expect(await site.rowsOf('attendance')).toHaveLength(2800);
  expect(await site.rowsOf('field_notes')).toHaveLength(20);
  expect(await site.rowsOf('photos')).toHaveLength(20);
});

it('refuses a write that the store can’t take, and still empties a full store', async () => {
  const { site, phone, reconnect } = await offlineOnSite({ totalBytes: 5000 });
  const nine = Array(9).fill(site.progress('1'));
  await phone.queue('progress', ...nine);

  await expect(phone.queue('progress', ...nine)).rejects.toThrow('deviceFull');
  expect(phone.items()).toHaveLength(9);
  await reconnect();
  expect(await site.installed()).toBe('9');
});

it('keeps a note pending until all of its photos are stored', async () => {
  const { site, phone } = await offlineOnSite();
  const photo = await drawPhoto();
  const photoIds = await Promise.all(
    [1, 2, 3].map(() => phone.takePhoto(photo)),
  );
  const note = site.note({ photoIds });
  await phone.queue('fieldNote', note);

  phone.kill();
  phone.signal = losingOneAnswer(url => url.endsWith(photoIds[1]));
  await phone.start();
  await phone.backedOff();
  expect(phone.waiting()).toHaveLength(1);
  expect(await site.rowsOf('field_notes')).toEqual([]);

  await phone.sendAll();
  const { capturedAt, lat, lng } = note;
  expect(phone.items()).toMatchObject([
    { verdict: { record: { capturedAt, lat, lng } } },
  ]);
  expect(await site.rowsOf('field_notes')).toHaveLength(1);
  expect(await site.rowsOf('photos')).toHaveLength(3);
});

it('sets aside an item that breaks every call it is in, or whose photo is no image', async () => {
  const { site, phone, reconnect } = await offlineOnSite();
  const photoIds = [await phone.takePhoto('not an image')];
  const [, poison, , unreadable] = await phone.queue(
    'progress',
    ...['1', '2', '4'].map(qty => site.progress(qty)),
    site.progress('8', { photoIds }),
    site.progress('16'),
  );

  await reconnect((url, init) =>
    itemsIn(url, init).some(({ id }) => id === poison)
      ? problemAnswer(500)
      : fetch(url, init),
  );

  expect(phone.setAside().map(({ id }) => id)).toEqual([poison, unreadable]);
  expect(await site.installed()).toBe('21');
});

it('sets nothing aside while the whole server is failing', async () => {
  const { site, phone } = await offlineOnSite();
  phone.signal = () => problemAnswer(500);
  await phone.queue('progress', site.progress('1'));
  await phone.backedOff();

  for (let round = 0; round < 9; round++) {
    phone.sender.hurry();
    await phone.backedOff();
  }

  expect(phone.waiting()).toMatchObject([{ attempts: 10 }]);
});

it('keeps a user’s items from the next user of the phone', async () => {
  const { site, phone, reconnect } = await offlineOnSite();
  await phone.queue('progress', site.progress('25'));
  await phone.backedOff();
  await phone.session.forget();

  await phone.signIn(await site.addMember('engineer'));
  expect(phone.items()).toEqual([]);
  await phone.queue('progress', site.progress('1'));
  await reconnect();
  expect(await site.installed()).toBe('1');

  await phone.session.forget();
  await phone.signIn();
  await phone.sendAll();
  expect(await site.installed()).toBe('26');
});

it('erases a deleted user’s items and photos', async () => {
  const { site, phone } = await offlineOnSite();
  const photoIds = [await phone.takePhoto(await drawPhoto())];
  await phone.queue('progress', site.progress('1', { photoIds }));
  await phone.backedOff();

  await phone.outbox.erase(site.admin.user.id);

  expect(await phone.storage.getAllKeys()).toEqual([]);
  expect(await phone.photoStore.ids()).toEqual([]);
});

it('leaves alone what it can’t read', async () => {
  const { phone } = await offlineOnSite();
  const { owner } = phone.outbox.state.getState();
  await phone.storage.setMany({
    [`outbox:${owner}:newer`]: '{"format":2}',
    [`outbox:${owner}:damaged`]: '{"form',
  });

  await phone.start();

  expect(phone.items()).toEqual([]);
  expect(await phone.storage.getAllKeys()).toHaveLength(2);
});
