import Big from 'big.js';
import type { FileAnswer } from '../../../core/contracts/fields';
import { itemTitle } from '../../../core/domain/itemTitle';
import type { MemberContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { parties } from '../parties';
import { readWorkOrder } from '../workOrders';
import {
  itemColumns,
  knownFacts,
  letterheadOf,
  priceColumns,
  signatures,
  STATE_WARNINGS,
  warning,
} from './parts';

export async function printWorkOrder(
  context: MemberContext,
  { id }: { id: string },
): Promise<FileAnswer> {
  const { t } = context;
  const order = await readWorkOrder(context, id);
  const { phone, retentionPct } = await findOwned(
    context,
    parties,
    order.partyId,
  );
  const { formats, dayOf, signerOf, print } = await letterheadOf(
    context,
    order.projectId,
  );
  const retention = Big(retentionPct).gt(0)
    ? t('documents.says.retention', { pct: formats.percent(retentionPct) })
    : '';
  return print({
    title: t('documents.workOrder', { number: order.number }),
    subtitle: [dayOf(order.createdAt)],
    about: order.partyName,
    parts: [
      warning(t, order.isClosed ? 'closed' : STATE_WARNINGS[order.state]),
      knownFacts(
        { label: t('documents.to'), value: order.partyName },
        { label: t('parties.phone'), value: phone },
        { label: t('documents.usedFor'), value: order.title },
      ),
      {
        type: 'table',
        columns: [
          ...itemColumns(t),
          { label: t('common.quantity'), kind: 'quantity' },
          ...priceColumns(t),
        ],
        lines: order.lines.map(
          ({ unit, qty, rate, amount, ...item }, index) => ({
            cells: [
              String(index + 1),
              itemTitle(item),
              unit,
              qty,
              rate,
              amount,
            ],
          }),
        ),
      },
      {
        type: 'sum',
        facts: [
          {
            label: t('documents.orderValue'),
            value: order.amount,
            kind: 'money',
          },
        ],
      },
      { type: 'text', text: `${t('documents.says.order')} ${retention}` },
      signatures(t, ['accepted', order.partyName], signerOf(order, 'approved')),
    ],
  });
}
