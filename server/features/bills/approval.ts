import { billWorkflowOf } from '../../../core/domain/bills';
import type { Figure } from '../../../core/domain/ledger';
import type { MemberContext } from '../../shared/context';
import { postWithRecoveries } from '../advances';
import { raiseAlert, withdrawAlert } from '../alerts';
import type { ApprovalSubject } from '../approvals';
import { lockBilling, moveQuantities, setOrderClosed } from '../workOrders';
import { linesOf, ofItsOrderLine } from './lines';
import { readBill, storeFigures, type FiguredBill } from './readBill';
import { billLines, bills } from './tables';

const tellContractor = (
  context: MemberContext,
  kind: 'billPosted' | 'claimSentBack',
  { id, projectId, partyId, number, net }: FiguredBill,
): Promise<void> =>
  raiseAlert(context, {
    kind,
    refId: id,
    projectId,
    to: { partyId },
    params: { number, amount: net },
  });

async function billTheOrder(
  context: MemberContext,
  bill: FiguredBill,
  workOrderId: string,
): Promise<void> {
  await lockBilling(context, bill.partyId);
  await context.tx
    .update(billLines)
    .set({
      previousQty: ofItsOrderLine(workOrderId, 'billedQty'),
      previousAmount: ofItsOrderLine(workOrderId, 'billedAmount'),
    })
    .where(linesOf(context, bill.id));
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
  await tellContractor(context, 'billPosted', bill);
  return 'posted';
}

export const billApproval: ApprovalSubject<FiguredBill> = {
  table: bills,
  workflowOf: billWorkflowOf,
  read: readBill,
  alertKinds: { verify: 'billToVerify', approve: 'billToApprove' },
  alertParamsOf: ({ partyId, amount }) => ({ partyId, amount }),
  async onVerify(context, bill) {
    await storeFigures(context, bill);
    await withdrawAlert(context, 'claimSentBack', bill.id);
  },
  async onReject(context, bill) {
    if (bill.isClaim) {
      await tellContractor(context, 'claimSentBack', bill);
    }
  },
  onApprove: postBill,
};
