import { afterEach, expect, it } from '@jest/globals';
import { boqApi } from '../../core/contracts/boq';
import { partyApi } from '../../core/contracts/parties';
import { projectApi } from '../../core/contracts/projects';
import { drawPhoto } from '../../dev/sample/photos';
import { isMissingFrom } from '../../src/shared/infrastructure/outbox/items';
import { runSql } from '../support/database';
import {
  goodSignal,
  itemsIn,
  newPhone,
  noSignal,
  switchOffPhones,
  until,
} from '../support/outbox/phone';
import { newSite } from '../support/outbox/site';

afterEach(switchOffPhones);

async function withBill({ extraItems = 0, ...limits } = {}) {
  const site = await newSite();
  const { companyId, projectId } = site;
  await runSql(
    `insert into boq_items (company_id, id, project_id, position, code, description, unit)
     select $1, gen_random_uuid(), $2, 100 + n, n, repeat('नींव 🧱 ', 300), 'm' from generate_series(1, $3) as n`,
    [companyId, projectId, extraItems],
  );
  const phone = await newPhone(site.admin, projectId, limits);
  const openBill = () => phone.watch(boqApi.list, { projectId }, 'wholeList');
  const storedKeys = async prefix =>
    (await phone.storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const bill = openBill();
  await until(async () => (await storedKeys('cache:')).length > 0);
  return { site, phone, bill, openBill, storedKeys };
}

/** The installed quantity that a screen would draw. */
function shownQty(phone, bill) {
  const { data, dataUpdatedAt } = bill.getCurrentQuery().state;
  return phone
    .items()
    .filter(item => isMissingFrom(dataUpdatedAt, item))
    .reduce((qty, { op }) => qty + +op.payload.qty, +data[0].installedQty);
}

it('starts offline with a list larger than one stored value may be', async () => {
  const { phone, bill, openBill } = await withBill({ extraItems: 600 });

  phone.signal = noSignal;
  await phone.start();

  expect(bill.getCurrentResult().data).toHaveLength(601);
  expect(openBill().getCurrentResult()).toMatchObject({
    data: bill.getCurrentResult().data,
    dataUpdatedAt: bill.getCurrentResult().dataUpdatedAt,
  });
});

it('lets go of a closed screen’s oversized list, and keeps the small ones read before it', async () => {
  const { site, phone, bill, storedKeys } = await withBill({ extraItems: 800 });
  const isStored = async path =>
    (await storedKeys('cache:')).some(key => key.includes(`"${path}"`));
  const parties = phone.watch(partyApi.list, {}, 'wholeList');
  await until(() => isStored('/parties'));
  await bill.refetch();
  parties.destroy();
  bill.destroy();

  phone.watch(projectApi.read, { id: site.projectId });
  await until(async () => !(await isStored('/boq-items')));
  phone.watch(projectApi.list, {});
  await until(() => isStored('/projects'));

  expect(await isStored('/parties')).toBe(true);
});

it('clears cached reads at sign-out and keeps the outbox', async () => {
  const { site, phone, storedKeys } = await withBill();
  phone.signal = noSignal;
  await phone.queue('progress', site.progress('5'));

  await phone.session.forget();

  await until(async () => (await storedKeys('cache:')).length === 0);
  expect(await storedKeys('outbox:')).toHaveLength(1);
});

it('gives up cached reads to make room for a queued write', async () => {
  const { site, phone, storedKeys } = await withBill({
    extraItems: 3,
    totalBytes: 20_000,
  });
  phone.signal = noSignal;

  await phone.queue('progress', ...Array(20).fill(site.progress('1')));

  expect(await storedKeys('outbox:')).toHaveLength(20);
  expect(await storedKeys('cache:')).toEqual([]);
});

it('counts a queued item exactly once at every moment, also when its answer is lost', async () => {
  const { site, phone, bill } = await withBill();
  const photoIds = [await phone.takePhoto(await drawPhoto())];
  phone.signal = async (url, init) => {
    const response = await fetch(url, init);
    if (itemsIn(url, init).length === 0) {
      return response;
    }
    void bill.refetch();
    return noSignal();
  };
  await phone.queue('progress', site.progress('25', { photoIds }));
  const seen = new Set();
  const look = () => seen.add(shownQty(phone, bill));
  phone.outbox.state.subscribe(look);
  bill.subscribe(look);

  await phone.backedOff();
  await bill.refetch({ cancelRefetch: false });
  expect(await site.installed()).toBe('25');
  phone.signal = goodSignal;
  await phone.sendAll();
  await until(async () => (await phone.photoStore.ids()).length === 0);

  expect(phone.items()).toEqual([]);
  expect([...seen]).toEqual([25]);
});

it('still shows a synced item when the signal goes before the lists are read again', async () => {
  const { site, phone, openBill } = await withBill();
  phone.signal = (url, init) =>
    url.endsWith('/sync') ? fetch(url, init) : noSignal();
  await phone.queue('progress', site.progress('25'));
  await phone.sendAll();

  await phone.start();

  expect(phone.waiting()).toEqual([]);
  expect(shownQty(phone, openBill())).toBe(25);
});
