import { eq } from 'drizzle-orm';
import type { TFunction } from 'i18next';
import type { FileAnswer } from '../../../core/contracts/fields';
import type { StockTxn } from '../../../core/contracts/stock';
import { itemTitle } from '../../../core/domain/itemTitle';
import type { MemberContext } from '../../shared/context';
import { findOwned, one, owned } from '../../shared/database/records';
import type { Block } from '../../shared/files';
import { boqItems } from '../boq';
import { isStanding, readMovements, stockTransactions } from '../stock';
import {
  knownFacts,
  letterheadOf,
  referenceOf,
  signatures,
  warning,
} from './parts';

/** In what capacity the other side signs, and then the store. */
const SIGNERS = {
  receive: ['delivered', 'received'],
  reject: ['delivered', 'checked'],
  issue: ['received', 'issued'],
  return: ['returned', 'received'],
  wastage: ['checked', 'prepared'],
} as const;

/** A split delivery is stored as what was accepted and, next to it, what was sent back. */
async function readSentBack(
  context: MemberContext,
  id: string,
): Promise<string | undefined> {
  const taken = await findOwned(context, stockTransactions, id);
  const { materialId, date, seq, qualityGrade } = stockTransactions;
  const [next] = await context.tx
    .select()
    .from(stockTransactions)
    .where(
      owned(
        context,
        stockTransactions,
        eq(materialId, taken.materialId),
        eq(date, taken.date),
        eq(seq, taken.seq + 1),
        eq(qualityGrade, 'reject'),
        isStanding,
      ),
    );
  const isSameLoad =
    next?.vendorId === taken.vendorId &&
    next.deliveryNote === taken.deliveryNote;
  return isSameLoad ? next.qty : undefined;
}

function delivered(t: TFunction, receipt: StockTxn, sentBack?: string): Block {
  const { materialName, unit, qualityGrade, qty, rate, value } = receipt;
  return {
    type: 'table',
    columns: [
      { label: t('stock.material'), kind: 'text' },
      { label: t('stock.grade'), kind: 'text' },
      { label: t('common.unit'), kind: 'text' },
      { label: t('stock.grades.reject'), kind: 'quantity' },
      { label: t('stock.acceptedQty'), kind: 'quantity' },
      { label: t('common.rate'), kind: 'rate' },
      { label: t('stock.value'), kind: 'money' },
    ],
    lines: [
      {
        cells: [
          materialName,
          qualityGrade && t(`stock.grades.${qualityGrade}`),
          unit,
          sentBack ?? '0',
          qty,
          rate,
          value,
        ],
      },
    ],
  };
}

/** Without the cost, since a contractor signs it and keeps a copy. */
const moved = (t: TFunction, { materialName, unit, qty }: StockTxn): Block => ({
  type: 'table',
  columns: [
    { label: t('stock.material'), kind: 'text' },
    { label: t('common.unit'), kind: 'text' },
    { label: t('common.quantity'), kind: 'quantity' },
  ],
  lines: [{ cells: [materialName, unit, qty] }],
});

export async function printStockSlip(
  context: MemberContext,
  { id }: { id: string },
): Promise<FileAnswer> {
  const { t } = context;
  const movement = await one(readMovements(context, [id]));
  const { formats, print } = await letterheadOf(context, movement.projectId);
  const { boqItemId, purpose, vendorName, toPartyName } = movement;
  const item = boqItemId ? await findOwned(context, boqItems, boqItemId) : null;
  const slip = movement.qualityGrade === 'reject' ? 'reject' : movement.kind;
  const [theirs, ours] = SIGNERS[slip];
  const number = referenceOf(movement);
  return print({
    title: t(`documents.slips.${slip}`),
    subtitle: [t('documents.numbered', { number }), formats.day(movement.date)],
    about: `${number} ${movement.materialName}`,
    parts: [
      !!movement.cancelledAt && warning(t, 'cancelled'),
      knownFacts(
        {
          label: t(slip === 'issue' ? 'documents.to' : 'documents.from'),
          value: vendorName ?? toPartyName,
        },
        {
          label: t('stock.kind'),
          value: purpose && t(`stock.purposes.${purpose}`),
        },
        { label: t('stock.deliveryNote'), value: movement.deliveryNote },
        {
          label: t('stock.recordedAt'),
          value: formats.dayAndTime(movement.capturedAt),
        },
        { label: t('documents.usedFor'), value: item && itemTitle(item) },
        { label: t('stock.remarks'), value: movement.remarks },
      ),
      slip === 'receive'
        ? delivered(t, movement, await readSentBack(context, id))
        : moved(t, movement),
      movement.photoIds.length > 0 && {
        type: 'photos',
        photoIds: movement.photoIds,
      },
      signatures(
        t,
        [theirs, vendorName ?? toPartyName],
        [ours, movement.createdByName],
      ),
    ],
  });
}
