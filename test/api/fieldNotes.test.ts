import { randomUUID } from 'node:crypto';
import { accountApi } from '../../core/contracts/accounts';
import { alertApi } from '../../core/contracts/alerts';
import { fieldNoteApi as api } from '../../core/contracts/fieldNotes';
import { photosApi } from '../../core/contracts/photos';
import { addDays, dayIn } from '../../core/domain/calendar';
import { uploadPhoto } from '../../dev/sample/photos';
import { daysAgo, PASSWORD } from '../support/company';
import { runSql } from '../support/database';
import { noteInput, siteWithContractor } from '../support/fieldNotes';
import { runJob } from '../support/jobs';
import { queued, sync } from '../support/sync';

const site = await siteWithContractor();
const { admin, addNote } = site;
const contractor = await site.addMember('contractor', site.partyId);

const stepsOf = async (id, client = admin) =>
  (await client.call(api.events, { id })).items.map(event => event.kind);
const alertsOf = async (client, id) =>
  (await client.call(alertApi.list, {})).items.filter(
    alert => alert.refId === id,
  );
const alertKinds = async (client, id) =>
  (await alertsOf(client, id)).map(alert => alert.kind).sort();

test('a missing location is null, never 0,0, and half of one is refused', async () => {
  const nowhere = { lat: null, lng: null };
  expect(await addNote(nowhere)).toMatchObject({
    ...nowhere,
    text: 'Honeycombing in column C7',
  });
  expect(await addNote({ lat: 0, lng: 0 })).toMatchObject(nowhere);
  expect(await addNote({ lat: 0, lng: 32.5 })).toMatchObject({
    lat: 0,
    lng: 32.5,
  });
  expect(
    (await admin.refused(api.create, noteInput(site, { lng: null }))).errors,
  ).toHaveProperty('lng');
});

test('queued notes keep their own time, unless it is in the future, and a bad one stops none', async () => {
  const capturedAt = `${daysAgo(3)}T04:30:00.000Z`;
  const items = [
    { capturedAt },
    { penalty: '0.001' },
    { partyId: randomUUID() },
    { capturedAt: `${daysAgo(-3)}T04:30:00Z` },
  ].map(fields => queued('fieldNote', noteInput(site, fields)));
  await sync(admin, items);
  const [past, tooPrecise, unknownParty, future] = await sync(admin, items);
  expect(past.record).toMatchObject({
    id: items[0].id,
    capturedAt,
    isClockAhead: false,
  });
  expect([tooPrecise.problem.code, unknownParty.problem.code]).toEqual([
    'tooPreciseForCurrency',
    'notFound',
  ]);
  expect(future.record).toMatchObject({
    capturedAt: future.record.receivedAt,
    isClockAhead: true,
  });
});

test('the list filters, searches words and names, and pages newest first', async () => {
  const own = await siteWithContractor();
  await own.addNote({ text: 'Slab 50% cracked' });
  await own.addNote({ text: 'Open shaft', type: 'safety', partyId: null });
  const { id } = await own.addNote({
    text: 'Cracked tile',
    type: 'workmanship',
  });
  await own.admin.call(api.close, { id });
  const found = async filter =>
    (await own.admin.call(api.list, filter)).items.map(note => note.text);

  expect(await found({ type: 'safety' })).toEqual(['Open shaft']);
  expect(await found({ state: 'closed' })).toEqual(['Cracked tile']);
  expect(await found({ withoutClosed: true })).toEqual([
    'Open shaft',
    'Slab 50% cracked',
  ]);
  expect(await found({ search: 'contractor TILE' })).toEqual(['Cracked tile']);
  expect(await found({ search: '%' })).toEqual(['Slab 50% cracked']);
  const { nextCursor } = await own.admin.call(api.list, { limit: 2 });
  expect(await found({ cursor: nextCursor })).toEqual(['Slab 50% cracked']);
});

