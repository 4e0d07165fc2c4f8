import Big from 'big.js';
import { eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Bill, BillFields, BillLine } from '../../../core/contracts/bills';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { exactMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { owned, updateOwned } from '../../shared/database/records';
import { readAndAlert } from '../approvals';
import { findProject, todayOn } from '../projects';
import { billApproval } from './approval';
import { asClaimed, putLines } from './lines';
import { storeFigures } from './readBill';
import { putReceipts } from './receipts';
import { bills, type BillRow } from './tables';

export function refuseOtherBasis(
  { basis }: BillRow,
  { amount, receiptIds, lines }: BillFields,
): void {
  if (
    (amount && basis !== 'amount') ||
    (receiptIds && basis !== 'receipts') ||
    (lines && basis !== 'measured')
  ) {
    throw new Refusal('billHasOneBasis');
  }
}

const plainly = (invoiceNumber: SQLWrapper | string): SQL =>
  sql`lower(replace(${invoiceNumber}, ' ', ''))`;

/** On any project. The number of a bill that was offset is free again. */
async function refuseRepeatedInvoice(
  context: MemberContext,
  { id, partyId }: BillRow,
  invoiceNumber: string,
): Promise<void> {
  const isRepeat = owned(
    context,
    bills,
    eq(bills.partyId, partyId),
    ne(bills.id, id),
    ne(bills.state, 'offset'),
    eq(plainly(bills.invoiceNumber), plainly(invoiceNumber)),
  );
  if (await context.tx.$count(bills, isRepeat)) {
    throw new Refusal('invoiceRepeated', { field: 'invoiceNumber' });
  }
}

/** Writes the fields that were given onto a new or edited bill. The caller holds `lockBilling`. */
export async function fillBill(
  context: MemberContext,
  bill: BillRow & { lines: BillLine[] },
  fields: BillFields,
): Promise<void> {
  const { lines, receiptIds, invoiceNumber, date, withholdingPct } = fields;
  refuseOtherBasis(bill, fields);
  if (date) {
    const project = await findProject(context, bill.projectId);
    refuseFutureDay(date, todayOn(context, project));
  }
  if (withholdingPct && Big(withholdingPct).plus(bill.retentionPct).gt(100)) {
    throw new Refusal('deductionsAboveWork', { field: 'withholdingPct' });
  }
  if (invoiceNumber) {
    await refuseRepeatedInvoice(context, bill, invoiceNumber);
  }
  if (receiptIds) {
    await putReceipts(context, bill, receiptIds);
  }
  if (bill.workOrderId && lines !== undefined) {
    await putLines(context, bill, lines && asClaimed(lines, bill.lines));
  }
  const claimed =
    fields.amount && !Big(fields.amount).eq(bill.claimed)
      ? exactMoney(fields.amount, context.currency)
      : undefined;
  await updateOwned(context, bills, bill.id, {
    claimed,
    work: claimed,
    date,
    withholdingPct,
    taxPct: fields.taxPct,
    invoiceNumber: invoiceNumber === '' ? null : invoiceNumber,
    description: fields.description,
    isFinal: fields.isFinal,
  });
}

/** The end of every change to an open bill. Only a final bill may be empty. */
export async function finishDraft(
  context: MemberContext,
  id: string,
): Promise<Bill> {
  const bill = await readAndAlert(context, billApproval, id);
  if (bill.workOrderId && bill.lines.length === 0 && !bill.isFinal) {
    throw new Refusal('nothingToBill');
  }
  await storeFigures(context, bill);
  return bill;
}
