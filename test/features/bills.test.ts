import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { retentionApi } from '../../core/contracts/retention';
import { newBilling } from '../support/bills';

autoBindSteps(
  [loadFeature('test/features/bills.feature')],
  [
    ({ given, when, then }) => {
      let site, bill;

      given(/^a contractor with (\d+)% retention$/, async retentionPct => {
        site = await newBilling({ retentionPct });
      });
      given(/^an advance of (\d+)$/, amount => site.advance(amount));
      given(
        /^an advance of (\d+) that is recovered at (\d+)%$/,
        (amount, recoveryPct) => site.advance(amount, { recoveryPct }),
      );

      when(
        /^a (bill|final bill) of (\d+) is approved$/,
        async (sort, amount) => {
          bill = await site.post({ amount, isFinal: sort === 'final bill' });
        },
      );
      when(
        /^a bill of (\d+) with (\d+)% tax and (\d+)% withholding is approved$/,
        async (amount, taxPct, withholdingPct) => {
          bill = await site.post({ amount, taxPct, withholdingPct });
        },
      );
      when(/^(\d+) of retention is released$/, amount =>
        site.admin.call(retentionApi.release, { ...site.account, amount }),
      );

      then(/^(\d+) is payable on it$/, net =>
        expect(bill).toMatchObject({ state: 'posted', net: `${net}.00` }),
      );
      then(
        /^the balance is (\d+), with (\d+) held and (\d+) of advance not yet due$/,
        async (balance, held, notYetDue) =>
          expect(await site.balance()).toMatchObject({
            balance: `${balance}.00`,
            retentionHeld: `${held}.00`,
            advanceNotYetDue: `${notYetDue}.00`,
          }),
      );
      then('no more can be released', async () =>
        expect(
          await site.admin.refused(retentionApi.release, {
            ...site.account,
            amount: '0.01',
          }),
        ).toMatchObject({ status: 422, code: 'releaseAboveHeld' }),
      );
      then(/^the ledger reads "(.+)"$/, async text =>
        expect(
          (await site.entries()).map(({ kind, purpose, amount }) =>
            [kind, purpose, amount].filter(Boolean).join(' '),
          ),
        ).toEqual(text.split(', ')),
      );
    },
  ],
);
