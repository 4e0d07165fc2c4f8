import { fieldNoteApi as api } from '../../core/contracts/fieldNotes';
import { ledgerApi } from '../../core/contracts/ledger';
import { uploadPhoto } from '../../dev/sample/photos';
import { today } from '../support/company';
import { siteWithContractor } from '../support/fieldNotes';

let site, admin, id;
beforeEach(async () => {
  site = await siteWithContractor();
  admin = site.admin;
  ({ id } = await site.addNote());
});

const refusalOf = async (operation, fields = {}) =>
  (await admin.refused(operation, { id, ...fields })).code;

test('ten charges at once post one entry', async () => {
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => admin.send(api.charge, { id })),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([
    200,
    ...Array(9).fill(409),
  ]);
  const { ledgerEntryId } = await admin.call(api.read, { id });
  expect((await admin.call(ledgerApi.entries, {})).items).toMatchObject([
    { id: ledgerEntryId, kind: 'penalty', amount: '5000.00', refId: id },
  ]);
  expect(await site.balance()).toBe('-5000.00');
});

test('a charge that races an edit and a waiver leaves note and ledger in agreement', async () => {
  const notes = await Promise.all(
    Array.from({ length: 9 }, () => site.addNote()),
  );
  const rivals = [
    [api.charge],
    [api.update, { penalty: '700' }],
    [api.close, { outcome: 'waived', reason: 'Ours' }],
  ];
  await Promise.all(
    notes.flatMap((note, turn) =>
      rivals.map((_, index) => {
        const [operation, fields] = rivals[(index + turn) % rivals.length];
        return admin.send(operation, { id: note.id, ...fields });
      }),
    ),
  );
  const entries = (await admin.call(ledgerApi.entries, {})).items;
  for (const note of await Promise.all(
    notes.map(each => admin.call(api.read, { id: each.id })),
  )) {
    const posted = entries
      .filter(entry => entry.refId === note.id)
      .map(entry => entry.amount);
    expect(posted).toEqual(note.outcome === 'waived' ? [] : [note.penalty]);
  }
});

test('a charge needs a party and a penalty, and takes those that were confirmed', async () => {
  ({ id } = await site.addNote({ partyId: null, penalty: '0' }));
  const { partyId } = site;
  expect(await refusalOf(api.charge)).toBe('noteNeedsParty');
  expect(await refusalOf(api.charge, { partyId })).toBe('noteNeedsPenalty');
  expect(await refusalOf(api.charge, { partyId, penalty: '9.999' })).toBe(
    'tooPreciseForCurrency',
  );
  await admin.call(api.charge, { id, partyId, penalty: '1250.5' });
  expect(await site.balance()).toBe('-1250.50');
});

test('a charge freezes the party, penalty, text and photos, and nothing else', async () => {
  await admin.call(api.charge, { id });
  const partyId = (await site.addParty({ name: 'Contractor B' })).id;
  const photoIds = [await uploadPhoto(admin)];
  for (const change of [
    { penalty: '1' },
    { penalty: null },
    { partyId },
    { text: 'Fine' },
    { photoIds },
  ]) {
    expect(await refusalOf(api.update, change)).toBe('noteCharged');
  }
  expect(await refusalOf(api.assign, { partyId })).toBe('noteCharged');
  expect(
    await admin.call(api.update, { id, penalty: '5000', dueDate: today() }),
  ).toMatchObject({ penalty: '5000.00', dueDate: today() });
});

test('a quality note closes only with an outcome, and a waiver only with a reason', async () => {
  expect(await refusalOf(api.close)).toBe('outcomeNeeded');
  expect(await refusalOf(api.close, { outcome: 'charged' })).toBe(
    'noteNotCharged',
  );
  expect(await refusalOf(api.close, { outcome: 'waived', reason: ' ' })).toBe(
    'waiverNeedsReason',
  );
  expect(
    await admin.call(api.close, {
      id,
      outcome: 'waived',
      reason: 'Our drawing',
    }),
  ).toMatchObject({ outcome: 'waived', resolvedAt: null });
});

test('closing a charged note refunds nothing', async () => {
  await admin.call(api.charge, { id });
  await admin.call(api.resolve, { id });
  expect(await refusalOf(api.close, { outcome: 'fixed' })).toBe('chargeStands');
  expect(await admin.call(api.close, { id })).toMatchObject({
    outcome: 'charged',
  });
  expect(await site.balance()).toBe('-5000.00');
});

test('offsets show on the note, which can then be waived but not charged again', async () => {
  const { ledgerEntryId } = await admin.call(api.charge, { id });
  for (const amount of ['1500', '3500']) {
    await admin.call(ledgerApi.offset, {
      id: ledgerEntryId,
      amount,
      reason: 'Our pump failed',
    });
  }
  expect(await admin.call(api.read, { id })).toMatchObject({
    penalty: '5000.00',
    offsetAmount: '5000.00',
  });
  expect((await admin.call(api.events, { id })).items).toMatchObject([
    { kind: 'charged', amount: '5000.00' },
    { kind: 'offset', amount: '1500.00', text: 'Our pump failed' },
    { kind: 'offset', amount: '3500.00' },
  ]);
  expect(await refusalOf(api.charge)).toBe('noteCharged');
  await admin.call(api.close, {
    id,
    outcome: 'waived',
    reason: 'Our pump failed',
  });
  expect(await site.balance()).toBe('0.00');
});
