import { and, sql } from 'drizzle-orm';
import { TWO_PERSON_APPROVAL } from '../../../core/domain/approval';
import type { Figure } from '../../../core/domain/ledger';
import type { MemberContext } from '../../shared/context';
import { postWithRecoveries } from '../advances';
import { raiseAlert } from '../alerts';
import type { ApprovalSubject } from '../approvals';
import {
  lockBilling,
  moveQuantities,
  setOrderClosed,
  workOrderLines,
} from '../workOrders';
import { itsOrderLine, linesOf } from './lines';
import { readBill, storeFigures, type FiguredBill } from './readBill';
import { billLines, bills } from './tables';

async function billTheOrder(
  context: MemberContext,
  bill: FiguredBill,
  workOrderId: string,
): Promise<void> {
  await lockBilling(context, bill.partyId);
  await context.tx
    .update(billLines)
    .set({
      previousQty: sql`${workOrderLines.billedQty}`,
      previousAmount: sql`${workOrderLines.billedAmount}`,
    })
    .from(workOrderLines)
    .where(and(linesOf(context, bill.id), itsOrderLine(workOrderId)));
  await moveQuantities(context, workOrderId, bill.lines, {
    from: 'pending',
    to: 'billed',
  });
  if (bill.isFinal) {
    await setOrderClosed(context, workOrderId, true);
  }
}

/** The bill was worked out under the ledger's lock, which guards all that its figures depend on. */
async function postBill(
  context: MemberContext,
  bill: FiguredBill,
): Promise<'posted'> {
  const { id, projectId, partyId, workOrderId, plan } = bill;
  if (workOrderId) {
    await billTheOrder(context, bill, workOrderId);
  }
  const origin = { projectId, partyId, source: 'bill', refId: id } as const;
  const figures: Figure[] = [
    { kind: 'bill', amount: bill.amount },
    { kind: 'bill', purpose: 'tax', amount: bill.tax },
    { kind: 'retention', amount: bill.retention },
    { kind: 'debitNote', purpose: 'withholding', amount: bill.withholding },
  ];
  const [entry] = await postWithRecoveries(
    context,
    figures.map(figure => ({ ...origin, ...figure })),
    plan ? [{ ...origin, plan }] : [],
  );
  await storeFigures(context, { ...bill, ledgerEntryId: entry?.id ?? null });
  await raiseAlert(context, {
    kind: 'billPosted',
    refId: id,
    projectId,
    to: { partyId },
    params: { number: bill.number, amount: bill.net },
  });
  return 'posted';
}

export const billApproval: ApprovalSubject<FiguredBill> = {
  table: bills,
  workflowOf: () => TWO_PERSON_APPROVAL,
  read: readBill,
  alertKinds: { verify: 'billToVerify', approve: 'billToApprove' },
  alertParamsOf: ({ partyId, amount }) => ({ partyId, amount }),
  onVerify: storeFigures,
  onApprove: postBill,
};