test('a note goes from assigned to closed, alerting the other side at each step', async () => {
  const { id } = await addNote({ partyId: null });
  expect(await admin.refused(api.assign, { id })).toMatchObject({
    code: 'noteNeedsParty',
  });
  await admin.call(api.assign, { id, partyId: site.partyId });
  expect(await admin.refused(api.assign, { id })).toMatchObject({
    status: 409,
  });
  expect(await alertKinds(contractor, id)).toEqual(['noteAssigned']);

  expect(await contractor.call(api.reportFix, { id })).toMatchObject({
    state: 'assigned',
    claim: 'fixReported',
  });
  expect(await admin.call(api.reply, { id, text: 'Coming' })).toMatchObject({
    claim: 'fixReported',
  });
  expect(await alertKinds(admin, id)).toEqual(['noteFixReported']);

  expect(await admin.call(api.resolve, { id })).toMatchObject({
    claim: null,
    resolvedAt: expect.any(String),
  });
  expect(await alertKinds(admin, id)).toEqual([]);
  expect(await alertKinds(contractor, id)).toEqual(['noteReplied']);
  expect(await admin.call(api.reopen, { id })).toMatchObject({
    state: 'open',
    resolvedAt: null,
  });
  await admin.call(api.resolve, { id });
  expect(await admin.call(api.close, { id })).toMatchObject({
    outcome: 'fixed',
  });

  for (const action of [
    'update',
    'assign',
    'resolve',
    'reopen',
    'close',
    'charge',
  ]) {
    expect(await admin.refused(api[action], { id })).toMatchObject({
      status: 409,
      current: { state: 'closed' },
    });
  }
  expect(await stepsOf(id)).toEqual([
    'assigned',
    'fixReported',
    'replied',
    'resolved',
    'reopened',
    'resolved',
    'closed',
  ]);
});

test('an edit changes only what it names, and the timeline keeps the earlier words', async () => {
  const photoIds = [await uploadPhoto(admin)];
  const note = await addNote({ photoIds, dueDate: daysAgo(-2) });
  const { id } = note;
  await admin.call(api.update, { id, penalty: '5000', photoIds });
  expect(await admin.call(api.update, { id, text: 'Column C8' })).toEqual({
    ...note,
    text: 'Column C8',
  });
  expect((await admin.call(api.events, { id })).items).toMatchObject([
    { changedFields: ['text'], text: note.text },
  ]);
});

test('a party who takes a note over sees nothing of the last one, who loses sight of it', async () => {
  const partyId = (await site.addParty({ name: 'Contractor B' })).id;
  const successor = await site.addMember('contractor', partyId);
  const { id } = await addNote();
  const photoId = await uploadPhoto(contractor);
  await contractor.call(api.dispute, {
    id,
    text: 'Not our wall',
    photoIds: [photoId],
  });
  await admin.call(api.assign, { id, partyId });

  expect(await stepsOf(id, successor)).toEqual(['assigned']);
  expect((await successor.send(photosApi.read, { id: photoId })).status).toBe(
    404,
  );
  expect((await admin.send(photosApi.read, { id: photoId })).status).toBe(200);
  expect(await contractor.refused(api.read, { id })).toMatchObject({
    status: 404,
  });
  expect(await alertKinds(contractor, id)).toEqual([]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'in %s a note alerts once, when its due day has ended there',
  async timeZone => {
    const own = await siteWithContractor({ timeZone });
    const today = dayIn(timeZone, new Date().toISOString());
    const late = await own.addNote({ dueDate: addDays(today, -1) });
    const due = await own.addNote({ dueDate: today });
    await runJob('alertOverdueNotes');
    const alerts = await alertsOf(own.admin, late.id);
    expect(alerts).toMatchObject([{ kind: 'noteOverdue' }]);
    expect(await alertKinds(own.admin, due.id)).toEqual([]);

    await runJob('alertOverdueNotes');
    expect(await alertsOf(own.admin, late.id)).toEqual(alerts);
    await own.admin.call(api.update, { id: late.id, dueDate: today });
    expect(await alertKinds(own.admin, late.id)).toEqual([]);
  },
);

test('a closed project still takes notes and charges', async () => {
  const own = await siteWithContractor();
  await runSql(
    `update projects set closed_at = now() - interval '1 day' where id = $1`,
    [own.projectId],
  );
  await own.admin.call(api.charge, { id: (await own.addNote()).id });
  expect(await own.balance()).toBe('-5000.00');
});

test('closing the company erases its notes and photos', async () => {
  const own = await siteWithContractor();
  const { id } = await own.addNote({
    photoIds: [await uploadPhoto(own.admin)],
  });
  await own.admin.call(api.charge, { id });
  await own.admin.call(accountApi.erase, { password: PASSWORD });
  for (const table of [
    'field_notes',
    'note_events',
    'photos',
    'photo_files',
    'ledger_reasons',
  ]) {
    expect([
      table,
      await runSql(`select from ${table} where company_id = $1`, [
        own.companyId,
      ]),
    ]).toEqual([table, []]);
  }
});
