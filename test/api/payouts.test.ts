import fc from 'fast-check';
import { alertApi } from '../../core/contracts/alerts';
import { payoutBatchApi } from '../../core/contracts/payoutBatches';
import { payoutApi } from '../../core/contracts/payouts';
import { projectApi } from '../../core/contracts/projects';
import { securityApi } from '../../core/contracts/security';
import { PASSWORD } from '../support/company';
import { newPayer, PIN } from '../support/payouts';

const statusesOf = async calls =>
  (await Promise.all(calls)).map(({ status }) => status).sort();

async function addAdmin(world) {
  const admin = await world.addMember('admin');
  await admin.call(securityApi.setPin, { pin: PIN, password: PASSWORD });
  return admin;
}

it('keeps twenty payouts at once, from four admins, within the balance', async () => {
  const world = await newPayer();
  const admins = [
    world.admin,
    await addAdmin(world),
    await addAdmin(world),
    await addAdmin(world),
  ];
  const quotes = await Promise.all(
    Array.from({ length: 20 }, () => world.quote('1500')),
  );
  const statuses = await statusesOf(
    quotes.map(({ id }, index) =>
      index % 5
        ? admins[index % 4].send(payoutApi.confirm, { quoteId: id, pin: PIN })
        : admins[index % 4].send(payoutApi.record, {
            ...world.account,
            amount: '1500',
            method: 'cash',
            providerRef: id,
            pin: PIN,
          }),
    ),
  );
  expect(statuses).toEqual([...Array(6).fill(201), ...Array(14).fill(422)]);
  expect((await world.balance()).available).toBe('1000.00');
});

it('lets one of two racing answers, batches or cancellations win', async () => {
  const world = await newPayer();
  const [first, second] = [world.admin, await addAdmin(world)];
  const { id } = await world.send('1000');
  const gathered = await statusesOf([
    first.send(payoutBatchApi.create, { payoutIds: [id] }),
    second.send(payoutBatchApi.create, { payoutIds: [id] }),
    second.send(payoutApi.cancel, { id }),
  ]);
  expect(gathered.slice(1)).toEqual([409, 409]);

  const answer = {
    id: (await world.send('2000')).id,
    outcome: 'paid',
    providerRef: 'UTR7',
    pin: PIN,
  };
  expect(
    await statusesOf([
      first.send(payoutApi.settle, answer),
      second.send(payoutApi.settle, answer),
    ]),
  ).toEqual([200, 409]);
  expect(
    await first.refused(payoutApi.settle, { ...answer, outcome: 'failed' }),
  ).toMatchObject({ status: 409, current: { state: 'paid' } });
  expect(await world.entries({ kind: 'payout' })).toMatchObject([
    { amount: '2000.00', refId: answer.id },
  ]);
});

it('counts what the party owes on another project', async () => {
  const world = await newPayer();
  const other = await world.admin.call(projectApi.create, {
    ...world.project,
    name: 'Hill Top',
  });
  await world.advance('4000', { projectId: other.id });
  const refusal = fields =>
    world.admin.refused(payoutApi.quote, { ...world.account, ...fields });
  expect((await refusal({ amount: '6000.01' })).code).toBe(
    'owesOnOtherProject',
  );
  expect((await refusal({ amount: '1', projectId: other.id })).code).toBe(
    'aboveAvailable',
  );
  expect((await refusal({ amount: '1.005' })).code).toBe(
    'tooPreciseForCurrency',
  );
  expect(await world.quote('6000')).toMatchObject({
    fee: '20.00',
    total: '6020.00',
  });
});

it('caps the fee, and lets a quote expire', async () => {
  const world = await newPayer({ owed: '90000' });
  const { id, fee, expiresAt } = await world.quote('90000');
  expect(fee).toBe('50.00');
  expect(
    (
      await world.admin
        .at(expiresAt)
        .refused(payoutApi.confirm, { quoteId: id, pin: PIN })
    ).code,
  ).toBe('quoteExpired');
});

