import Big from 'big.js';
import type { Bill, billApi } from '../../../core/contracts/bills';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { conflict, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { updateOwned } from '../../shared/database/records';
import { withdrawAlert } from '../alerts';
import { lockAndRead, stepOf } from '../approvals';
import { lockLedger, type Offset } from '../ledger';
import { lockBilling, moveQuantities, setOrderClosed } from '../workOrders';
import { billApproval } from './approval';
import { readBill, type FiguredBill } from './readBill';
import { receiptsOf } from './receipts';
import { billReceipts, bills } from './tables';
import { readOpenSums } from './openSums';

/** Frees all that a posted bill covered, and reopens its order so that it can be billed again. */
async function takeBack(
  context: MemberContext,
  { id, projectId, partyId, workOrderId, lines, steps }: FiguredBill,
  reason: string,
): Promise<void> {
  await lockBilling(context, partyId);
  await updateOwned(context, bills, id, {
    state: 'offset',
    steps: [...steps, stepOf(context, 'offset', reason)],
  });
  const [open] = await readOpenSums(context, { projectId, partyId });
  if (open && Big(open.onAccount).lt(0)) {
    throw new Refusal('onAccountAlreadyDeducted');
  }
  if (workOrderId) {
    await moveQuantities(context, workOrderId, lines, {
      from: 'billed',
      to: 'free',
    });
    await setOrderClosed(context, workOrderId, false);
  }
  await context.tx
    .update(billReceipts)
    .set({ isFreed: true })
    .where(receiptsOf(context, id));
  await withdrawAlert(context, 'billPosted', id);
}

export async function freeOnOffset(
  context: MemberContext,
  { source, refId, reason }: Offset,
): Promise<void> {
  if (source === 'bill') {
    const bill = await lockAndRead(context, billApproval, refId);
    await takeBack(context, bill, reason);
  }
}

export async function cancelBill(
  context: MemberContext,
  { id, reason }: ParsedInputOf<typeof billApi.cancel>,
): Promise<Bill> {
  await lockLedger(context);
  const bill = await lockAndRead(context, billApproval, id);
  if (bill.state !== 'posted') {
    throw conflict(bill);
  }
  if (bill.ledgerEntryId) {
    throw new Refusal('billNeedsOffset');
  }
  await takeBack(context, bill, reason);
  return readBill(context, id);
}
