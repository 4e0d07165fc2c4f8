import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { advanceApi } from '../../core/contracts/advances';
import { projectApi } from '../../core/contracts/projects';
import { planRecovery } from '../../core/domain/advances';
import { localServices } from '../../dev/localServices';
import {
  advancesSlice,
  callInAdvances,
  postWithRecoveries,
  readOpenAdvances,
} from '../../server/features/advances';
import {
  lockLedger,
  postEntries,
  readBalance,
  reservationsWanted,
} from '../../server/features/ledger';
import { offsetEntry } from '../../server/features/ledger/offsetEntry';
import { inCompany } from '../../server/shared/database/tenancy';
import { on } from '../../server/shared/events';
import { newLedger } from '../support/ledger';

// Bills are posted here as their slice would post them, with no bill behind them, so only advances listen.
const services = localServices(
  process.env.TEST_DATABASE_URL,
  advancesSlice.listeners,
);
afterAll(() => services.database.pool.end());

const asAdmin = ({ companyId, admin }, work, using = services) =>
  inCompany(using, companyId, context =>
    work({ ...context, userId: admin.user.id, role: 'admin' }),
  );

const DIGITS = { JPY: 0, INR: 2, KWD: 3 };
const coins = text => Number(text.replace('.', ''));
const total = (items, field) =>
  items.reduce((sum, item) => sum + (item[field] ?? 0), 0);

/** Each gives the facts that it adds to the model, in whole coins: earned, held, charged or advanced. */
const MOVES = {
  async advance(ledger, account, { size, pct }, money) {
    const { ledgerEntryId } = await ledger.advance(money(size), {
      ...account,
      recoveryPct: pct,
    });
    return { id: ledgerEntryId, advanced: size };
  },
  async debit(ledger, account, { size }, money) {
    return {
      id: (await ledger.debit(money(size), account)).ledgerEntryId,
      charged: size,
    };
  },
  bill: (ledger, account, { size, pct, pick }, money, currency) =>
    asAdmin(ledger, async context => {
      const held = pick % 2 ? Math.floor(size / 10) : 0;
      const origin = { ...account, source: 'bill', refId: randomUUID() };
      await lockLedger(context);
      const open = await readOpenAdvances(context, account.projectId);
      const terms = {
        earned: money(size),
        payable: money(size - held),
        capPct: pct,
        isFinal: pick % 5 === 0,
      };
      const plan = planRecovery(
        open.get(account.partyId) ?? [],
        terms,
        currency,
      );
      expect(coins(plan.total)).toBeLessThanOrEqual(size - held);
      const [{ id }] = await postWithRecoveries(
        context,
        [
          { ...origin, kind: 'bill', amount: money(size) },
          { ...origin, kind: 'retention', amount: money(held) },
        ],
        [{ ...origin, plan }],
      );
      return { id, earned: size, held, recovered: coins(plan.total) };
    }),
  callIn: (ledger, { projectId, partyId }) =>
    asAdmin(ledger, context => callInAdvances(context, projectId, partyId)),
};

async function offsetOne(ledger, facts, { pick, size }, money) {
  const fact = facts[pick % facts.length];
  if (fact?.charged > size) {
    await ledger.offset(fact.id, money(size));
    fact.charged -= size;
  } else if (fact) {
    await asAdmin(ledger, context =>
      offsetEntry(context, { id: fact.id, reason: 'A mistake' }),
    );
    facts.splice(facts.indexOf(fact), 1);
  }
}

async function expectAgreement(ledger, account, facts) {
  const stored = await ledger.balance({
    id: account.partyId,
    projectId: account.projectId,
  });
  const advances = (
    await ledger.admin.call(advanceApi.list, account)
  ).items.map(advance => ({
    recovered: coins(advance.recovered),
    notYetDue: coins(advance.notYetDue),
    outstanding: coins(advance.outstanding),
  }));
  const notYetDue = total(advances, 'notYetDue');
  expect(
    [stored.balance, stored.retentionHeld, stored.advanceNotYetDue].map(coins),
  ).toEqual([
    total(facts, 'earned') -
      total(facts, 'held') -
      total(facts, 'charged') -
      total(facts, 'advanced') +
      notYetDue,
    total(facts, 'held'),
    notYetDue,
  ]);
  expect(total(advances, 'recovered')).toBe(total(facts, 'recovered'));
  expect(
    advances.filter(
      advance =>
        advance.notYetDue < 0 || advance.notYetDue > advance.outstanding,
    ),
  ).toEqual([]);
}

