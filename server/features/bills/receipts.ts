import { eq, not, sql, type SQL } from 'drizzle-orm';
import type { billingApi } from '../../../core/contracts/billing';
import type { BilledReceipt } from '../../../core/contracts/bills';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { notFound, Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  lookUp,
  owned,
  visibleParty,
} from '../../shared/database/records';
import { isAcceptedDelivery, materials, stockTransactions } from '../stock';
import { billReceipts, type BillRow } from './tables';

const { id, qty, rate, value, date, deliveryNote, materialId, vendorId } =
  stockTransactions;

const shown = {
  ...{ id, qty, rate, value, date, deliveryNote },
  materialName: lookUp(materials.name, materialId),
  unit: lookUp(materials.unit, materialId),
};

export const isOnNoBill: SQL = sql`not exists (select from ${billReceipts} where ${billReceipts.receiptId} = ${id} and not ${billReceipts.isFreed})`;

export const receiptsOf = (
  context: CompanyContext,
  billId: string,
): SQL | undefined =>
  owned(context, billReceipts, eq(billReceipts.billId, billId));

export const readReceipts = async (
  context: CompanyContext,
  bill: BillRow,
): Promise<BilledReceipt[]> =>
  bill.basis === 'receipts'
    ? context.tx
        .select(shown)
        .from(billReceipts)
        .innerJoin(stockTransactions, eq(id, billReceipts.receiptId))
        .where(receiptsOf(context, bill.id))
        .orderBy(date, id)
    : [];

export const listBillableReceipts = (
  context: MemberContext,
  { projectId, partyId, ...page }: ParsedInputOf<typeof billingApi.receipts>,
): Promise<Page<BilledReceipt>> =>
  readPage(context.tx.select(shown).from(stockTransactions), {
    where: owned(
      context,
      stockTransactions,
      eq(stockTransactions.projectId, projectId),
      eq(vendorId, partyId),
      visibleParty(context, vendorId),
      isAcceptedDelivery,
      isOnNoBill,
    ),
    by: { date, id },
    page,
  });

async function isAnyBilled(
  context: CompanyContext,
  receiptIds: string[],
): Promise<boolean> {
  const standing = owned(
    context,
    billReceipts,
    amongIds(billReceipts.receiptId, receiptIds),
    not(billReceipts.isFreed),
  );
  return (await context.tx.$count(billReceipts, standing)) > 0;
}

/** Replaces a bill's receipts, and locks them against a correction made at the same moment. */
export async function putReceipts(
  context: MemberContext,
  bill: BillRow,
  given: string[],
): Promise<void> {
  const receiptIds = [...new Set(given)];
  const receipts = await context.tx
    .select({
      isBillable: sql<boolean>`${isAcceptedDelivery} and ${eq(vendorId, bill.partyId)} and ${eq(stockTransactions.projectId, bill.projectId)}`,
    })
    .from(stockTransactions)
    .where(
      owned(
        context,
        stockTransactions,
        amongIds(id, receiptIds),
        visibleParty(context, vendorId),
      ),
    )
    .orderBy(id)
    .for('no key update');
  if (receipts.length < receiptIds.length) {
    throw notFound();
  }
  if (!receipts.every(receipt => receipt.isBillable)) {
    throw new Refusal('receiptNotBillable', { field: 'receiptIds' });
  }
  await context.tx.delete(billReceipts).where(receiptsOf(context, bill.id));
  if (await isAnyBilled(context, receiptIds)) {
    throw new Refusal('receiptAlreadyBilled', { field: 'receiptIds' });
  }
  await insertMany(
    context,
    billReceipts,
    receiptIds.map(receiptId => ({ billId: bill.id, receiptId })),
  );
}

export async function refuseChangeToBilledReceipt(
  context: CompanyContext,
  receipt: { id: string },
): Promise<void> {
  if (await isAnyBilled(context, [receipt.id])) {
    throw new Refusal('receiptIsOnBill');
  }
}