it('pays nothing on a wrong PIN, a made-up device secret or neither', async () => {
  const { admin, quote, listPayouts } = await newPayer();
  const quoteId = (await quote('100')).id;
  for (const proof of [{ pin: '000000' }, { deviceSecret: 'passed' }, {}]) {
    expect(
      (await admin.refused(payoutApi.confirm, { quoteId, ...proof })).status,
    ).toBe(422);
  }
  expect(await listPayouts()).toEqual([]);
  const { deviceSecret } = await admin.call(securityApi.enrolDevice, {
    pin: PIN,
  });
  expect(
    (await admin.call(payoutApi.confirm, { quoteId, deviceSecret })).state,
  ).toBe('pending');
});

it('records a cheque once, with no fee, and tells the party', async () => {
  const world = await newPayer();
  const contractor = await world.addMember('contractor', world.partyId);
  const cheque = {
    ...world.account,
    amount: '4000',
    method: 'cheque',
    providerRef: '000417',
    pin: PIN,
  };
  const payout = await world.admin.call(payoutApi.record, cheque);
  expect(payout).toMatchObject({
    state: 'paid',
    fee: '0.00',
    providerRef: '000417',
  });
  expect((await world.admin.refused(payoutApi.record, cheque)).code).toBe(
    'paymentRecordedBefore',
  );
  expect((await contractor.call(alertApi.list, {})).items).toContainEqual(
    expect.objectContaining({ kind: 'payoutPaid', refId: payout.id }),
  );
});

it('pays the oldest entries first, and frees them when money fails or comes back', async () => {
  const world = await newPayer({ owed: '3000' });
  await world.post({ amount: '5000' });
  await world.debit('1000');
  const partsOf = async payout =>
    (await world.readPayout(payout)).settles.map(entry => [
      entry.amount,
      entry.part,
    ]);
  const first = await world.send('2500');
  expect(await partsOf(first)).toEqual([
    ['3000.00', '2000.00'],
    ['5000.00', '500.00'],
  ]);
  const second = await world.payCash('4500');
  await world.admin.call(payoutApi.cancel, first);
  expect(await partsOf(await world.payCash('2000'))).toEqual([
    ['3000.00', '2000.00'],
  ]);

  await world.offset(second.ledgerEntryId);
  expect(await world.readPayout(second)).toMatchObject({
    returnedAt: expect.any(String),
    settles: [],
  });
  expect(await partsOf(await world.send('5000'))).toEqual([
    ['5000.00', '5000.00'],
  ]);
});

it('flags a pending payout that a later charge has left uncovered', async () => {
  const world = await newPayer();
  expect((await world.send('9000')).isUncovered).toBe(false);
  await world.debit('1500');
  expect(await world.listPayouts({ search: 'contractor' })).toMatchObject([
    { isUncovered: true },
  ]);
});

it('agrees with a plain model over random steps', async () => {
  const world = await newPayer();
  const model = { balance: 10_000, open: [], paid: [] };
  const available = () =>
    model.open.reduce(
      (left, { amount }) => left - Number(amount),
      model.balance,
    );
  const STEPS = {
    bill: amount =>
      world
        .post({ amount: String(amount) })
        .then(() => (model.balance += amount)),
    charge: amount =>
      world.debit(String(amount)).then(() => (model.balance -= amount)),
    async send(amount) {
      const payout = await world.send(String(amount)).catch(() => null);
      expect(payout !== null).toBe(amount <= available());
      if (payout) {
        model.open.push(payout);
        const { settles } = await world.readPayout(payout);
        expect(
          settles.reduce((total, { part }) => total + Number(part), 0),
        ).toBe(amount);
      }
    },
    async pay() {
      for (const payout of model.open.splice(0, 1)) {
        model.paid.push(await world.settle(payout));
        model.balance -= Number(payout.amount);
      }
    },
    fail: () =>
      Promise.all(
        model.open.splice(-1).map(payout => world.settle(payout, 'failed')),
      ),
    async comeBack() {
      for (const payout of model.paid.splice(0, 1)) {
        await world.offset(payout.ledgerEntryId);
        model.balance += Number(payout.amount);
      }
    },
  };
  const step = fc.tuple(
    fc.constantFrom('send', 'send', ...Object.keys(STEPS)),
    fc.integer({ min: 1, max: 7000 }),
  );
  for (const [name, amount] of fc.sample(fc.noBias(step), 50)) {
    await STEPS[name](amount);
    expect(await world.balance()).toMatchObject({
      balance: model.balance.toFixed(2),
      available: available().toFixed(2),
    });
  }
  expect((await world.audit()).ok).toBe(true);
});
