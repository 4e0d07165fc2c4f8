import type { Bill } from '../../../core/contracts/bills';
import type { RecoveryPlan } from '../../../core/domain/advances';
import { isUndecided } from '../../../core/domain/approval';
import { figureBill } from '../../../core/domain/bills';
import { sum, type Decimal } from '../../../core/domain/decimal';
import { totalOf } from '../../../core/domain/money';
import type { MemberContext } from '../../shared/context';
import { updateOwned } from '../../shared/database/records';
import { readOpenAdvances } from '../advances';
import { partyRecords } from '../approvals';
import { readLines } from './lines';
import { readReceipts } from './receipts';
import { bills, type BillRow } from './tables';
import { readOpenSums } from './openSums';

export const { read: readSummary, list: listBills } = partyRecords(bills);

/** `plan` is how a bill that is not posted would recover advances now. */
export type FiguredBill = Bill & BillRow & { plan?: RecoveryPlan };

/** Other bills and advances may have been posted since a bill was drafted, so an open one is worked out afresh. */
export async function readBill(
  context: MemberContext,
  id: string,
): Promise<FiguredBill> {
  const bill = await readSummary(context, id);
  const lines = await readLines(context, bill);
  const receipts = await readReceipts(context, bill);
  if (!isUndecided(bill)) {
    return { ...bill, lines, receipts };
  }
  const { projectId, partyId } = bill;
  const isAmountOnly = bill.basis === 'amount';
  const withReceipts = (amounts: Decimal[]): Decimal =>
    totalOf(
      [...amounts, ...receipts.map(each => each.value)],
      context.currency,
    );
  const { claimed, work } = isAmountOnly
    ? bill
    : {
        claimed: withReceipts(lines.map(line => line.claimedAmount)),
        work: withReceipts(lines.map(line => line.amount)),
      };
  const [open] = await readOpenSums(context, { projectId, partyId });
  const hasUnbilled = sum(open ? [open.orders, open.receipts] : []).gt(0);
  const advances = await readOpenAdvances(context, projectId, [partyId]);
  return {
    ...bill,
    lines,
    receipts,
    claimed,
    work,
    isOnAccount: bill.isOnAccount || (isAmountOnly && hasUnbilled),
    ...figureBill(
      { ...bill, work },
      {
        onAccount: open?.onAccount ?? '0',
        advances: advances.get(partyId) ?? [],
      },
      context.currency,
    ),
  };
}

export async function storeFigures(
  context: MemberContext,
  bill: FiguredBill,
): Promise<void> {
  await updateOwned(context, bills, bill.id, {
    isOnAccount: bill.isOnAccount,
    claimed: bill.claimed,
    work: bill.work,
    onAccountDeducted: bill.onAccountDeducted,
    amount: bill.amount,
    tax: bill.tax,
    retention: bill.retention,
    withholding: bill.withholding,
    advanceRecovery: bill.advanceRecovery,
    net: bill.net,
    ledgerEntryId: bill.ledgerEntryId,
  });
}