const anyMoves = fc.array(
  fc.record({
    name: fc.constantFrom(
      'advance',
      'advance',
      'bill',
      'bill',
      'bill',
      'offset',
      'offset',
      'debit',
      'callIn',
    ),
    at: fc.constantFrom(0, 0, 0, 0, 1, 2),
    size: fc.integer({ min: 1, max: 99_999 }),
    pct: fc.constantFrom(undefined, undefined, '12.5', '50'),
    pick: fc.nat(99),
  }),
  { minLength: 30, maxLength: 40 },
);

test.each(Object.keys(DIGITS))(
  'random postings and offsets in %s agree with a model of the balance',
  currency =>
    fc.assert(
      fc.asyncProperty(anyMoves, async moves => {
        const money = count =>
          (count / 10 ** DIGITS[currency]).toFixed(DIGITS[currency]);
        const ledger = await newLedger({ currency });
        const { admin, project, projectId, partyId } = ledger;
        const accounts = [
          { projectId, partyId },
          { projectId, partyId: (await ledger.addParty()).id },
          {
            projectId: (await admin.call(projectApi.create, project)).id,
            partyId,
          },
        ];
        const model = accounts.map(() => []);
        for (const move of moves) {
          const [account, facts] = [accounts[move.at], model[move.at]];
          const fact = await (move.name === 'offset'
            ? offsetOne(ledger, facts, move, money)
            : MOVES[move.name](ledger, account, move, money, currency));
          if (fact) {
            facts.push(fact);
          }
          await expectAgreement(ledger, account, facts);
        }
        await Promise.all(
          accounts.map((account, at) =>
            expectAgreement(ledger, account, model[at]),
          ),
        );
        expect((await ledger.audit()).breaks).toEqual([]);
      }),
      { numRuns: 2, endOnFailure: true },
    ),
);

test('each kind moves the balance its own way, and what is reserved is not available', async () => {
  const ledger = await newLedger();
  const { projectId, partyId } = ledger;
  const amounts = {
    bill: '10000',
    changeOrder: '2000',
    payroll: '400',
    debitNote: '1',
    penalty: '2',
    advance: '4',
    retention: '8',
    payout: '16',
  };
  const reserving = {
    ...services,
    listeners: [
      on(reservationsWanted, async () => [
        { partyId, amount: '300' },
        { partyId, amount: '69' },
      ]),
    ],
  };
  const balance = await asAdmin(
    ledger,
    async context => {
      await postEntries(
        context,
        Object.entries(amounts).map(([kind, amount]) => ({
          projectId,
          partyId,
          kind,
          amount,
          source: null,
          refId: null,
        })),
      );
      return readBalance(context, partyId);
    },
    reserving,
  );
  expect(balance).toMatchObject({
    balance: '12369.00',
    available: '12000.00',
    retentionHeld: '8.00',
  });
});

test('a bill cannot be offset while its retention stands released', async () => {
  const ledger = await newLedger();
  const { projectId, partyId, offset, balance } = ledger;
  const origin = { projectId, partyId, source: null, refId: randomUUID() };
  const [bill, , release] = await asAdmin(ledger, context =>
    postEntries(context, [
      { ...origin, kind: 'bill', amount: '1000' },
      { ...origin, kind: 'retention', amount: '100' },
      {
        ...origin,
        refId: randomUUID(),
        kind: 'retention',
        purpose: 'release',
        amount: '-60',
      },
    ]),
  );
  await expect(offset(bill.id)).rejects.toThrow('retentionAlreadyReleased');
  await offset(release.id, '60');
  await offset(bill.id);
  expect(await balance()).toMatchObject({
    balance: '0.00',
    retentionHeld: '0.00',
  });
});
