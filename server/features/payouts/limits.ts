import Big from 'big.js';
import type { Decimal } from '../../../core/domain/decimal';
import { exactMoney, toMoney } from '../../../core/domain/money';
import { payableOf } from '../../../core/domain/payouts';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { readAvailable } from '../ledger';
import { parties } from '../parties';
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
  const [onProject, companyWide] = await Promise.all([
    readAvailable(context, { partyIds, projectId }),
    readAvailable(context, { partyIds }),
  ]);
  const zero = toMoney('0', context.currency);
  return partyId => {
    const { balance = zero, available = zero } = onProject.get(partyId) ?? {};
    return {
      available,
      payable: payableOf(
        available,
        companyWide.get(partyId)?.available ?? zero,
        context.currency,
      ),
      hasPayoutInFlight: Big(available).lt(balance),
    };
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
  await findOwned(context, parties, partyId);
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
