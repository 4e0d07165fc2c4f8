import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { payoutApi } from '../../core/contracts/payouts';
import { retentionApi } from '../../core/contracts/retention';
import { newPayer, PIN } from '../support/payouts';

function steps({ given, when, then }) {
  let world, quote, payout;

  const blocked = available => ({
    status: 422,
    code: 'aboveAvailable',
    detail: expect.stringContaining(available),
  });

  given(/^a contractor who is owed (\d+)$/, async owed => {
    world = await newPayer({ owed });
  });

  given(
    /^a contractor with (\d+)% retention and an advance of (\d+), recovered at (\d+)%$/,
    async (retentionPct, amount, recoveryPct) => {
      world = await newPayer({ owed: null, retentionPct });
      await world.advance(amount, { recoveryPct });
    },
  );

  given(/^an open quote for (\d+)$/, async amount => {
    quote = await world.quote(amount);
  });

  when(/^a payout of (\d+) goes to the bank$/, async amount => {
    payout = await world.send(amount);
    expect(payout.state).toBe('pending');
    await world.batch(payout);
    expect((await world.readPayout(payout)).state).toBe('processing');
  });

  when(
    /^the quote is confirmed twice at once, then retried with and without its key$/,
    async () => {
      const input = { quoteId: quote.id, pin: PIN };
      const tap = () =>
        world.admin
          .with({ 'idempotency-key': quote.id })
          .call(payoutApi.confirm, input);
      const [first, second] = await Promise.all([tap(), tap()]);
      payout = await tap();
      expect([first, second]).toEqual([payout, payout]);
      expect(await world.admin.refused(payoutApi.confirm, input)).toMatchObject(
        { status: 409, current: { id: payout.id } },
      );
    },
  );

  when(/^the bank says it is (paid|failed)$/, async outcome => {
    expect((await world.settle(payout, outcome)).state).toBe(outcome);
  });

  then(
    /^a payout of (\d+) is blocked, with (\S+) available$/,
    async (amount, available) => {
      expect(
        await world.admin.refused(payoutApi.quote, {
          ...world.account,
          amount,
        }),
      ).toMatchObject(blocked(available));
    },
  );

  then(
    /^confirming the quote is blocked, with (\S+) available$/,
    async available => {
      expect(
        await world.admin.refused(payoutApi.confirm, {
          quoteId: quote.id,
          pin: PIN,
        }),
      ).toMatchObject(blocked(available));
    },
  );

  then(
    /^the balance is (\d+) and (\d+) is available$/,
    async (balance, available) => {
      expect(await world.balance()).toMatchObject({
        balance: `${balance}.00`,
        available: `${available}.00`,
      });
    },
  );

  then(
    /^there is one payout, with a fee of (\S+), and (\d) payout entry$/,
    async (fee, entries) => {
      expect((await world.listPayouts()).map(each => Number(each.fee))).toEqual(
        [Number(fee)],
      );
      expect(await world.entries({ kind: 'payout' })).toHaveLength(
        Number(entries),
      );
    },
  );

  then(
    /^a (bill|release) of (\d+) makes (\d+) payable, which is paid$/,
    async (record, amount, payable) => {
      await (record === 'bill'
        ? world.post({ amount })
        : world.admin.call(retentionApi.release, { ...world.account, amount }));
      expect((await world.balance()).available).toBe(`${payable}.00`);
      const { settles } = await world.readPayout(
        await world.settle(await world.send(payable)),
      );
      expect(settles).toMatchObject([
        {
          amount: `${record === 'bill' ? '' : '-'}${amount}.00`,
          part: `${payable}.00`,
        },
      ]);
    },
  );

  then(/^nothing is owed, held or still to recover$/, async () => {
    expect(await world.balance()).toMatchObject({
      balance: '0.00',
      retentionHeld: '0.00',
      advanceNotYetDue: '0.00',
    });
    expect((await world.audit()).ok).toBe(true);
  });
}

autoBindSteps([loadFeature('test/features/payouts.feature')], [steps]);
