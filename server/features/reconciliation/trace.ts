import { eq, inArray, sql } from 'drizzle-orm';
import { traceApi } from '../../../core/contracts/materialQuality';
import { totalQty } from '../../../core/domain/decimal';
import type { ReceiptTrace } from '../../../core/domain/stockTrace';
import { findOwned, owned, ownedById } from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { boqItems } from '../boq';
import { materials, readMovements, stockTransactions } from '../stock';
import { retrace } from './retrace';
import { receiptTraces } from './tables';

const NEVER_IN_STORE: ReceiptTrace = {
  destinations: [],
  wastedQty: '0',
  inStoreQty: '0',
};

export const traceRoutes: Route[] = [
  handle(traceApi.deliveries, async (context, { id }) => {
    const { materialId, boqItemId } = stockTransactions;
    await findOwned(context, boqItems, id);
    const used = context.tx
      .selectDistinct({ materialId })
      .from(stockTransactions)
      .where(owned(context, stockTransactions, eq(boqItemId, id)));
    await retrace(context, inArray(materials.id, used));
    const traces = await context.tx
      .select()
      .from(receiptTraces)
      .where(
        owned(
          context,
          receiptTraces,
          sql`${receiptTraces.materialId} = any(array${used})`,
          sql`${receiptTraces.trace} @> ${JSON.stringify({ destinations: [{ boqItemId: id }] })}`,
        ),
      );
    const qtyFrom = new Map(
      traces.map(({ id: receiptId, trace }) => [
        receiptId,
        totalQty(trace.destinations.filter(place => place.boqItemId === id)),
      ]),
    );
    const receipts = await readMovements(context, [...qtyFrom.keys()]);
    return {
      deliveries: receipts
        .map(receipt => ({
          ...receipt,
          receiptId: receipt.id,
          qty: qtyFrom.get(receipt.id)!,
        }))
        .sort((a, b) => (b.date + b.id).localeCompare(a.date + a.id)),
    };
  }),

  handle(traceApi.destinations, async (context, { id }) => {
    const { materialId } = await findOwned(context, stockTransactions, id);
    await retrace(context, eq(materials.id, materialId));
    const [stored] = await context.tx
      .select()
      .from(receiptTraces)
      .where(ownedById(context, receiptTraces, id));
    return stored?.trace ?? NEVER_IN_STORE;
  }),
];
