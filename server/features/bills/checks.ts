import Big from 'big.js';
import { and, eq, gt, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import type { BillChecks } from '../../../core/contracts/billing';
import { outstandingOf } from '../../../core/domain/advances';
import { isUndecided } from '../../../core/domain/approval';
import { isLikelyDuplicate } from '../../../core/domain/bills';
import type { Decimal } from '../../../core/domain/decimal';
import { UNRESOLVED_STATES } from '../../../core/domain/fieldNotes';
import { toMoney, totalOf } from '../../../core/domain/money';
import type { MemberContext } from '../../shared/context';
import { amongIds, findOwned, owned } from '../../shared/database/records';
import { readOpenAdvances } from '../advances';
import { fieldNotes } from '../fieldNotes';
import { progressEntries } from '../progress';
import { reconcileUseBy } from '../reconciliation';
import { readOrderLines, workOrders } from '../workOrders';
import { readBill, type FiguredBill } from './readBill';
import { bills } from './tables';
import { readOpenSums } from './openSums';

type Check<Name extends keyof BillChecks> = (
  context: MemberContext,
  bill: FiguredBill,
) => Promise<BillChecks[Name]>;

const checkLines: Check<'lines'> = async (context, bill) => {
  if (!bill.workOrderId) {
    return [];
  }
  const { boqItemId, partyId, photoIds } = progressEntries;
  const billed = new Set(bill.lines.map(line => line.boqItemId));
  const photos = await context.tx
    .select({
      boqItemId,
      count: sql`sum(cardinality(${photoIds}))`.mapWith(Number),
    })
    .from(progressEntries)
    .where(
      owned(
        context,
        progressEntries,
        eq(partyId, bill.partyId),
        amongIds(boqItemId, [...billed]),
      ),
    )
    .groupBy(boqItemId);
  const photosOf = new Map(photos.map(row => [row.boqItemId, row.count]));
  const order = await findOwned(context, workOrders, bill.workOrderId);
  return (await readOrderLines(context, order))
    .filter(line => billed.has(line.boqItemId))
    .map(line => ({
      ...line,
      orderedQty: line.qty,
      photoCount: photosOf.get(line.boqItemId) ?? 0,
    }));
};

const checkNotes: Check<'notes'> = (context, { projectId, partyId }) => {
  const { id, type, text, state, penalty, ledgerEntryId } = fieldNotes;
  const isOpen = inArray(state, UNRESOLVED_STATES);
  const isUncharged = and(
    gt(penalty, '0'),
    isNull(ledgerEntryId),
    ne(state, 'closed'),
  );
  return context.tx
    .select({
      id,
      type,
      text,
      isOpen: sql<boolean>`${isOpen}`,
      unchargedPenalty: sql<Decimal | null>`case when ${isUncharged} then ${penalty} end`,
    })
    .from(fieldNotes)
    .where(
      owned(
        context,
        fieldNotes,
        eq(fieldNotes.projectId, projectId),
        eq(fieldNotes.partyId, partyId),
        or(isOpen, isUncharged),
      ),
    )
    .orderBy(fieldNotes.capturedAt);
};

const checkMaterial: Check<'materialAboveNorm'> = async (context, bill) =>
  bill.basis === 'receipts'
    ? []
    : (await reconcileUseBy(context, bill))
        .filter(use => Big(use.chargeableQty).gt(0))
        .map(use => ({
          ...use,
          qty: use.chargeableQty,
          cost: use.chargeableCost,
        }));

const checkDuplicates: Check<'likelyDuplicates'> = async (context, bill) => {
  const { id, number, basis, invoiceNumber, date, claimed } = bills;
  const others = await context.tx
    .select({ id, number, basis, invoiceNumber, date, claimed })
    .from(bills)
    .where(
      owned(
        context,
        bills,
        eq(bills.partyId, bill.partyId),
        ne(id, bill.id),
        ne(bills.state, 'offset'),
      ),
    )
    .orderBy(date);
  return others.filter(other => isLikelyDuplicate(bill, other));
};

export async function readChecks(
  context: MemberContext,
  { id }: { id: string },
): Promise<BillChecks> {
  const bill = await readBill(context, id);
  const { projectId, partyId } = bill;
  const advances = await readOpenAdvances(context, projectId, [partyId]);
  const [open] = await readOpenSums(context, { projectId, partyId });
  return {
    lines: await checkLines(context, bill),
    notes: await checkNotes(context, bill),
    materialAboveNorm: await checkMaterial(context, bill),
    likelyDuplicates: await checkDuplicates(context, bill),
    advancesOutstanding: totalOf(
      (advances.get(partyId) ?? []).map(outstandingOf),
      context.currency,
    ),
    onAccountLeft: toMoney(
      Big(open?.onAccount ?? 0).minus(
        isUndecided(bill) ? bill.onAccountDeducted : 0,
      ),
      context.currency,
    ),
  };
}
