import Big from 'big.js';
import { eq, max } from 'drizzle-orm';
import type { Bill, billApi } from '../../../core/contracts/bills';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { mayChangeBill, mayChangeClaim } from '../../../core/domain/bills';
import { exactMoney } from '../../../core/domain/money';
import { notAllowed, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import {
  deleteOwned,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { withdrawAlert } from '../alerts';
import {
  afterEdit,
  asNewDraft,
  lockAndRead,
  refuseIfDecided,
  stepOf,
} from '../approvals';
import { boqItems } from '../boq';
import { refuseOtherParty, refuseWorker } from '../parties';
import { findProject, todayOn } from '../projects';
import { lockBilling, moveQuantities } from '../workOrders';
import { billApproval } from './approval';
import { fillBill, finishDraft, refuseOtherBasis } from './fillBill';
import { putLines } from './lines';
import type { FiguredBill } from './readBill';
import { bills } from './tables';

export async function draftBill(
  context: MemberContext,
  {
    projectId,
    partyId,
    workOrderId,
    ...fields
  }: ParsedInputOf<typeof billApi.create>,
): Promise<Bill> {
  refuseOtherParty(context, partyId);
  const project = await findProject(context, projectId);
  const party = await lockBilling(context, partyId);
  refuseWorker(party);
  const last = await one(
    context.tx
      .select({ number: max(bills.number) })
      .from(bills)
      .where(
        owned(
          context,
          bills,
          eq(bills.projectId, projectId),
          eq(bills.partyId, partyId),
        ),
      ),
  );
  const unmeasured = fields.receiptIds ? 'receipts' : 'amount';
  const bill = await one(
    context.tx
      .insert(bills)
      .values({
        projectId,
        partyId,
        workOrderId,
        isClaim: context.role === 'contractor',
        number: (last.number ?? 0) + 1,
        basis: workOrderId ? 'measured' : unmeasured,
        date: todayOn(context, project),
        retentionPct: party.retentionPct,
        ...asNewDraft(context),
      })
      .returning(),
  );
  await fillBill(
    context,
    { ...bill, lines: [] },
    { ...fields, lines: fields.lines ?? null },
  );
  return finishDraft(context, bill.id);
}

async function lockToChange(
  context: MemberContext,
  id: string,
): Promise<FiguredBill> {
  const bill = await lockAndRead(context, billApproval, id);
  refuseIfDecided(bill);
  if (!mayChangeBill(bill, context.role)) {
    throw notAllowed();
  }
  await lockBilling(context, bill.partyId);
  return bill;
}

export async function editBill(
  context: MemberContext,
  { id, ...fields }: ParsedInputOf<typeof billApi.update>,
): Promise<Bill> {
  const bill = await lockToChange(context, id);
  const isNewClaim = bill.workOrderId
    ? fields.lines !== undefined
    : !Big(fields.amount ?? bill.claimed).eq(bill.claimed);
  if (isNewClaim && !mayChangeClaim(bill, context.role)) {
    throw new Refusal('claimIsTheContractors');
  }
  const { withholdingPct = bill.withholdingPct } = fields;
  if (
    context.role === 'contractor' &&
    Big(withholdingPct ?? 0).lt(bill.withholdingPct ?? 0)
  ) {
    throw notAllowed();
  }
  await fillBill(context, bill, fields);
  await withdrawAlert(context, 'claimSentBack', id);
  await updateOwned(context, bills, id, afterEdit(context, bill));
  return finishDraft(context, id);
}

export async function certifyBill(
  context: MemberContext,
  { id, reason, ...certified }: ParsedInputOf<typeof billApi.certify>,
): Promise<Bill> {
  const bill = await lockToChange(context, id);
  refuseOtherBasis(bill, certified);
  const { amount, lines } = certified;
  if (amount && Big(amount).gt(bill.claimed)) {
    throw new Refusal('certifiedAboveClaim', { field: 'amount' });
  }
  if (lines) {
    const lineOf = new Map(bill.lines.map(line => [line.boqItemId, line]));
    for (const { boqItemId, qty } of lines) {
      const line = lineOf.get(boqItemId);
      if (!line || Big(qty).gt(line.claimedQty)) {
        await findOwned(context, boqItems, boqItemId);
        throw new Refusal('certifiedAboveClaim');
      }
      const isCut = Big(qty).lt(line.claimedQty);
      lineOf.set(boqItemId, { ...line, qty, reason: isCut ? reason : null });
    }
    await putLines(context, bill, [...lineOf.values()]);
  }
  await updateOwned(context, bills, id, {
    ...afterEdit(context, bill),
    steps: [...bill.steps, stepOf(context, 'certified', reason)],
    work: amount ? exactMoney(amount, context.currency) : undefined,
  });
  return finishDraft(context, id);
}

export async function deleteBill(
  context: MemberContext,
  { id }: { id: string },
): Promise<void> {
  const { workOrderId, lines } = await lockToChange(context, id);
  if (workOrderId) {
    await moveQuantities(context, workOrderId, lines, {
      from: 'pending',
      to: 'free',
    });
  }
  await deleteOwned(context, bills, id);
  await withdrawAlert(
    context,
    ['billToVerify', 'billToApprove', 'claimSentBack'],
    id,
  );
}
