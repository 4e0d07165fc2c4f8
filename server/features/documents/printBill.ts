import Big from 'big.js';
import type { TFunction } from 'i18next';
import type { Bill, BillLine } from '../../../core/contracts/bills';
import type { FileAnswer } from '../../../core/contracts/fields';
import type { Fact } from '../../../core/contracts/table';
import { itemTitle } from '../../../core/domain/itemTitle';
import {
  billSteps,
  billTitle,
  taxNamesOf,
} from '../../../core/locales/billWording';
import type { Formats } from '../../../core/locales/formats';
import type { MemberContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import type { Block } from '../../shared/files';
import { readBill } from '../bills';
import { workOrders } from '../workOrders';
import {
  itemColumns,
  knownFacts,
  letterheadOf,
  priceColumns,
  signatures,
  STATE_WARNINGS,
  warning,
} from './parts';

function measuredWork(t: TFunction, formats: Formats, { lines }: Bill): Block {
  const describe = (line: BillLine): string =>
    Big(line.claimedQty).eq(line.qty)
      ? itemTitle(line)
      : `${itemTitle(line)}\n${t('bills.cut', { qty: formats.quantity(line.claimedQty, line.unit), reason: line.reason ?? '' })}`;
  return {
    type: 'table',
    columns: [
      ...itemColumns(t),
      { label: t('bills.toDate'), kind: 'quantity' },
      { label: t('bills.previous'), kind: 'quantity' },
      { label: t('bills.thisBill'), kind: 'quantity' },
      ...priceColumns(t),
    ],
    lines: lines.map((line, index) => ({
      cells: [
        String(index + 1),
        describe(line),
        line.unit,
        line.toDateQty,
        line.previousQty,
        line.qty,
        line.rate,
        line.amount,
      ],
    })),
  };
}

const deliveries = (t: TFunction, { receipts }: Bill): Block => ({
  type: 'table',
  columns: [
    { label: t('common.date'), kind: 'day' },
    { label: t('stock.deliveryNote'), kind: 'text' },
    { label: t('stock.material'), kind: 'text' },
    { label: t('common.unit'), kind: 'text' },
    { label: t('common.quantity'), kind: 'quantity' },
    ...priceColumns(t),
  ],
  lines: receipts.map(
    ({ date, deliveryNote, materialName, unit, qty, rate, value }) => ({
      cells: [date, deliveryNote, materialName, unit, qty, rate, value],
    }),
  ),
});

export async function printBill(
  context: MemberContext,
  { id }: { id: string },
): Promise<FileAnswer> {
  const { t } = context;
  const bill = await readBill(context, id);
  const { company, formats, signerOf, print } = await letterheadOf(
    context,
    bill.projectId,
  );
  const order = bill.workOrderId
    ? await findOwned(context, workOrders, bill.workOrderId)
    : null;
  const isCertified = bill.state === 'posted';
  const title = billTitle(t, bill);
  const steps = billSteps(t, bill, taxNamesOf(t, company)).map(
    ({ label, sign, amount }): Fact => ({
      label,
      value: sign === '−' ? `-${amount}` : amount,
      kind: 'money',
    }),
  );
  return print({
    title: isCertified ? t('documents.certificate', { bill: title }) : title,
    subtitle: [formats.day(bill.date)],
    about: bill.partyName,
    parts: [
      warning(t, STATE_WARNINGS[bill.state]),
      knownFacts(
        { label: t('bills.firm'), value: bill.partyName },
        {
          label: t('workOrders.one'),
          value:
            order && [order.number, order.title].filter(Boolean).join(' · '),
        },
        { label: t('bills.invoiceNumber'), value: bill.invoiceNumber },
        { label: t('common.description'), value: bill.description },
      ),
      bill.lines.length > 0 && measuredWork(t, formats, bill),
      bill.receipts.length > 0 && deliveries(t, bill),
      bill.basis === 'amount' && {
        type: 'text',
        text: t(
          bill.isOnAccount ? 'bills.notBackedOnAccount' : 'bills.notBacked',
        ),
      },
      {
        type: 'sum',
        facts: [
          ...steps,
          { label: t('bills.net'), value: bill.net, kind: 'money' },
        ],
      },
      isCertified && {
        type: 'text',
        text: t(`documents.says.${bill.basis}`, {
          net: formats.money(bill.net),
          name: bill.partyName,
        }),
      },
      signatures(
        t,
        ['accepted', bill.partyName],
        signerOf(bill, 'verified'),
        signerOf(bill, 'approved'),
      ),
    ],
  });
}
