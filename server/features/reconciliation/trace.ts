import { eq, inArray, type SQL } from 'drizzle-orm';
import { traceApi } from '../../../core/contracts/materialQuality';
import { sum, toQuantity, type Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import type { Movement } from '../../../core/domain/stock';
import { traceMaterial, type Trace } from '../../../core/domain/stockTrace';
import type { CompanyContext } from '../../shared/context';
import { findOwned, owned } from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { boqItems } from '../boq';
import { isStanding, readMovements, stockTransactions } from '../stock';

const {
  materialId,
  kind,
  purpose,
  qualityGrade,
  qty,
  date,
  toPartyId,
  boqItemId,
} = stockTransactions;

const totalQty = (draws: { qty: Decimal }[]): Decimal =>
  toQuantity(sum(draws.map(draw => draw.qty)));

/** Worked out when it is asked for, so that it follows every back-dated entry and correction. */
async function readTraces(
  context: CompanyContext,
  ofMaterials: SQL,
): Promise<Trace<Movement & { id: string }>[]> {
  const movements = await context.tx
    .select({
      id: stockTransactions.id,
      materialId,
      kind,
      purpose,
      qualityGrade,
      qty,
      date,
      toPartyId,
      boqItemId,
    })
    .from(stockTransactions)
    .where(owned(context, stockTransactions, ofMaterials, isStanding))
    .orderBy(stockTransactions.seq);
  return [...groupBy(movements, movement => movement.materialId).values()].map(
    traceMaterial,
  );
}

export const traceRoutes: Route[] = [
  handle(traceApi.deliveries, async (context, { id }) => {
    await findOwned(context, boqItems, id);
    const used = context.tx
      .selectDistinct({ materialId })
      .from(stockTransactions)
      .where(owned(context, stockTransactions, eq(boqItemId, id)));
    const traces = await readTraces(context, inArray(materialId, used));
    const drawsOn = groupBy(
      traces
        .flatMap(trace => trace.draws)
        .filter(({ by }) => by.kind === 'issue' && by.boqItemId === id),
      draw => draw.receipt.id,
    );
    const receipts = await readMovements(context, [...drawsOn.keys()]);
    return {
      deliveries: receipts
        .map(receipt => ({
          ...receipt,
          receiptId: receipt.id,
          qty: totalQty(drawsOn.get(receipt.id)!),
        }))
        .sort((a, b) => (b.date + b.id).localeCompare(a.date + a.id)),
    };
  }),

  handle(traceApi.destinations, async (context, { id }) => {
    const receipt = await findOwned(context, stockTransactions, id);
    const [trace] = await readTraces(
      context,
      eq(materialId, receipt.materialId),
    );
    const draws = trace?.draws.filter(draw => draw.receipt.id === id) ?? [];
    const places = groupBy(
      draws.filter(({ by }) => by.kind === 'issue'),
      ({ by }) => `${by.toPartyId}/${by.boqItemId}`,
    );
    return {
      destinations: [...places.values()].map(there => ({
        toPartyId: there[0]?.by.toPartyId ?? null,
        boqItemId: there[0]?.by.boqItemId ?? null,
        qty: totalQty(there),
      })),
      wastedQty: totalQty(draws.filter(({ by }) => by.kind === 'wastage')),
      inStoreQty: totalQty(
        trace?.inStore.filter(lot => lot.receipt.id === id) ?? [],
      ),
    };
  }),
];
