import { advanceApi } from '../../core/contracts/advances';
import { alertApi } from '../../core/contracts/alerts';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { openingBalanceApi as openings } from '../../core/contracts/openingBalances';
import { newLedger } from '../support/ledger';

const alertsOf = async member =>
  (await member.call(alertApi.list, {})).items.map(alert => alert.kind);

async function withOpening(figures) {
  const ledger = await newLedger();
  const input = {
    projectId: ledger.projectId,
    partyId: ledger.partyId,
    ...figures,
  };
  const { id } = await ledger.admin.call(openings.create, input);
  return { ...ledger, id, input };
}

test('an opening amount owed is verified, approved by another, posted once and offset whole', async () => {
  const ledger = await withOpening({
    owed: '50000',
    retentionHeld: '4000',
    advance: '20000',
  });
  const { admin, id, input, balance } = ledger;
  const engineer = await ledger.addMember('engineer');
  expect((await admin.refused(openings.create, input)).code).toBe(
    'openingExists',
  );
  expect(await admin.refused(openings.approve, { id })).toMatchObject({
    status: 409,
    current: { state: 'draft' },
  });
  expect(await alertsOf(engineer)).toEqual(['openingToVerify']);
  await engineer.call(openings.verify, { id });
  expect(await alertsOf(admin)).toEqual(['openingToApprove']);
  expect((await balance()).balance).toBe('0.00');

  const answers = await Promise.all(
    [1, 2, 3].map(() => admin.send(openings.approve, { id })),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409, 409]);
  expect(await balance()).toMatchObject({
    balance: '30000.00',
    retentionHeld: '4000.00',
  });
  expect(await alertsOf(admin)).toEqual([]);
  expect((await admin.refused(openings.update, { id, owed: '1' })).status).toBe(
    409,
  );
  expect((await admin.refused(openings.remove, { id })).status).toBe(409);

  await ledger.offset((await ledger.entries())[1].id);
  expect(await balance()).toMatchObject({
    balance: '0.00',
    retentionHeld: '0.00',
  });
  expect((await admin.call(advanceApi.list, {})).items).toMatchObject([
    { amount: '20000.00', isOffset: true },
  ]);
  const { timeline } = await admin.call(openings.read, { id });
  expect(timeline.map(step => `${step.event} by ${step.byName}`)).toEqual([
    'created by Asha Rao',
    'verified by The engineer',
    'approved by Asha Rao',
    'posted by Asha Rao',
    'offset by Asha Rao',
  ]);
  expect((await admin.call(openings.create, input)).state).toBe('draft');
});

test('whoever verified cannot approve, and a firm of one is told to invite a verifier', async () => {
  const { admin, id, addMember } = await withOpening({ retentionHeld: '100' });
  await admin.call(openings.verify, { id });
  expect((await admin.refused(openings.approve, { id })).code).toBe(
    'inviteAVerifier',
  );
  const partner = await addMember('admin');
  expect((await admin.refused(openings.approve, { id })).code).toBe(
    'verifierCannotApprove',
  );
  expect((await partner.call(openings.approve, { id })).state).toBe('posted');
});

test('an edit or a rejection undoes verification, and nobody decides on figures they have not seen', async () => {
  const { admin, id, addMember } = await withOpening({
    owed: '100',
    advance: '7',
  });
  const engineer = await addMember('engineer');
  await engineer.call(openings.verify, { id, version: 1 });
  const rejected = await admin.call(openings.reject, { id, reason: 'Too low' });
  expect(rejected).toMatchObject({ state: 'draft', verifiedBy: null });
  expect(rejected.timeline.at(-1).reason).toBe('Too low');
  const { timeline } = await engineer.call(openings.verify, { id });
  expect(await admin.call(openings.update, { id, owed: '900' })).toMatchObject({
    state: 'draft',
    verifiedBy: null,
    advance: '7.00',
  });
  expect(
    await engineer.refused(openings.verify, { id, version: timeline.length }),
  ).toMatchObject({ status: 409, current: { owed: '900.00' } });
});

test('an opening advance alone needs only an admin', async () => {
  const { admin, id, balance } = await withOpening({
    advance: '800',
    recoveryPct: '20',
  });
  await admin.call(openings.approve, { id });
  expect(await balance()).toMatchObject({
    balance: '0.00',
    advanceNotYetDue: '800.00',
  });
});

test('a debit note can be deleted only as a draft, and its alert goes with it', async () => {
  const { admin, addMember, debit, projectId, partyId } = await newLedger();
  const engineer = await addMember('engineer');
  const { id } = await engineer.call(debitNoteApi.create, {
    projectId,
    partyId,
    amount: '75',
    reason: 'A slip',
  });
  await engineer.call(debitNoteApi.remove, { id });
  expect((await admin.call(debitNoteApi.list, {})).items).toEqual([]);
  expect((await admin.call(alertApi.list, {})).items).toEqual([]);

  const posted = await debit('40');
  expect(
    (await admin.refused(debitNoteApi.remove, { id: posted.id })).status,
  ).toBe(409);
});

test('a debit note waits for an admin, and a rejected one never posts', async () => {
  const { admin, projectId, partyId, addMember, entries } = await newLedger();
  const engineer = await addMember('engineer');
  const { id } = await engineer.call(debitNoteApi.create, {
    projectId,
    partyId,
    amount: '300',
    reason: 'Crane hire',
  });
  expect(await alertsOf(admin)).toEqual(['debitNoteToApprove']);
  expect((await admin.call(debitNoteApi.reject, { id })).state).toBe(
    'rejected',
  );
  expect((await admin.refused(debitNoteApi.approve, { id })).status).toBe(409);
  expect([await entries(), await alertsOf(admin)]).toEqual([[], []]);
});
