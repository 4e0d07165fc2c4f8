import Big from 'big.js';
import type { Decimal } from '../../../core/domain/decimal';
import { exactMoney } from '../../../core/domain/money';
import { payableOf } from '../../../core/domain/payouts';
import { notFound, Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { readBalances } from '../ledger';
import { findProject } from '../projects';

interface Limit {
  /** On the project. */
  available: Decimal;
  payable: Decimal;
  hasPayoutInFlight: boolean;
}

/** An amount that is within the party's limit, with what was available on the project before it. */
export interface CheckedPayment {
  partyId: string;
  amount: Decimal;
  available: Decimal;
}

/** To act on them, lock the ledger first. */
export async function readLimits(
  context: CompanyContext,
  projectId: string,
  partyIds: readonly string[],
): Promise<(partyId: string) => Limit> {
  const onProject = await readBalances(context, { partyIds, projectId });
  const companyWide = new Map(
    (await readBalances(context, { partyIds })).map(party => [
      party.id,
      party.available,
    ]),
  );
  const limits = new Map(
    onProject.map(({ id, balance, available }) => [
      id,
      {
        available,
        payable: payableOf(
          available,
          companyWide.get(id) ?? '0',
          context.currency,
        ),
        hasPayoutInFlight: Big(available).lt(balance),
      },
    ]),
  );
  return partyId => {
    const limit = limits.get(partyId);
    if (!limit) {
      throw notFound();
    }
    return limit;
  };
}

export async function checkPayment(
  context: CompanyContext,
  {
    projectId,
    partyId,
    ...asked
  }: { projectId: string; partyId: string; amount: Decimal },
): Promise<CheckedPayment> {
  const { currency } = context;
  await findProject(context, projectId);
  const { available, payable } = (
    await readLimits(context, projectId, [partyId])
  )(partyId);
  const amount = exactMoney(asked.amount, currency);
  if (Big(amount).gt(payable)) {
    throw new Refusal(
      Big(amount).gt(available) ? 'aboveAvailable' : 'owesOnOtherProject',
      {
        field: 'amount',
        params: { available: payable, currency },
      },
    );
  }
  return { partyId, amount, available };
}
